import { parseIngredient } from './parseIngredient'

const toNumber = rational => rational && rational.num / rational.den

function parseFields(text, options) {
  const { quantity, unit, name } = parseIngredient(text, options)
  return [toNumber(quantity), unit, name]
}

test('returns the quantity as a reduced rational', () => {
  expect(parseIngredient('1.5 cups rye flour, sifted')).toMatchObject({
    text: '1.5 cups rye flour, sifted',
    isHeading: false,
    quantity: { num: 3, den: 2 },
    quantityMax: null,
    unit: 'cup',
    name: 'rye flour',
    note: 'sifted',
  })
})

test.each(['1 1/2', '1-1/2', '1 and 1/2', '1½', '1 ½', '1 1⁄2', '1¹⁄₂', '11/2', '3/2', '1.5', '1,5', 'one and a half'])(
  'reads "%s" as 3/2',
  number => {
    expect(parseFields(`${number} cups barley`)).toEqual([1.5, 'cup', 'barley'])
  },
)

test.each([
  ['.5 cup kefir', 0.5, 'cup', 'kefir'],
  ['0.33333334 cup kefir', 1 / 3, 'cup', 'kefir'],
  ['half a cup of kefir', 0.5, 'cup', 'kefir'],
  ['1,200 g spelt', 1200, 'gram', 'spelt'],
  ['1.200 g spelt', 1200, 'gram', 'spelt'],
  ['1.200 kg spelt', 1.2, 'kilogram', 'spelt'],
  ['3/4th cup kefir', 0.75, 'cup', 'kefir'],
  ['2 table spoons miso', 2, 'tablespoon', 'miso'],
  ['1 dessert spoon miso', 1, 'dessertspoon', 'miso'],
  ['2 T miso', 2, 'tablespoon', 'miso'],
  ['2 t miso', 2, 'teaspoon', 'miso'],
  ['8 fl. oz. kefir', 8, 'fluid ounce', 'kefir'],
  ['2 heaped Tbsp. miso', 2, 'tablespoon', 'miso'],
  ['About 3 litres whey', 3, 'liter', 'whey'],
  ['a quince', 1, null, 'quince'],
  ['2 (15 oz) cans hominy', 2, 'can', 'hominy'],
  ['Two 15-ounce cans hominy', 2, 'can', 'hominy'],
  ['2-15 oz cans hominy', 2, 'can', 'hominy'],
  ['2 x 400g tins of hominy', 2, 'can', 'hominy'],
  ['2 cans (15 oz) hominy', 2, 'can', 'hominy'],
  ['400g tin hominy', 400, 'gram', 'hominy'],
  ['1 4- to 5-pound capon', 1, null, 'capon'],
  ['7 garlic cloves', 7, 'clove', 'garlic'],
  ['7 cloves', 7, null, 'cloves'],
  ['2 rib eye steaks', 2, null, 'rib eye steaks'],
  ['2 T-bone steaks', 2, null, 'T-bone steaks'],
  ['175g/6oz samphire', 175, 'gram', 'samphire'],
  ['1 cup minus 2 tbsp spelt', 1, 'cup', 'spelt'],
  ['Zest and juice of 2 yuzu', 2, null, 'yuzu'],
  ['Spelt flour: 200 g', 200, 'gram', 'Spelt flour'],
  ['Quinces, 3', 3, null, 'Quinces'],
  ['Topping: 2 tbsp demerara', 2, 'tablespoon', 'demerara'],
  ['• 2 quinces', 2, null, 'quinces'],
  ['3. 2 quinces', 2, null, 'quinces'],
  ['\ufeff2\u00a0CUPS KEFIR \r', 2, 'cup', 'KEFIR'],
])('reads the amount and name of %j', (text, ...expected) => {
  expect(parseFields(text)).toEqual(expected)
})

test.each([
  ['Pinch of mace', 'pinch', 'mace'],
  ['a small handful of lovage', 'handful', 'lovage'],
  ['a few sprigs savory', 'sprig', 'savory'],
  ['4cm piece turmeric', 'piece', 'turmeric'],
  ['a little lard', null, 'lard'],
  ['half-and-half', null, 'half-and-half'],
  ['five spice powder', null, 'five spice powder'],
  ['7-Up', null, '7-Up'],
  ['00 flour', null, '00 flour'],
  ['2% milk', null, '2% milk'],
  ['80/20 beef', null, '80/20 beef'],
  ['Licor 43', null, 'Licor 43'],
  ['Mace (see note 2)', null, 'Mace'],
  ['1/0 cup', null, '1/0 cup'],
  ['constructor', null, 'constructor'],
  ['', null, ''],
])('finds no quantity in %j', (text, unit, name) => {
  expect(parseFields(text)).toEqual([null, unit, name])
})

test.each(['2-3 g mace', '2 – 3 g mace', '2 to 3 g mace', 'two or three g mace', '2g-3g mace'])(
  'reads the range in %j',
  text => {
    expect(parseIngredient(text)).toMatchObject({ quantity: { num: 2 }, quantityMax: { num: 3 }, name: 'mace' })
  },
)

test.each([
  ['4 skinless, boneless duck breasts, scored', 'skinless, boneless duck breasts', 'scored'],
  ['2 bone-in veal chops (ask the butcher)', 'bone-in veal chops', 'ask the butcher'],
  ['lard for frying', 'lard', 'for frying'],
  ['1 tsp cream of tartar', 'cream of tartar', null],
])('separates the name and note of %j', (text, name, note) => {
  expect(parseIngredient(text)).toMatchObject({ name, note })
})

test.each([
  ['# 2 sauces', '2 sauces'],
  ['For the brine:', 'For the brine'],
])('reads %j as a heading', (text, name) => {
  expect(parseIngredient(text)).toMatchObject({ isHeading: true, quantity: null, name })
})

test.each([
  ['2 oz pisco', 'fluid ounce'],
  ['2 oz pineapple juice', 'fluid ounce'],
  ['2 oz demerara sugar', 'ounce'],
])('in a drink, reads the unit of %j as %s', (text, unit) => {
  expect(parseIngredient(text, { isDrink: true }).unit).toBe(unit)
})
