import { parseTestRecipe } from '../../../../test/parseTestRecipe'
import { getRangeText } from '../../text/tokenQueries'
import { listIngredients } from '../parts'

/** Returns the phrases of the last of `steps`, each with its text and the indexes of its lines. */
function listPhrases(ingredients, steps, fields) {
  const { sentences } = parseTestRecipe({ ingredients, steps, ...fields })
  return sentences
    .filter(({ location }) => location.lineIndex === steps.length - 1)
    .flatMap(sentence =>
      sentence.phrases.map(phrase => ({
        ...phrase,
        text: getRangeText(sentence, phrase),
        lineIndexes: phrase.lines.map(line => line.location.lineIndex),
      })),
    )
}

function listLineIndexes(ingredients, ...steps) {
  return [...new Set(listPhrases(ingredients, steps).flatMap(phrase => phrase.lineIndexes))]
}

describe('the role of a phrase', () => {
  test.each([
    ['reference', 'milk', ['1 cup oat milk'], 'Warm the milk.'],
    ['addition', 'butter', ['1 cup peanut butter'], 'Grease the pan with butter.'],
    ['addition', 'milk', ['1 can coconut milk'], 'Add the coconut milk and 1/2 cup milk.'],
    ['addition', 'milk', ['1 can coconut milk'], 'Add 1/2 cup milk and the coconut milk.'],
    ['addition', 'pesto', ['1 lb pasta'], 'Toss with a jar of pesto.'],
    ['addition', 'pesto', ['1 lb pasta'], 'Toss with store-bought pesto.'],
    ['addition', 'pesto', ['1 lb pasta'], 'Toss with 1/2 cup pesto.'],
    ['result', 'pesto', ['2 cups basil'], 'Make the pesto.'],
    ['result', 'sauce', ['2 tbsp soy sauce'], 'Simmer until the sauce thickens.'],
    ['mention', 'hazelnut', ['4 tbsp butter'], 'Cook until it turns hazelnut brown.'],
    ['mention', 'fish', ['2 eggs'], 'Turn them with a fish slice.'],
    ['mention', 'soy sauce', ['2 tbsp coconut aminos'], 'It is milder than soy sauce.'],
    ['mention', 'egg whites', ['1/2 cup aquafaba'], 'Whip it just as you would egg whites.'],
    ['addition', 'almonds', ['1 cup rice'], 'Fry until almonds brown.'],
    ['addition', 'walnuts', ['1 cup rice'], 'Use more butter than walnuts.'],
  ])('is %s for "%s" with %j in "%s"', (role, text, ingredients, step) => {
    const phrases = listPhrases(ingredients, [step], { title: 'Pesto pasta' })
    expect(phrases.find(phrase => phrase.text === text).role).toBe(role)
  })
})

