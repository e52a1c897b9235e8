import { selectRulesInForce } from './selectRulesInForce'

test.each([
  [{ active: true, endsOn: null }, true],
  [{ active: true, endsOn: '2027-03-11' }, true],
  [{ active: true, endsOn: '2027-03-10' }, true],
  [{ active: true, endsOn: '2027-03-09' }, false],
  [{ active: false, endsOn: null }, false],
])('on 2027-03-10, %j is in force: %s', (rule, isInForce) => {
  expect(selectRulesInForce([rule], '2027-03-10')).toEqual(isInForce ? [rule] : [])
})
