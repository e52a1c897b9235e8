import { checkChange, checkIdea, findNameViolations, isCertainViolation } from './checkProposals'

const createRules = subject => [{ kind: subject === 'vegetarian' ? 'diet' : 'allergy', subject, active: true }]

describe('checkChange', () => {
  test.each([
    ['tree nuts', { text: 'Leave out the candied pecans', removes: ['candied pecans'] }],
    ['tree nuts', { text: 'Leave the walnuts out', removes: ['walnuts'] }],
    ['egg', { text: 'Replace the 2 eggs with flax', removes: ['eggs'], adds: ['ground flaxseed'] }],
    ['egg', { text: 'Replace the 2 eggs with flax' }],
    ['tree nuts', { text: 'Change the walnuts to seeds', removes: ['walnuts'], adds: ['pumpkin seeds'] }],
  ])('under a %s rule, %j is usable', (subject, change) => {
    expect(checkChange(change, createRules(subject)).isUsable).toBe(true)
  })

  test.each([
    ['only `adds` names the food', { text: 'Add a crunchy topping', adds: ['cashews'] }],
    ['`adds` omits the food', { text: 'Replace the walnuts with cashews', removes: ['walnuts'], adds: [] }],
    ['`removes` misreports the food', { text: 'Add 1/2 cup cashews', removes: ['cashews'] }],
  ])('a change is not usable when %s', (_, change) => {
    expect(checkChange(change, createRules('tree nuts')).isUsable).toBe(false)
  })

  test.each(['Halve the walnuts', 'Leave out half the walnuts', 'Cut the walnuts to 1/4 cup', 'Toast the walnuts'])(
    '"%s" is not usable although `removes` has the walnuts',
    text => {
      expect(checkChange({ text, removes: ['walnuts'] }, createRules('tree nuts')).isUsable).toBe(false)
    },
  )

  test('removed peanut butter does not explain butter', () => {
    const change = { text: 'Drop the peanut butter. The butter goes in last', removes: ['peanut butter'] }

    expect(checkChange(change, createRules('milk')).isUsable).toBe(false)
  })

  test('a food that is listed and named is reported once', () => {
    expect(checkChange({ text: 'Add tahini', adds: ['tahini'] }, createRules('sesame')).violations).toHaveLength(1)
  })
})

describe('checkIdea', () => {
  test.each([
    ['vegetarian', 'Lentil bolognese', ['lentils', 'tomatoes']],
    ['vegetarian', 'Mushroom burgers', ['mushrooms', 'buns']],
    ['peanut', 'Chicken satay', ['chicken', 'sunflower seed butter']],
    ['egg', 'Frittata', ['chickpea flour', 'spinach']],
    ['milk', 'Pizza', ['pizza dough', 'vegan mozzarella']],
    ['gluten', 'Tabbouleh', ['quinoa', 'parsley']],
    ['gluten', 'Cold noodles', ['rice noodles', 'cucumber']],
    ['gluten', 'Pasta with tomatoes', ['gluten-free pasta', 'tomatoes']],
  ])('under a %s rule, "%s" of %j is usable', (subject, title, mainFoods) => {
    expect(checkIdea({ title, mainFoods }, createRules(subject)).isUsable).toBe(true)
  })

  test.each([
    ['only `mainFoods` names the food', { title: 'Cold noodles', mainFoods: ['noodles', 'peanut butter'] }],
    ['`mainFoods` omits the food', { title: 'Noodles', description: 'Top with peanuts.', mainFoods: ['noodles'] }],
    ['a dish name precedes the food', { title: 'Chicken satay with peanuts', mainFoods: ['chicken'] }],
    ['a main food only shares a word with it', { title: 'Noodles with peanuts', mainFoods: ['peanut-free sauce'] }],
    ['nothing says what is in a dish that usually has it', { title: 'Chicken satay' }],
  ])('an idea is not usable when %s', (_, idea) => {
    expect(checkIdea(idea, createRules('peanut')).isUsable).toBe(false)
  })

  test.each([
    ['egg', 'Frittata', ['spinach', 'potatoes']],
    ['gluten', 'Pizza', ['tomatoes', 'mozzarella']],
    ['milk', 'Mac and cheese', ['macaroni']],
  ])('under a %s rule, "%s" of %j is not usable, since no main food is a substitute', (subject, title, mainFoods) => {
    expect(checkIdea({ title, mainFoods }, createRules(subject)).isUsable).toBe(false)
  })

  test('a dish whose main foods omit its usual allergen gives a label check', () => {
    const { violations } = checkIdea({ title: 'Pad thai', mainFoods: ['rice noodles'] }, createRules('peanut'))

    expect(violations).toMatchObject([{ severity: 'check_label' }])
  })

  test('"butter" is not short for peanut butter', () => {
    const idea = { title: 'Noodles', description: 'Toss with butter.', mainFoods: ['noodles', 'peanut butter'] }

    expect(checkIdea(idea, createRules('milk')).isUsable).toBe(false)
  })
})

test.each([
  ['peanut', 'Chicken satay', false],
  ['tree nuts', 'Pesto', false],
  ['gluten', 'Pastry', false],
  ['peanut', 'Peanut sauce', true],
  ['peanut', 'Satay with peanuts', true],
  ['sesame', 'Tahini drizzle', true],
])('under a %s rule, the name "%s" is a violation: %s', (subject, name, isViolation) => {
  expect(findNameViolations([name], [], createRules(subject)).some(isCertainViolation)).toBe(isViolation)
})
