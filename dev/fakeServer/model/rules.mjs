import { FOODS } from './foods.mjs'
import { listIngredients, listRecipeLines, mapRecipeLines } from './recipeLines.mjs'
import { capitalizeText, containsPhrase, createPhrasePattern, singularizePhrase } from './text.mjs'

const FOODS_BY_NAME = new Map(FOODS.map(food => [food.name, food]))
const FOOD_PATTERN = createPhrasePattern([...FOODS_BY_NAME.keys()])
const KNOWN_SUBJECTS = new Set(FOODS.flatMap(food => food.subjects))

/** "No pork" becomes "pork", and "Tree nuts" becomes "tree nut". */
function normalizeSubject({ subject }) {
  return subject
    .trim()
    .toLowerCase()
    .replace(/^no /, '')
    .replace(/(?<=o)es$|s$/, '')
}

function isFoodExcluded(food, subject) {
  return KNOWN_SUBJECTS.has(subject) ? food.subjects.includes(subject) : containsPhrase(food.name, subject)
}

export function isTextAllowed(text, rules) {
  const foods = [...text.matchAll(FOOD_PATTERN)].map(([, name]) => FOODS_BY_NAME.get(name.toLowerCase()))
  const containsSubject = subject =>
    KNOWN_SUBJECTS.has(subject) ? foods.some(food => isFoodExcluded(food, subject)) : containsPhrase(text, subject)
  return !rules.map(normalizeSubject).some(containsSubject)
}

export const isRecipeAllowed = (recipe, rules) => isTextAllowed(listRecipeLines(recipe).join('\n'), rules)

function replaceExcludedFoods(text, rules, formatReplacement = name => name) {
  const subjects = rules.map(normalizeSubject)
  return text.replace(FOOD_PATTERN, (match, name) => {
    const food = FOODS_BY_NAME.get(name.toLowerCase())
    if (!subjects.some(subject => isFoodExcluded(food, subject))) return match
    return formatReplacement(food.replacements.find(replacement => isTextAllowed(replacement, rules)) ?? match)
  })
}

/** Replaces each food that `rules` exclude, where an allowed replacement is known. */
export function applyRules(recipe, rules) {
  return {
    ...mapRecipeLines(recipe, line => replaceExcludedFoods(line, rules)),
    title: capitalizeText(replaceExcludedFoods(recipe.title, rules, singularizePhrase)),
  }
}

/** Lists what applyRules replaces among the ingredients of `recipe`. */
export function listReplacements(recipe, rules) {
  const foods = new Set(listIngredients(recipe).join('\n').toLowerCase().match(FOOD_PATTERN))
  return [...foods]
    .map(food => ({ food, replacement: replaceExcludedFoods(food, rules) }))
    .filter(({ food, replacement }) => food !== replacement)
}

/** Returns the name of a food that breaks `rule`. */
export function getExcludedFood(rule) {
  const subject = normalizeSubject(rule)
  return FOODS.find(food => food.subjects.includes(subject))?.name ?? rule.subject
}
