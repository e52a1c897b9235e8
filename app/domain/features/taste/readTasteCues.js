import { buildPhraseIndex, findPhrases } from '../../text/findPhrases'
import { selectNegatedRanges } from '../../text/negation'
import { matchPhrase } from '../../text/phraseIndex'
import { splitList } from '../../text/wordLists'
import { isPersonToken, readPredicatePrefix } from './clauses'
import { EXCEPTION_PHRASES } from './clauseWords'
import { findTasteSubjects } from './tasteSubjects'
import {
  CONJUNCTIONS,
  COPULA_WORDS,
  LIST_FILLER_WORDS,
  PREPOSITION_CUES,
  TASTE_CUES,
  THIRD_PERSON_AUXILIARIES,
  WEIGHTS,
} from './tasteWords'

const OPPOSITE_KINDS = { like: 'dislike', dislike: 'like' }

const cueIndex = buildPhraseIndex(TASTE_CUES.map(cue => [splitList(cue.phrases), cue]))
const exceptionIndex = buildPhraseIndex([[EXCEPTION_PHRASES]])

/** A comma before the first item ends the phrase: "No, chicken". */
function isListFiller(token, isAfterItem) {
  if (token.text === ',') return isAfterItem
  return token.type === 'number' || LIST_FILLER_WORDS.has(token.lemma)
}

/** "I don't love it" is a plain dislike, while "I don't hate it" is barely a like. */
function negateOpinion({ kind, weight }) {
  const maxWeight = kind === 'like' ? WEIGHTS.opinion : WEIGHTS.request
  return { kind: OPPOSITE_KINDS[kind], weight: Math.min(weight, maxWeight) }
}

function readListAfter({ tokens, ranges }, startIndex, { kind, weight }) {
  const signals = []
  let currentKind = kind
  for (let index = startIndex; index < tokens.length;) {
    const range = ranges.find(candidate => candidate.startIndex === index)
    const exception = matchPhrase(exceptionIndex, tokens, index)
    if (range && COPULA_WORDS.has(tokens[range.endIndex]?.normalized)) break
    if (range) signals.push({ kind: currentKind, subject: range.subject, weight })
    else if (exception) currentKind = OPPOSITE_KINDS[kind]
    else if (!isListFiller(tokens[index], signals.length > 0)) break
    index = (range ?? exception)?.endIndex ?? index + 1
  }
  return signals
}

function readListBefore({ tokens, ranges }, endIndex, { kind, weight }) {
  const signals = []
  for (let index = endIndex; index > 0;) {
    const range = ranges.find(candidate => candidate.endIndex === index)
    if (range) signals.unshift({ kind, subject: range.subject, weight })
    else if (tokens[index - 1].normalized !== 'and') break
    index = range?.startIndex ?? index - 1
  }
  return signals
}

/** Whether the verb at `startIndex` is said of somebody: "we like", "Maya likes", but not "tastes like". */
function hasPerson(tokens, startIndex, { personIndex, isNegated }) {
  const person = tokens[personIndex]
  const verb = tokens[startIndex].normalized
  if (!person || CONJUNCTIONS.has(person.normalized)) return isNegated || !PREPOSITION_CUES.has(verb)
  const isThirdPerson = verb.endsWith('s') || THIRD_PERSON_AUXILIARIES.has(tokens[personIndex + 1].normalized)
  return isPersonToken(person) || isThirdPerson
}

function readSwap({ tokens, ranges }) {
  const removedRanges = selectNegatedRanges(tokens, ranges, true)
  const replacement = removedRanges.length > 0 && ranges.find(range => !removedRanges.includes(range))
  return [
    ...removedRanges.map(({ subject }) => ({ kind: 'dislike', subject, weight: WEIGHTS.request })),
    ...(replacement ? [{ kind: 'like', subject: replacement.subject, weight: WEIGHTS.incidental }] : []),
  ]
}

function readNounCue(clause, startIndex, cue) {
  const signals = readListBefore(clause, startIndex, cue)
  if (signals.length === 0) return []
  const firstRange = clause.ranges.filter(range => range.endIndex <= startIndex).at(-signals.length)
  const { personIndex, isNegated } = readPredicatePrefix(clause.tokens, firstRange.startIndex)
  if (personIndex >= 0 && !isPersonToken(clause.tokens[personIndex])) return []
  return isNegated ? signals.map(signal => ({ ...signal, ...negateOpinion(cue) })) : signals
}

function readCue(clause, { value: cue, startIndex, endIndex }) {
  if (cue.type === 'swap') return readSwap(clause)
  if (cue.type === 'noun') return readNounCue(clause, startIndex, cue)
  const prefix = readPredicatePrefix(clause.tokens, startIndex)
  const opinion = prefix.isNegated ? negateOpinion(cue) : cue
  if (cue.type === 'predicate') return readListBefore(clause, prefix.personIndex + 1, opinion)
  if (cue.type === 'verb' && !hasPerson(clause.tokens, startIndex, prefix)) return []
  return readListAfter(clause, endIndex, opinion)
}

/**
 * Reads each phrase of TASTE_CUES in one clause, in order.
 * @returns {{ isOpinion: boolean, signals: import('./findTasteSignals').TasteSignal[] }[]} `isOpinion` is false for a
 *   request or a swap, which may have reasons other than taste.
 */
export function readTasteCues(tokens) {
  const clause = { tokens, ranges: findTasteSubjects(tokens) }
  return findPhrases(cueIndex, tokens).map(match => ({
    isOpinion: match.value.type !== 'request' && match.value.type !== 'swap',
    signals: readCue(clause, match),
  }))
}
