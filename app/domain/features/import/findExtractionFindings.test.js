import { parseRecipe } from '../../recipe/parseRecipe'
import { findExtractionFindings } from './findExtractionFindings'

const SESAME_RULE = { kind: 'allergy', subject: 'sesame', member: 'Maya', active: true }

function findFindings(ingredients, sourceText, rules = []) {
  const parts = [{ name: '', leadTimeMinutes: 0, ingredients, steps: [] }]
  return findExtractionFindings(parseRecipe({ title: 'Salad', kind: 'food', servings: 2, parts }), sourceText, rules)
}

test('a line with an unreadable part is reported', () => {
  const lines = ['2 tomatoes', '1 c. [unreadable]']
  expect(findFindings(lines, lines.join('\n'))).toMatchObject([{ lineText: lines[1], location: { lineIndex: 1 } }])
})

describe('an ingredient that the source lacks', () => {
  test('is reported on its line', () => {
    expect(findFindings(['# Salad', '2 tomatoes', '1 tbsp butter'], 'Slice two tomatoes.')).toMatchObject([
      { type: 'other', lineText: '1 tbsp butter', location: { partIndex: 0, field: 'ingredients', lineIndex: 2 } },
    ])
  })

  test.each([
    ['1 tbsp sesame oil', 'Fry in olive oil.'],
    ['1 tsp zorbleberry', 'Slice two tomatoes.'],
  ])('"%s" is reported for "%s"', (ingredient, sourceText) => {
    expect(findFindings([ingredient], sourceText)).toHaveLength(1)
  })

  test.each([
    ['1 tomato, diced', 'TOMATOES'],
    ['1 eggplant', 'one aubergine'],
    ['2 jalapenos', 'a jalapen\u0303o'],
    ['1 cup grated cheese', 'plenty of cheddar'],
    ['1 tsp ground zorbleberry', 'add zorbleberries'],
  ])('"%s" is not reported for "%s"', (ingredient, sourceText) => {
    expect(findFindings([ingredient], sourceText)).toEqual([])
  })
})

describe('a ruled-out food that the result lacks', () => {
  test('is reported once, with the rule and the first sentence that names it', () => {
    expect(
      findFindings(['2 tomatoes'], 'Slice tomatoes. Drizzle with tahini. Add more tahini.', [SESAME_RULE]),
    ).toMatchObject([
      { type: 'other', lineLabel: 'Sesame allergy (Maya)', lineText: 'Drizzle with tahini.', location: null },
    ])
  })

  test.each([
    ['the result has it', ['2 tomatoes', '1 tbsp tahini'], 'Tomatoes with tahini.'],
    ['the result has the same sentence', ['# Hummus bowl base', '2 tomatoes'], 'Hummus bowl base\n2 tomatoes'],
    ['the source only negates it', ['2 tomatoes'], 'Tomatoes, and no tahini.'],
  ])('is not reported when %s', (_, ingredients, sourceText) => {
    expect(findFindings(ingredients, sourceText, [SESAME_RULE])).toEqual([])
  })
})
