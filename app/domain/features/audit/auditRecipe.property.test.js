import * as fc from 'fast-check'

import { parseRecipe } from '../../recipe/parseRecipe'
import { EFFORTS, REGISTERS } from '../../recipe/styles'
import { buildSearchTerms, parseSearchQuery } from '../search/searchTerms'
import { suggestStyle } from '../tags/suggestStyle'
import { suggestTags } from '../tags/suggestTags'
import { auditRecipe } from './auditRecipe'

const RUN_OPTIONS = { seed: 3, numRuns: 500 }

const FRAGMENTS =
  `# 1 2 1/2 350 150°F 60°C cup minutes the a or and no if until with for of to plus free make serve bake
  Bake roast shake oven internal reads ingredients dry everything Notes chicken stock olive oil pepper cream sauce steak
  pesto pasta gin syrup zest garlic cloves constructor __proto__ toString ( ) , . : ; - / ’ 🍋`.split(/\s+/)

const recipeLikeText = fc
  .array(fc.tuple(fc.constantFrom(...FRAGMENTS), fc.constantFrom(' ', ' ', ' ', '')), { maxLength: 16, size: 'max' })
  .map(pairs => pairs.flat().join(''))
const anyText = fc.oneof({ arbitrary: recipeLikeText, weight: 4 }, fc.string({ unit: 'binary' }))
const anyLines = fc.array(anyText, { maxLength: 5 })
const anyPart = fc.record({ name: anyText, leadTimeMinutes: fc.nat(5000), ingredients: anyLines, steps: anyLines })
const anyRecipeText = fc.record({
  title: anyText,
  kind: fc.constantFrom('food', 'drink'),
  servings: fc.constant(4),
  parts: fc.array(anyPart, { maxLength: 3 }),
})

function assertForAnyRecipe(assertRecipe) {
  fc.assert(
    fc.property(anyRecipeText, recipeText => assertRecipe(parseRecipe(recipeText))),
    RUN_OPTIONS,
  )
}

test('each finding has its own key', () => {
  assertForAnyRecipe(recipe => {
    const keys = auditRecipe(recipe).map(finding => finding.key)
    expect(new Set(keys).size).toBe(keys.length)
  })
})

test('a finding’s location holds its line', () => {
  assertForAnyRecipe(recipe => {
    for (const { location, lineText } of auditRecipe(recipe).filter(finding => finding.location)) {
      expect(recipe.parts[location.partIndex][location.field][location.lineIndex].text).toBe(lineText)
    }
  })
})

test('the phrases of a sentence are in order and never overlap', () => {
  assertForAnyRecipe(recipe => {
    for (const { phrases } of recipe.sentences) {
      const indexes = phrases.flatMap(({ startIndex, endIndex }) => [startIndex, endIndex])
      expect(indexes).toEqual([...indexes].sort((first, second) => first - second))
    }
  })
})

test('any text gets lower-case tags', () => {
  assertForAnyRecipe(recipe => {
    expect(suggestTags(recipe).join(' ')).toMatch(/^[a-z\d -]*$/)
  })
})

test('any text gets a valid style', () => {
  assertForAnyRecipe(recipe => {
    const { register, effort } = suggestStyle(recipe)
    expect([null, ...REGISTERS]).toContain(register)
    expect([null, ...EFFORTS]).toContain(effort)
  })
})

test('a search for any title finds its recipe', () => {
  assertForAnyRecipe(recipe => {
    const { titleTerms } = buildSearchTerms(recipe, [])
    const isMatched = alternatives => alternatives.some(alternative => titleTerms.includes(alternative))
    expect(parseSearchQuery(recipe.title).every(isMatched)).toBe(true)
  })
})
