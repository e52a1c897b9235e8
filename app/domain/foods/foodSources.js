import { getTerm, getTokensBefore } from '../text/tokenQueries'
import { getFoodLineage } from './foodTable'
import { HOMONYMS } from './nonFoodWords'
import { FORMING_BOUNDARIES, FORMING_WORDS, NOUN_MARKERS, SOURCES_BY_NAME } from './sourceWords'

const FORMING_WORD_DISTANCE = 6

/** Returns every key of SOURCES_BY_NAME's lists that `foods` supply: their families, ids and ancestors. */
export function collectSources(foods) {
  return new Set(foods.flatMap(food => [food.family, ...getFoodLineage(food).map(({ id }) => id)]))
}

function isFormed(tokens, { startIndex }) {
  const nearestToken = getTokensBefore(tokens, startIndex, FORMING_WORD_DISTANCE).findLast(
    ({ lemma }) => FORMING_WORDS.has(lemma) || FORMING_BOUNDARIES.has(lemma),
  )
  return FORMING_WORDS.has(nearestToken?.lemma)
}

/** Returns the lemmas of the ambiguous `matches` that the text forms from something else. */
export function listFormedNames(tokens, matches) {
  return matches
    .filter(match => match.isAmbiguous && isFormed(tokens, match))
    .map(match => tokens[match.startIndex].lemma)
}

/**
 * Whether an ambiguous `match` is a separate food, as "the steak" is in a recipe that has nothing to cut one from.
 * @param {{ sources: Set<string>, formedNames: Set<string> }} context From `collectSources` and `listFormedNames`.
 */
export function isSeparateFood(tokens, { startIndex }, { sources, formedNames }) {
  const { normalized, lemma } = tokens[startIndex]
  const requiredSources = SOURCES_BY_NAME.get(normalized) ?? SOURCES_BY_NAME.get(lemma)
  if (!requiredSources || formedNames.has(lemma)) return false
  if (HOMONYMS.has(normalized) && !NOUN_MARKERS.has(getTerm(tokens, startIndex - 1))) return false
  return !requiredSources.some(source => sources.has(source))
}
