import { createRecipeText } from '../../../test/recipes'
import { buildDisplayRecipe } from './buildDisplayRecipe'
import { parseRecipe } from './parseRecipe'

function buildDisplayPart(fields) {
  return buildDisplayRecipe(parseRecipe(createRecipeText(fields)), { servings: 4, units: 'metric' }).parts[0]
}

test.each(['ingredients', 'steps'])('"Filling:" is a heading in %s', field => {
  expect(buildDisplayPart({ [field]: ['Filling:'] })[field]).toMatchObject([{ isHeading: true, text: 'Filling' }])
})

test.each(['Filling: beat the eggs.', 'Bake for 20 minutes:'])('the step %p is not a heading', step => {
  expect(buildDisplayPart({ steps: [step] }).steps[0].isHeading).toBe(false)
})

test('a step label that adds a food is analysed', () => {
  const { sentences } = parseRecipe(createRecipeText({ steps: ['Add the peanuts:', 'Stir.'] }))

  expect(sentences[0].phrases).toMatchObject([{ role: 'addition' }])
})
