// A proposal's lists of foods are checked first and explain its wording. The wording is still scanned, since a model
// can misreport. A proposal that version 1.0 stored has no lists.

import { groupItems } from '../../../lib/collections'
import { findFoods } from '../../foods/findFoods'
import { hasTrait } from '../../foods/foodTable'
import { joinTerms } from '../../text/strings'
import { tokenizeText } from '../../text/tokenizeText'
import { findCookedTextViolations } from '../rules/findCookedTextViolations'
import { findTextViolations } from '../rules/findTextViolations'
import { isRuledOut } from '../rules/isRuledOut'

/** @import { Violation } from '../rules/matchRules' */
/** @typedef {{ violations: Violation[], isUsable: boolean }} ProposalCheck */

/** A recipe makes a food of these families from its own ingredients, so their usual composition does not apply. */
const RECIPE_RESULT_FAMILIES = ['dish', 'pasta', 'sauce', 'stock']

export const isCertainViolation = violation => violation.severity === 'contains'

const getLemmaText = text => joinTerms(tokenizeText(text).map(token => token.lemma))
const getFood = ({ foodName }) => findFoods(tokenizeText(foodName))[0]?.food
const checkTexts = (texts, rules) => texts.flatMap(text => findCookedTextViolations(text, rules))

function isFoodListed({ foodName }, foodNames) {
  return foodNames.some(name => getLemmaText(name).includes(getLemmaText(foodName)))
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
 * A food in `removes` counts only if `text` recommends a food that the same rule forbids.
 * @returns {ProposalCheck}
 */
export function checkChange({ text, removes = [], adds = [] }, rules) {
  const isRemoved = violation =>
    isFoodListed(violation, removes) && !findTextViolations(text, [violation.rule]).some(isCertainViolation)
  const textViolations = checkTexts([text], rules).filter(violation => !isRemoved(violation))
  return createCheck([...checkTexts(adds, rules), ...textViolations], rules)
}

/**
 * Checks an idea or a planned dinner. `mainFoods` settle what is in a named dish ("pad thai"), and which form of a food
 * is meant ("pasta" beside "gluten-free pasta").
 * @returns {ProposalCheck}
 */
export function checkIdea({ title, description = '', mainFoods = [] }, rules) {
  const isExplained = violation =>
    isFoodListed(violation, mainFoods) || (mainFoods.length > 0 && getFood(violation)?.family === 'dish')
  const textViolations = checkTexts([title, description], rules).filter(violation => !isExplained(violation))
  return createCheck([...checkTexts(mainFoods, rules), ...textViolations], rules)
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
  return checkTexts(names, rules).filter(
    violation => !isFoodListed(violation, ingredients) && !isRecipeResult(violation),
  )
}
