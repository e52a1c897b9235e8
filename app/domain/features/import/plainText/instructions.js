import { readUnit } from '../../../parsing/units/units'
import { skipHyphen } from '../../../text/phraseIndex'
import {
  ACTION_PARTICLES,
  ACTION_WORDS,
  ADVERBS,
  COOKING_VERBS,
  OBJECT_WORDS,
  PHRASE_OPENERS,
  REMARK_OPENERS,
} from './methodWords'

const SENTENCE_BREAKS = new Set(['.', '!', '?', ':', ';'])
const TIME_OR_TEMPERATURE = /\d ?(?:(?:min|hr|sec)s?\b|second|°|degree)|\d{3} ?[cf]\b|\b(?:minutes?|hours?)\b/i
/** "Whiskey added very slowly." */
const PLAIN_SENTENCE = /^\p{L}+(?: \p{L}+){3,}\.$/u
const NOUN_MARKERS = new Set(['a', 'the', 'on', 'to', 'of', 'i', 'we', 'you'])

/** Whether the token is a cooking verb, and not the same word in "brown sugar", "slice of lemon" or "Garnish: mint". */
export function isCookingVerb(tokens, foodMatches, index) {
  if (!COOKING_VERBS.has(tokens[index]?.normalized)) return false
  const nextToken = tokens[index + 1]
  const isLabel = nextToken?.text === ':' && index + 2 < tokens.length && index === 0
  if (isLabel || nextToken?.normalized === 'of') return false
  const food = foodMatches.find(match => match.startIndex <= index && index < match.endIndex)
  if (!food) return true
  const hasObject = OBJECT_WORDS.has(nextToken?.normalized) || foodMatches.some(match => match.startIndex === index + 1)
  return food.endIndex - food.startIndex === 1 && hasObject
}

/** Whether any sentence is imperative: "Stir well", "Then gently fold", "In a large bowl, whisk". */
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

export function hasTimeOrTemperature(text) {
  return TIME_OR_TEMPERATURE.test(text)
}

/** Whether a line with no imperative still describes a step: "Noodles back in", "I fry it", "Low for 8 hrs". */
export function describesAction(text, tokens, foodMatches) {
  if (hasTimeOrTemperature(text)) return true
  const remarkIndex = tokens.findIndex((token, index) => index > 0 && REMARK_OPENERS.has(token.normalized))
  if (remarkIndex === -1 && PLAIN_SENTENCE.test(text) && foodMatches[0]?.startIndex === 0) return true
  return tokens.slice(0, remarkIndex === -1 ? undefined : remarkIndex).some(({ normalized }, index) => {
    if (foodMatches.some(match => match.startIndex <= index && index < match.endIndex)) return false
    if (index === 0 && normalized === 'the') return false
    if (ACTION_PARTICLES.has(normalized)) return tokens[index + 1]?.type !== 'word' && tokens[index - 1]?.text !== '-'
    return ACTION_WORDS.has(normalized) || (isCookingVerb(tokens, foodMatches, index) && !readUnit(tokens, index))
  })
}
