import { getGramsPerCup } from '../foods/figures/foodFigures'
import { getFoodLineage } from '../foods/foodTable'
import { APPROXIMATION_TERMS } from '../parsing/amounts/amountWords'
import { sumTerms } from '../parsing/amounts/buildAmountEdits'
import { readNounPhrase } from '../parsing/amounts/readNounPhrase'
import { PARTITIVE_TERMS } from '../parsing/steps/stepWords'
import { getCupCount } from '../parsing/units/units'
import { getPreviousTerm, skipTerms } from '../text/tokenQueries'

/** @import { Amount } from '../parsing/amounts/findAmounts' */

const MEASURED_ROLES = ['main', 'further', 'alternative']
const RESTATEMENT_INTRODUCERS = ['(', '[', ',', '/', '-', '–']
// How much a heaped spoon holds is unknown.
const HEAPED_INFIX = /heap|round|generous/i

function findHeadToken(tokens, amount) {
  return tokens[readNounPhrase(tokens, skipTerms(tokens, amount.endIndex, PARTITIVE_TERMS)).headIndex]
}

/** Whether `amount` states the one before it again: "2 cups flour, about 300 g". */
function isRestatement({ tokens }, amount) {
  if (!amount || amount.item || amount.isFixed) return false
  const introducer = getPreviousTerm(tokens, amount.measure.startIndex, APPROXIMATION_TERMS)
  return RESTATEMENT_INTRODUCERS.includes(introducer) && !findHeadToken(tokens, amount)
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
function findLaterAmountDensity(line, amount) {
  const { tokens, phrases, amounts, food } = line
  if (isRestatement(line, amount) && !amounts[amounts.indexOf(amount) - 1].item) return null
  const { headIndex, endIndex } = readNounPhrase(tokens, skipTerms(tokens, amount.endIndex, PARTITIVE_TERMS))
  const ownTokens = tokens.slice(amount.endIndex, endIndex)
  if (headIndex < 0) return getGramsPerCup({ food, tokens: ownTokens.concat(tokens) })
  const phrase = phrases.find(({ role, endIndex }) => endIndex === headIndex + 1 && MEASURED_ROLES.includes(role))
  return phrase ? getGramsPerCup({ food: phrase.food, tokens: ownTokens }) : null
}

function findStepDensity(sentences, step, amount) {
  const headToken = findHeadToken(step.tokens, amount)
  for (const { tokens, phrases } of sentences) {
    const phrase = phrases.find(({ endIndex }) => tokens[endIndex - 1] === headToken)
    if (!phrase) continue
    const [line] = phrase.lines
    // "The lemon juice" refers to a line of lemons, but does not weigh what they do.
    if (line && (!phrase.food || getFoodLineage(line.food).includes(phrase.food))) return getLineDensity(line)
    if (phrase.role === 'result') return null
    const ownTokens = step.tokens.slice(amount.endIndex, step.tokens.indexOf(headToken, amount.endIndex) + 1)
    return getGramsPerCup({ food: phrase.food, tokens: ownTokens })
  }
  return null
}

/**
 * Returns the grams per cup of the food that a weight or volume measures, or null if they are unknown.
 * @param {import('./types').Ingredient | import('./types').Step} line
 * @param {Amount} amount
 * @param {import('./types').Sentence[]} [sentences] Those of `line`, if it is a step.
 */
export function findDensity(line, amount, sentences) {
  if (HEAPED_INFIX.test(amount.measure.infix)) return null
  if (sentences) return findStepDensity(sentences, line, amount)
  return amount === line.amounts[0] ? getLineDensity(line) : findLaterAmountDensity(line, amount)
}
