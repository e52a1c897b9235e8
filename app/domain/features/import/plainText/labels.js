import { buildPhraseIndex, findPhrases } from '../../../text/findPhrases'
import { INGREDIENT_LABELS, LABEL_MODIFIER_WORDS, OTHER_LABELS, STEP_LABELS } from './sectionWords'

/** @typedef {'ingredients' | 'steps' | 'other'} Section */

const MAX_LABEL_WORD_COUNT = 10
const QUALIFIER_OPENERS = new Set(['for', '(', 'serves', 'makes'])

const labelIndex = buildPhraseIndex([
  [INGREDIENT_LABELS, 'ingredients'],
  [STEP_LABELS, 'steps'],
  [OTHER_LABELS, 'other'],
])

/** @returns {{ value: Section, startIndex: number, endIndex: number }[]} */
export function findLabelPhrases(tokens) {
  return findPhrases(labelIndex, tokens)
}

function hasOnlyModifiers(tokens) {
  return tokens.every(token => token.type === 'symbol' || LABEL_MODIFIER_WORDS.has(token.lemma))
}

/**
 * Reads a line as the label of a section. A heading only has to hold a label phrase ("Sauce ingredients:"), while any
 * other line has to consist of one.
 * @returns {{ section: Section, isBare: boolean } | null} `isBare` is false when the label has further words.
 */
export function parseLabel(tokens, isHeading) {
  if (tokens.filter(token => token.type === 'word').length > MAX_LABEL_WORD_COUNT) return null
  const [match] = findLabelPhrases(tokens)
  if (!match) return null
  const [tokensBefore, tokensAfter] = [tokens.slice(0, match.startIndex), tokens.slice(match.endIndex)]
  const isBare = hasOnlyModifiers(tokensBefore) && hasOnlyModifiers(tokensAfter)
  const hasQualifier =
    match.startIndex === 0 && (tokens[0].normalized === 'how' || QUALIFIER_OPENERS.has(tokensAfter[0]?.normalized))
  return isHeading || isBare || hasQualifier ? { section: match.value, isBare } : null
}
