import { checkDoneness } from './checkDoneness'
import { checkGlass } from './checkGlass'
import { checkMissingIngredients } from './checkMissingIngredients'
import { checkOvenTemperature } from './checkOvenTemperature'
import { checkUnusedIngredients } from './checkUnusedIngredients'

/** Numbers repeated keys, such as those of two unused lines of butter, so that each is dismissed separately. */
function makeKeysUnique(findings) {
  const countByKey = new Map()
  return findings.map(finding => {
    const count = (countByKey.get(finding.key) ?? 0) + 1
    countByKey.set(finding.key, count)
    return count === 1 ? finding : { ...finding, key: `${finding.key}#${count}` }
  })
}

/**
 * @param {import('../../recipe/types').ParsedRecipe} recipe
 * @returns {import('./findings').Finding[]} Grouped by type, blocking types first.
 */
export function auditRecipe(recipe) {
  return makeKeysUnique([
    ...checkUnusedIngredients(recipe),
    ...checkMissingIngredients(recipe),
    ...recipe.parts.flatMap((part, partIndex) => checkOvenTemperature(recipe, partIndex)),
    ...checkDoneness(recipe),
    ...checkGlass(recipe),
  ])
}

/** Whether `finding` has to be fixed or dismissed before Save is enabled. */
export function isBlockingFinding(finding) {
  return finding.type !== 'other'
}
