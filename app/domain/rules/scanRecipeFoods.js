import { getFoodLineage } from '../lexicon/findFoods'
import { CONTRAST_WORDS } from './ruleWords'
import { analyzeLine, createScannedLine } from './scanLine'
import { isAccompaniment, isVerb } from './wordSenses'

/** @typedef {{ lines: import('./scanLine').ScannedLine[] }} FoodScan */

const SUBSTITUTE_FAMILIES = new Set(['plant_dairy', 'plant_protein'])

/** Whether a title or heading names something that the recipe makes ("Satay", "Vegan feta") and not a raw food. */
function isRecipeResult({ food, excludedIds }) {
  return food.isDish || excludedIds !== undefined || (food.hasNominalParent && SUBSTITUTE_FAMILIES.has(food.family))
}

/** Adds what a step may call `match`: "oat milk" or "milk"; "vegan cheddar", "cheddar" or "cheese". */
function addReferents(referents, { tokens }, match) {
  for (const food of getFoodLineage(match.food)) referents.foodIds.add(food.id)
  referents.headWords.add(tokens[match.endIndex - 1].lemma)
}

function collectReferents(parsed, ingredientLines) {
  const referents = { foodIds: new Set(), headWords: new Set() }
  for (const line of ingredientLines) {
    for (const match of line.matches) addReferents(referents, line, match)
  }
  const headings = parsed.parts.flatMap(part => [...part.ingredients, ...part.steps].filter(line => line.isHeading))
  const titles = [parsed.title, ...parsed.parts.map(part => part.name), ...headings.map(heading => heading.text)]
  for (const title of titles.filter(Boolean)) {
    const line = analyzeLine(title, 'step')
    for (const match of line.matches.filter(isRecipeResult)) addReferents(referents, line, match)
  }
  return referents
}

function isReference(referents, tokens, { food, startIndex, endIndex }) {
  const previousWord = tokens[startIndex - 1]?.normalized
  if (CONTRAST_WORDS.has(previousWord)) return false
  // With only peanut butter listed, "the butter" is that line, but "grease with butter" adds a food.
  const isShortName = previousWord === 'the' && endIndex - startIndex === 1
  return referents.foodIds.has(food.id) || (isShortName && referents.headWords.has(tokens[startIndex].lemma))
}

/** Keeps only the foods that running text adds to the recipe. A listed ingredient is reported on its own line. */
function scanRunningText(line, location, referents) {
  const { tokens, matches } = line
  const ignoredMatches = matches.filter(
    (match, index) =>
      isReference(referents, tokens, match) ||
      isVerb(tokens, match, matches[index + 1]) ||
      (match.isAmbiguous && !isAccompaniment(tokens, match)),
  )
  return createScannedLine(line, location, ignoredMatches)
}

function analyzeField(parsed, field, textType) {
  return parsed.parts.flatMap((part, partIndex) =>
    part[field].flatMap(({ text, tokens, isHeading }, lineIndex) =>
      isHeading ? [] : { line: analyzeLine(text, textType, tokens), location: { partIndex, field, lineIndex } },
    ),
  )
}

/**
 * Lists the foods in a recipe's ingredients, steps, technique summary and substitutions. The result is
 * JSON-serialisable and independent of any rule, and is valid until LEXICON_VERSION changes.
 * @param {import('../recipe/types').ParsedRecipe} parsed
 * @returns {FoodScan}
 */
export function scanRecipeFoods(parsed) {
  const ingredients = analyzeField(parsed, 'ingredients', 'ingredient')
  const steps = analyzeField(parsed, 'steps', 'step')
  if (parsed.techniqueSummary) steps.push({ line: analyzeLine(parsed.techniqueSummary, 'prose'), location: null })
  const substitutions = (parsed.substitutionLadder ?? []).flatMap(entry => entry.options)
  const referents = collectReferents(
    parsed,
    ingredients.map(({ line }) => line),
  )
  return {
    lines: [
      ...ingredients.map(({ line, location }) => createScannedLine(line, location)),
      ...steps.map(({ line, location }) => scanRunningText(line, location, referents)),
      ...substitutions.map(text => createScannedLine(analyzeLine(text, 'ingredient'), null)),
    ],
  }
}
