import { findCookedTextViolations } from './findCookedTextViolations'

function listContainedNames(subject, text) {
  return findCookedTextViolations(text, [{ kind: 'allergy', subject }])
    .filter(violation => violation.severity === 'contains')
    .map(violation => violation.foodName)
}

test('reports the sentence that names the food', () => {
  const text = 'Rinse the rice.\r\nStir in 1.5 tbsp tahini! Serve warm.'
  expect(findCookedTextViolations(text, [{ kind: 'allergy', subject: 'sesame' }])).toMatchObject([
    { severity: 'contains', foodName: 'tahini', lineText: 'Stir in 1.5 tbsp tahini!', location: null },
  ])
})

test.each([
  ['peanut', 'Chicken satay', 'satay'],
  ['peanut', 'Finish with **peanuts**.', 'peanuts'],
  ['peanut', 'Don’t skip the peanuts.', 'peanuts'],
  ['peanut', 'Do not leave out the peanuts.', 'peanuts'],
  ['peanut', 'Why not add peanuts?', 'peanuts'],
  ['peanut', 'Swap the cashews for peanuts.', 'peanuts'],
  ['peanut', 'Substitute peanuts for the cashews.', 'peanuts'],
  ['peanut', 'Replace the cashews with peanuts.', 'peanuts'],
  ['peanut', 'Instead of cashews, peanuts or almonds work.', 'peanuts'],
  ['peanut', 'Drop the peanuts into the wok.', 'peanuts'],
  ['shellfish', 'Remove the shrimp from the pan.', 'shrimp'],
  ['sesame', 'No peanuts, tahini and lime do the work.', 'tahini'],
  ['sesame', 'A sesame-free bowl with hummus.', 'hummus'],
  ['milk', 'For a vegan twist use honey, or keep the butter.', 'butter'],
  ['fish', 'Fish tacos', 'Fish'],
  ['fish', 'Sole meunière', 'Sole'],
  ['gluten', 'Lemon tart', 'tart'],
  ['gluten', 'Beans on toast', 'toast'],
  ['gluten', 'Bread salad', 'Bread'],
  ['peanut', 'No-bake peanut bars', 'peanut'],
  ['peanut', 'No-egg peanut cookies', 'peanut'],
  ['peanut', 'Classic noodles, usually made with peanuts', 'peanuts'],
  ['milk', 'Replace half the butter with oil', 'butter'],
  ['milk', 'Leave the butter out to soften', 'butter'],
  ['tree nuts', 'Don’t leave the walnuts out', 'walnuts'],
  ['sesame', 'Add a few drops of sesame oil', 'sesame oil'],
  ['vegetarian', 'Lentil steak pie', 'steak'],
  ['vegetarian', 'Lentil and sausage stew', 'sausage'],
  ['vegetarian', 'Spaghetti bolognese', 'bolognese'],
  ['quandong', 'Add a few quandongs.', 'quandong'],
])('finds %s in "%s"', (subject, text, expectedName) => {
  expect(listContainedNames(subject, text)).toEqual([expectedName])
})

test.each([
  ['peanut', 'No peanuts here.'],
  ['peanut', 'There are **no** peanuts here.'],
  ['peanut', 'This is peanut-free.'],
  ['peanut', 'Use sunflower seeds instead of peanuts.'],
  ['peanut', 'It is made without any sesame, soy or peanuts.'],
  ['peanut', 'I left out the peanuts because of Maya’s peanut allergy.'],
  ['peanut', 'I kept peanuts out of it.'],
  ['peanut', 'Given her peanut and sesame allergies, use seeds.'],
  ['peanut', 'She is allergic to eggs, sesame and peanuts.'],
  ['peanut', 'Swap the peanut butter for sunflower seed butter.'],
  ['peanut', 'Substitute sunflower seeds for the peanuts.'],
  ['peanut', 'Sunflower seed butter replaces the peanut butter.'],
  ['peanut', 'Here is a chicken satay. It doesn’t contain peanuts.'],
  ['fish', 'Let the skewers char before you turn them.'],
  ['gluten', 'A dry surface is the secret of the crust, and the sauce is sweet and tart.'],
  ['gluten', 'Flourless chocolate cake'],
  ['sesame', 'Check the label for sesame'],
  ['wheat', 'The soy sauce contains wheat, so use tamari'],
  ['tree nuts', 'Leave out the candied pecans'],
  ['tree nuts', 'Leave the walnuts out'],
  ['tree nuts', 'Leave the walnuts and pecans out'],
  ['egg', 'Replace the 2 eggs with flax'],
  ['milk', 'Swap the 1/2 cup of softened butter and the milk for oil'],
  ['vegetarian', 'Lentil bolognese'],
  ['vegetarian', 'Mushroom burgers'],
  ['vegetarian', 'Cauliflower steaks'],
  ['quandong', 'There are no quandongs in it.'],
])('finds no %s in "%s"', (subject, text) => {
  expect(listContainedNames(subject, text)).toEqual([])
})

test('finds a food at the end of a very long sentence', () => {
  expect(listContainedNames('peanut', `${'rice and beans, '.repeat(200)}peanut butter`)).toEqual(['peanut butter'])
})
