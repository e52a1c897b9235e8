import { parseTestRecipe } from '../../../../test/parseTestRecipe'
import { auditRecipe } from './auditRecipe'

function listOvenFindings(...steps) {
  return auditRecipe(parseTestRecipe({ steps })).filter(finding => finding.type === 'no_oven_temp')
}

test.each([
  'Cover and bake for an hour.',
  'Blind-bake the shell.',
  'Proof in a 90°F oven. Bake until brown.',
  'Bake in the air fryer for 10 minutes.',
  'Put it in a roasting pan and roast until brown.',
  'Move the skillet to the oven and roast 10 minutes.',
  'Preheat the oven. Bake until set.',
  'Heat the oil to 350°F. Fry, then bake 10 minutes.',
  'Soften it in the microwave. Bake 20 minutes.',
])('"%s" needs a temperature', step => {
  expect(listOvenFindings(step)).toHaveLength(1)
})

test.each([
  'Bake at 350 for 20 minutes.',
  'Set the oven to gas mark 4. Bake 20 minutes.',
  'Put the oven on 350*. Bake 20 minutes.',
  'Slice the roast.',
  'Chill this no-bake filling.',
  'Roast the peppers over a flame.',
  'Roast the corn on the grill.',
  'Heat the waffle iron. Bake until crisp.',
])('"%s" needs nothing more', step => {
  expect(listOvenFindings(step)).toEqual([])
})

test('reports a part once, at the step that gives the time', () => {
  expect(listOvenFindings('Bake', 'Bake 20 minutes.', 'Bake 5 minutes more.')).toMatchObject([{ lineLabel: 'Step 2' }])
})

test('shortens a long instruction in the message', () => {
  const [finding] = listOvenFindings('Cover and bake on the middle shelf until the top is a deep golden brown.')
  expect(finding.message).toBe('“Bake on the middle shelf until the top is a…” doesn’t say how hot.')
})
