import { capitalizeText } from '../../text/strings'
import { tokenizeText } from '../../text/tokenizeText'

const WORD = /[\p{L}\p{M}]{2,}/gu
const RULE_TERM = /allerg|intoleran|co?eliac|\b(?:diet|rule)s?\b/i
const SUBJECT_STOP_WORDS = ['no', 'free', 'low', 'and', 'or', 'of', 'the']
/** Gives "pregnancy" and "pregnant" one stem, but not "vegetarian" and "vegetable". */
const STEM_LENGTH = 7

/**
 * The capitalized words of each name, so that the name "Will" does not match the verb. `shapedBy` has the names of
 * people who were since renamed or removed.
 */
function collectNameWords({ shapedBy }, people) {
  const names = [...people.map(person => person.name), ...shapedBy.map(preference => preference.member ?? '')]
  return new Set(names.flatMap(name => name.match(WORD) ?? []).map(capitalizeText))
}

function listStems(text) {
  return tokenizeText(text)
    .filter(token => token.type === 'word' && !SUBJECT_STOP_WORDS.includes(token.lemma))
    .map(token => token.lemma.slice(0, STEM_LENGTH))
}

/**
 * Replaces each name of `people` in the advice of `variant` with "someone".
 * @returns {{ labelChecks: string[], safetyNotes: string[] }}
 */
export function anonymizeAdvice(variant, people) {
  const nameWords = collectNameWords(variant, people)
  const replaceWord = word => (nameWords.has(word) ? 'someone' : word)
  const replaceNames = text =>
    capitalizeText(text.replace(WORD, replaceWord).replace(/someone(?: someone)+/g, 'someone'))
  return { labelChecks: variant.labelChecks.map(replaceNames), safetyNotes: variant.safetyNotes.map(replaceNames) }
}

/** Lists the safety notes of `variant` that name none of `people`, and reveal none of `rules` or of those that shaped it. */
export function listImpersonalSafetyNotes(variant, { people, rules }) {
  if (variant.safetyNotes.length === 0) return []
  const nameWords = collectNameWords(variant, people)
  const variantRules = variant.shapedBy.filter(({ kind }) => kind === 'allergy' || kind === 'diet')
  const subjectStems = new Set([...rules, ...variantRules].flatMap(rule => listStems(rule.subject)))
  const isPersonal = note =>
    RULE_TERM.test(note) ||
    note.match(WORD)?.some(word => nameWords.has(word)) ||
    listStems(note).some(stem => subjectStems.has(stem))
  return variant.safetyNotes.filter(note => !isPersonal(note))
}
