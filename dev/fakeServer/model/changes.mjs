import { Fraction } from 'fraction.js'

import { appendToLastPart, mapParts, mapRecipeLines } from './recipeLines.mjs'
import { applyRules } from './rules.mjs'
import { capitalize, containsPhrase, createPhrasePattern } from './text.mjs'

/** @typedef {{ type: string, food: string, replacement?: string }} Change */

const CHANGE_PATTERNS = [
  ['replace', /\b(?:swap|replace|switch) (?:out )?(?<food>.+?) (?:for|with) (?<replacement>.+)/],
  ['replace', /\bsubstitute (?<replacement>.+?) for (?<food>.+)/],
  ['replace', /\bwhat .*(?:instead of|in place of) (?<food>.+)/],
  ['replace', /^(?:.*\b(?:use|try|about) )?(?<replacement>.+?) (?:instead of|in place of) (?<food>.+)/],
  ['replace', /\b(?:substitute for|(?:i'm|i am|ran|we're) out of|don't have(?: any)?) (?<food>.+)/],
  ['diet', /\bmake (?:it|this) (?<food>vegan|vegetarian|dairy-free|gluten-free)/],
  ['add', /\b(?:spicier|more heat|make (?:it|this) spicy)/, { food: '1/2 tsp chipotle powder' }],
  ['remove', /\b(?:leave out|remove|skip|omit|drop|without) (?<food>.+)/],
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

function replaceFood(recipe, { food, replacement }) {
  const replaceInLine = line => line.replace(createPhrasePattern([food]), () => replacement)
  return { ...mapRecipeLines(recipe, replaceInLine), title: capitalize(replaceInLine(recipe.title)) }
}

/** Takes `food` out of a list of foods in `step`, or else drops the sentence that names it. */
function removeFromStep(step, food) {
  const { source } = createPhrasePattern([food])
  return step
    .replace(new RegExp(`(?:,| and) (?:the )?${source}|${source}(?:,| and) (?:the )?`, 'gi'), '')
    .split(/(?<=\.) /)
    .filter(sentence => !containsPhrase(sentence, food))
    .join(' ')
}

function removeFood(recipe, { food }) {
  return mapParts(recipe, part => ({
    ...part,
    ingredients: part.ingredients.filter(line => !containsPhrase(line, food)),
    steps: part.steps.map(step => removeFromStep(step, food)).filter(Boolean),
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

export const applyChange = (recipe, change) => CHANGE_TYPES[change.type].apply(recipe, change)

/** Applies an instruction in words. One that names no known kind of change becomes a closing step. */
export function applyInstruction(recipe, instruction) {
  const changes = parseChanges(instruction).filter(change => change.type !== 'replace' || change.replacement)
  if (changes.length > 0) return changes.reduce(applyChange, recipe)
  return appendToLastPart(recipe, { steps: [`${capitalize(instruction).replace(/\.$/, '')}.`] })
}
