import { parseTestRecipe } from '../../../../test/parseTestRecipe'
import { auditRecipe } from './auditRecipe'

const GIMLET = { title: 'Gimlet', ingredients: ['2 oz gin', '1 oz lime juice'], steps: ['Shake with ice.'] }

function auditDrink(fields) {
  return auditRecipe(parseTestRecipe({ kind: 'drink', ...fields }))
}

test.each([undefined, null, { glass: '' }, { glass: ' ' }])('advises on a cocktail whose spec is %j', drinkSpec => {
  expect(auditDrink({ ...GIMLET, drinkSpec })).toMatchObject([{ type: 'other', lineLabel: 'Glass', location: null }])
})

test('accepts a cocktail with a glass', () => {
  expect(auditDrink({ ...GIMLET, drinkSpec: { glass: 'coupe' } })).toEqual([])
})

test.each([
  ['Honey syrup', ['1 cup honey', '1 cup water']],
  ['Brandied cherries', ['1 lb cherries', '1 cup brandy']],
])('%s needs no glass', (title, ingredients) => {
  expect(auditDrink({ title, ingredients, steps: ['Warm everything in a pan.'] })).toEqual([])
})
