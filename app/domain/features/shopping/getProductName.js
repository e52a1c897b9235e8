import { findFoods } from '../../foods/findFoods'
import { findQualifiers } from '../../foods/findQualifiers'
import { tokenizeText } from '../../text/tokenizeText'
import { CONNECTORS, REMARK_STARTERS, VARIETY_WORDS } from './shoppingWords'

const NOTE_CLAUSE_SEPARATOR = /[,;()[\]]/
const TEXT_AFTER_BRACKETS = /^\([^)]*\)([^,;(]+)/
const BRACKETS = /[()[\]]/g
const CLAIM_PREFIX = /^\s*certified\b/i
// The parser reads a leading "extra" as "more".
const EXTRA_GRADE = /^\W*extra\W(?=firm|lean|sharp|virgin)/i

function findLastFoodEnd(text) {
  const tokens = tokenizeText(text)
  return tokens[findFoods(tokens).at(-1)?.endIndex - 1]?.end ?? 0
}

/**
 * Cuts "butter or 2 tbsp oil" before its second amount, which would not scale as part of a name, and "large or 2 small
 * onions" after it.
 */
function removeLaterAmounts({ text, tokens, name, amounts }) {
  const nameStart = text.indexOf(name)
  const laterAmount = amounts.find(({ measure }) => measure.start > nameStart)
  if (!laterAmount) return name
  const { startIndex } = laterAmount.measure
  const shortName = name.slice(0, tokens[startIndex].start - nameStart)
  if (findLastFoodEnd(shortName) > 0) return shortName
  return tokens[startIndex - 1]?.normalized === 'or' ? name.slice(laterAmount.measure.end - nameStart) : name
}

/** Reads on past the brackets in "pork (Boston) butt". */
function appendTextAfterBrackets(name, note) {
  const suffix = TEXT_AFTER_BRACKETS.exec(note)?.[1] ?? ''
  const firstTerm = tokenizeText(suffix)[0]?.normalized
  if (!firstTerm || CONNECTORS.has(firstTerm) || REMARK_STARTERS.has(firstTerm)) return name
  const longName = `${name} ${suffix.trim()}`
  return findLastFoodEnd(longName) > name.length ? longName : name
}

/** Reads on to the first food of "4 boneless (skinless chicken breasts)", whose parsed name has none. */
function extendToFirstFood({ text, tokens, amounts, name, phrases }) {
  const [match] = phrases
  if (!match) return name
  const startIndex = amounts.findLast(amount => amount.endIndex <= match.startIndex)?.endIndex ?? 0
  return text.slice(tokens[startIndex].start, tokens[match.endIndex - 1].end).replace(BRACKETS, ' ')
}

function coversTokens(range, tokens) {
  return range?.startIndex === 0 && range.endIndex === tokens.length
}

/** Whether all of `clause` is a claim such as "nut-free" or "non-dairy". */
function isDietaryClaim(clause) {
  const tokens = tokenizeText(clause.replace(CLAIM_PREFIX, ''))
  return coversTokens(findQualifiers(tokens, findFoods(tokens))[0], tokens)
}

function isFoodName(text) {
  const tokens = tokenizeText(text)
  return coversTokens(findFoods(tokens)[0], tokens)
}

function hasOnlyVarietyWords(clause) {
  const tokens = tokenizeText(clause).filter(token => token.type !== 'symbol')
  return tokens.length > 0 && tokens.every(token => VARIETY_WORDS.has(token.normalized))
}

function listVarieties(name, note) {
  const clauses = note.split(NOTE_CLAUSE_SEPARATOR)
  const noteText = clauses.join(' ').trim()
  // A one-word note may say what the product is made of: "milk (oat)", "tortillas (corn)".
  if (!noteText.includes(' ') && isFoodName(noteText) && isFoodName(`${noteText} ${name}`)) return [noteText]
  return clauses.filter(clause => hasOnlyVarietyWords(clause) || isDietaryClaim(clause))
}

/**
 * Returns the parsed name of `ingredient` together with the words of its note that say what to buy.
 * @param {import('../../recipe/types').Ingredient} ingredient
 */
export function getProductName(ingredient) {
  const note = ingredient.note ?? ''
  const name = appendTextAfterBrackets(removeLaterAmounts(ingredient), note)
  if (findLastFoodEnd(name) === 0) return extendToFirstFood(ingredient).trim() || ingredient.text.trim()
  const grade = EXTRA_GRADE.test(ingredient.text) && !EXTRA_GRADE.test(name) ? ['extra'] : []
  return [...listVarieties(name, note), ...grade, name].join(' ').trim()
}
