import { getComposition } from '../../foods/getComposition'
import { parseSubject } from '../../foods/parseSubject'
import { joinTerms } from '../../text/strings'
import { matchGroups } from './matchFood'

/** The prefix and the underscores keep a food id from matching a line's words, or a part of another id. */
function formatFoodTerm(foodId) {
  return `#${foodId.replaceAll(' ', '_')}`
}

/**
 * Builds the two columns on which SQL filters recipes by rule. See `getRuleFilter`.
 * @param {import('./scanRecipeFoods').FoodScan} scan
 * @returns {{ groups: string, words: string }}
 */
export function buildFoodIndex(scan) {
  const lines = scan.lines.filter(line => !line.isAdvisory)
  const foods = lines.flatMap(line => line.foods).filter(food => !food.isUncertain)
  const foodIds = new Set(foods.flatMap(food => [...getComposition(food.id, food.excludedIds).contains]))
  const verdicts = foods.flatMap(food => [...matchGroups(food)])
  const groupKeys = [...new Set(verdicts.filter(([, verdict]) => verdict.isCertain).map(([key]) => key))]
  // Adjacent lines are separated by two spaces, so no phrase matches across them.
  const lineWords = lines.map(line => line.words).join('')
  return { groups: joinTerms(groupKeys), words: joinTerms([...foodIds].map(formatFoodTerm)) + lineWords }
}

/**
 * Lists substrings for SQL `instr`. A recipe has a `contains` violation of `rules` exactly when one of `groups` occurs
 * in its index's `groups`, or one of `words` in its `words`.
 * @returns {{ groups: string[], words: string[] }}
 */
export function getRuleFilter(rules) {
  const subjects = rules.map(rule => parseSubject(rule.subject))
  const groups = subjects.flatMap(subject => subject.groupKeys).map(key => joinTerms([key]))
  const foodTerms = subjects.flatMap(subject => subject.typedFoodIds).map(id => joinTerms([formatFoodTerm(id)]))
  const phrases = subjects.flatMap(subject => subject.phrases)
  return { groups: [...new Set(groups)], words: [...new Set([...foodTerms, ...phrases])] }
}
