import { parseTestRecipe } from '../../../../test/parseTestRecipe'
import { getFood } from '../../foods/foodTable'
import { CONDITIONS } from '../../foods/ruleGroups'
import { describeDiet } from './describeDiet'
import { findCookedTextViolations } from './findCookedTextViolations'
import { findRuleViolations } from './findRuleViolations'
import { COMMON_RULES } from './ruleSubjects'
import { describeUncheckedRules, summarizeViolation } from './ruleText'

const createDiet = subject => ({ kind: 'diet', subject })

function listWarnings(subject, ingredients, step) {
  const recipe = parseTestRecipe({ ingredients, steps: [step] })
  return findRuleViolations(recipe, [createDiet(subject)]).map(summarizeViolation)
}

describe('pregnancy', () => {
  test.each([
    [['2 swordfish steaks'], 'Grill.', 'swordfish'],
    [["1 lb calves' liver"], 'Fry the liver.', 'liver'],
    [['1 cup white wine'], 'Simmer.', 'alcohol'],
    [['6 oz chocolate', '4 eggs'], 'Melt the chocolate in a pan. Fold in the eggs and chill.', 'raw or runny egg'],
    [['2 eggs'], 'Fry the eggs, keeping the yolks runny.', 'raw or runny egg'],
    [['300 g sea bass', '4 limes'], 'Cover the fish with lime juice.', 'raw seafood'],
    [['2 sirloin steaks'], 'Sear 2 minutes a side for medium-rare.', 'undercooked meat'],
    [['100 g unpasteurised cheddar'], 'Grate.', 'unpasteurized dairy'],
    [['100 g Brie', '2 slices bread'], 'Grill the bread. Top with the Brie.', 'uncooked soft-ripened cheese'],
    [['1 melon'], 'Wrap the melon in prosciutto.', 'uncooked cured meat or fish'],
  ])('rules out %j with "%s"', (ingredients, step, expectedLabel) => {
    expect(listWarnings('pregnancy', ingredients, step)).toEqual([`Contains ${expectedLabel}`])
  })

  test.each([
    [['4 eggs', '1 cup sugar'], 'Beat the eggs and sugar. Bake for 25 minutes.'],
    [['2 hard-boiled eggs', '1 can tuna'], 'Mix and chill.'],
    [['400 g raw prawns'], 'Fry the prawns until pink.'],
    [['2 sirloin steaks'], 'Cook to 160°F, not medium-rare.'],
    [['2 eggs', '1 tbsp honey'], 'Scramble the eggs and add the runny honey.'],
    [['1 Camembert'], 'Bake the cheese until steaming.'],
    [['2 eggs', '4 slices bread'], 'Beat the eggs. Dip the bread. Fry the bread.'],
    [['1 lb chicken', '1 can tomatoes'], 'Slice the chicken. Add the tomatoes and simmer.'],
  ])('allows %j with "%s"', (ingredients, step) => {
    expect(listWarnings('pregnancy', ingredients, step)).toEqual([])
  })

  test('asks for a check where a later step cooks only another food', () => {
    const step = 'Whisk the yolk and oil. Grill the chicken.'
    expect(listWarnings('pregnancy', ['1 egg yolk', '1/2 cup oil', '1 lb chicken'], step)).toEqual([
      'Check for raw or runny egg',
    ])
  })
})

describe('low FODMAP', () => {
  test.each(['2 shallots', '1 can kidney beans', '1 cup ricotta', '2 scallions, white and green parts'])(
    'rules out %s',
    ingredient => {
      expect(listWarnings('low FODMAP', [ingredient], 'Stir.')).toEqual([expect.stringMatching(/^Contains/)])
    },
  )

  test.each([
    '2 tbsp garlic-infused olive oil',
    '4 scallions, green parts only',
    '1 cup lactose-free milk',
    '2 tbsp butter',
    '1 cup low-FODMAP marinara',
  ])('allows %s', ingredient => {
    expect(listWarnings('low FODMAP', [ingredient], 'Stir.')).toEqual([])
  })

  test.each([
    ['garlic', '2 tbsp garlic-infused olive oil'],
    ['wheat', '2 slices low-FODMAP bread'],
  ])('does not weaken a rule against %s', (subject, ingredient) => {
    expect(listWarnings(`low FODMAP, ${subject}`, [ingredient], 'Stir.')).toEqual([`Contains ${subject}`])
  })
})

test.each([
  [['1 lb ground beef', '4 slices cheddar'], 'Grill.', ['Contains dairy with meat']],
  [['1 chicken'], 'Rub with butter and roast.', ['Contains dairy with meat']],
  [['4 salmon fillets', '2 tbsp butter'], 'Bake.', []],
  [['1 lb beef', '1 can coconut cream'], 'Simmer the beef in the cream.', []],
  [['4 kosher sausages'], 'Grill.', []],
])('kosher with %j and "%s" gives %j', (ingredients, step, expectedWarnings) => {
  expect(listWarnings('kosher', ingredients, step)).toEqual(expectedWarnings)
})

test.each([
  ['pregnancy', 'Steak tartare', 1],
  ['pregnancy', 'Cod with tartare sauce', 0],
  ['pregnancy', 'Brie and fig salad', 1],
  ['pregnancy', 'Baked Brie', 0],
  ['kosher', 'Use chicken thighs. Soak them in buttermilk.', 1],
  ['kosher', 'Roast chicken on Friday. Ricotta toast on Sunday.', 0],
])('for %s, "%s" has %i violations', (subject, text, expectedCount) => {
  const violations = findCookedTextViolations(text, [createDiet(subject)])

  expect(violations.filter(violation => violation.severity === 'contains')).toHaveLength(expectedCount)
})

test('no condition has the id of a food', () => {
  expect(Object.values(CONDITIONS).filter(getFood)).toEqual([])
})

test('every diet in the picker has a description', () => {
  expect(COMMON_RULES.filter(rule => rule.kind === 'diet' && describeDiet(rule) === null)).toEqual([])
})

test('only a rule that is matched as words is reported as not checked', () => {
  expect(describeUncheckedRules([...COMMON_RULES, createDiet('keto')])).toMatch(/^Not checked: Keto\./)
})
