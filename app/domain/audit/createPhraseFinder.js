import { addPhrase, createPhraseIndex, matchPhrase } from '../lexicon/phraseIndex'

/** Returns a function that gives the token index of the first of `phrases` in its tokens, or -1. */
export function createPhraseFinder(phrases) {
  const index = createPhraseIndex()
  for (const phrase of phrases) addPhrase(index, phrase, true)
  return tokens => tokens.findIndex((token, tokenIndex) => matchPhrase(index, tokens, tokenIndex) !== null)
}
