import { findFoods } from '../../foods/findFoods'
import { getFoodByName, hasTrait, isKindOf } from '../../foods/foodTable'
import { getFoodState } from '../../foods/getFoodState'
import { getTerm, getTokensAround, skipTerm, skipTerms } from '../../text/tokenQueries'
import { createWordSet } from '../../text/wordLists'
import { BUTTER_STICK, getUnit, readUnit } from '../units/units'
import { readNounPhrase } from './readNounPhrase'

const STICK_CONTEXT_LENGTH = 12
const NAME_INTRODUCERS = createWordSet('of the')

function isSoldInSticks(name) {
  return hasTrait(getFoodByName(name), 'soldInSticks')
}

function isButterStick(tokens, index) {
  const { headIndex } = readNounPhrase(tokens, skipTerms(tokens, index, NAME_INTRODUCERS))
  if (headIndex >= 0) return isSoldInSticks(tokens[headIndex].lemma)
  // "Cut into 8 sticks" counts pieces.
  if (getTerm(tokens, index - 3) === 'into') return false
  const context = getTokensAround(tokens, { startIndex: index, endIndex: index }, STICK_CONTEXT_LENGTH)
  return context.some(token => isSoldInSticks(token.lemma))
}

/** In a drink, an unknown food is a liquid, and an ounce of lime is its juice. */
function isPoured({ tokens, isDrink }, index) {
  const packageIndex = skipTerm(tokens, index, ')')
  const packageUnit = readUnit(tokens, packageIndex)?.unit
  if (packageUnit?.name === 'bottle') return true
  const afterPackageIndex = packageUnit?.countType === 'package' ? packageIndex + 1 : packageIndex
  const nameIndex = skipTerms(tokens, afterPackageIndex, NAME_INTRODUCERS)
  const { headIndex, endIndex } = readNounPhrase(tokens, nameIndex)
  const nameTokens = tokens.slice(nameIndex, endIndex)
  const match = findFoods(nameTokens).at(-1)
  const state = getFoodState(match?.food, nameTokens)
  if (isDrink) return state !== 'solid' || isKindOf(match.food, 'citrus')
  const isGround = nameTokens.some(token => token.lemma === 'ground')
  return hasTrait(match?.food, 'soldByVolume') && nameIndex + match.endIndex > headIndex && !isGround
}

/**
 * Resolves the units whose meaning depends on the food at token `index`.
 * @param {import('./readMeasure').SourceLine} line
 */
export function resolveUnit(line, unit, index) {
  if (unit.name === 'stick') return isButterStick(line.tokens, index) ? BUTTER_STICK : unit
  return unit.name === 'ounce' && isPoured(line, index) ? getUnit('fluid ounce') : unit
}
