import { readDuration } from '../../../parsing/durations/readDuration'
import { buildKeyIndex, findPhrases } from '../../../text/findPhrases'
import { skipTerms } from '../../../text/tokenQueries'
import { createWordSet } from '../../../text/wordLists'

const labelIndex = buildKeyIndex({
  prepMinutes: 'prep, prep time, preparation, preparation time, active time',
  cookMinutes: 'cook, cook time, cooking time, bake time, baking time',
  totalMinutes: 'time, total, total time, ready in',
})
const LABEL_SEPARATORS = createWordSet(': - – ~ about around approx')

/**
 * Reads the labelled durations of a line: "Prep 15 mins | Cook time: 1 hour".
 * @returns {{ field: 'prepMinutes' | 'cookMinutes' | 'totalMinutes', minutes: number, text: string }[]}
 */
export function readTimes(text, tokens) {
  let previousEndIndex = 0
  return findPhrases(labelIndex, tokens).flatMap(({ value: field, startIndex, endIndex }) => {
    // "Chill time" and "then cook 5 minutes" are not the recipe's times.
    if (startIndex !== previousEndIndex && tokens[startIndex - 1].type === 'word') return []
    const duration = readDuration(tokens, skipTerms(tokens, endIndex, LABEL_SEPARATORS))
    if (!duration) return []
    previousEndIndex = duration.endIndex
    const timeText = text.slice(tokens[startIndex].start, tokens[duration.endIndex - 1].end)
    return { field, minutes: Math.round(duration.max / 60), text: timeText }
  })
}
