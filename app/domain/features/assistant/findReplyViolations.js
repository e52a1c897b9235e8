import { parseRecipe } from '../../recipe/parseRecipe'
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
 * Checks the whole reply against the avoid-list, and what it proposes to cook against the rules: its recipe, changes,
 * ideas and plan suggestions, but not the recipe's title or the prose. An import stays true to its source, unchecked.
 * @returns {ReplyViolations}
 */
export function findReplyViolations(reply, { task, avoidList, rules }) {
  if (task === 'import') return { conventions: [], rules: [] }

  const { recipe } = reply
  const proposals = listProposals(reply)
  const recipeTexts = recipe ? [recipe.title, ...listRecipeLines(recipe)] : []
  const ruleViolations = [
    ...(recipe ? findRuleViolations(parseRecipe(recipe), rules) : []),
    ...proposals.flatMap(proposal => findTextViolations(proposal, rules)),
  ]
  return {
    conventions: findAvoidedConventions([reply.text, ...recipeTexts, ...proposals], avoidList),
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
