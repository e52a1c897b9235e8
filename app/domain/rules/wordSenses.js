import { CLAUSE_OPENING_WORDS, FOOD_VERBS, OBJECT_WORDS, SERVING_PREPOSITIONS, SERVING_VERBS } from './ruleWords'

const SENTENCE_END_SYMBOLS = new Set(['.', '!', '?', ';'])
const MAX_PREPOSITION_DISTANCE = 4

/** Whether `match` is a verb: "cream the butter", or "Cream butter and sugar" at the start of a clause. */
export function isVerb(tokens, match, nextMatch) {
  const { startIndex, endIndex } = match
  if (endIndex - startIndex > 1 || !FOOD_VERBS.has(tokens[startIndex].normalized)) return false
  const previousToken = tokens[startIndex - 1]
  const startsClause = previousToken?.type !== 'word' || CLAUSE_OPENING_WORDS.has(previousToken.normalized)
  const nextWord = tokens[endIndex]?.normalized
  return startsClause && (OBJECT_WORDS.has(nextWord) || nextMatch?.startIndex === endIndex)
}

/** Whether `match` is a separate food to serve the dish with: "serve on toast", but not "serve over the cake". */
export function isAccompaniment(tokens, match) {
  let hasPreposition = false
  for (let index = match.startIndex - 1; index >= 0 && !SENTENCE_END_SYMBOLS.has(tokens[index].text); index--) {
    const word = tokens[index].normalized
    if (!hasPreposition && (word === 'the' || word === 'each' || word === 'your')) return false
    if (SERVING_VERBS.has(word)) return hasPreposition
    hasPreposition ||= SERVING_PREPOSITIONS.has(word) && match.startIndex - index <= MAX_PREPOSITION_DISTANCE
  }
  return false
}
