import { PORK_CHOPS } from '../../eval/recipes'
import { applyInstruction, formatChange, parseChanges } from './changes.mjs'
import { listRecipeLines } from './recipeLines.mjs'

test.each([
  ['Can I swap the butter for olive oil?', ['Replace the butter with olive oil']],
  ['Use pears instead of apples, please', ['Replace the apples with pears']],
  ['substitute thyme for the sage', ['Replace the sage with thyme']],
  ['Skip the onion and add 1.5 tbsp capers', ['Leave out the onion', 'Add 1.5 tbsp capers']],
  ['More sage. Less salt.', ['Double the sage', 'Halve the salt']],
  ['Make it dairy-free', ['Make it dairy-free']],
  ['What a lovely recipe', []],
])('reads %j as %j', (message, expectedChanges) => {
  expect(parseChanges(message).map(formatChange)).toEqual(expectedChanges)
})

test.each([
  ['Replace the butter with olive oil', '3 tbsp olive oil'],
  ['Leave out the onion', 'Lift them out, then cook the apples and sage in the same pan for 7 minutes.'],
  ['Replace the pork with turkey cutlets', '2 turkey cutlets'],
  ['Add capers', '2 tbsp capers'],
  ['Double the sage', '12 sage leaves'],
  ['Halve the butter', '1 1/2 tbsp butter'],
  ['Make it dairy-free', '3 tbsp sunflower oil'],
  ['Rest the meat for 5 minutes', 'Rest the meat for 5 minutes.'],
])('%j gives the line %j', (instruction, expectedLine) => {
  expect(listRecipeLines(applyInstruction(PORK_CHOPS, instruction))).toContain(expectedLine)
})
