import { getComposition } from '../../foods/getComposition'
import { listCoordinatedRanges } from '../../text/negation'
import { isDefinite } from './wordSenses'

/** Whether `phrase` calls a substitute by the name of the food that it replaces: "milk" for coconut milk. */
function namesReplacedFood({ role, food, excludedIds, lines }) {
  if (role !== 'reference' || !food || excludedIds || food.containsIds.length === 0) return false
  const hasFood = phrase => getComposition(phrase.food.id, phrase.excludedIds).contains.has(food.containsIds[0])
  return !lines.some(line => line.phrases.some(hasFood))
}

/**
 * Once a step has taken a substitute whole and by its own name, the plain name may be a second food. It is one in
 * "add the coconut milk and 1/2 cup milk", and is uncertain in a later "thin with milk". Changes the phrases in place.
 * @param {import('../types').Sentence[]} sentences
 */
export function separateSubstitutes(sentences) {
  const spentLines = new Set()
  for (const { tokens, phrases } of sentences) {
    const plainPhrases = phrases.filter(namesReplacedFood)
    const sentenceLines = phrases.flatMap(phrase =>
      phrase.food && !phrase.isPortion && !plainPhrases.includes(phrase) ? phrase.lines : [],
    )
    for (const line of sentenceLines) spentLines.add(line)
    for (const phrase of plainPhrases) {
      if (!phrase.lines.every(line => spentLines.has(line))) continue
      const isSubstitute = item => item.food && !plainPhrases.includes(item) && item.lines.includes(phrase.lines[0])
      if (isDefinite(tokens, phrase) && !listCoordinatedRanges(tokens, phrases, phrase).some(isSubstitute)) continue
      const isSecondFood = phrase.amount !== null && sentenceLines.includes(phrase.lines[0])
      Object.assign(phrase, isSecondFood ? { role: 'addition', lines: [], candidates: [] } : { isUncertain: true })
    }
  }
}
