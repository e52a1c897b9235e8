import { getFood, getFoodLineage } from '../../foods/findFoods'
import { collectSources, isSeparateFood, listFormedNames } from '../../foods/foodSources'
import { CONTRAST_WORDS } from '../../recipe/analysis/senseWords'
import { isAccompaniment, isDefinite, isInNote, isStatedResult, isVerb } from '../../recipe/analysis/wordSenses'
import { createWordSet } from '../../text/wordLists'
import { analyzeLine, createScannedLine } from './scanLine'

/** @typedef {{ lines: import('./scanLine').ScannedLine[] }} FoodScan */

/**
 * What the steps can refer to without adding a food: the listed ingredients, and what the recipe makes from them.
 * @typedef {object} Referents
 * @property {Set<string>} foodIds What a step may call each: "oat milk" or "milk"; "cheddar" or "cheese".
 * @property {Set<string>} headWords
 * @property {Set<string>} dishWords
 * @property {Set<string>} sources
 * @property {Set<string>} formedNames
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

function listReferents({ tokens, matches }, isReferent) {
  return matches
    .filter(match => isReferent(tokens, match))
    .map(({ food, endIndex }) => ({ food, headWord: tokens[endIndex - 1].lemma }))
}

function listTitles(parsed) {
  const headings = parsed.parts.flatMap(part => [...part.ingredients, ...part.steps].filter(line => line.isHeading))
  return [parsed.title, ...parsed.parts.map(part => part.name), ...headings.map(line => line.text)].filter(Boolean)
}

/** @returns {Referents} */
function collectReferents(titles, ingredients, steps) {
  const referents = [
    ...titles.flatMap(title => listReferents(analyzeLine(title, 'step'), (tokens, match) => isRecipeResult(match))),
    ...ingredients.flatMap(({ line }) =>
      listReferents(line, (tokens, match) => !match.isGuess && !isInNote(tokens, match)),
    ),
    ...steps.flatMap(({ line }) => listReferents(line, isStatedResult)),
  ]
  const foods = referents.map(({ food }) => food)
  const headWords = referents.map(({ headWord }) => headWord)
  const formedNames = [...ingredients, ...steps].flatMap(({ line }) => listFormedNames(line.tokens, line.matches))
  return {
    foodIds: new Set(foods.flatMap(getFoodLineage).map(({ id }) => id)),
    headWords: new Set(headWords),
    dishWords: new Set(referents.filter(({ food }) => food.family === 'dish').map(({ headWord }) => headWord)),
    sources: collectSources(foods),
    formedNames: new Set([...headWords, ...formedNames]),
  }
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
  // "Fat from the steak" adds a food unless the recipe lists one that the steak can be.
  const isOwnFood = match =>
    match.isAmbiguous && !(isDefinite(tokens, match) && isSeparateFood(tokens, match, referents))
  const ignoredMatches = matches.filter(
    match => isInNote(tokens, match) && (isOwnFood(match) || isReference(referents, tokens, match)),
  )
  return createScannedLine(line, location, ignoredMatches)
}

/** Keeps only the foods that a step adds to the recipe. A listed ingredient is reported on its own line. */
function scanStep({ line, location }, referents) {
  const { tokens, matches } = line
  const ignoredMatches = matches.filter(
    (match, index) =>
      isReference(referents, tokens, match) ||
      isVerb(tokens, matches, index) ||
      (match.isAmbiguous && !isAccompaniment(tokens, match) && !isSeparateFood(tokens, match, referents)),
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
 * @param {import('../../recipe/types').ParsedRecipe} parsed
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
