import { parseTestRecipe } from '../../../../test/parseTestRecipe'
import { listFoods } from '../../foods/foodTable'
import { findRuleViolations, matchRules } from './findRuleViolations'
import { buildFoodIndex, getRuleFilter } from './foodIndex'
import { COMMON_RULES } from './ruleSubjects'
import { scanRecipeFoods } from './scanRecipeFoods'
import * as fc from 'fast-check'

function createRule(subject) {
  return { kind: 'allergy', subject, active: true }
}

function listFlaggedNames(subject, fields) {
  return findRuleViolations(parseTestRecipe(fields), [createRule(subject)]).map(violation => violation.foodName)
}

describe('findRuleViolations', () => {
  test('reports the rule, the food, the line and its location', () => {
    const rule = createRule('sesame')
    expect(
      findRuleViolations(parseTestRecipe({ ingredients: ['# Sauce', '1 lemon', '3 tbsp Tahini'] }), [rule]),
    ).toEqual([
      {
        severity: 'contains',
        rule,
        foodName: 'Tahini',
        sourceName: 'sesame',
        lineText: '3 tbsp Tahini',
        location: { partIndex: 0, field: 'ingredients', lineIndex: 2 },
      },
    ])
  })

  test('reports a line once for each rule, at the higher severity', () => {
    const recipe = parseTestRecipe({ ingredients: ['curry paste, shrimp paste or dried shrimp'] })
    expect(findRuleViolations(recipe, ['shellfish', 'peanut'].map(createRule))).toMatchObject([
      { severity: 'contains', foodName: 'shrimp paste' },
      { severity: 'check_label', foodName: 'curry paste' },
    ])
  })

  test('never flags the title', () => {
    expect(
      listFlaggedNames('peanut', { title: 'Chicken satay', ingredients: ['1/4 cup sunflower seed butter'] }),
    ).toEqual([])
  })

  test.each([
    ['substitutions', { substitutionLadder: [{ ingredient: 'tahini', options: ['yogurt', 'peanuts'] }] }],
    ['technique summary', { techniqueSummary: 'Ground peanuts thicken the sauce.' }],
  ])('checks the %s', (fieldName, fields) => {
    expect(listFlaggedNames('peanut', fields)).toEqual(['peanuts'])
  })

  test.each([
    ['drink', ['rye']],
    ['food', []],
  ])('finds alcohol in the rye of a %s: %j', (kind, expectedNames) => {
    expect(listFlaggedNames('alcohol', { kind, ingredients: ['2 oz rye'] })).toEqual(expectedNames)
  })

  test('accepts any text', () => {
    const text = fc.string({ unit: 'grapheme' })
    fc.assert(
      fc.property(text, text, (line, subject) => {
        expect(listFlaggedNames(subject, { ingredients: [line], steps: [line] })).toBeInstanceOf(Array)
      }),
      { seed: 4, numRuns: 300 },
    )
  })
})

describe('a step', () => {
  test.each([
    ['peanut', ['1 cup rice'], 'Top with crushed peanuts, if you like.', 'peanuts'],
    ['milk', ['1 cup oat milk'], 'Thin it with regular milk.', 'regular milk'],
    ['milk', ['1 cup peanut butter'], 'Grease the pan with butter.', 'butter'],
    ['milk', ['2 eggs'], 'Whisk the eggs and milk together.', 'milk'],
    ['milk', ['1 cup rice'], 'Butter the dish.', 'Butter'],
    ['milk', ['1 tsp cream of tartar'], 'Serve with cream.', 'cream'],
    ['vegetarian', ['1 cup rice'], 'Top with sliced steak.', 'steak'],
    ['vegetarian', ['1 lb mushrooms'], 'Add the steak.', 'steak'],
    ['vegetarian', ['1 cup rice'], 'Top with the meat.', 'meat'],
    ['vegetarian', ['1 cup rice'], 'Brown the mince.', 'mince'],
    ['gluten', ['1 lb ground beef'], 'Toast the buns.', 'buns'],
    ['milk', ['4 plums'], 'Pour the custard over them.', 'custard'],
    ['gluten', ['2 tbsp cornstarch'], 'Dust with flour.', 'flour'],
    ['gluten', ['4 eggs'], 'Serve on hot toast.', 'toast'],
    ['sesame', ['1 cup rice'], 'Serve with or without tahini.', 'tahini'],
    ['tree nuts', ['1 cup rice'], 'Stir in the pesto.', 'pesto'],
  ])('adds %s to %j in "%s"', (subject, ingredients, step, expectedName) => {
    expect(listFlaggedNames(subject, { ingredients, steps: [step] })).toEqual([expectedName])
  })

  test.each([
    ['milk', ['1 cup oat milk'], 'Warm the milk.'],
    ['milk', ['900 ml non-dairy milk'], 'Add 1/2 cup milk.'],
    ['milk', ['50 g coconut milk powder'], 'Whisk in the milk powder.'],
    ['milk', ['1 can coconut cream'], 'Fold in the whipped cream.'],
    ['vegan', ['1/2 cup vegan butter', '1/2 cup maple syrup'], 'Cream the butter with the syrup.'],
    ['vegan', ['1/2 cup vegan butter', '1 cup sugar'], 'Cream butter and sugar.'],
    ['vegan', ['1/2 cup vegan butter', '1 cup sugar'], 'In a bowl, cream together the butter and sugar.'],
    ['vegan', ['1 cup vegan cheddar'], 'Scatter the cheese on top.'],
    ['gluten', ['1 lb gluten-free penne'], 'Boil the pasta.'],
    ['gluten', ['2 cups almond flour'], 'Roll the dough, wrap it, then bake the cookies.'],
    ['tree nuts', ['1 cup peanuts'], 'Toast the nuts.'],
    ['tree nuts', ['2 cups basil'], 'Make the pesto, then chill the pesto.'],
    ['tree nuts', ['1 cup rice'], 'Shape into balls the size of a walnut.'],
    ['vegetarian', ['1 cauliflower'], 'Cut into thick steaks. Sear the steaks.'],
    ['vegetarian', ['1 lb soy mince'], 'Brown the mince.'],
    ['vegetarian', ['4 large peppers'], 'Scrape out the seeds and ribs.'],
    ['vegetarian', ['1 bunch kale'], 'Discard the ribs.'],
    ['vegetarian', ['4 garlic cloves'], 'Peel and mince.'],
    ['fish', ['1 bay leaf'], 'Char the leeks and fish out the bay leaf.'],
    ['sesame', ['1 onion'], "Fry 'til golden."],
  ])('adds no %s to %j in "%s"', (subject, ingredients, step) => {
    expect(listFlaggedNames(subject, { ingredients, steps: [step] })).toEqual([])
  })

  test('may name the dish in the title', () => {
    expect(listFlaggedNames('peanut', { title: 'Peanut-free satay', steps: ['Grill the satay.'] })).toEqual([])
  })

  test('may name the sauce of the dish in the title', () => {
    const fields = {
      title: 'Chicken satay',
      ingredients: ['1/4 cup sunflower seed butter'],
      steps: ['Serve with the satay sauce.'],
    }
    expect(listFlaggedNames('peanut', fields)).toEqual([])
  })

  test.each(['Peanut noodles', 'Vegan peanut noodles'])('still adds a raw food that the title "%s" names', title => {
    expect(listFlaggedNames('peanut', { title, steps: ['Scatter the peanuts on top.'] })).toEqual(['peanuts'])
  })
})

