import { getDefaultAisleId } from './aisles'
import { describeTypedText, splitTypedText } from './typedItems'

test.each([
  '2 l milk',
  '6 pack beer',
  '1,5 kg potatoes',
  'bread, the seeded one',
  'batteries (AA)',
  'size 4 diapers',
  '🧻',
])('"%s" stays as typed', text => {
  expect(splitTypedText(text).map(describeTypedText)).toMatchObject([{ name: text, amountText: '' }])
})

test.each([
  ['milk, 6 eggs', ['milk', '6 eggs']],
  ['  ', []],
  ['✅ milk\n- [x] bread', ['milk', 'bread']],
  ['milk\nfoil\n', ['milk', 'foil']],
  ['For the party:\r\n• crisps\r\n• 2 l cola', ['crisps', '2 l cola']],
  ['- [ ] eggs\n1. rice\n1.5 kg flour', ['eggs', 'rice', '1.5 kg flour']],
  [
    'Fruit and vegetables\n- Onions: 3\n\nDairy and chilled\n- Butter: 2 tbsp (Contains milk)',
    ['Onions: 3', 'Butter: 2 tbsp'],
  ],
])('%j gives the items %j', (text, expected) => {
  expect(splitTypedText(text)).toEqual(expected)
})

test('a line of a shared list keeps its name, amount and aisle', () => {
  const { name, amountText, product } = describeTypedText('Tomatoes: 2 cans (14 oz each)')

  expect([name, amountText, getDefaultAisleId(product)]).toEqual(['Tomatoes', '2 cans (14 oz each)', 'Cans and jars'])
})
