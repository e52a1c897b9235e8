import { INGREDIENT_LIST, PAGE_URL, PLAIN_RECIPE } from '../../../../test/imports'
import { formatImportLabel, getLengthError, selectImportSource, suggestFallbackText } from './pendingImport'
import { MAX_TEXT_LENGTH } from './splitRecipeText'

const OTHER_URL = 'https://other.test/recipe'
const OVERLONG_TEXT = 'a'.repeat(MAX_TEXT_LENGTH + 1)

function selectSource(input, fields) {
  return selectImportSource({ input, fallbackText: null, fallbackUrl: PAGE_URL, photoIds: [], ...fields })
}

describe('selectImportSource', () => {
  test.each([
    ['alone', PAGE_URL],
    ['after a title', `Pancakes ${PAGE_URL}`],
    ['after a title that starts with a number', `5 minute noodles\n${PAGE_URL}`],
    ['after a teaser', `Just 3 ingredients: bananas, oats, chocolate chips. Mix and bake. Recipe here ${PAGE_URL}`],
    ['in a message', `Mix these up on Sunday! ${PAGE_URL} Add 2 eggs.`],
    ['after ingredients without steps', `${INGREDIENT_LIST}\nMethod: ${PAGE_URL}`],
  ])('fetches a link %s', (_, input) => {
    expect(selectSource(input)).toEqual({ kind: 'link', url: PAGE_URL, text: null })
  })

  test.each([
    ['without a link', PLAIN_RECIPE, null],
    ['with a link', `${PLAIN_RECIPE}\n${PAGE_URL}`, PAGE_URL],
  ])('reads a complete recipe %s as text', (_, input, url) => {
    expect(selectSource(input)).toEqual({ kind: 'text', url, text: input })
  })

  test.each([
    ['text replaces the page', PLAIN_RECIPE, { kind: 'text', url: PAGE_URL, text: PLAIN_RECIPE }],
    ['a link replaces the link', OTHER_URL, { kind: 'link', url: OTHER_URL, text: null }],
    ['blank text changes nothing', ' \n', { kind: 'link', url: PAGE_URL, text: null }],
  ])('as fallbackText, %s', (_, fallbackText, expectedSource) => {
    expect(selectSource(PAGE_URL, { fallbackText })).toEqual(expectedSource)
  })

  test('ignores the fallbackText of another link', () => {
    expect(selectSource(OTHER_URL, { fallbackText: PLAIN_RECIPE })).toMatchObject({ kind: 'link', url: OTHER_URL })
  })

  test('reads ingredients beside an unrelated link as text, and offers the link', () => {
    const input = `${INGREDIENT_LIST}\nMy whisk: ${OTHER_URL}`
    expect(selectSource(input)).toEqual({ kind: 'text', url: null, text: input, unreadUrl: OTHER_URL })
  })

  test.each([
    ['alone', '', null, 'photos'],
    ['with a remark', 'From Nan', null, 'photos'],
    ['with a recipe', PLAIN_RECIPE, null, 'text'],
    ['with a link', PAGE_URL, null, 'link'],
    ['with a link that failed', PAGE_URL, '', 'photos'],
  ])('with photos %s', (_, input, fallbackText, expectedKind) => {
    expect(selectSource(input, { fallbackText, photoIds: ['photo-1'] }).kind).toBe(expectedKind)
  })

  test.each([
    ['blank input', ' \n', null],
    ['overlong input', OVERLONG_TEXT, null],
    ['overlong fallbackText', PAGE_URL, OVERLONG_TEXT],
  ])('returns null for %s', (_, input, fallbackText) => {
    expect(selectSource(input, { fallbackText })).toBeNull()
  })
})

test('getLengthError names the limit only past MAX_TEXT_LENGTH', () => {
  expect(getLengthError(OVERLONG_TEXT.slice(1))).toBeUndefined()
  expect(getLengthError(OVERLONG_TEXT)).toContain('100,000 characters')
})

test.each([
  [PAGE_URL, ''],
  [`Lemon orzo\nSoda bread\nCucumber salad\n${PAGE_URL}`, ''],
  [`Look at this! ${PAGE_URL}`, ''],
  [`${INGREDIENT_LIST}\n${PAGE_URL}`, INGREDIENT_LIST],
])('suggestFallbackText(%j) is %j', (input, expectedText) => {
  expect(suggestFallbackText(input)).toBe(expectedText)
})

test.each([
  [{ input: 'https://www.recipes.test/soup' }, 'recipes.test/soup'],
  [{ input: PAGE_URL, sharedTitle: 'Best pancakes' }, 'Best pancakes'],
  [{ input: `${PAGE_URL}\r\nPancakes\r\nSo good` }, 'Pancakes'],
  [{ input: ' ', fallbackText: PLAIN_RECIPE }, 'Pancakes'],
  [{ input: '', fallbackText: null, photoIds: ['a', 'b'] }, '2 photos'],
  [{ input: '🥞'.repeat(2000) }, `${'🥞'.repeat(60)}…`],
])('formatImportLabel case %# gives one short line', (pendingImport, expectedLabel) => {
  expect(formatImportLabel(pendingImport)).toBe(expectedLabel)
})
