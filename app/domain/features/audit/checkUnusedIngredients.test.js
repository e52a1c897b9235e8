import { parseTestRecipe } from '../../../../test/parseTestRecipe'
import { auditRecipe } from './auditRecipe'

function listUnusedLines(ingredients, step) {
  return auditRecipe(parseTestRecipe({ ingredients, steps: [step] }))
    .filter(finding => finding.type === 'unused_ingredient')
    .map(finding => finding.lineText)
}

test.each([
  ['1 cup mozzerella', 'Add the cheese.'],
  ['1 poblano', 'Dice the pepper.'],
  ['2 limes', 'Add the zest.'],
  ['1 lb spinach', 'Wilt the greens.'],
  ['1 anchovy', 'Mash the anchovies.'],
  ['2 courgettes', 'Grate the zucchini.'],
  ['6 bone-in chicken thighs', 'Brown the thighs.'],
  ['35 g shaved Parmesan cheese', 'Fold in the Parmesan.'],
  ['1 tbsp Dijon mustard', 'Add the Dijon.'],
  ['1 lb Gruyère', 'Grate the cheese.'],
  ['1 lb flank steak', 'Slice the beef.'],
  ['1 lb sirloin', 'Sear the steak.'],
  ['1 tsp vanilla extract', 'Add the vanilla.'],
  ['2 lemons', 'Add the lemon zest.'],
  ['2 tbsp oil', 'Heat the olive oil.'],
  ['500 g lamb mince', 'Add mince to the pan.'],
  ['1 cup shortening (or butter)', 'Melt the butter.'],
  ['2 tbsp Zorblax', 'Add the zorblax.'],
  ['1 tsp salt', 'Season well.'],
])('"%s" is used by "%s"', (ingredient, step) => {
  expect(listUnusedLines([ingredient], step)).toEqual([])
})

test.each([
  [['2 carrots', '1 leek'], 'Sweat the vegetables.'],
  [['1 tsp cumin', '1 tsp paprika'], 'Toast the spices.'],
  [['1 egg', '1 cup milk'], 'Beat the wet ingredients.'],
  [['1 onion', '1 cup rice'], 'Fry the onion, then add the remaining ingredients.'],
  [['1 onion', '1 cup rice'], 'Fry the onion, then add the rest.'],
  [['1 banana', '1 cup milk'], 'Tip everything into a jug.'],
  [['2 oz gin', '1 oz lime juice'], 'Shake with ice and garnish with lime.'],
  [['1 lettuce', '# Dressing', '1 tbsp vinegar', '1 tsp mustard'], 'Toss the lettuce with the dressing.'],
  [['4 tortillas', '1 lb steak', '1 avocado', '3 radishes'], 'Fill the tortillas with steak and the toppings.'],
])('%j are used as a group by "%s"', (ingredients, step) => {
  expect(listUnusedLines(ingredients, step)).toEqual([])
})

test.each([
  [['1/2 cup walnuts (optional)']],
  [['2 tbsp parsley, for garnish']],
  [['1 tsp hot sauce, to taste']],
  [['Salt']],
  [['8 bamboo skewers']],
  [['# To serve', '1 cup yogurt']],
])('%j needs no step', lines => {
  expect(listUnusedLines(['1 cup rice', ...lines], 'Boil the rice.')).toEqual([])
})

test.each([
  ['2 cups chicken stock', ['1 chicken'], 'Brown the chicken.'],
  ['1 tsp garlic powder', ['2 garlic cloves'], 'Crush the garlic.'],
  ['1 tsp baking powder', ['1 cup flour'], 'Spread the flour on a baking sheet.'],
  ['4 tbsp butter', ['1 cup flour'], 'Level the flour with a butter knife.'],
  ['4 rolls', ['1 lb beef'], 'Roll the beef into balls.'],
  ['2 eggs', ['1 cup flour'], 'Sift the dry ingredients.'],
  ['2 eggs', ['1 cup flour'], 'Gather the ingredients. Sift the flour.'],
  ['2 cups flour, or as needed', ['2 eggs'], 'Beat the eggs.'],
  ['1 cup ground almonds', ['1 cup plain flour'], 'Sift the flour.'],
  ['1 tsp cumin', ['1 onion'], 'Fry the onion and adjust the seasonings.'],
  ['1 tsp cumin', ['1 tsp paprika', '1 tsp turmeric'], 'Mix the paprika and turmeric. Toast the spices.'],
  ['eggs', ['1 cup flour'], 'Sift the flour.'],
  ['2 cups flour, plus more for dusting', ['2 eggs'], 'Beat the eggs.'],
  ['1 cup rice', ['# Sauce', '1 tbsp miso', '# Bowl'], 'Whisk the sauce ingredients.'],
])('"%s" beside %j is unused in "%s"', (line, otherLines, step) => {
  expect(listUnusedLines([...otherLines, line], step)).toEqual([line])
})
