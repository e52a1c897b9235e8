import { UserFacingError } from '../../../lib/errors'
import { createRecipeForm, hasLines } from '../drafts/recipeForm'
import { reviewDraft } from '../drafts/reviewDraft'
import { validateRecipeForm } from '../drafts/validateRecipeForm'
import { formatViolation } from '../rules/ruleText'
import { diffRecipes } from '../variants/compareRecipes'
import { mergeAdvice } from './buildReplyDraft'
import { listRecipeLines } from './listRecipeLines'

/**
 * @typedef {object} Fix
 * @property {string} summary
 * @property {import('../variants/compareRecipes').ComparisonRow[]} recipeChanges
 * @property {Partial<import('../drafts/draft').Draft>} draftChanges What applying the fix writes to the draft.
 */

/** The assistant is not sent an import's source, so it cannot restore what the transcription dropped or misread. */
export function isFixable(finding) {
  return !/^other:(?:not_in_result|unreadable):/.test(finding.key)
}

/** A fix may edit only the parts and the drink details. Every other field stays as the cook set it. */
function createFixedForm(form, { parts, drinkSpec }) {
  const fixedForm = createRecipeForm({ parts, drinkSpec })
  return { ...form, parts: fixedForm.parts, drinkSpec: drinkSpec ? fixedForm.drinkSpec : form.drinkSpec }
}

/**
 * Checks the reply to a `fix_finding` request on `draft`, whose form must be valid. Throws a UserFacingError if the
 * reply would empty or invalidate the form, writes a line that breaks one of `rules`, or leaves `finding` in place.
 * @returns {Fix}
 */
export function buildFix(draft, { finding, reply, rules }) {
  const { recipeText } = validateRecipeForm(draft.form)
  const form = createFixedForm(draft.form, reply.recipe)
  const review = reviewDraft({ ...draft, form }, rules)
  if (!review || !hasLines(form))
    throw new UserFacingError("The assistant's fix wasn't a complete recipe, so nothing was changed.")

  const existingLines = listRecipeLines(recipeText)
  const addedViolation = review.certainViolations.find(({ lineText }) => !existingLines.includes(lineText))
  if (addedViolation) {
    throw new UserFacingError(`That fix breaks a rule, so it can't be used. ${formatViolation(addedViolation)}`)
  }
  if (review.findings.some(({ key }) => key === finding.key)) {
    throw new UserFacingError("The assistant couldn't fix this one. Try again, or edit it yourself.")
  }

  const summary = reply.changeSummary ?? reply.text
  return {
    summary,
    recipeChanges: diffRecipes(recipeText, review.recipeText),
    draftChanges: {
      form,
      ...mergeAdvice(draft, reply),
      label: draft.origin === 'check' ? 'Fixed' : draft.label,
      changeSummary: `${draft.changeSummary} ${summary}`.trim(),
    },
  }
}
