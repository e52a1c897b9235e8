import { isFoodName } from '../../foods/foodTable'
import { capitalizeText } from '../../text/strings'
import { isPersonToken } from './clauses'
import { RELATIVE_WORDS } from './clauseWords'
import { NON_SUBJECT_WORDS, THIRD_PERSON_VERBS } from './ruleHintWords'

const CAPITALIZED_WORD = /^\p{Lu}\p{M}*\p{Ll}/u
const POSSESSIVE_SUFFIX = /['’]s$/i

/** A name is a capitalized word with a possessive or a verb after it, which "a Thai vegan dinner" lacks. */
export function isNameToken(tokens, index) {
  const token = tokens[index]
  const word = token.text.replace(POSSESSIVE_SUFFIX, '').toLowerCase()
  const isCommonWord = isPersonToken(token) || NON_SUBJECT_WORDS.has(word) || isFoodName(token.lemma)
  if (isCommonWord || !CAPITALIZED_WORD.test(token.text)) return false
  const nextWord = tokens.slice(index + 1).find(({ type }) => type === 'word')
  return POSSESSIVE_SUFFIX.test(token.text) || THIRD_PERSON_VERBS.has(nextWord?.normalized)
}

/** Returns the name ("Maya") or relation ("Daughter") at `index`, or null for the user or nobody. */
export function findMember(tokens, index) {
  if (index < 0 || !(RELATIVE_WORDS.has(tokens[index].lemma) || isNameToken(tokens, index))) return null
  return capitalizeText(tokens[index].text.replace(POSSESSIVE_SUFFIX, ''))
}