describe('a reference', () => {
  test.each([
    [['2 tbsp olive oil', '1 tsp sesame oil'], 'Add the sesame oil.', [1]],
    [['1 cup sugar', '1 cup brown sugar'], 'Add the sugar.', [0]],
    [['1 cup sugar', '1 cup brown sugar'], 'Add both sugars.', [0, 1]],
    [['1 cup chicken stock', '4 chicken thighs'], 'Brown the chicken.', [1]],
    [['1 cup cream', '1 cup butter'], 'Cream the butter.', [1]],
    [['2 bell peppers', '1 tsp black pepper'], 'Slice the peppers.', [0]],
    [['2 bell peppers', '1 tsp black pepper'], 'Season with pepper.', [1]],
    [['1 tbsp honey (or sugar)', '1 cup sugar'], 'Add the sugar.', [1]],
    [['2 tbsp Zorblax Quux'], 'Add the Zorblax Quux.', [0]],
    [['4 tbsp butter, cold', '2 tbsp butter, melted'], 'Pour in the melted butter.', [1]],
    [['1 cup sugar', '2 tbsp sugar'], 'Toss the fruit with 2 tbsp sugar.', [1]],
    [['2 tsp flour', '3 cups flour'], 'Add 1 cup flour.', [1]],
    [['1 tsp onion powder', '1 red onion'], 'Fry the onion.', [1]],
    [['1/4 cup sour cream', '1 cup heavy cream'], 'Beat the sour cream and cream.', [0, 1]],
    [['1 cup milk', '1 tbsp milk, for brushing'], 'Brush the tops with milk.', [1]],
  ])('resolves %j by the words of "%s"', (ingredients, step, expected) => {
    expect(listLineIndexes(ingredients, step)).toEqual(expected)
  })

  test.each([
    ['2 cups cake flour', 'Cool the cake.'],
    ['2 cups flour', 'Fold in the flour mixture.'],
    ['2 cups flour', 'Turn out onto a floured board.'],
    ['4 tbsp butter', 'Loosen with a butter knife.'],
    ['2 tbsp lime juice', 'Cook until the juices run clear.'],
    ['2 tbsp lime juice', 'Add a lime wheel.'],
    ['1 cup peas', 'Rub to lumps the size of peas.'],
    ['2 tbsp oil, to coat the dough', 'Knead the dough.'],
    ['1 onion finely chopped', 'Add the chopped stems.'],
    ['1 tsp black pepper', 'Top with the peppers.'],
    ['2 bell peppers', 'Rub in some salt and pepper.'],
  ])('does not resolve to "%s" in "%s"', (ingredient, step) => {
    expect(listLineIndexes([ingredient], step)).toEqual([])
  })

  test('prefers the line under the same heading as the step', () => {
    const ingredients = ['# Cake', '1 cup butter', '# Frosting', '4 tbsp butter']
    expect(listLineIndexes(ingredients, '# Make the frosting', 'Beat the butter.')).toEqual([3])
  })

  test('prefers the line that is listed beside the others of its sentence', () => {
    const ingredients = ['2 cups flour', '1 cup granulated sugar', '2 eggs', '1 cup powdered sugar']
    expect(listLineIndexes(ingredients, 'Whisk together flour, sugar and eggs.')).toEqual([0, 1, 2])
  })

  test('stays with the line in use when it only describes its state', () => {
    const ingredients = ['2/3 cup brown sugar', '1 cup milk', '1/3 cup sugar']
    expect(listLineIndexes(ingredients, 'Warm the brown sugar and milk.', 'Stir until the sugar dissolves.')).toEqual([
      0,
    ])
  })

  test('takes one of two distant lines for a plural', () => {
    const ingredients = ['2 red chillies', '1 lime', '1 tbsp fish sauce', '1 tsp sugar', '4 Thai chillies']
    expect(listLineIndexes(ingredients, 'Blend the chillies and lime.')).toEqual([0, 1])
  })

  test('skips a line that an earlier step has taken whole', () => {
    const ingredients = ['1 cup granulated sugar', '2 eggs', '1 cup powdered sugar']
    expect(listLineIndexes(ingredients, 'Beat the sugar and eggs.', 'Dust with the sugar.')).toEqual([2])
  })

  test('returns to a line of which an earlier step took only part', () => {
    const ingredients = ['1 cup granulated sugar', '2 eggs', '1 cup powdered sugar']
    expect(listLineIndexes(ingredients, 'Beat half the sugar with the eggs.', 'Add the remaining sugar.')).toEqual([0])
  })
})

describe('an ingredient line', () => {
  test.each([
    ['1 cup nuts (pecans or walnuts)', { nut: 'main', pecan: 'alternative', walnut: 'alternative' }],
    ['Carrots, potatoes and celery', { carrot: 'main', potato: 'further', celery: 'further' }],
    ['1 tbsp basil infused oil', { basil: 'modifier', oil: 'main' }],
    ['2 tbsp oil, for frying the shrimp', { oil: 'main', shrimp: 'addition' }],
    ['2 peppers, sliced', { 'bell pepper': 'main' }],
    ['1/2 tsp pepper', { 'black pepper': 'main' }],
    ['Juice of 2 limes', { juice: 'further', lime: 'main' }],
    ['6 cloves (2 tbsp) garlic', { clove: 'further', garlic: 'main' }],
    ['1 t. soda', { 'baking soda': 'main' }],
  ])('"%s" has the roles %j', (text, expected) => {
    const [{ phrases }] = listIngredients(parseTestRecipe({ ingredients: [text] }))
    expect(Object.fromEntries(phrases.map(({ food, role }) => [food.id, role]))).toEqual(expected)
  })
})
