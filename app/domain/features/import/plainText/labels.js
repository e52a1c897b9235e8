import { buildPhraseIndex, findPhrases } from '../../../text/findPhrases'
import { ADVERBS, COOKING_VERBS } from './methodWords'
import {
  COMPONENT_WORDS,
  INGREDIENT_LABELS,
  LABEL_MODIFIER_WORDS,
  NOTE_LABELS,
  OTHER_LABELS,
  STEP_LABELS,
  YIELD_LABELS,
} from './sectionWords'

/** @typedef {'ingredients' | 'steps' | 'notes' | 'other'} Section */

const MAX_LABEL_WORD_COUNT = 10
const QUALIFIER_OPENERS = new Set(['for', '(', 'serves', 'makes'])

const labelIndex = buildPhraseIndex([
  [INGREDIENT_LABELS, 'ingredients'],
  [STEP_LABELS, 'steps'],
  [NOTE_LABELS, 'notes'],
  [OTHER_LABELS, 'other'],
])

/** @returns {{ value: Section, startIndex: number, endIndex: number }[]} */
export function findLabelPhrases(tokens) {
  return findPhrases(labelIndex, tokens)
}

function hasOnlyModifiers(tokens) {
  return tokens.every(token => token.type === 'symbol' || LABEL_MODIFIER_WORDS.has(token.lemma))
}

/** Whether the line starts with the label of a note: "Pro tip: …", "P.S. …". */
export function startsWithNoteLabel(tokens) {
  const [match] = findLabelPhrases(tokens.slice(0, MAX_LABEL_WORD_COUNT))
  if (match?.value !== 'notes' || !hasOnlyModifiers(tokens.slice(0, match.startIndex))) return false
  return tokens[match.endIndex]?.type === 'symbol' || tokens[match.endIndex - 1].type === 'symbol'
}

/** Whether the words before a colon belong to the recipe ("Optional:", "Add:", "Cook time:") and not to a sender. */
export function isRecipeTerm(tokens) {
  const wordSets = [COMPONENT_WORDS, COOKING_VERBS, ADVERBS, YIELD_LABELS]
  return (
    findLabelPhrases(tokens).length > 0 || tokens.some(token => wordSets.some(words => words.has(token.normalized)))
  )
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
