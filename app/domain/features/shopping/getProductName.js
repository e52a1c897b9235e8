import { findFoods } from '../../foods/findFoods'
import { findQualifiers } from '../../foods/findQualifiers'
import { tokenizeText } from '../../text/tokenizeText'
import { VARIETY_WORDS } from './shoppingWords'

const NOTE_CLAUSE_SEPARATOR = /[,;()[\]]/
// The last word of "pork (Boston) butt".
const WORD_AFTER_BRACKETS = /^\([^)]*\) (\p{L}+)\s*(?:[,;(]|$)/u
const BRACKETS = /[()[\]]/g
const CLAIM_PREFIX = /^\s*certified\b/i
// The parser reads a leading "extra" as "more".
const EXTRA_GRADE = /^\W*extra\W(?=firm|lean|sharp|virgin)/i

/**
 * Cuts "butter or 2 tbsp oil" before its second amount, which would not scale as part of a name, and "large or 2 small
 * onions" after it.
 */
function removeLaterAmounts({ tokens, name, amounts }, nameStart, phrase) {
  const { measure } = amounts.find(amount => amount.measure.start > nameStart) ?? {}
  if (!measure) return name
  if (phrase.endIndex <= measure.startIndex) return name.slice(0, tokens[measure.startIndex].start - nameStart)
  return tokens[measure.startIndex - 1]?.normalized === 'or' ? name.slice(measure.end - nameStart) : name
}

/** Reads on to the food of "4 boneless (skinless chicken breasts)", whose parsed name has none. */
function extendToPhrase({ text, tokens, amounts }, phrase) {
  const startIndex = amounts.findLast(amount => amount.endIndex <= phrase.startIndex)?.endIndex ?? 0
  return text.slice(tokens[startIndex].start, tokens[phrase.endIndex - 1].end).replace(BRACKETS, ' ')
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
  const { text, tokens, phrases, note, noteStart } = ingredient
  const phrase = phrases.find(({ role }) => role === 'main')
  if (!phrase) return ingredient.name.trim() || text.trim()
  const [, lastWord = ''] = WORD_AFTER_BRACKETS.exec(note ?? '') ?? []
  const isFoodInNote = tokens[phrase.endIndex - 1].start >= (noteStart ?? Infinity)
  if (isFoodInNote && !lastWord) return extendToPhrase(ingredient, phrase).trim()
  const name = removeLaterAmounts(ingredient, text.indexOf(ingredient.name), phrase)
  const grade = EXTRA_GRADE.test(ingredient.text) && !EXTRA_GRADE.test(name) ? ['extra'] : []
  return [...listVarieties(name, note ?? ''), ...grade, name, lastWord].join(' ').trim() || text.trim()
}
