import { skipHyphen } from '../../../text/phraseIndex'
import { ADVERBS, COOKING_VERBS, OBJECT_WORDS, PHRASE_OPENERS } from './methodWords'

const SENTENCE_BREAKS = new Set(['.', '!', '?', ':', ';'])
const NOUN_MARKERS = new Set(['a', 'the', 'on', 'to', 'of', 'i', 'we', 'you'])

/** Whether the token is a cooking verb, and not the same word in "brown sugar", "slice of lemon" or "butter, soft". */
export function isCookingVerb(tokens, foodMatches, index) {
  if (!COOKING_VERBS.has(tokens[index]?.normalized)) return false
  const nextToken = tokens[index + 1]
  if (nextToken?.normalized === 'of') return false
  const food = foodMatches.find(match => match.startIndex <= index && index < match.endIndex)
  if (!food) return true
  const hasObject = OBJECT_WORDS.has(nextToken?.normalized) || foodMatches.some(match => match.startIndex === index + 1)
  return food.endIndex - food.startIndex === 1 && hasObject
}

/** Whether any sentence gives an order: "Stir well", "Then gently fold", "In a large bowl, whisk". */
export function hasInstruction(tokens, foodMatches) {
  let position = 'start'
  return tokens.some(({ normalized }, index) => {
    const allowsVerb =
      position === 'start' || (position === 'opening' && !NOUN_MARKERS.has(tokens[index - 1].normalized))
    if (allowsVerb && isCookingVerb(tokens, foodMatches, index)) return true
    const isSkipped = ADVERBS.has(normalized) || normalized === ',' || skipHyphen(tokens, index) > index
    if (SENTENCE_BREAKS.has(normalized)) position = 'start'
    else if (position === 'start' && !isSkipped) position = PHRASE_OPENERS.has(normalized) ? 'opening' : 'body'
    return false
  })
}