describe('a stored scan', () => {
  test('ignores a food id from an earlier lexicon', () => {
    const scan = {
      lines: [{ text: 'x', location: null, foods: [{ id: 'removed food', excludedIds: ['milk'] }], words: ' x ' }],
    }
    expect(matchRules(scan, [createRule('milk')])).toEqual([])
  })

  test('passes the SQL filter exactly when matchRules finds no contains violation', () => {
    const foodName = fc.constantFrom(...listFoods().map(food => food.id))
    const commonWord = fc.constantFrom('milk', 'coconut', 'cherry', 'tomato', 'beef', 'quandong', 'desert', 'lime')
    const connective = fc.constantFrom('or', 'and', ',', 'the', 'no', 'vegan', 'gluten-free', '-free', 'substitute')
    const line = fc
      .array(fc.oneof(foodName, commonWord, connective), { minLength: 1, maxLength: 5 })
      .map(words => words.join(' '))
    const lines = fc.array(line, { maxLength: 3 })
    const typedSubject = fc.array(commonWord, { minLength: 1, maxLength: 2 }).map(words => words.join(' '))
    const subject = fc.oneof(fc.constantFrom(...COMMON_RULES.map(rule => rule.subject)), typedSubject, foodName)
    const outcomes = new Set()

    fc.assert(
      fc.property(lines, lines, fc.array(subject, { maxLength: 3 }), (ingredients, steps, subjects) => {
        const rules = subjects.map(createRule)
        const scan = JSON.parse(JSON.stringify(scanRecipeFoods(parseTestRecipe({ ingredients, steps }))))
        const index = buildFoodIndex(scan)
        const filter = getRuleFilter(rules)
        const isFiltered = ['groups', 'words'].some(column => filter[column].some(term => index[column].includes(term)))
        outcomes.add(isFiltered)
        expect(isFiltered).toBe(matchRules(scan, rules).some(violation => violation.severity === 'contains'))
      }),
      { seed: 7, numRuns: 3000 },
    )
    expect(outcomes).toEqual(new Set([true, false]))
  })
})

describe('the severity', () => {
  test.each([
    ['contains', 'tree nuts', ['1 lb pasta'], 'Toss with a jar of pesto.'],
    ['check_label', 'tree nuts', ['1 lb pasta'], 'Toss with the pesto.'],
    ['contains', 'milk', ['1 can coconut milk'], 'Add the coconut milk and 1/2 cup milk.'],
    ['check_label', 'milk', ['1 can coconut milk'], 'Add the coconut milk. Thin with milk.'],
    ['contains', 'sesame', ['2 tbsp oil'], 'Heat the sesame oil.'],
    ['contains', 'tree nuts', ['1 cup al\u200bmonds'], 'Toast.'],
    ['contains', 'al\u200dmonds', ['1 cup almonds'], 'Toast.'],
  ])('is %s for %j with %j and "%s"', (severity, subject, ingredients, step) => {
    const recipe = parseTestRecipe({ title: 'Pesto pasta', ingredients, steps: [step] })
    expect(findRuleViolations(recipe, [createRule(subject)])).toMatchObject([{ severity }])
  })
})
