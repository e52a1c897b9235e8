import { hasTrait } from '../../../foods/foodTable'
import { CONDITIONS } from '../../../foods/ruleGroups'
import { buildKeyIndex, findPhrases } from '../../../text/findPhrases'
import { getRangeText, getTokensBefore, hasLemma } from '../../../text/tokenQueries'
import { DENIAL_WORDS, NON_STATE_PHRASES, STATE_PHRASES } from './conditionWords'

const MAX_DENIAL_DISTANCE = 5

const stateIndex = buildKeyIndex(STATE_PHRASES, NON_STATE_PHRASES)

const isEgg = food => food.family === 'egg'
const isSeafood = food => food.family === 'fish' || food.family === 'shellfish'
const isFlesh = food => isSeafood(food) || hasTrait(food, 'meat')

const PREDICATES_BY_KIND = {
  egg: isEgg,
  flesh: isFlesh,
  animal: food => isFlesh(food) || isEgg(food),
  dairy: food => food.family === 'dairy' || food.family === 'cheese',
}

/** Returns the condition of an egg, fish or meat `food` that is not cooked through. */
export function getRawCondition(food) {
  if (isEgg(food)) return CONDITIONS.rawEgg
  return isSeafood(food) ? CONDITIONS.rawSeafood : CONDITIONS.rawMeat
}

function isEaten({ role, excludedIds }) {
  return role !== 'mention' && !excludedIds?.includes('meat')
}

function getDistance(first, second) {
  return Math.max(first.startIndex - second.endIndex, second.startIndex - first.endIndex)
}

/**
 * A state describes the nearest food, as "runny honey" and "beet carpaccio" show. Only meat and fish are served rare,
 * so that state looks further, as any does in a sentence with no food.
 */
function findDescribedFood(state, phrases, antecedents) {
  const nearestPhrases = [...phrases].sort((first, second) => getDistance(first, state) - getDistance(second, state))
  const isAdjacent = nearestPhrases.length > 0 && getDistance(nearestPhrases[0], state) <= 0
  const isNearestOnly = state.value === 'egg' || isAdjacent
  const candidates = isNearestOnly ? nearestPhrases.slice(0, 1) : nearestPhrases.concat(antecedents)
  const phrase = candidates.find(({ food }) => PREDICATES_BY_KIND[state.value](food))
  return phrase && isEaten(phrase) ? phrase.food : null
}

/**
 * Finds the CONDITIONS that the words of one sentence state: "medium-rare", "unpasteurized", "calves' liver".
 * @param {{ food: object }[]} antecedents The foods that the sentence may refer to without naming them.
 * @returns {import('../scanLine').ScannedFood[]}
 */
export function findStatedConditions({ text, tokens, phrases }, antecedents) {
  const foodPhrases = phrases.filter(phrase => phrase.food)
  const states = findPhrases(stateIndex, tokens).flatMap(state => {
    if (hasLemma(getTokensBefore(tokens, state.startIndex, MAX_DENIAL_DISTANCE), DENIAL_WORDS)) return []
    const food = findDescribedFood(state, foodPhrases, antecedents)
    if (!food) return []
    return { id: state.value === 'dairy' ? CONDITIONS.rawMilk : getRawCondition(food), name: food.id }
  })
  // The food table reads "lamb's liver" as a cut of lamb.
  const livers = foodPhrases
    .filter(phrase => tokens[phrase.endIndex - 1].lemma === 'liver' && phrase.role !== 'reference' && isEaten(phrase))
    .map(phrase => ({ id: CONDITIONS.liver, name: getRangeText({ text, tokens }, phrase) }))
  return states.concat(livers)
}
