import { removeListMarker } from './listMarkers'

test.each([
  ['Step 4: bake it', 'bake it'],
  ['STEP 4 Bake it', 'Bake it'],
  ['step 4 - bake it', 'bake it'],
  ['Step 4', ''],
  ['1. - [ ] Bake it', 'Bake it'],
  ['-2 eggs', '2 eggs'],
  ['-1 c sugar', '1 c sugar'],
  ['-350°F for an hour', '350°F for an hour'],
  ['- -18C is cold enough', '-18C is cold enough'],
  ['5. Step 4 can be done ahead', 'Step 4 can be done ahead'],
])('removeListMarker(%p) returns %p', (line, expected) => {
  expect(removeListMarker(line)).toBe(expected)
})

test.each([
  'Step 4 can be done ahead',
  'Step 4-6 can be done ahead',
  'Step 12 & 13 can be done ahead',
  '-18C',
  '-18 °C is cold enough',
  '-4 degrees is cold enough',
  '-18 to -20°C is cold enough',
  '+2 tbsp for dusting',
  '>165°F in the thigh',
  '10 minutes before serving, dress it',
  '12:30 is when it goes in',
])('removeListMarker keeps %p whole', line => {
  expect(removeListMarker(line)).toBe(line)
})
