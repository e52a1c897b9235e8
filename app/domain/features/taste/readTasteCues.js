import { buildPhraseIndex, findPhrases } from '../../text/findPhrases'
import { PARTICIPLE } from '../../text/grammarWords'
import { selectNegatedRanges } from '../../text/negation'
import { matchPhrase } from '../../text/phraseIndex'
import { getTerm, hasLemma } from '../../text/tokenQueries'
import { splitList } from '../../text/wordLists'
import { isAuxiliary, isPersonToken, readPredicatePrefix } from './clauses'
import { EXCEPTION_PHRASES, NEGATION_WORDS } from './clauseWords'
import { findTasteSubjects } from './tasteSubjects'
import {
  ANAPHORIC_OBJECTS,
  CLAUSAL_COMPLEMENTS,
  CONJUNCTIONS,
  COPULA_WORDS,
  LINKING_WORDS,
  LIST_FILLER_WORDS,
  PREPOSITION_CUES,
  SUBJECT_PRONOUNS,
  TASTE_CUES,
  THIRD_PERSON_AUXILIARIES,
  WEIGHTS,
} from './tasteWords'

const OPPOSITE_KINDS = { like: 'dislike', dislike: 'like' }

const cueIndex = buildPhraseIndex(TASTE_CUES.map(cue => [splitList(cue.phrases), cue]))
const exceptionIndex = buildPhraseIndex([[EXCEPTION_PHRASES]])
const anaphorIndex = buildPhraseIndex([[ANAPHORIC_OBJECTS]])

/** A comma before the first item ends the phrase: "No, chicken". */
function isListFiller(token, isAfterItem) {
  if (token.text === ',') return isAfterItem
  return token.type === 'number' || PARTICIPLE.test(token.normalized) || LIST_FILLER_WORDS.has(token.lemma)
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
  const isSubjectOmitted = !person || CONJUNCTIONS.has(person.normalized) || person.normalized === verb
  if (isSubjectOmitted) return isNegated || !PREPOSITION_CUES.has(verb)
  const isThirdPerson = verb.endsWith('s') || THIRD_PERSON_AUXILIARIES.has(tokens[personIndex + 1].normalized)
  return isPersonToken(person) || isThirdPerson || person.normalized === 'here'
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

/** Reads the last list of foods before `endIndex`, or else the last one of the clause before. */
function readAntecedent(clause, endIndex, opinion) {
  const range = clause.ranges.findLast(candidate => candidate.endIndex <= endIndex)
  if (range) return readListBefore(clause, range.endIndex, opinion)
  return clause.previous ? readAntecedent(clause.previous, Infinity, opinion) : []
}

/** Reads the foods of a verb with no food after it: "I hate the stuff", "dill is the one herb I can't abide". */
function readEarlierObject(clause, { startIndex, endIndex }, opinion) {
  const { tokens, ranges } = clause
  const anaphor = matchPhrase(anaphorIndex, tokens, endIndex)
  if (anaphor) {
    return CLAUSAL_COMPLEMENTS.has(getTerm(tokens, anaphor.endIndex)) ? [] : readAntecedent(clause, startIndex, opinion)
  }
  const subject = ranges.find(range => range.endIndex < startIndex && COPULA_WORDS.has(getTerm(tokens, range.endIndex)))
  return subject && tokens[endIndex]?.type !== 'word' ? readListBefore(clause, subject.endIndex, opinion) : []
}

function isLinkingToken({ normalized, lemma }) {
  return isAuxiliary(normalized) || NEGATION_WORDS.has(normalized) || LINKING_WORDS.has(lemma)
}

/** Reads "olives are just gross", "it's my favourite", "capers? yuck" and "our favourite herb is dill". */
function readPredicateCue(clause, { value: cue, startIndex, endIndex }) {
  const { tokens, ranges } = clause
  let linkIndex = startIndex
  const isAfterFood = () => ranges.some(range => range.endIndex === linkIndex)
  while (
    linkIndex > 0 &&
    !isAfterFood() &&
    (isLinkingToken(tokens[linkIndex - 1]) || isPersonToken(tokens[linkIndex - 1]))
  )
    linkIndex--
  const linkTokens = tokens.slice(linkIndex, startIndex)
  const opinion = hasLemma(linkTokens, NEGATION_WORDS) ? negateOpinion(cue) : cue
  if (isAfterFood()) return readListBefore(clause, linkIndex, opinion)
  const isExclamation =
    startIndex === 0 && tokens[endIndex]?.type !== 'word' && clause.previous?.tokens.at(-1)?.text === '?'
  if (isExclamation || hasLemma(linkTokens, SUBJECT_PRONOUNS)) return readAntecedent(clause, linkIndex, opinion)
  const copulaIndex = [endIndex, endIndex + 1].find(index => COPULA_WORDS.has(getTerm(tokens, index)))
  return copulaIndex && linkTokens.length > 0 ? readListAfter(clause, copulaIndex + 1, opinion) : []
}

function readCue(clause, match) {
  const { value: cue, startIndex, endIndex } = match
  if (cue.type === 'swap') return readSwap(clause)
  if (cue.type === 'noun') return readNounCue(clause, startIndex, cue)
  if (cue.type === 'predicate') return readPredicateCue(clause, match)
  const prefix = readPredicatePrefix(clause.tokens, startIndex)
  const opinion = prefix.isNegated ? negateOpinion(cue) : cue
  if (cue.type === 'verb' && !hasPerson(clause.tokens, startIndex, prefix)) return []
  const signals = readListAfter(clause, endIndex, opinion)
  return signals.length === 0 && cue.type === 'verb' ? readEarlierObject(clause, match, opinion) : signals
}

/**
 * Reads each phrase of TASTE_CUES in one clause, in order.
 * @param {object[]} [previousTokens] Those of the clauses before, which a pronoun may refer to.
 * @returns {import('./findTasteSignals').TasteSignal[][]} The signals of each cue.
 */
export function readTasteCues(tokens, previousTokens) {
  const previous = previousTokens && { tokens: previousTokens, ranges: findTasteSubjects(previousTokens) }
  const matches = findPhrases(cueIndex, tokens)
  // The nuts of "nuts about" are no food.
  const ranges = findTasteSubjects(tokens).filter(
    range => !matches.some(match => match.startIndex <= range.startIndex && range.endIndex <= match.endIndex),
  )
  return matches.map(match => {
    const isOpinion = match.value.type !== 'request' && match.value.type !== 'swap'
    return readCue({ tokens, ranges, previous }, match).map(signal => ({ ...signal, isOpinion }))
  })
}
