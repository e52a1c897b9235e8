// A proposal's lists of foods are checked first and explain its wording. The wording is still scanned, since a model
// can misreport. A proposal that version 1.0 stored has no lists.

import { groupItems } from '../../../lib/collections'
import { findFoods } from '../../foods/findFoods'
import { getFoodLineage, hasTrait } from '../../foods/foodTable'
import { tokenizeText } from '../../text/tokenizeText'
import { findCookedTextViolations } from '../rules/findCookedTextViolations'
import { findTextViolations } from '../rules/findTextViolations'
import { isRuledOut } from '../rules/isRuledOut'
import { findMentions } from '../rules/prose/findMentions'

/** @import { Violation } from '../rules/matchRules' */
/** @typedef {{ violations: Violation[], isUsable: boolean }} ProposalCheck */

/** A recipe makes a food of these families from its own ingredients, so their usual composition does not apply. */
const RECIPE_RESULT_FAMILIES = ['dish', 'pasta', 'sauce', 'stock']
const BOUGHT_PRODUCT_CUE = /\b(?:bought|buy|jar|jarred|bottled?|packet|ready-made)\b/i
const REMOVAL_CUE =
  /\b(?:(?:ex)?change|cut|ditch|drop|eliminate|for the|hold|instead|lose|no|omit|out|place of|remove|replace|scrap|skip|substitute|swap|switch|without)\b/i
const REDUCTION_CUE = /\b(?:back|down|fewer|half|less|most|part|quarter|some|thirds?)\b|\b(?:by|to) \p{N}/iu

/** By a violation's `sourceName`. A dish that is built on one of these needs a food with the trait in its place. */
const SUBSTITUTE_TRAITS_BY_SOURCE = {
  egg: 'eggSubstitute',
  gluten: 'wheatSubstitute',
  lactose: 'dairySubstitute',
  milk: 'dairySubstitute',
  wheat: 'wheatSubstitute',
}

export const isCertainViolation = violation => violation.severity === 'contains'

const getFood = ({ foodName }) => findFoods(tokenizeText(foodName))[0]?.food

/** Returns the offsets of `foodName` in `text`, singular or plural, or null. */
function findFoodRange(text, foodName) {
  const tokens = tokenizeText(text)
  const lemmas = tokenizeText(foodName).map(token => token.lemma)
  const index = tokens.findIndex((_, startIndex) =>
    lemmas.every((lemma, offset) => tokens[startIndex + offset]?.lemma === lemma),
  )
  return index === -1 ? null : { start: tokens[index].start, end: tokens[index + lemmas.length - 1].end }
}

function isFoodListed({ foodName }, foodNames) {
  return foodNames.some(name => findFoodRange(name, foodName) !== null)
}

/** Whether the food is short for one of `foodNames`: "noodles" for rice noodles, but not "butter" for peanut butter. */
function isShortName(violation, foodNames) {
  const food = getFood(violation)
  return foodNames.some(name => {
    const namedFood = findFoods(tokenizeText(name)).at(-1)?.food
    const isSameKind = namedFood?.family === food?.family || getFoodLineage(namedFood).includes(food)
    return isSameKind && findFoodRange(name, violation.foodName)?.end === name.trimEnd().length
  })
}

/** Whether a named dish can be made from `mainFoods` without the forbidden food. A frittata of vegetables cannot. */
function isAdaptedDish(violation, mainFoods) {
  if (mainFoods.length === 0 || getFood(violation)?.family !== 'dish') return false
  const traitName = SUBSTITUTE_TRAITS_BY_SOURCE[violation.sourceName]
  if (!traitName || !isCertainViolation(violation)) return true
  return findMentions(mainFoods.join('\n'))
    .flatMap(sentence => sentence.mentions)
    .some(({ food, excludedIds }) => hasTrait(food, traitName) || excludedIds?.includes(violation.sourceName))
}

/**
 * A sentence gives one violation of a rule, which can hide a second: "satay with peanuts". So where the first is
 * explained, the sentence is scanned again with a symbol in place of that food.
 */
function findUnexplainedViolations(text, rules, { findViolations, isExplained }) {
  return findViolations(text, rules).flatMap(violation => {
    const { lineText, foodName, rule } = violation
    const range = isExplained(violation) && findFoodRange(lineText, foodName)
    if (!range) return [violation]
    const remainder = `${lineText.slice(0, range.start)}•${lineText.slice(range.end)}`
    return findUnexplainedViolations(remainder, [rule], { findViolations, isExplained }).map(other => ({
      ...other,
      lineText,
    }))
  })
}

