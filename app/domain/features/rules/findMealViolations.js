import { parseSubject } from '../../foods/parseSubject'
import { hasMeat, listDairyConditions } from './conditions/meatWithDairy'
import { findCookedTextViolations } from './findCookedTextViolations'
import { matchRules } from './matchRules'
import { findMentions } from './prose/findMentions'
import { scanSentences } from './prose/matchText'
import { selectCooked } from './prose/selectRecommended'

/** Leaves out a recipe's notes, headings and substitutions, which are not on the table. */
function listServedLines({ name, recipe }) {
  if (recipe) return recipe.foodScan.lines.filter(line => line.location && !line.isAdvisory)
  const sentences = findMentions(name)
  return scanSentences(sentences, selectCooked(sentences))
}

/** Flags the dairy of each meatless dish if another dish has meat. A dish that has both is flagged by its own scan. */
function findDairyBesideMeat(dishes, rules) {
  const lineLists = dishes.map(listServedLines)
  const meatLineLists = lineLists.filter(lines => hasMeat(lines.flatMap(line => line.foods)))
  return lineLists.map(lines => {
    if (meatLineLists.length === 0 || meatLineLists.includes(lines)) return []
    return matchRules({ lines: lines.map(line => ({ ...line, foods: listDairyConditions(line), words: '' })) }, rules)
  })
}

/**
 * Checks the dishes of one meal, each alone and all together.
 * @param {{ name: string, recipe: { foodScan: import('./scanRecipeFoods').FoodScan } | null }[]} dishes
 * @param {import('./matchRules').Rule[]} rules
 * @returns {import('./matchRules').Violation[][]} The violations of each dish.
 */
export function findMealViolations(dishes, rules) {
  const isKosher = rules.some(rule => parseSubject(rule.subject).groupKeys.includes('kosher'))
  const dairyViolations = isKosher ? findDairyBesideMeat(dishes, rules) : []
  return dishes.map(({ name, recipe }, index) => [
    ...(recipe ? matchRules(recipe.foodScan, rules) : findCookedTextViolations(name, rules)),
    ...(dairyViolations[index] ?? []),
  ])
}
