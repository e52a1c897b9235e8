import { findFoods } from '../../foods/findFoods'
import { selectNegatedRanges } from '../../text/negation'
import { tokenizeText } from '../../text/tokenizeText'
import { createWordSet } from '../../text/wordLists'
import { parseSearchQuery } from '../search/searchTerms'

const MAX_WORD_COUNT = 6
const MIN_WORD_LENGTH = 4

const CONVERSATION_WORDS = createWordSet(`
  about again already also another anything best cook could does dont from give good have idea instead into just leftover
  library like made make maybe more need other please really recipe saved should show some something suggest that them
  there thing this today tonight using want what whats when which with without would write your
`)

/**
 * Picks the words of a chat message to look for in the library: its foods, then its other longer words. A food that
 * `text` rejects is left out.
 * @returns {string[][]} As parseSearchQuery does.
 */
export function listSearchWords(text) {
  const tokens = tokenizeText(text)
  const matches = findFoods(tokens)
  const listTokens = ranges => ranges.flatMap(({ startIndex, endIndex }) => tokens.slice(startIndex, endIndex))
  const rejectedTokens = listTokens(selectNegatedRanges(tokens, matches, true))
  const longTokens = tokens.filter(({ lemma }) => lemma.length >= MIN_WORD_LENGTH && !CONVERSATION_WORDS.has(lemma))
  const words = [...listTokens(matches), ...longTokens]
    .filter(token => token.type === 'word' && !rejectedTokens.includes(token))
    .map(token => token.lemma)
  // The trailing space marks the word as complete.
  return [...new Set(words)].slice(0, MAX_WORD_COUNT).flatMap(word => parseSearchQuery(`${word} `))
}
