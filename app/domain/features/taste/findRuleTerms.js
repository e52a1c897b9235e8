import { findFoods } from '../../foods/findFoods'
import { findQualifiers } from '../../foods/findQualifiers'
import { matchSubjectTerm } from '../../foods/parseSubject'
import { selectNegatedRanges } from '../../text/negation'
import { isInRange } from '../../text/tokenQueries'
import { COMMON_RULES } from '../rules/ruleSubjects'
import { isPersonToken } from './clauses'
import { NON_SUBJECT_WORDS, RULE_LIST_WORDS, SUFFIX_JOINERS } from './ruleHintWords'

/** Names a term as the rule picker does where it can ("peanuts" is "peanut"), and otherwise as the user wrote it. */
function formatTerm(tokens) {
  const words = tokens.filter(token => token.type === 'word')
  const singularName = words.map(word => word.lemma).join(' ')
  const commonRule = COMMON_RULES.find(({ subject }) => subject === singularName || subject === `${singularName}s`)
  return commonRule?.subject ?? words.map(word => word.text.toLowerCase()).join(' ')
}

/** Finds the foods and allergen groups in `tokens`. */
export function findTerms(tokens) {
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

export function readTermsAfter(tokens, terms, { value: cue, endIndex }) {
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
export function readTermsBefore(tokens, terms, { startIndex }) {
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

/** Finds the terms that the text asks to leave out: "no sesame", "nut-free". */
export function findExcludedTerms(tokens) {
  const terms = findTerms(tokens)
  const negatedTerms = selectNegatedRanges(tokens, terms, true)
  const claims = findQualifiers(tokens, findFoods(tokens)).filter(
    ({ endIndex }) => tokens[endIndex - 1].lemma === 'free',
  )
  return terms.filter(term => negatedTerms.includes(term) || claims.some(claim => isInRange(claim, term.startIndex)))
}
