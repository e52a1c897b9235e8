import { getGramsPerCup } from '../foods/figures/foodFigures'
import { getFoodLineage, hasTrait } from '../foods/foodTable'
import { APPROXIMATION_TERMS } from '../parsing/amounts/amountWords'
import { sumTerms } from '../parsing/amounts/buildAmountEdits'
import { readNounPhrase } from '../parsing/amounts/readNounPhrase'
import { getRelativeError } from '../parsing/quantities/rounding'
import { PARTITIVE_TERMS } from '../parsing/steps/stepWords'
import { getCupCount } from '../parsing/units/units'
import { findClosingBracket, getPreviousTerm, getTerm, isInBrackets, skipTerms } from '../text/tokenQueries'

/** @import { Amount } from '../parsing/amounts/findAmounts' */

const MEASURED_ROLES = ['main', 'further', 'alternative']
const RESTATEMENT_INTRODUCERS = ['(', '[', ',', '/', '-', '–']
const MAX_SHARED_DENSITY_DIFFERENCE = 0.3
// How much a heaped spoon holds is unknown.
const HEAPED_INFIX = /heap|round|generous/i

function readMeasuredPhrase(tokens, amount) {
  return readNounPhrase(tokens, skipTerms(tokens, amount.endIndex, PARTITIVE_TERMS))
}

/** Whether `amount` states the one before it again: "2 cups flour, about 300 g". */
function isRestatement({ tokens }, amount) {
  if (!amount || amount.item || amount.isFixed) return false
  const introducer = getPreviousTerm(tokens, amount.measure.startIndex, APPROXIMATION_TERMS)
  return RESTATEMENT_INTRODUCERS.includes(introducer) && readMeasuredPhrase(tokens, amount).headIndex < 0
}

/** Returns the grams per cup that follow from a line that states both a volume and a weight, or null. */
function getStatedDensity(line) {
  const [first, second] = line.amounts
  const statements = isRestatement(line, second) ? [first, second] : [first]
  if (!first || first.item || (statements.length === 1 && !first.equivalents)) return null
  const measures = statements.flatMap(({ measure, equivalents }) => [measure, ...(equivalents?.measures ?? [])])
  const [volume, mass] = ['volume', 'mass'].map(dimension => measures.find(({ unit }) => unit.dimension === dimension))
  if (!volume || !mass) return null
  return (sumTerms(mass).value.valueOf() * mass.unit.size) / getCupCount(sumTerms(volume).value.valueOf(), volume.unit)
}

/** Returns the grams per cup of the main food of an ingredient line, or null. The author's own figures come first. */
export function getLineDensity(line) {
  const isUncertain = line.phrases.some(phrase => phrase.role === 'main' && phrase.isUncertain)
  return getStatedDensity(line) ?? (isUncertain ? null : getGramsPerCup(line))
}

/** A later amount measures the food after it ("or 1 cup milk") or, without one, the main food ("plus 2 tbsp"). */
function findLaterFood(line, amount) {
  const { tokens, phrases, amounts, food } = line
  if (isRestatement(line, amount) && !amounts[amounts.indexOf(amount) - 1].item) return null
  const { headIndex, endIndex } = readMeasuredPhrase(tokens, amount)
  const ownTokens = tokens.slice(amount.endIndex, endIndex)
  if (headIndex < 0) return { food, tokens: ownTokens.concat(tokens) }
  const phrase = phrases.find(({ role, endIndex }) => endIndex === headIndex + 1 && MEASURED_ROLES.includes(role))
  return phrase ? { food: phrase.food, tokens: ownTokens } : null
}

/** Returns the index of the noun that `amount` measures: the one after it, or the one before it in "sugar (1 cup)". */
function findMeasuredNounIndex(tokens, amount) {
  const { startIndex } = amount.measure
  const isBracketed = findClosingBracket(tokens, startIndex - 1) === amount.endIndex
  return isBracketed ? startIndex - 2 : readMeasuredPhrase(tokens, amount).headIndex
}

function findStepFood(sentences, step, amount) {
  const headIndex = findMeasuredNounIndex(step.tokens, amount)
  for (const { tokens, phrases } of sentences) {
    const phrase = phrases.find(({ endIndex }) => tokens[endIndex - 1] === step.tokens[headIndex])
    if (!phrase) continue
    const [line] = phrase.lines
    // "The lemon juice" refers to a line of lemons, but does not weigh what they do.
    if (line && (!phrase.food || getFoodLineage(line.food).includes(phrase.food))) return line
    if (phrase.role === 'result' || headIndex < amount.endIndex) return null
    return { food: phrase.food, tokens: step.tokens.slice(amount.endIndex, headIndex + 1) }
  }
  return null
}

/** Whether the first amount also measures a food of another density: "1 cup honey or sugar". */
function hasUnlikeFood({ tokens, phrases, amounts }, gramsPerCup) {
  const limitIndex = amounts[1]?.measure.startIndex ?? tokens.length
  return phrases.some(({ food, role, startIndex }) => {
    if (role === 'main' || !MEASURED_ROLES.includes(role) || startIndex > limitIndex) return false
    const otherGrams = !isInBrackets(tokens, startIndex) && getGramsPerCup({ food, tokens })
    return Boolean(otherGrams) && getRelativeError(otherGrams, gramsPerCup) > MAX_SHARED_DENSITY_DIFFERENCE
  })
}

/**
 * Returns the grams per cup by which a volume can be weighed, or a small weight spooned, or else null.
 * @param {import('./types').Ingredient | import('./types').Step} line
 * @param {Amount} amount
 * @param {import('./types').Sentence[]} [sentences] Those of `line`, if it is a step.
 */
export function findDensity(line, amount, sentences) {
  if (HEAPED_INFIX.test(amount.measure.infix) || getTerm(line.tokens, amount.endIndex) === 'each') return null
  const isMainAmount = !sentences && amount === line.amounts[0]
  const findOtherFood = () => (sentences ? findStepFood(sentences, line, amount) : findLaterFood(line, amount))
  const measuredFood = isMainAmount ? line : findOtherFood()
  if (!measuredFood || (amount.unit.dimension === 'mass' && !hasTrait(measuredFood.food, 'spoonable'))) return null
  const gramsPerCup = measuredFood.amounts ? getLineDensity(measuredFood) : getGramsPerCup(measuredFood)
  return gramsPerCup && isMainAmount && hasUnlikeFood(line, gramsPerCup) ? null : gramsPerCup
}
