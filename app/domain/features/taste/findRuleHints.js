import { buildPhraseIndex, findPhrases, hasPhrase } from '../../text/findPhrases'
import { getTerm, hasLemma, isInRange } from '../../text/tokenQueries'
import { splitList } from '../../text/wordLists'
import { isPersonToken, readPredicatePrefix, splitClauses } from './clauses'
import { NEGATION_WORDS } from './clauseWords'
import { findMember, isNameToken } from './findMember'
import { findExcludedTerms, findTerms, readTermsAfter, readTermsBefore } from './findRuleTerms'
import {
  CAUSE_PREPOSITIONS,
  DIETS_BY_FOOD_NAME,
  DINING_PHRASES,
  FOOD_PRONOUNS,
  MEAL_NOUNS,
  NON_IDENTITY_WORDS,
  NON_OBJECT_WORDS,
  PAST_PHRASES,
  RELATIVE_PRONOUNS,
  RULE_CUES,
  SUBJECTLESS_VERBS,
} from './ruleHintWords'

/** @typedef {{ kind: 'allergy' | 'diet', subject: string, member: string | null }} RuleHint */

const cueIndex = buildPhraseIndex(RULE_CUES.map(cue => [splitList(cue.phrases), cue]))
const pastIndex = buildPhraseIndex([[PAST_PHRASES]])
const diningIndex = buildPhraseIndex([[DINING_PHRASES]])

/** Returns the index of the last person or name before `endIndex`, or -1. */
function findPersonIndex(tokens, endIndex) {
  const isPerson = (token, index) =>
    (isPersonToken(token) && !RELATIVE_PRONOUNS.has(token.normalized)) || isNameToken(tokens, index)
  return tokens.slice(0, endIndex).findLastIndex(isPerson)
}

/** Whether a diet word describes a person ("Sam is vegan") and not a dish ("make it vegan", "I have vegan butter"). */
function describesPerson({ tokens, terms }, { value: cue, startIndex, endIndex }) {
  const personIndex = findPersonIndex(tokens, startIndex)
  const predicateTokens = tokens.slice(personIndex + 1, startIndex)
  const modifiesDish = terms.some(term => term.startIndex === endIndex) || MEAL_NOUNS.has(tokens[endIndex]?.lemma)
  const isDenied = hasLemma(predicateTokens, NON_IDENTITY_WORDS) || hasLemma(predicateTokens, NEGATION_WORDS)
  const hasObject =
    tokens[endIndex] && tokens[endIndex].type !== 'symbol' && !NON_OBJECT_WORDS.has(tokens[endIndex].lemma)
  const isPast = getTerm(tokens, startIndex - 1) === 'was'
  if (isPast || modifiesDish || (cue.isIntransitive && hasObject)) return false
  return !isDenied && (cue.impliesPerson || personIndex !== -1 || hasLemma(predicateTokens, SUBJECTLESS_VERBS))
}

/** Returns the last list of foods in `clause`. */
function readLastList({ tokens, terms }) {
  return terms.length === 0 ? [] : readTermsBefore(tokens, terms, { startIndex: terms.at(-1).endIndex })
}

/**
 * Finds the foods for a reason that names none: those that the message excludes ("no sesame, Maya's allergic"), or for
 * a medical reason the nearest ones ("I love peanuts but my son is allergic to them").
 */
function readImpliedTerms(clause, { value: cue, endIndex }, clauses) {
  const { tokens } = clause
  const hasOtherCause =
    CAUSE_PREPOSITIONS.has(getTerm(tokens, endIndex)) && !FOOD_PRONOUNS.has(getTerm(tokens, endIndex + 1))
  if (hasOtherCause) return []
  const excludedTerms = clauses.flatMap(other => other.excludedTerms)
  if (excludedTerms.length > 0 || !cue.takesNearestFood) return excludedTerms
  const clauseIndex = clauses.indexOf(clause)
  return readLastList(clause.terms.length > 0 || clauseIndex === 0 ? clause : clauses[clauseIndex - 1])
}

