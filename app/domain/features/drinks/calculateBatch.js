import { LIQUID_WORDS } from '../../foods/getFoodState'
import { splitIngredient } from '../../recipe/splitIngredient'
import { hasLemma } from '../../text/tokenQueries'
import { classifyIngredient } from './classifyIngredient'
import { HEAT_WORDS, ICE_WORDS } from './drinkWords'
import { findDrinkSection, listSections } from './sections'

/** Matches "Top each glass with …" or "Float …" to the end of its object. */
const TOPPING_INSTRUCTION =
  /\b(?:top(?:\s+\w+){0,3}?\s+with|float(?!\s+on\b))\s+.+?(?=[.,;](?:\s|$)|\s(?:and|on|over)\s|$)/gi

/** A recipe that lists this share of its dilution as water is already written to be made without ice. */
const PREDILUTED_WATER_SHARE = 0.5

/** A hot drink is not diluted, and one that is blended with listed ice brings its own water. */
function needsNoWater({ method }, { ingredients, steps }) {
  if (method === 'blend') return ingredients.some(({ food }) => food?.id === 'ice')
  const tokens = [...ingredients, ...steps].flatMap(line => line.tokens)
  return method !== 'shake' && hasLemma(tokens, HEAT_WORDS) && !hasLemma(tokens, ICE_WORDS)
}

/** Returns the line that a sentence tops the drink with, if it singles one out. */
function listTopperLines({ text, tokens, phrases }) {
  return [...text.matchAll(TOPPING_INSTRUCTION)].flatMap(match => {
    const isInMatch = ({ start }) => start > match.index && start < match.index + match[0].length
    const phrase = phrases.findLast(({ food, startIndex }) => food && isInMatch(tokens[startIndex]))
    // "The wine" is the red wine, although vermouth is a wine too.
    const literalLines = phrase?.candidates.filter(line => line.headWords.has(tokens[phrase.endIndex - 1].lemma))
    return phrase?.lines.length === 1 && literalLines.length <= 1 ? phrase.lines : []
  })
}

function classifyLines({ sentences }, { ingredients }) {
  const topperLines = sentences.flatMap(listTopperLines)
  return ingredients
    .flatMap(ingredient => splitIngredient(ingredient, { isDrink: true }))
    .map(ingredient => ({
      ingredient,
      ...(topperLines.includes(ingredient) ? { role: 'topper' } : classifyIngredient(ingredient)),
    }))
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
  if (dilution === 0 || (drinkSection && needsNoWater(parsedRecipe.drinkSpec, drinkSection))) return null

  const lines = drinkSection ? classifyLines(parsedRecipe, drinkSection) : []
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
