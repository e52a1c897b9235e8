import { parseRecipe } from '../../recipe/parseRecipe'
import { auditRecipe, isBlockingFinding } from '../audit/auditRecipe'
import { findExtractionFindings } from '../import/findExtractionFindings'
import { findRuleViolations } from '../rules/findRuleViolations'
import { splitLines } from './splitLines'
import { validateRecipeForm } from './validateRecipeForm'

/** @import { Draft } from './draft' */

function isWrittenByAssistant(draft, lineText) {
  return splitLines(lineText).some(line => draft.assistantLines.includes(line))
}

/** The assistant's draft must also meet the rules that it was requested with, such as those of a meal's guests. */
export function selectDraftRules({ origin, shapedBy }, { rules, rulesInForce }) {
  if (origin !== 'assistant') return rulesInForce
  const ruleIds = new Set([...rulesInForce, ...shapedBy].map(({ id }) => id))
  return rules.filter(rule => ruleIds.has(rule.id))
}

/**
 * Runs every check that precedes the save of `draft`. Returns null while its form is invalid.
 * `isBlockedByRule` means that the assistant wrote a line that breaks one of `rules`; no confirmation overrides that.
 * @param {Draft} draft
 */
export function reviewDraft(draft, rules) {
  const { recipeText } = validateRecipeForm(draft.form)
  if (!recipeText) return null

  const parsedRecipe = parseRecipe(recipeText)
  const extractionFindings = draft.source?.isExtractedByModel
    ? findExtractionFindings(parsedRecipe, draft.source.text, rules)
    : []
  const findings = [...auditRecipe(parsedRecipe), ...extractionFindings].map(finding => ({
    ...finding,
    state: draft.dismissedFindingKeys.includes(finding.key) ? 'dismissed' : 'open',
  }))
  const openFindings = findings.filter(finding => finding.state === 'open')
  const violations = findRuleViolations(parsedRecipe, rules)
  const certainViolations = violations.filter(violation => violation.severity === 'contains')

  return {
    recipeText,
    parsedRecipe,
    findings,
    openFindings,
    hasBlockingFinding: openFindings.some(isBlockingFinding),
    violations,
    certainViolations,
    isBlockedByRule: certainViolations.some(violation => isWrittenByAssistant(draft, violation.lineText)),
  }
}
