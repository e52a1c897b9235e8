import { RAMEN } from '../../../../test/multiPartRecipe'
import { parseTestRecipe } from '../../../../test/parseTestRecipe'
import { parseRecipe } from '../../recipe/parseRecipe'
import { listCookSteps } from './listCookSteps'

test('the part with the longest lead time comes first', () => {
  expect(listCookSteps(parseRecipe(RAMEN))).toEqual([
    { partIndex: 1, lineIndex: 0, section: 'Pork' },
    { partIndex: 0, lineIndex: 0, section: 'Noodles' },
    { partIndex: 0, lineIndex: 1, section: 'Noodles' },
  ])
})

test('parts with equal lead times keep their written order', () => {
  const parts = RAMEN.parts.map(part => ({ ...part, leadTimeMinutes: 0 }))
  expect(listCookSteps(parseRecipe({ ...RAMEN, parts })).map(step => step.partIndex)).toEqual([0, 0, 1])
})

test('a heading labels the steps beneath it and is no step itself', () => {
  expect(listCookSteps(parseTestRecipe({ steps: ['Mix.', '# Glaze', 'Pour.'] }))).toEqual([
    { partIndex: 0, lineIndex: 0, section: '' },
    { partIndex: 0, lineIndex: 2, section: 'Glaze' },
  ])
})
