import { capitalizeText } from '../../text/strings'

const WORD = /[\p{L}\p{M}]{2,}/gu

/**
 * Replaces each word of `names` in a variant's advice with "someone". Only a capitalized word matches, so that the
 * name "Will" leaves the verb alone.
 * @returns {{ labelChecks: string[], safetyNotes: string[] }}
 */
export function anonymizeAdvice({ labelChecks, safetyNotes }, names) {
  const nameWords = new Set(names.flatMap(name => name.match(WORD) ?? []).map(capitalizeText))
  const replaceNames = text => capitalizeText(text.replace(WORD, word => (nameWords.has(word) ? 'someone' : word)))
  return { labelChecks: labelChecks.map(replaceNames), safetyNotes: safetyNotes.map(replaceNames) }
}