function checkTexts(texts, rules, isExplained = () => false) {
  return texts.flatMap(text =>
    findUnexplainedViolations(text, rules, { findViolations: findCookedTextViolations, isExplained }),
  )
}

/** A food that is both listed and named in the wording is reported once. */
function createCheck(allViolations, rules) {
  const getKey = ({ rule, severity, sourceName }) => [rules.indexOf(rule), severity, sourceName].join()
  const violations = groupItems(allViolations, getKey).map(([violation]) => violation)
  return { violations, isUsable: !violations.some(isCertainViolation) }
}

/** Adds the `removes` and `adds` that a reply gave for `change.text`. */
export function addChangeDetails(change, changeDetails = []) {
  return { ...changeDetails.find(({ text }) => text === change.text), ...change }
}

/**
 * `removes` explains a food only if `text` can be read as removing all of it, and recommends no food that the same rule
 * forbids.
 * @returns {ProposalCheck}
 */
export function checkChange({ text, removes = [], adds = [] }, rules) {
  const isFullRemoval = REMOVAL_CUE.test(text) && !REDUCTION_CUE.test(text)
  const isRemoved = violation =>
    isFullRemoval &&
    isShortName(violation, removes) &&
    !findTextViolations(text, [violation.rule]).some(isCertainViolation)
  const textViolations = checkTexts([text], rules, isRemoved)
  return createCheck([...checkTexts(adds, rules), ...textViolations], rules)
}

/**
 * Checks an idea or a planned dinner. `mainFoods` settle which form of a food is meant ("pasta" beside "gluten-free
 * pasta"), and reduce the usual foods of a named dish ("pad thai") to a label check.
 * @returns {ProposalCheck}
 */
export function checkIdea({ title, description = '', mainFoods = [] }, rules) {
  const texts = [`${title}\n${description}`]
  const isExplained = violation => isShortName(violation, mainFoods) || isAdaptedDish(violation, mainFoods)
  const labelChecks = checkTexts(texts, rules)
    .filter(violation => isCertainViolation(violation) && isAdaptedDish(violation, mainFoods))
    .map(violation => ({ ...violation, severity: 'check_label' }))
  return createCheck([...checkTexts(mainFoods, rules), ...checkTexts(texts, rules, isExplained), ...labelChecks], rules)
}

/** "Pesto" is the recipe's own, whereas "peanut sauce" names what is in it. */
function isRecipeResult(violation) {
  const food = getFood(violation)
  if (!food || !(RECIPE_RESULT_FAMILIES.includes(food.family) || hasTrait(food, 'baked'))) return false
  const modifiers = violation.foodName.split(' ').slice(0, -1)
  return !modifiers.some(word => hasBasicFood(word) && isRuledOut(word, [violation.rule]))
}

function hasBasicFood(text) {
  return findFoods(tokenizeText(text)).some(({ food }) => hasTrait(food, 'basic') || hasTrait(food, 'animal'))
}

/**
 * Checks the titles, part names and headings of a recipe whose `ingredients` are checked separately.
 * @returns {Violation[]}
 */
export function findNameViolations(names, ingredients, rules) {
  return checkTexts(names, rules, violation => isFoodListed(violation, ingredients) || isRecipeResult(violation))
}

/**
 * Checks prose that accompanies recipes with `titles`. Those recipes are checked by their ingredients, so naming one
 * ("start with your chicken satay") is no violation.
 * @returns {Violation[]}
 */
export function checkProse(text, titles, rules) {
  const namesRecipe = violation =>
    isFoodListed(violation, titles) && isRecipeResult(violation) && !BOUGHT_PRODUCT_CUE.test(violation.lineText)
  return findUnexplainedViolations(text, rules, { findViolations: findTextViolations, isExplained: namesRecipe })
}

/** Lists the titles in a reply, a stored message or a request's context whose foods are known. */
export function listKnownTitles({ recipe, savedRecipes = [], ideas = [] }) {
  const dishes = [recipe, ...savedRecipes, ...ideas.filter(idea => idea.mainFoods?.length > 0)]
  return dishes.filter(Boolean).map(dish => dish.title)
}
