import { listRecipeLines } from './listRecipeLines'

/** Returns `recipeText` with the register and effort of `style`, where those are set. */
export function applyStyle(recipeText, style) {
  return {
    ...recipeText,
    register: style.register ?? recipeText.register ?? null,
    effort: style.effort ?? recipeText.effort ?? null,
  }
}

export function getStyle({ register = null, effort = null }) {
  return { register, effort }
}

function mergePreferences(parentPreferences, preferences) {
  return [...new Map([...parentPreferences, ...preferences].map(preference => [preference.id, preference])).values()]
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
    userLines: listRecipeLines(parentText),
  }
}
