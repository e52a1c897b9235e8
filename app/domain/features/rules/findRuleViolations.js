import { getComposition } from '../../foods/getComposition'
import { parseSubject } from '../../foods/parseSubject'
import { scanRecipeFoods } from './scanRecipeFoods'

/**
 * @typedef {object} Rule
 * @property {'allergy' | 'diet'} kind
 * @property {string} subject As the user typed it.
 * @property {string | null} [member]
 * @property {string | null} [endsOn] The last local date on which the rule applies, as YYYY-MM-DD.
 * @property {boolean} active
 */

/**
 * @typedef {object} Violation
 * @property {'contains' | 'check_label'} severity
 * @property {Rule} rule
 * @property {string} foodName The food as the line names it: "tahini".
 * @property {string} sourceName What the rule forbids in that food: "sesame".
 * @property {string} lineText
 * @property {import('../../recipe/types').LineLocation | null} location Null outside the ingredients and steps.
 */

/** Merges the compositions of a line's foods into two maps from a food id to the first food that has it. */
function indexLineFoods(line, ruledOutIds) {
  const foodsBySeverity = { contains: new Map(), check_label: new Map() }
  const addIds = (foodsById, foodIds, food) => {
    for (const id of foodIds) if (ruledOutIds.has(id) && !foodsById.has(id)) foodsById.set(id, food)
  }
  for (const food of line.foods) {
    const { contains, mayContain } = getComposition(food.id, food.excludedIds)
    addIds(food.isUncertain ? foodsBySeverity.check_label : foodsBySeverity.contains, contains, food)
    addIds(foodsBySeverity.check_label, mayContain, food)
  }
  return foodsBySeverity
}

function matchFoods(foodsBySeverity, severity, subject) {
  const foodsById = foodsBySeverity[severity]
  const sourceName = foodsById.size > 0 && subject.foodIds.find(id => foodsById.has(id))
  if (!sourceName) return null
  const food = foodsById.get(sourceName)
  return { severity, foodName: food.name ?? food.id, sourceName }
}

function matchWords(line, subject) {
  const name = subject.phrases.find(phrase => line.words.includes(phrase))?.trim()
  return name ? { severity: 'contains', foodName: name, sourceName: name } : null
}

/**
 * Checks a stored scan. Each line gives at most one violation of each rule, at the higher severity.
 * @param {import('./scanRecipeFoods').FoodScan} scan
 * @param {Rule[]} rules The rules in force.
 * @returns {Violation[]} In line order.
 */
export function matchRules(scan, rules) {
  const subjects = rules.map(rule => ({ ...parseSubject(rule.subject), rule }))
  const literalSubjects = subjects.filter(subject => subject.phrases.length > 0)
  const ruledOutIds = new Set(subjects.flatMap(subject => subject.foodIds))
  const violations = []
  for (const line of scan.lines) {
    const foodsBySeverity = indexLineFoods(line, ruledOutIds)
    const hasRuledOutFood = foodsBySeverity.contains.size + foodsBySeverity.check_label.size > 0
    for (const subject of hasRuledOutFood ? subjects : literalSubjects) {
      const match =
        matchFoods(foodsBySeverity, 'contains', subject) ??
        matchWords(line, subject) ??
        matchFoods(foodsBySeverity, 'check_label', subject)
      if (match) violations.push({ ...match, rule: subject.rule, lineText: line.text, location: line.location })
    }
  }
  return violations
}

/**
 * @param {import('../../recipe/types').ParsedRecipe} recipe
 * @param {Rule[]} rules The rules in force.
 * @returns {Violation[]}
 */
export function findRuleViolations(recipe, rules) {
  return rules.length === 0 ? [] : matchRules(scanRecipeFoods(recipe), rules)
}
