import { listAdvice } from '../../recipe/advice'
import { buildDisplayRecipe } from '../../recipe/buildDisplayRecipe'
import { formatDisplayLine } from '../../recipe/formatDisplayLine'
import { describeLeadTime, getPartName } from '../../recipe/parts'
import { describeYield, listStatedTimes } from '../../recipe/recipeFacts'
import { formatYield } from '../../recipe/recipeYield'
import { describeScale } from '../../recipe/scaling'
import { getScalingAdvice } from '../../recipe/scalingAdvice'
import { EFFORT_LABELS, REGISTER_LABELS } from '../../recipe/styles'
import { describeDrink } from '../drinks/describeDrink'
import { findRuleViolations } from '../rules/findRuleViolations'
import { sortViolations } from '../rules/ruleOrder'
import { formatViolation } from '../rules/ruleText'
import { LABEL_REMINDER, WARNING_TITLES } from '../rules/warningText'

/**
 * The content of a printed or shared recipe, which renderHtml and renderText lay out.
 * @typedef {object} RecipeDocument
 * @property {string} title
 * @property {string} subtitle
 * @property {string[]} factLines The scale, and the author's yield and times. Our estimate stays on the phone.
 * @property {string[]} descriptionLines
 * @property {string[]} noteLines The author's notes.
 * @property {{ title: string, lines: string[] }[]} warnings
 * @property {{ title: string, lines: string[] }[]} advice
 * @property {string | null} scalingAdvice
 * @property {import('../drinks/describeDrink').DrinkDescription | null} drink
 * @property {string | null} techniqueSummary
 * @property {DocumentPart[]} parts
 * @property {{ ingredient: string, options: string[] }[]} substitutionLadder
 * @property {string[]} footerLines
 */

/**
 * @import { DisplayLine } from '../../recipe/types'
 * @typedef {object} DocumentPart
 * @property {string} title Empty for the unnamed part of a one-part recipe.
 * @property {string | null} leadTime
 * @property {DisplayLine[]} ingredients
 * @property {(DisplayLine & { number?: number })[]} steps A heading has no `number`.
 */

function formatSubtitle(parsedRecipe, servings) {
  const { register, effort } = parsedRecipe
  return [formatYield(parsedRecipe, servings), REGISTER_LABELS[register], EFFORT_LABELS[effort]]
    .filter(Boolean)
    .join(' · ')
}

/** Quotes each line as displayed, so that a warning never contradicts the scaled ingredient list. */
function formatWarningLine(violation, displayParts) {
  const { location } = violation
  if (!location) return formatViolation(violation)
  const line = displayParts[location.partIndex][location.field][location.lineIndex]
  return formatViolation({ ...violation, lineText: formatDisplayLine(line) })
}

function listWarnings(violations, displayParts) {
  const warnings = Object.entries(WARNING_TITLES).map(([severity, title]) => ({
    title,
    lines: violations
      .filter(violation => violation.severity === severity)
      .map(violation => formatWarningLine(violation, displayParts)),
  }))
  return warnings.filter(warning => warning.lines.length > 0)
}

function splitParagraphs(text) {
  return (text ?? '').split('\n').filter(line => line.trim() !== '')
}

function buildDocumentPart(part, partIndex, parts) {
  let stepCount = 0
  return {
    title: parts.length > 1 ? getPartName(part, partIndex) : part.name,
    leadTime: describeLeadTime(part),
    ingredients: part.ingredients,
    steps: part.steps.map(step => (step.isHeading ? step : { ...step, number: ++stepCount })),
  }
}

/**
 * @param {import('../../recipe/types').ParsedRecipe} parsedRecipe
 * @param {{ servings: number, units: string, scaleTarget?: ?string, rules: object[], advice?: object }} options
 *   `advice` has the `labelChecks` and `safetyNotes` of the variant.
 * @returns {RecipeDocument}
 */
export function buildRecipeDocument(parsedRecipe, { servings, units, scaleTarget, rules, advice = {} }) {
  const { title, drinkSpec, techniqueSummary, substitutionLadder, sourceName, sourceUrl } = parsedRecipe
  const source = [sourceName, sourceUrl].filter(Boolean).join(', ')
  const { parts } = buildDisplayRecipe(parsedRecipe, { servings, units })
  return {
    title,
    subtitle: formatSubtitle(parsedRecipe, servings),
    factLines: [
      describeScale(parsedRecipe, servings, scaleTarget),
      describeYield(parsedRecipe, servings),
      listStatedTimes(parsedRecipe).join(' · '),
    ].filter(Boolean),
    descriptionLines: splitParagraphs(parsedRecipe.description),
    noteLines: splitParagraphs(parsedRecipe.authorNotes),
    advice: listAdvice(advice),
    warnings: listWarnings(sortViolations(findRuleViolations(parsedRecipe, rules)), parts),
    scalingAdvice: getScalingAdvice(parsedRecipe, servings),
    drink: drinkSpec ? describeDrink(parsedRecipe, { servings, units }) : null,
    techniqueSummary: techniqueSummary ?? null,
    parts: parts.map(buildDocumentPart),
    substitutionLadder: substitutionLadder ?? [],
    footerLines: source ? [LABEL_REMINDER, `From ${source}`] : [LABEL_REMINDER],
  }
}
