import { isTaste } from '../taste/tasteText'
import { applyStyle, getStyle } from './recipeStyle'

/** A parent's tastes still shape the lines that are kept. Its rules are not inherited, since they may have ended. */
function mergePreferences(parentPreferences, replyPreferences) {
  const preferences = [...replyPreferences, ...parentPreferences.filter(isTaste)]
  return preferences.filter(({ id }, index) => preferences.findIndex(other => other.id === id) === index)
}

/**
 * Converts a reply that holds a whole recipe to the fields of a draft.
 * @param {object} [recipe] The saved recipe whose current variant the reply revises.
 */
export function buildReplyDraft(reply, recipe) {
  if (!recipe) return { origin: 'assistant', recipeText: reply.recipe, shapedBy: reply.shapedBy }

  const { recipeText: parentText, shapedBy: parentPreferences } = recipe.variant
  return {
    origin: 'assistant',
    recipe,
    recipeText: { ...reply.recipe, ...getStyle(applyStyle(parentText, reply.recipe)), sourceUrl: parentText.sourceUrl },
    label: reply.variantLabel ?? '',
    changeSummary: reply.changeSummary ?? '',
    shapedBy: mergePreferences(parentPreferences, reply.shapedBy),
  }
}
