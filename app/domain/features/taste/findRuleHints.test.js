import { findRuleHints } from './findRuleHints'

test.each([
  ["I'm allergic to peanuts", 'allergy', ['peanut'], null],
  ['I AM SEVERELY ALLERGIC TO TREE NUTS', 'allergy', ['tree nuts'], null],
  ['Maya is allergic to sesame, eggs and kiwi.', 'allergy', ['sesame', 'egg', 'kiwi'], 'Maya'],
  ['Maya’s allergic to shellfish', 'allergy', ['shellfish'], 'Maya'],
  ['my son has a severe peanut allergy', 'allergy', ['peanut'], 'Son'],
  ['My daughter Zoë has milk and egg allergies', 'allergy', ['milk', 'egg'], 'Zoë'],
  ['Can you adapt it for my wife, who is allergic to celery?', 'allergy', ['celery'], 'Wife'],
  ['Our guest tonight is allergic to fish', 'allergy', ['fish'], 'Guest'],
  ["I'm lactose intolerant", 'allergy', ['lactose'], null],
  ["I'm allergic to tartrazine", 'allergy', ['tartrazine'], null],
  ["I'm allergic to soy and love garlic", 'allergy', ['soy'], null],
  ["I'm allergic to soy, thanks", 'allergy', ['soy'], null],
  ['Chicken, peanut allergy', 'allergy', ['peanut'], null],
  ['Shrimp gives me hives', 'allergy', ['shrimp'], null],
  ["We're vegetarian", 'diet', ['vegetarian'], null],
  ['been vegan for six years', 'diet', ['vegan'], null],
  ['Sam is a strict vegan', 'diet', ['vegan'], 'Sam'],
  ['My husband has coeliac disease', 'diet', ['gluten-free'], 'Husband'],
  ["I can't have dairy", 'diet', ['dairy-free'], null],
  ["We don't eat pork", 'diet', ['no pork'], null],
  ["I don't drink", 'diet', ['no alcohol'], null],
  ['Sam is vegan and gluten-free', 'diet', ['vegan', 'gluten-free'], 'Sam'],
  ["I'm gluten and dairy free", 'diet', ['gluten-free', 'dairy-free'], null],
  ['My son has to avoid gluten', 'diet', ['gluten-free'], 'Son'],
  ["We're a nut-free house", 'allergy', ['nut'], null],
  ['I love peanuts but my son is allergic to them', 'allergy', ['peanut'], 'Son'],
  ["Chicken tonight. No sesame please, Maya's allergic", 'allergy', ['sesame'], 'Maya'],
  ['Make it nut-free, my daughter has allergies', 'allergy', ['nut'], 'Daughter'],
  ['Shellfish makes my throat swell up, I carry an EpiPen', 'allergy', ['shellfish'], null],
  ["I'm 12 weeks pregnant", 'diet', ['pregnancy'], null],
  ['My wife is expecting', 'diet', ['pregnancy'], 'Wife'],
  ['The doctor has put me on low FODMAP', 'diet', ['low FODMAP'], null],
  ["We're Muslim, so no pork", 'diet', ['no pork'], null],
  ['We keep kosher', 'diet', ['kosher'], null],
])('"%s" suggests a rule', (text, kind, subjects, member) => {
  expect(findRuleHints(text)).toEqual(subjects.map(subject => ({ kind, subject, member })))
})

test.each([
  "I'm not into shellfish tonight",
  'I hate peanuts',
  'No peanuts, please',
  "I don't eat mushrooms",
  "I'm not allergic to peanuts",
  'Nobody is allergic to nuts',
  'We have no nut allergies',
  "I don't have a peanut allergy",
  "I'm no longer vegan",
  'I used to be allergic to eggs',
  "We're going vegetarian tonight",
  'Make it vegan',
  'Make it nut-free',
  'He outgrew his egg allergy',
  "We're expecting guests",
  'Someone on my flight had a peanut allergy',
  'How common are sesame allergies?',
  "Pasta, please. I'm allergic to washing up",
  'Is this gluten-free?',
  'Easy vegan dinner',
  'A Thai vegan dinner',
  'Give me a vegan dinner',
  'I have kosher salt',
  "I don't drink coffee",
  "I'm allergic to cats",
  "I'm allergic to it",
  '',
])('"%s" suggests no rule', text => {
  expect(findRuleHints(text)).toEqual([])
})

test('a repeated remark gives one hint', () => {
  expect(findRuleHints("I'm allergic to peanuts. I have a peanut allergy!")).toHaveLength(1)
})

test('each person gets their own hint', () => {
  expect(findRuleHints("I'm vegan and my son is allergic to soy")).toEqual([
    { kind: 'diet', subject: 'vegan', member: null },
    { kind: 'allergy', subject: 'soy', member: 'Son' },
  ])
})
