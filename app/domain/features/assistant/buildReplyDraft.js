import { splitLines } from '../drafts/splitLines'
import { isTaste } from '../taste/tasteText'
import { applyStyle, getStyle } from './recipeStyle'

/** A parent's tastes still shape the lines that are kept. Its rules are not inherited, since they may have ended. */
function mergePreferences(parentPreferences, replyPreferences) {
  const preferences = [...replyPreferences, ...parentPreferences.filter(isTaste)]
  return preferences.filter(({ id }, index) => preferences.findIndex(other => other.id === id) === index)
}

/** The model does not write the source or the author's prose, so a revision keeps those of `parentText`. */
function mergeRecipeTexts(parentText, replyText) {
  const { sourceUrl, sourceName, description, authorNotes } = parentText
  return {
    ...replyText,
    ...getStyle(applyStyle(parentText, replyText)),
    ...{ sourceUrl, sourceName, description, authorNotes },
    prepMinutes: replyText.prepMinutes ?? parentText.prepMinutes,
    cookMinutes: replyText.cookMinutes ?? parentText.cookMinutes,
    totalMinutes: replyText.totalMinutes ?? parentText.totalMinutes,
    yieldText: replyText.servings === parentText.servings ? parentText.yieldText : null,
  }
}

/** Adds the label checks and safety notes of `reply` to those of `parent`, a draft or a variant. */
export function mergeAdvice(parent, reply) {
  return {
    labelChecks: [...new Set([...parent.labelChecks, ...reply.labelChecks])],
    safetyNotes: [...new Set([...parent.safetyNotes, ...reply.safetyNotes])],
  }
}

/**
 * Converts a reply that holds a whole recipe to the fields of a draft.
 * @param {object} [recipe] The saved recipe whose current variant the reply revises.
 * @param {string[]} [copiedLines] The lines of the reply's recipe that were copied from that variant.
 */
export function buildReplyDraft(reply, recipe, copiedLines = []) {
  const fields = { origin: 'assistant', labelChecks: reply.labelChecks, safetyNotes: reply.safetyNotes }
  if (!recipe) return { ...fields, recipeText: reply.recipe, shapedBy: reply.shapedBy }

  const { recipeText: parentText, shapedBy: parentPreferences } = recipe.variant
  const parentProse = [parentText.description, parentText.authorNotes].flatMap(text => splitLines(text ?? ''))
  return {
    ...fields,
    recipe,
    recipeText: mergeRecipeTexts(parentText, reply.recipe),
    label: reply.variantLabel ?? '',
    changeSummary: reply.changeSummary ?? '',
    shapedBy: mergePreferences(parentPreferences, reply.shapedBy),
    userLines: [...copiedLines, ...parentProse],
  }
}
