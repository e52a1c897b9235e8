import { getFood, getFoodLineage } from '../lexicon/findFoods'
import { CONTRAST_WORDS } from './ruleWords'
import { analyzeLine, createScannedLine } from './scanLine'
import { isAccompaniment, isDefinite, isInNote, isStatedResult, isVerb } from './wordSenses'
import { createWordSet } from '../text/wordSet'

/** @typedef {{ lines: import('./scanLine').ScannedLine[] }} FoodScan */

/**
 * What the steps can refer to without adding a food: the listed ingredients, and what the recipe makes from them.
 * @typedef {{ foodIds: Set<string>, headWords: Set<string>, dishWords: Set<string> }} Referents
 */

const DAIRY_FAMILIES = createWordSet('dairy cheese')
const SUBSTITUTE_FAMILIES = createWordSet('plant_dairy plant_protein')

/** Foods that a step makes from their parent, so "the whipped cream" can be the listed coconut cream. */
const PREPARED_FORM_IDS = new Set(['whipped cream', 'brown butter', 'buttermilk', 'egg wash'])

/** Whether a title or heading names something that the recipe makes ("Satay", "Vegan feta") and not a raw food. */
function isRecipeResult({ food, excludedIds }) {
  const isDairySubstitute = excludedIds?.includes('milk') && DAIRY_FAMILIES.has(food.family)
  return food.isDish || isDairySubstitute || (food.hasNominalParent && SUBSTITUTE_FAMILIES.has(food.family))
}

/** Adds what a step may call each match: "oat milk" or "milk"; "vegan cheddar", "cheddar" or "cheese". */
function addReferents(referents, { tokens, matches }, isReferent) {
  for (const match of matches) {
    if (!isReferent(tokens, match)) continue
    for (const food of getFoodLineage(match.food)) referents.foodIds.add(food.id)
    const headWord = tokens[match.endIndex - 1].lemma
    referents.headWords.add(headWord)
    if (match.food.family === 'dish') referents.dishWords.add(headWord)
  }
}

function listTitles(parsed) {
  const headings = parsed.parts.flatMap(part => [...part.ingredients, ...part.steps].filter(line => line.isHeading))
  return [parsed.title, ...parsed.parts.map(part => part.name), ...headings.map(line => line.text)].filter(Boolean)
}

/** @returns {Referents} */
function collectReferents(titles, ingredients, steps) {
  const referents = { foodIds: new Set(), headWords: new Set(), dishWords: new Set() }
  for (const title of titles)
    addReferents(referents, analyzeLine(title, 'step'), (tokens, match) => isRecipeResult(match))
  for (const { line } of ingredients)
    addReferents(referents, line, (tokens, match) => !match.isGuess && !isInNote(tokens, match))
  for (const { line } of steps) addReferents(referents, line, isStatedResult)
  return referents
}

function isReference(referents, tokens, match) {
  const { food, startIndex, endIndex } = match
  if (CONTRAST_WORDS.has(tokens[startIndex - 1]?.normalized)) return false
  if (referents.foodIds.has(food.id)) return true
  // With only peanut butter listed, "the butter" is that line, but "grease with butter" adds a food.
  if (!isDefinite(tokens, match)) return false
  // "The satay sauce" in a recipe for satay is its own sauce.
  if (food.isDish && referents.dishWords.has(tokens[startIndex].lemma)) return true
  if (PREPARED_FORM_IDS.has(food.id)) return referents.foodIds.has(food.parentId)
  return endIndex - startIndex === 1 && referents.headWords.has(tokens[startIndex].lemma)
}

function scanIngredient({ line, location }, referents) {
  const { tokens, matches } = line
  const ignoredMatches = matches.filter(
    match => isInNote(tokens, match) && (match.isAmbiguous || isReference(referents, tokens, match)),
  )
  return createScannedLine(line, location, ignoredMatches)
}

/** Keeps only the foods that a step adds to the recipe. A listed ingredient is reported on its own line. */
function scanStep({ line, location }, referents) {
  const { tokens, matches } = line
  const ignoredMatches = matches.filter(
    (match, index) =>
      isReference(referents, tokens, match) ||
      isVerb(tokens, match, matches[index + 1]) ||
      (match.isAmbiguous && !isAccompaniment(tokens, match)),
  )
  return createScannedLine(line, location, ignoredMatches)
}

/** In a drink, "rye" is the whiskey and not the grain. */
function readAsDrink(line) {
  const matches = line.matches.map(match =>
    match.food.id === 'rye' ? { ...match, food: getFood('rye whiskey') } : match,
  )
  return { ...line, matches }
}

function analyzeField(parsed, field, textType) {
  return parsed.parts.flatMap((part, partIndex) =>
    part[field].flatMap(({ text, tokens, isHeading }, lineIndex) => {
      if (isHeading) return []
      const line = analyzeLine(text, textType, tokens)
      return { line: parsed.kind === 'drink' ? readAsDrink(line) : line, location: { partIndex, field, lineIndex } }
    }),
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
  const referents = collectReferents(listTitles(parsed), ingredients, steps)
  return {
    lines: [
      ...ingredients.map(ingredient => scanIngredient(ingredient, referents)),
      ...steps.map(step => scanStep(step, referents)),
      ...substitutions.map(text => createScannedLine(analyzeLine(text, 'ingredient'), null)),
    ],
  }
}
