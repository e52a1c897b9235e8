import { isFoodName } from '../../foods/foodTable'
import { isOneEditApart } from '../../text/isOneEditApart'
import { capitalizeText } from '../../text/strings'
import { tokenizeText } from '../../text/tokenizeText'
import { STOP_WORDS } from './searchWords'

// A shorter word is one edit from too many others.
const MIN_WORD_LENGTH = 4

/** Lists the tokens of `query` that may be typos. A food's name is none: "beer" is not corrected to "beef". */
export function listCorrectableTokens(query) {
  return tokenizeText(query).filter(
    ({ type, normalized, lemma }) =>
      type === 'word' && normalized.length >= MIN_WORD_LENGTH && !STOP_WORDS.has(lemma) && !isFoodName(lemma),
  )
}

/** One edit leaves either half of a word intact, so each of its corrections matches one of these GLOB patterns. */
export function listCandidatePatterns({ normalized, lemma }) {
  return [...new Set([normalized, lemma])].flatMap(word => {
    const middleIndex = Math.floor((word.length - 1) / 2)
    return [`${capitalizeText(word.slice(0, middleIndex))}*`, `*${word.slice(middleIndex + 1)}`]
  })
}

/** Returns `query` with `token` replaced by each of `terms` that is one edit from it, the likeliest first. */
export function listCorrectedQueries(query, token, terms) {
  // People drop or swap a letter more often than they add one, and rarely mistype the first.
  const scoreWord = word =>
    4 * (word[0] === token.lemma[0]) + 2 * isFoodName(word) + (word.length >= token.lemma.length)
  return terms
    .map(term => term.toLowerCase())
    .filter(word => isOneEditApart(token.lemma, word) || isOneEditApart(token.normalized, word))
    .sort((first, second) => scoreWord(second) - scoreWord(first))
    .map(word => query.slice(0, token.start) + word + query.slice(token.end))
}
