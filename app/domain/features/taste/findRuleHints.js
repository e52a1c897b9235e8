import { findFoods } from '../../foods/findFoods'
import { matchSubjectTerm } from '../../foods/parseSubject'
import { buildPhraseIndex, findPhrases, hasPhrase } from '../../text/findPhrases'
import { splitList } from '../../text/wordLists'
import { COMMON_RULES } from '../rules/ruleSubjects'
import { isPersonToken, readPredicatePrefix, splitClauses } from './clauses'
import { findMember, isNameToken } from './findMember'
import { DIETS_BY_FOOD_NAME, NON_SUBJECT_WORDS, RULE_CUES, RULE_LIST_WORDS, SUFFIX_JOINERS } from './ruleHintWords'

/** @typedef {{ kind: 'allergy' | 'diet', subject: string, member: string | null }} RuleHint */

const cueIndex = buildPhraseIndex(RULE_CUES.map(cue => [splitList(cue.phrases), cue]))
const pastIndex = buildPhraseIndex([[['used to']]])

/** Names a term as the rule picker does where it can ("peanuts" is "peanut"), and otherwise as the user wrote it. */
function formatTerm(tokens) {
  const words = tokens.filter(token => token.type === 'word')
  const singularName = words.map(word => word.lemma).join(' ')
  const commonRule = COMMON_RULES.find(({ subject }) => subject === singularName || subject === `${singularName}s`)
  return commonRule?.subject ?? words.map(word => word.text.toLowerCase()).join(' ')
}

/** Finds the foods and allergen groups in `tokens`. */
function findTerms(tokens) {
  const foodMatches = findFoods(tokens)
  const terms = []
  for (let startIndex = 0; startIndex < tokens.length;) {
    const term = matchSubjectTerm(tokens, startIndex, foodMatches)
    if (term) terms.push({ ...term, startIndex, name: formatTerm(tokens.slice(startIndex, term.endIndex)) })
    startIndex = term?.endIndex ?? startIndex + 1
  }
  return terms
}

function isListToken(token) {
  return RULE_LIST_WORDS.has(token.normalized)
}

function isSubjectWord(token) {
  return (
    token?.type === 'word' && !isListToken(token) && !isPersonToken(token) && !NON_SUBJECT_WORDS.has(token.normalized)
  )
}

/** Accepts a single word that the lexicon lacks as a list item: "allergic to annatto". */
function matchUnknownTerm(tokens, index) {
  const isSingleWord = isSubjectWord(tokens[index]) && !isSubjectWord(tokens[index + 1])
  return isSingleWord ? { name: formatTerm([tokens[index]]), endIndex: index + 1 } : null
}

function readTermsAfter(tokens, terms, { value: cue, endIndex }) {
  const listedTerms = []
  for (let index = endIndex; index < tokens.length;) {
    const acceptsUnknownTerm = cue.acceptsUnknownFood && listedTerms.at(-1)?.endIndex !== index
    const term =
      terms.find(candidate => candidate.startIndex === index) ??
      (acceptsUnknownTerm ? matchUnknownTerm(tokens, index) : null)
    if (term) listedTerms.push(term)
    else if (!isListToken(tokens[index])) break
    index = term?.endIndex ?? index + 1
  }
  return listedTerms
}

/** A comma continues the list only in "milk, soy and egg allergies", not in "chicken, peanut allergy". */
function readTermsBefore(tokens, terms, { startIndex }) {
  const listedTerms = []
  for (let index = startIndex; index > 0;) {
    const term = terms.find(candidate => candidate.endIndex === index)
    const word = tokens[index - 1].normalized
    if (term) listedTerms.unshift(term)
    else if (word === ',' ? listedTerms.length < 2 : !SUFFIX_JOINERS.has(word)) break
    index = term?.startIndex ?? index - 1
  }
  return listedTerms
}

/** Whether a diet word describes a person ("Sam is vegan") and not a dish ("make it vegan", "I have vegan butter"). */
function describesPerson({ tokens, terms }, { endIndex }, personIndex) {
  const modifiesFood = terms.some(term => term.startIndex <= endIndex && term.endIndex > endIndex)
  return personIndex >= 0 && !modifiesFood && (isPersonToken(tokens[personIndex]) || isNameToken(tokens, personIndex))
}

function readSubjects({ tokens, terms }, match) {
  const cue = match.value
  if (cue.type === 'identity') return splitList(cue.subjects)
  if (cue.type === 'suffix') return readTermsBefore(tokens, terms, match).map(term => term.name)
  return readTermsAfter(tokens, terms, match)
    .filter(term => cue.type !== 'abstention' || term.groupKey || DIETS_BY_FOOD_NAME.has(term.name))
    .map(({ name }) => (cue.kind === 'diet' && DIETS_BY_FOOD_NAME.get(name)) || name)
}

/** Finds whom a remark is about. In "Sam is vegan and allergic to soy", both remarks are about Sam. */
function readRemarkPrefix({ tokens, terms, matches }, match) {
  const { startIndex } = (match.value.type === 'suffix' && readTermsBefore(tokens, terms, match)[0]) || match
  const prefix = readPredicatePrefix(tokens, startIndex)
  const isCoordinated = tokens[prefix.personIndex]?.normalized === 'and' && match !== matches[0]
  return isCoordinated
    ? { ...readRemarkPrefix({ tokens, terms, matches }, matches[0]), isNegated: prefix.isNegated }
    : prefix
}

function readCue(clause, match) {
  const { tokens, hasOccasion } = clause
  const { type, kind } = match.value
  const { personIndex, isNegated } = readRemarkPrefix(clause, match)
  if (type === 'identity' && !describesPerson(clause, match, personIndex)) return []

  const member = findMember(tokens, personIndex)
  const isOwnMealChoice = kind === 'diet' && hasOccasion && member === null
  const isPast = hasPhrase(pastIndex, tokens.slice(0, personIndex + 1))
  if (isNegated || isPast || isOwnMealChoice) return []
  return readSubjects(clause, match).map(subject => ({ kind, subject, member }))
}

/**
 * @param {import('./clauses').Clause} clause
 * @returns {RuleHint[]}
 */
export function findClauseRuleHints(clause) {
  const matches = findPhrases(cueIndex, clause.tokens)
  if (matches.length === 0) return []
  const terms = findTerms(clause.tokens)
  return matches.flatMap(match => readCue({ ...clause, terms, matches }, match))
}

/**
 * Finds the remarks in a user's message that sound like an allergy or a diet. A hint only prefills the rule
 * confirmation; it is never a rule.
 * @returns {RuleHint[]}
 */
export function findRuleHints(text) {
  const hints = splitClauses(text).flatMap(findClauseRuleHints)
  return [...new Map(hints.map(hint => [JSON.stringify(hint), hint])).values()]
}
