import { parseRecipe } from '../recipe/parseRecipe'
import { findRuleViolations } from '../rules/findRuleViolations'
import { findTextViolations } from '../rules/findTextViolations'
import { formatViolation } from '../rules/ruleText'
import { findAvoidedConventions } from './avoidLists'
import { MAX_VIOLATION_COUNT } from './limits'
import { listRecipeLines } from './listRecipeLines'

/**
 * @typedef {object} ReplyViolations
 * @property {string[]} conventions The entries of the request's avoid-list that the reply uses.
 * @property {import('../rules/findRuleViolations').Violation[]} rules Only those of severity `contains`.
 */

function listProposals({ suggestedChanges, agreedChanges, ideas, planSuggestions }) {
  return [
    ...suggestedChanges,
    ...agreedChanges,
    ...ideas.flatMap(idea => [idea.title, idea.description]),
    ...planSuggestions.map(suggestion => suggestion.title),
  ]
}

/**
 * Checks what a reply proposes to cook: its recipe, changes, ideas and plan suggestions. The recipe's title and the
 * chat prose are not checked, and neither is an import, which must stay true to its source.
 * @returns {ReplyViolations}
 */
export function findReplyViolations(reply, { task, avoidList, rules }) {
  if (task === 'import') return { conventions: [], rules: [] }

  const { recipe } = reply
  const proposals = listProposals(reply)
  const ruleViolations = [
    ...(recipe ? findRuleViolations(parseRecipe(recipe), rules) : []),
    ...proposals.flatMap(proposal => findTextViolations(proposal, rules)),
  ]
  return {
    conventions: findAvoidedConventions([...(recipe ? listRecipeLines(recipe) : []), ...proposals], avoidList),
    rules: ruleViolations.filter(violation => violation.severity === 'contains'),
  }
}

/**
 * Words the violations for the retry request, rules first. The result is empty exactly when the reply is acceptable.
 * @param {ReplyViolations} violations
 * @returns {string[]}
 */
export function describeViolations({ conventions, rules }) {
  const descriptions = new Set([
    ...rules.map(formatViolation),
    ...conventions.map(name => `Uses ${name}, which belongs to another register.`),
  ])
  return [...descriptions].slice(0, MAX_VIOLATION_COUNT)
}