function readTerms(clause, match, clauses) {
  const { type } = match.value
  if (type === 'suffix') return readTermsBefore(clause.tokens, clause.terms, match)
  if (type === 'reason') return readImpliedTerms(clause, match, clauses)
  const terms = readTermsAfter(clause.tokens, clause.terms, match)
  const hasReason = clauses.some(other => other.matches.some(({ value }) => value.type === 'reason'))
  return terms.filter(term => type !== 'abstention' || hasReason || term.groupKey || DIETS_BY_FOOD_NAME.has(term.name))
}

function readSubjects(clause, match, clauses) {
  const cue = match.value
  if (cue.type === 'identity') return describesPerson(clause, match) ? splitList(cue.subjects) : []
  return readTerms(clause, match, clauses).map(
    ({ name }) => (cue.kind === 'diet' && DIETS_BY_FOOD_NAME.get(name)) || name,
  )
}

function readCue(clause, match, clauses) {
  const { tokens, terms, hasOccasion } = clause
  const { type, kind, isLasting } = match.value
  const { startIndex } = (type !== 'prefix' && readTermsBefore(tokens, terms, match)[0]) || match
  const member = findMember(tokens, findPersonIndex(tokens, startIndex))
  const isOwnMealChoice = kind === 'diet' && hasOccasion && member === null && !isLasting
  if (isOwnMealChoice || readPredicatePrefix(tokens, startIndex).isNegated) return []
  return readSubjects(clause, match, clauses).map(subject => ({ kind, subject, member }))
}

/** A cue with `fallback` that has no food beside it is read as that instead: "allergic to them". */
function applyFallback(tokens, terms, match) {
  const { type, fallback } = match.value
  const readAdjacentTerms = type === 'prefix' ? readTermsAfter : readTermsBefore
  if (!fallback || readAdjacentTerms(tokens, terms, match).length > 0) return match
  return { ...match, value: fallback, endIndex: type === 'prefix' ? match.endIndex - 1 : match.endIndex }
}

/** Whether a question is about nobody: "how common are sesame allergies?", but not "is it OK for a nut allergy?". */
function isGeneralQuestion({ tokens, isQuestion }) {
  const hasBeneficiary = tokens.some(({ normalized }) => normalized === 'for' || normalized === 'with')
  return isQuestion && !hasBeneficiary && findPersonIndex(tokens, tokens.length) === -1
}

function analyzeClause(clause) {
  const { tokens } = clause
  const matches = findPhrases(cueIndex, tokens)
  const terms = findTerms(tokens).filter(
    term => !matches.some(match => isInRange(match, term.startIndex) && term.endIndex <= match.endIndex),
  )
  // "Kosher" in "kosher salt" is part of a name.
  const cueMatches = matches.filter(match => !terms.some(term => isInRange(term, match.endIndex - 1)))
  return {
    ...clause,
    terms,
    excludedTerms: findExcludedTerms(tokens),
    matches: cueMatches.map(match => applyFallback(tokens, terms, match)),
  }
}

/**
 * @param {import('./clauses').Clause[]} messageClauses
 * @returns {RuleHint[][]} The hints of each clause.
 */
export function listClauseRuleHints(messageClauses) {
  const clauses = messageClauses.map(analyzeClause)
  const hasVisitor = clauses.some(({ tokens }) => hasPhrase(diningIndex, tokens))
  const readClauses = isReason =>
    clauses.map(clause => {
      if ((clause.isAboutOutsider && !hasVisitor) || isGeneralQuestion(clause) || hasPhrase(pastIndex, clause.tokens)) {
        return []
      }
      const matches = clause.matches.filter(match => (match.value.type === 'reason') === isReason)
      return matches.flatMap(match => readCue(clause, match, clauses))
    })
  // Beside a stated rule, a reason such as "I carry an EpiPen" is about that rule.
  const statedHints = readClauses(false)
  return statedHints.some(hints => hints.length > 0) ? statedHints : readClauses(true)
}

/**
 * Finds the remarks in a user's message that sound like an allergy or a diet. A hint only prefills the rule
 * confirmation; it is never a rule.
 * @returns {RuleHint[]}
 */
export function findRuleHints(text) {
  const hints = listClauseRuleHints(splitClauses(text)).flat()
  return [...new Map(hints.map(hint => [JSON.stringify(hint), hint])).values()]
}
