import { parseTestRecipe } from '../../../../test/parseTestRecipe'
import { auditRecipe } from './auditRecipe'

function listMessages({ title = 'Dinner', ingredients = ['1 cup rice'], steps }) {
  return auditRecipe(parseTestRecipe({ title, ingredients, steps }))
    .filter(finding => finding.type === 'missing_ingredient')
    .map(finding => finding.message)
}

test.each([
  ['chicken', ['2 cups chicken stock'], 'Simmer the chicken in the stock.'],
  ['sesame oil', ['2 tbsp olive oil'], 'Warm the olive oil and the sesame oil.'],
  ['baking powder', ['2 tbsp cocoa powder'], 'Sift the cocoa powder and baking powder.'],
  ['sour cream', ['1 cup heavy cream'], 'Whisk the heavy cream with the sour cream.'],
  ['cream', ['1 tsp cream of tartar'], 'Whip the cream.'],
  ['buttermilk', ['1 cup milk'], 'Whisk the milk and buttermilk.'],
  ['honey', ['2 bananas'], 'Mix the bananas (I use ripe ones) and honey.'],
  ['garlic', ['1 onion'], 'While the onion is hot, add the garlic.'],
  ['honey', ['1 cup rice'], 'Boil the rice. Stir in honey.'],
  ['steak', ['1 onion'], 'Sear the steak with the onion.'],
  ['butter', ['1 onion'], 'Fry the onion until soft, then add the butter.'],
  ['sugar', ['1 cup flour', '1 cup pecans'], 'Mix the flour, sugar and pecans, if using.'],
])('reports %s when the list is %j', (name, ingredients, step) => {
  expect(listMessages({ ingredients, steps: [step] })).toEqual([`The ingredients don’t list ${name}.`])
})

test('reports a food once, however often the steps name it', () => {
  expect(listMessages({ steps: ['Beat the eggs.', 'Add the egg to the rice.'] })).toHaveLength(1)
})

test.each([
  ['Peanut butter cookies', 'peanut butter'],
  ['Spaghetti carbonara', 'spaghetti'],
  ['Lemon chicken', 'chicken'],
  ['Croissant pudding', 'croissants'],
])('the title "%s" does not supply the %s', (title, name) => {
  expect(listMessages({ title, steps: [`Add the ${name}.`] })).toEqual([`The ingredients don’t list ${name}.`])
})

test.each([
  ['staples', 'Add water, ice, kosher salt and black pepper.'],
  ['pan grease', 'Grease the dish with butter.'],
  ['a greasing verb', 'Then butter a loaf pan.'],
  ['a film of oil', 'Fry it in a little oil.'],
  ['a serving suggestion', 'Serve with naan and yogurt.'],
  ['a final topping', 'Top with chopped chives.'],
  ['an option', 'Add a spoonful of honey if it tastes sharp.'],
  ['an alternative', 'Rinse the rice or quinoa.'],
  ['a comparison', 'Shape into balls the size of a walnut.'],
  ['a likeness', 'Pulse to a breadcrumb-like texture.'],
  ['a tool', 'Crush with a potato masher and portion with an ice cream scoop.'],
  ['a negation', 'Cook it without butter.'],
  ['an outcome', 'Blend until it is a thick cream.'],
  ['a condition', 'If the rice looks dry, add milk.'],
  ['a prohibition', 'Never add cream.'],
  ['a result', 'Beat to a thick cream.'],
  ['smoking wood', 'Smoke over cherry wood.'],
  ['a closing remark', 'Boil the rice. Mop up with bread.'],
  ['a tip', 'Tip: stir in leftover ham.'],
  ['a preparation', 'Pour the marinade over the dough.'],
])('ignores %s', (description, step) => {
  expect(listMessages({ steps: [step] })).toEqual([])
})

test.each([
  ['its title', { title: 'Basil pesto', steps: ['Spoon the pesto into a jar.'] }],
  ['a heading', { steps: ['# Tzatziki', 'Chill the tzatziki.'] }],
  ['a step', { steps: ['To make the mayonnaise, whisk hard.', 'Chill the mayonnaise.'] }],
  ['two listed foods', { ingredients: ['1 tsp cinnamon', '1 cup sugar'], steps: ['Roll in the cinnamon sugar.'] }],
  ['its source', { ingredients: ['4 tbsp unsalted butter'], steps: ['Cool the brown butter.'] }],
])('knows what the recipe makes from %s', (description, recipe) => {
  expect(listMessages(recipe)).toEqual([])
})

test('ignores the steps under a Notes heading', () => {
  expect(listMessages({ steps: ['Boil the rice.', '# Notes', 'Add saffron for colour.'] })).toEqual([])
})

test('ignores a drink’s garnish', () => {
  const steps = ['Cut an orange twist.', 'Stir the gin with ice.']
  const recipe = {
    ...parseTestRecipe({ kind: 'drink', ingredients: ['2 oz gin'], steps }),
    drinkSpec: { glass: 'coupe' },
  }
  expect(auditRecipe(recipe)).toEqual([])
})
