import { SAMPLE_RECIPES } from '.'
import { auditRecipe, isBlockingFinding } from '../../app/domain/features/audit/auditRecipe'
import { parseRecipe } from '../../app/domain/recipe/parseRecipe'
import { EFFORTS, REGISTERS } from '../../app/domain/recipe/styles'

test.each(SAMPLE_RECIPES)('$title has no blocking audit findings', recipe => {
  expect(auditRecipe(parseRecipe(recipe)).filter(isBlockingFinding)).toEqual([])
})

test.each([
  ['register', REGISTERS],
  ['effort', EFFORTS],
])('the samples cover every %s', (field, expectedValues) => {
  expect(new Set(SAMPLE_RECIPES.map(recipe => recipe[field]))).toEqual(new Set(expectedValues))
})
