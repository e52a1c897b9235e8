import { buildPhraseIndex, hasPhrase } from '../../../text/findPhrases'
import { hasLemma } from '../../../text/tokenQueries'
import { COMBINING_WORDS, COOKING_WORDS, MIXTURE_WORDS, NON_COOKING_PHRASES } from './conditionWords'

const cookingIndex = buildPhraseIndex([[[...COOKING_WORDS]], [NON_COOKING_PHRASES, null]])

export function hasCooking({ tokens }) {
  return hasPhrase(cookingIndex, tokens)
}

export function listUsedLines({ phrases }) {
  return phrases.flatMap(phrase => phrase.lines)
}

/** "The batter" may be any earlier mixture. */
function namesMixture({ tokens, phrases }) {
  return phrases.some(phrase => phrase.role === 'result') || hasLemma(tokens, MIXTURE_WORDS)
}

/**
 * Follows the mixture that `line` goes into, and tells whether a sentence cooks it. A sentence that names only other
 * lines and combines them with nothing starts separate work: "Grill the chicken" does not cook the yolk in a dressing.
 * @param {import('../../../recipe/types').Sentence[]} sentences From the first use of `line` on.
 */
export function isLineCooked(line, sentences) {
  const mixedLines = new Set([line])
  let isMixtureInUse = true
  return sentences.some((sentence, index) => {
    const lines = listUsedLines(sentence)
    const isCooking = hasCooking(sentence)
    const startsWork = lines.length > 0 && (isCooking || sentence.step !== sentences[index - 1]?.step)
    if (lines.some(other => mixedLines.has(other)) || namesMixture(sentence)) isMixtureInUse = true
    else if (startsWork && !hasLemma(sentence.tokens, COMBINING_WORDS)) isMixtureInUse = false
    if (isMixtureInUse) lines.forEach(other => mixedLines.add(other))
    return isMixtureInUse && isCooking
  })
}
