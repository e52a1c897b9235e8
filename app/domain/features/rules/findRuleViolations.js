import { matchRules } from './matchRules'
import { scanRecipeFoods } from './scanRecipeFoods'

/**
 * @typedef {import('./matchRules').Rule} Rule
 * @typedef {import('./matchRules').Violation} Violation
 */

export { matchRules }

/**
 * @param {import('../../recipe/types').ParsedRecipe} recipe
 * @param {Rule[]} rules The rules in force.
 * @returns {Violation[]}
 */
export function findRuleViolations(recipe, rules) {
  return rules.length === 0 ? [] : matchRules(scanRecipeFoods(recipe), rules)
}
