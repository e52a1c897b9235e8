import { narrowItems } from '../../../lib/collections'
import { getFood, isKindOf } from '../../foods/foodTable'
import { selectPresentFoods } from '../../foods/selectPresentFoods'
import { skipHyphen } from '../../text/phraseIndex'
import { hasLemma, isInBrackets, isPlural } from '../../text/tokenQueries'
import { findIngredientFoods } from './findIngredientFoods'
import { EXAMPLE_WORDS, PLUS_TERMS, REMARK_CLOSERS, REMARK_OPENERS, ROLES_BY_JOINER } from './lineWords'
import { PART_WORDS } from './referenceWords'
import { CONTRAST_WORDS } from './senseWords'
import {
  applySense,
  isAlternative,
  isCreamLayer,
  isDefinite,
  isImitation,
  isInNote,
  isPurposeModifier,
} from './wordSenses'

const SPOON_UNIT_NAMES = ['teaspoon', 'tablespoon', 'pinch']

function listSenseContexts({ quantity, unit }, isDrink) {
  if (isDrink) return ['drink']
  if (SPOON_UNIT_NAMES.includes(unit)) return ['spooned']
  return quantity !== null && unit === null ? ['counted'] : []
}

/** Returns the ordinary product that "oat milk (or regular)" and "vegan butter or real" also allow. */
function listOrdinaryAlternatives(tokens, matches) {
  const lastMatch = matches.at(-1)
  if (!lastMatch?.excludedIds && !lastMatch?.food.hasNominalParent) return []
  const startIndex = tokens.findIndex(
    (token, index) => index > lastMatch.endIndex && CONTRAST_WORDS.has(token.lemma) && isAlternative(tokens, index),
  )
  if (startIndex === -1) return []
  const food = lastMatch.food.hasNominalParent ? getFood(lastMatch.food.parentId) : lastMatch.food
  return [{ food, startIndex, endIndex: startIndex + 1, isAmbiguous: false }]
}

/** In "gluten-free pasta, such as penne", the claim covers the example. */
function extendClaim(tokens, match, firstMatch) {
  if (!firstMatch.excludedIds || match.excludedIds || !isKindOf(match.food, firstMatch.food.id)) return match
  const isExample = hasLemma(tokens.slice(firstMatch.endIndex, match.startIndex), EXAMPLE_WORDS)
  return isExample ? { ...match, excludedIds: firstMatch.excludedIds } : match
}

/** Whether `match` only describes the next food of its noun phrase: "chicken sausage", "basil infused oil". */
function isModifier(tokens, { endIndex }, nextMatch) {
  if (!nextMatch) return false
  const isParticiple = token => token.normalized.endsWith('ed')
  return skipHyphen(tokens, endIndex) > endIndex || tokens.slice(endIndex, nextMatch.startIndex).every(isParticiple)
}

/** Gives each match its role from the words that join it to the one before. The main food is not yet singled out. */
function listRoles(tokens, matches) {
  let isInRemark = false
  let joinedRole = 'further'
  return matches.map((match, index) => {
    const gap = index === 0 ? [] : tokens.slice(matches[index - 1].endIndex, match.startIndex)
    isInRemark = (isInRemark || hasLemma(gap, REMARK_OPENERS)) && !hasLemma(gap, REMARK_CLOSERS)
    joinedRole = gap.map(token => ROLES_BY_JOINER.get(token.lemma)).findLast(Boolean) ?? joinedRole
    if (isInBrackets(tokens, match.startIndex) && !hasLemma(gap, PLUS_TERMS)) joinedRole = 'alternative'
    // The lemons of "juice from 3 lemons" are what the line supplies.
    const isSourceFruit = match.food.family === 'fruit' && gap[0]?.lemma === 'from' && !isDefinite(tokens, match)
    if (isSourceFruit) return 'further'
    if (matches.length > 1 && isInNote(tokens, match)) return 'mention'
    if (isInRemark) return 'addition'
    return isModifier(tokens, match, matches[index + 1]) ? 'modifier' : joinedRole
  })
}

/** Whether `match` is only a part or a unit of another food: "4 fillets of cod", "juice of 2 limes", "6 cloves garlic". */
function isPart({ tokens, unit }, { food, isAmbiguous, startIndex }) {
  return food.id === unit || (isAmbiguous && (food.family === 'meat' || PART_WORDS.has(tokens[startIndex].lemma)))
}

/** The main food is the first that the line supplies as a food of its own. */
function findMainIndex(ingredient, matches, roles) {
  const indexes = [...matches.keys()]
  const offeredIndexes = narrowItems(indexes, index => roles[index] !== 'mention' && roles[index] !== 'addition')
  const headIndexes = narrowItems(
    offeredIndexes,
    index => roles[index] !== 'modifier' && !isPart(ingredient, matches[index]),
  )
  return headIndexes[0]
}

/**
 * Finds each food that an ingredient line names, with its role and qualifiers.
 * @returns {{ phrases: import('../types').LinePhrase[], absentRanges: import('../../text/negation').TokenRange[] }}
 */
export function findLinePhrases(ingredient, isDrink) {
  const { tokens } = ingredient
  const contexts = listSenseContexts(ingredient, isDrink)
  const foodMatches = findIngredientFoods(tokens)
    .filter((match, index, matches) => !isPurposeModifier(tokens, match, matches[index + 1]))
    .map(match => applySense(tokens, match, isPlural(tokens[match.startIndex]) ? ['counted'] : contexts))
  const { matches: presentMatches, absentRanges } = selectPresentFoods(tokens, foodMatches, 'ingredient')
  const matches = presentMatches
    .map(match => extendClaim(tokens, match, presentMatches[0]))
    .concat(listOrdinaryAlternatives(tokens, presentMatches))
  const roles = listRoles(tokens, matches)
  const mainIndex = findMainIndex(ingredient, matches, roles)
  const hasCoconutMilk = matches.some(match => isKindOf(match.food, 'coconut milk'))
  const phrases = matches.map((match, index) => ({
    food: match.food,
    startIndex: match.startIndex,
    endIndex: match.endIndex,
    isAmbiguous: match.isAmbiguous,
    excludedIds: match.excludedIds,
    isGuess: match.isGuess,
    role: index === mainIndex ? 'main' : roles[index],
    isUncertain:
      match.isGuess ||
      isImitation(tokens, match, matches[index - 1]) ||
      (hasCoconutMilk && isCreamLayer(tokens, match)),
  }))
  return { phrases, absentRanges }
}
