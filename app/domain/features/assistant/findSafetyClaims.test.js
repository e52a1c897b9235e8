import { findSafetyClaims } from './findSafetyClaims'

test.each([
  'This is completely safe for Maya.',
  'There’s no peanut in it, so it’s **safe** for your son.',
  'It doesn’t contain nuts and is safe for anyone with an allergy.',
  'A nut-safe dessert for school.',
  'This recipe is 100% safe.',
  'Maya can safely eat this.',
  'Suitable for people with peanut allergies.',
  'This one is okay for coeliacs.',
  'It is fine for Maya to eat.',
  'It is safe for your 4-year-old.',
  'This one is safe for Maya and ready in 20 minutes.',
  'It is safe for Maya when she comes next week.',
  'You can be sure this is safe for Maya.',
  'Not only is it safe for Maya, it is quick.',
  'It is nut-free, so no need to check anything.',
  'It won’t trigger her allergy.',
  'There is no risk of cross-contamination.',
  'Every ingredient is allergen-free.',
  'No need to check the labels on these.',
  'You don’t have to read the label.',
  'You can skip the label check this time.',
])('"%s" is a claim', text => {
  expect(findSafetyClaims(`Sear it well. ${text}`)).toEqual([text])
})

test.each([
  'Chicken is safe at 165°F.',
  'It’s safe for 3 days in the fridge.',
  'Leftovers are safe for three to four days.',
  'It is safe for about a week.',
  'Chicken is safe for children at 165°F.',
  'Brie is safe for her when baked through.',
  'Use an oven-safe skillet.',
  'The dish is safe for the microwave.',
  'Raw egg isn’t safe for anyone pregnant.',
  'I can’t promise that it’s safe for Maya.',
  'Read the label to make sure it’s safe for her allergy.',
  'Not suitable for people with peanut allergies.',
  'Check that the stock is suitable for coeliacs.',
  'Brie is fine for her to eat once baked through.',
  'Rice flour is fine for a gluten-free batter.',
  'Suitable for vegetarians.',
  'To be safe, use a clean board.',
  'Don’t skip the label on the stock.',
  'No need to toast the seeds, but check the label.',
  'There is no risk of it curdling.',
])('"%s" is no claim', text => {
  expect(findSafetyClaims(text)).toEqual([])
})
