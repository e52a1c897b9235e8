import { parseSubject } from '../../foods/parseSubject'
import { COMMON_RULES, describeSubject } from './ruleSubjects'

describe('parseSubject', () => {
  test.each([
    [' PEANUTS\u00a0', ['peanut']],
    ['groundnuts', ['peanut']],
    ['nut allergy', ['nut']],
    ['tree-nut allergy (severe)', ['tree_nut']],
    ['dairy', ['milk']],
    ['allergic to cow’s milk protein', ['milk']],
    ['lactose intolerant', ['lactose']],
    ['Coeliac disease', ['gluten']],
    ['no pork', ['pork']],
    ['doesn’t eat red meat', ['red_meat']],
    ['molluscs', ['mollusk']],
    ['sulphur dioxide', ['sulfite']],
    ['sesame seeds', ['sesame']],
    ['peanuts and sesame', ['peanut', 'sesame']],
    ['eggs, soya & fish/shellfish', ['egg', 'soy', 'fish', 'shellfish']],
    ['gluten-free vegan', ['gluten', 'vegan']],
  ])('reads "%s" as %j', (subject, groupKeys) => {
    expect(parseSubject(subject)).toMatchObject({ groupKeys, phrases: [], isKnown: true })
  })

  test('also rules out the food that a misspelled subject is close to', () => {
    expect(parseSubject('sesamy')).toMatchObject({ groupKeys: ['sesame'], phrases: [' sesamy '], isKnown: false })
  })

  test('does not split a food whose name has "and"', () => {
    expect(parseSubject('half and half').typedFoodIds).toEqual(['half and half'])
  })

  test('keeps both the known and the unknown items of a list', () => {
    expect(parseSubject('peanuts and quandongs')).toMatchObject({ groupKeys: ['peanut'], phrases: [' quandong '] })
  })

  test('does not rule out a food that the subject only limits', () => {
    expect(parseSubject('low sugar')).toMatchObject({ foodIds: [], isKnown: false })
  })

  test('looks for a subject literally when it is only filler words', () => {
    expect(parseSubject('protein').phrases).toEqual([' protein '])
  })

  test.each(['', '  ', '?!'])('matches nothing for "%s"', subject => {
    expect(parseSubject(subject)).toMatchObject({ foodIds: [], phrases: [], isKnown: false })
  })
})

describe('describeSubject', () => {
  test.each(COMMON_RULES)('knows $subject', rule => {
    expect(describeSubject(rule)).toMatchObject({
      isKnown: true,
      examples: expect.arrayContaining([expect.any(String)]),
    })
  })

  test('gives kinds of a typed food as its examples', () => {
    expect(describeSubject({ subject: 'Mushrooms' })).toMatchObject({
      isKnown: true,
      examples: ['porcini', 'shiitake', 'chanterelle'],
    })
  })

  test.each(['quandong', 'keto', 'constructor'])('does not know %s', subject => {
    expect(describeSubject({ subject })).toMatchObject({ isKnown: false, hasKnownFood: false })
  })
})
