import { findFoods, isKindOf } from '../../foods/findFoods'
import { tokenizeText } from '../../text/tokenizeText'
import { classifyIngredient } from './classifyIngredient'
import { HEAT_WORDS, ICE_WORDS, LIQUID_WORDS } from './drinkWords'
import { hasWord } from './hasWord'
import { findDrinkSection, listSections } from './sections'

/** Captures the object of "Top each glass with …" or "Float …". */
const TOPPING_INSTRUCTION =
  /\b(?:top(?:\s+\w+){0,3}?\s+with|float(?!\s+on\b))\s+(.+?)(?=[.,;](?:\s|$)|\s(?:and|on|over)\s|$)/gi

/** A recipe that lists this share of its dilution as water is already written to be made without ice. */
const PREDILUTED_WATER_SHARE = 0.5

function isServedHot({ ingredients, steps }) {
  const tokens = [...ingredients, ...steps].flatMap(line => line.tokens)
  return hasWord(tokens, HEAT_WORDS) && !hasWord(tokens, ICE_WORDS)
}

/** Returns the one line that `objectText` names, if any. "The wine" is the red wine, although vermouth is a wine too. */
function findNamedLine(lines, objectText) {
  const tokens = tokenizeText(objectText)
  const match = findFoods(tokens).at(-1)
  if (!match) return null
  const headWords = new Set([tokens[match.endIndex - 1].lemma])
  const relatedLines = lines.filter(line => line.food && isKindOf(line.food, match.food.id))
  const literalLines = relatedLines.filter(line => hasWord(line.ingredient.tokens, headWords))
  return [relatedLines, literalLines].find(candidates => candidates.length === 1)?.[0] ?? null
}

function classifyLines({ ingredients, steps }) {
  const lines = ingredients.map(ingredient => ({ ingredient, ...classifyIngredient(ingredient) }))
  const topperLines = steps
    .flatMap(step => [...step.text.matchAll(TOPPING_INSTRUCTION)])
    .map(([, objectText]) => findNamedLine(lines, objectText))
  return lines.map(line => (topperLines.includes(line) ? { ...line, role: 'topper' } : line))
}

/** Whether one of `otherSections` makes a liquid, such as a syrup, that no measured line of the drink names. */
function hasUnlistedLiquid(otherSections, lines) {
  const listedTokens = lines.flatMap(line => (line.role === 'excluded' ? [] : line.ingredient.tokens))
  return otherSections
    .flatMap(section => section.titleTokens)
    .some(({ lemma }) => LIQUID_WORDS.has(lemma) && !listedTokens.some(token => token.lemma === lemma))
}

function sumVolumes(lines, role) {
  return lines.reduce((totalMl, line) => totalMl + (line.role === role ? line.volumeMl : 0), 0)
}

/**
 * Calculates the water that replaces melted ice when `servings` of a drink are mixed ahead.
 * @param {import('../../recipe/types').ParsedRecipe} parsedRecipe Must have a `drinkSpec`.
 * @returns {{ volumes: { undilutedMl: number, waterMl: number } | null, topperNames: string[] } | null} Null if the
 *   drink needs no water. `volumes` is null if the ingredients do not give the undiluted volume.
 */
export function calculateBatch(parsedRecipe, servings) {
  const dilution = parsedRecipe.drinkSpec.dilutionPct / 100
  const sections = listSections(parsedRecipe)
  const drinkSection = findDrinkSection(sections)
  if (dilution === 0 || (drinkSection && isServedHot(drinkSection))) return null

  const lines = drinkSection ? classifyLines(drinkSection) : []
  const topperNames = lines.filter(line => line.role === 'topper').map(line => line.ingredient.name)
  const liquidMl = sumVolumes(lines, 'liquid')
  const otherSections = sections.filter(section => section !== drinkSection)
  if (liquidMl === 0 || lines.some(line => line.role === 'unmeasured') || hasUnlistedLiquid(otherSections, lines)) {
    return { volumes: null, topperNames }
  }

  const listedWaterMl = sumVolumes(lines, 'water')
  if (listedWaterMl >= liquidMl * dilution * PREDILUTED_WATER_SHARE) return null

  const undilutedMl = ((liquidMl + listedWaterMl) * servings) / parsedRecipe.servings
  return { volumes: { undilutedMl, waterMl: undilutedMl * dilution }, topperNames }
}
