import { Fraction } from 'fraction.js'

import { appendToLastPart, getIngredientName, listIngredients, mapParts, mapRecipeLines } from './recipeLines.mjs'
import { applyRules } from './rules.mjs'
import { capitalizeText, containsPhrase, createPhrasePattern } from './text.mjs'

/** @typedef {{ type: string, food: string, replacement?: string }} Change */

const CHANGE_PATTERNS = [
  ['replace', /\b(?:swap|replace|switch) (?:out )?(?<food>.+?) (?:for|with) (?<replacement>.+)/],
  ['replace', /\bsubstitute (?<replacement>.+?) for (?<food>.+)/],
  ['replace', /\bwhat .*(?:instead of|in place of) (?<food>.+)/],
  ['replace', /^(?:.*\b(?:use|try|about) )?(?<replacement>.+?) (?:instead of|in place of) (?<food>.+)/],
  ['replace', /\b(?:substitute for|(?:i'm|i am|ran|we're) out of|(?:don't|do not) have(?: any)?) (?<food>.+)/],
  ['diet', /\bmake (?:it|this) (?<food>vegan|vegetarian|dairy-free|gluten-free)/],
  ['add', /\b(?:spicier|more heat|make (?:it|this) spicy)/, { food: '1/2 tsp chipotle powder' }],
  ['remove', /\b(?:^no(?! thank)|leave out|remove|skip|omit|drop|without) (?<food>.+)/],
  ['double', /\b(?:double the|more|extra) (?<food>.+)/],
  ['halve', /\b(?:halve the|less|reduce) (?<food>.+)/],
  ['add', /\badd (?<food>.+)/],
]

const CLAUSE_BOUNDARY = /[;!?\n]|[.,](?!\d)| and (?=add|swap|replace|use|leave|remove|skip|double|halve|make)/

const trimFiller = phrase => phrase?.replace(/^(?:the|some|an?) /, '').replace(/ (?:please|too|here|in this.*)$/, '')

function parseClause(clause) {
  for (const [type, pattern, fixedFields] of CHANGE_PATTERNS) {
    const match = clause.trim().match(pattern)
    if (!match) continue
    const { food, replacement } = fixedFields ?? match.groups
    return [{ type, food: trimFiller(food), replacement: trimFiller(replacement) }]
  }
  return []
}

/** Returns the changes that `text` names. It reads the output of `formatChange` as well as a cook's message. */
export function parseChanges(text) {
  return text.toLowerCase().replaceAll('’', "'").split(CLAUSE_BOUNDARY).flatMap(parseClause)
}

const listIngredientNames = recipe =>
  listIngredients(recipe)
    .map(line => getIngredientName(line).toLowerCase())
    .filter(Boolean)

/** Replaces the whole name of one ingredient: "chicken" covers "chicken thighs", and leaves "chicken stock" alone. */
function replaceFood(recipe, { food, replacement }) {
  const names = listIngredientNames(recipe).filter(name => containsPhrase(name, food))
  const targetName = names.includes(food) ? food : names[0]
  const isOtherIngredient = match => names.some(name => name !== targetName && name === match.toLowerCase())
  const replaceInLine = line =>
    line.replace(createPhrasePattern([food, ...names]), match => (isOtherIngredient(match) ? match : replacement))
  return { ...mapRecipeLines(recipe, replaceInLine), title: capitalizeText(replaceInLine(recipe.title)) }
}

function removeClauses(sentence, food) {
  if (!containsPhrase(sentence, food)) return sentence
  const clauses = sentence
    .replace(/\.$/, '')
    .split(', ')
    .filter(clause => !containsPhrase(clause, food))
  return clauses.length > 0 ? `${capitalizeText(clauses.join(', '))}.` : ''
}

/** Takes `food` out of a list of ingredients in `step`, or else drops the clause that names it. */
function removeFromStep(step, food, ingredientWords) {
  const foodSource = createPhrasePattern([food]).source
  const neighborSource = createPhrasePattern(ingredientWords).source
  const separatorSource = '(?:,| and) (?:the )?'
  return step
    .replace(
      new RegExp(`${separatorSource}${foodSource}|${foodSource}${separatorSource}(?=${neighborSource})`, 'gi'),
      '',
    )
    .split(/(?<=\.) /)
    .map(sentence => removeClauses(sentence, food))
    .filter(Boolean)
    .join(' ')
}

function removeFood(recipe, { food }) {
  const ingredientWords = listIngredientNames(recipe).flatMap(name => name.split(' '))
  return mapParts(recipe, part => ({
    ...part,
    ingredients: part.ingredients.filter(line => !containsPhrase(line, food)),
    steps: part.steps.map(step => removeFromStep(step, food, ingredientWords)).filter(Boolean),
  }))
}

function addFood(recipe, { food }) {
  const ingredient = /^\d/.test(food) ? food : `2 tbsp ${food}`
  return appendToLastPart(recipe, { ingredients: [ingredient], steps: [`Finish with ${ingredient}, and taste.`] })
}

function scaleFood(recipe, food, factor) {
  const scaleAmount = amount => new Fraction(amount).mul(factor).toFraction(true)
  const scaleLine = line =>
    containsPhrase(line, food) ? line.replace(/^(?:\d+ )?\d+\/[1-9]\d*|^\d+(?:\.\d+)?/, scaleAmount) : line
  return mapParts(recipe, part => ({ ...part, ingredients: part.ingredients.map(scaleLine) }))
}

const CHANGE_TYPES = {
  replace: { format: ({ food, replacement }) => `Replace the ${food} with ${replacement}`, apply: replaceFood },
  remove: { format: ({ food }) => `Leave out the ${food}`, apply: removeFood },
  add: { format: ({ food }) => `Add ${food}`, apply: addFood },
  double: { format: ({ food }) => `Double the ${food}`, apply: (recipe, { food }) => scaleFood(recipe, food, 2) },
  halve: { format: ({ food }) => `Halve the ${food}`, apply: (recipe, { food }) => scaleFood(recipe, food, 0.5) },
  diet: {
    format: ({ food }) => `Make it ${food}`,
    apply: (recipe, { food }) => applyRules(recipe, [{ subject: food }]),
  },
}

export const formatChange = change => CHANGE_TYPES[change.type].format(change)

/** Converts the result of `formatChange` to a change in the model's output. */
export function createChangeOutput(instruction) {
  const [{ type, food, replacement } = {}] = parseChanges(instruction)
  return {
    instruction,
    removes: ['replace', 'remove'].includes(type) ? [food] : [],
    adds: ['add', 'double'].includes(type) ? [food] : [replacement].filter(Boolean),
  }
}

export const applyChange = (recipe, change) => CHANGE_TYPES[change.type].apply(recipe, change)

/** Applies an instruction in words. One that names no known kind of change becomes a closing step. */
export function applyInstruction(recipe, instruction) {
  const changes = parseChanges(instruction).filter(change => change.type !== 'replace' || change.replacement)
  if (changes.length > 0) return changes.reduce(applyChange, recipe)
  return appendToLastPart(recipe, { steps: [`${capitalizeText(instruction).replace(/\.$/, '')}.`] })
}
