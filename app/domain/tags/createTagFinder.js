import { addPhrase, createPhraseIndex, matchPhrase } from '../lexicon/phraseIndex'
import { splitList } from '../lexicon/wordLists'

/**
 * Returns a function that finds, in text order, the tags whose phrases occur in its tokens.
 * @param {Record<string, string>} phrasesByTag
 * @param {string} [ignoredPhrases] Longer phrases that hide the ones inside them.
 * @returns {(tokens: import('../text/tokenizeText').Token[]) => { tag: string, endIndex: number }[]}
 */
export function createTagFinder(phrasesByTag, ignoredPhrases) {
  const index = createPhraseIndex()
  for (const [tag, phrases] of [...Object.entries(phrasesByTag), [null, ignoredPhrases]]) {
    for (const phrase of splitList(phrases)) addPhrase(index, phrase, tag)
  }
  return tokens => {
    const matches = []
    let tokenIndex = 0
    while (tokenIndex < tokens.length) {
      const match = matchPhrase(index, tokens, tokenIndex)
      if (match?.value) matches.push({ tag: match.value, endIndex: match.endIndex })
      tokenIndex = match?.endIndex ?? tokenIndex + 1
    }
    return matches
  }
}
