import { parseSubject } from '../../foods/parseSubject'
import { matchFoodIds, matchGroups } from './matchFood'

/**
 * @typedef {object} Rule
 * @property {'allergy' | 'diet'} kind
 * @property {string} subject As the user typed it.
 * @property {string | null} [personId] Null for a rule that applies to everyone.
 * @property {string | null} [member] The name of that person.
 * @property {string | null} [endsOn] The last local date on which the rule applies, as YYYY-MM-DD.
 * @property {boolean} active
 */

/**
 * @typedef {object} Violation
 * @property {'contains' | 'check_label'} severity
 * @property {true} [isMention] On a label check, whether the text only names the food without using it.
 * @property {Rule} rule
 * @property {string} foodName The food as the line names it: "tahini".
 * @property {string} sourceName What the rule forbids in that food: "sesame".
 * @property {string} lineText
 * @property {import('../../recipe/types').LineLocation | null} location Null outside the ingredients and steps.
 */

/** Returns the first certain match of `subject` in `line`, or else the first possible one, or null. */
function matchSubject(line, groupVerdicts, { groupKeys, typedFoodIds, phrases }) {
  let labelCheck = null
  for (let index = 0; index < line.foods.length; index++) {
    const food = line.foods[index]
    let verdict = null
    for (const key of groupKeys) verdict = selectStronger(verdict, groupVerdicts[index].get(key))
    verdict = selectStronger(verdict, matchFoodIds(food, typedFoodIds))
    if (!verdict) continue
    const match = { foodName: food.name ?? food.id, sourceName: verdict.sourceName }
    if (verdict.isCertain && !food.isUncertain) return { severity: 'contains', ...match }
    labelCheck ??= { severity: 'check_label', ...match }
  }
  const name = phrases.find(phrase => line.words.includes(phrase))?.trim()
  return name ? { severity: 'contains', foodName: name, sourceName: name } : labelCheck
}

function selectStronger(first, second) {
  return !first || (!first.isCertain && second?.isCertain) ? second : first
}

/**
 * Checks a stored scan. Each line gives at most one violation of each rule, at the higher severity.
 * @param {import('./scanRecipeFoods').FoodScan} scan
 * @param {Rule[]} rules The rules in force.
 * @returns {Violation[]} In line order.
 */
export function matchRules(scan, rules) {
  const subjects = rules.map(rule => parseSubject(rule.subject))
  const violations = []
  const isReported = (rule, { sourceName }) =>
    violations.some(other => other.rule === rule && other.sourceName === sourceName)

  for (const line of scan.lines) {
    const groupVerdicts = line.foods.map(matchGroups)
    rules.forEach((rule, index) => {
      const match = matchSubject(line, groupVerdicts, subjects[index])
      if (!match) return
      const violation = { ...match, rule, lineText: line.text, location: line.location }
      if (!line.isAdvisory) violations.push(violation)
      else if (match.severity === 'contains' && !isReported(rule, match)) {
        violations.push({ ...violation, severity: 'check_label', isMention: true })
      }
    })
  }
  return violations
}
