import { aiReplySchema, importedRecipeSchema } from './ai.schemas.js'
import { createModelError } from './modelErrors.js'

const EMPTY_REPLY = {
  variantLabel: null,
  changeSummary: null,
  suggestedChanges: [],
  agreedChanges: [],
  ideas: [],
}

function validateOutput(schema, value) {
  const { data, error } = schema.safeParse(value)
  if (error) throw createModelError('malformed', error)
  return data
}

function buildRecipe({ task, style, context }, output) {
  if (task === 'regenerate_part') return { ...context.recipe, parts: [output.part] }
  if (!output.recipe) return null

  const parentRecipe = task === 'chat' ? {} : context.recipe
  return {
    ...output.recipe,
    register: style.register ?? parentRecipe.register ?? output.recipe.register,
    sourceUrl: parentRecipe.sourceUrl ?? null,
  }
}

/** Returns one suggestion per requested date. An unknown `recipeId` leaves a suggestion that is only a title. */
function buildPlanSuggestions({ dates, savedRecipes }, suggestions) {
  return dates.map(date => {
    const suggestion = suggestions.find(candidate => candidate.date === date)
    if (!suggestion) throw createModelError('malformed')

    const savedRecipe = savedRecipes.find(({ id }) => id === suggestion.recipeId)
    return { date, recipeId: savedRecipe?.id ?? null, title: savedRecipe?.title ?? suggestion.title }
  })
}

/** Converts the model's output for any task to an AiReply, or throws an ApiError if it is past the API's limits. */
export function buildReply(request, output) {
  const { week, preferences } = request.context
  return validateOutput(aiReplySchema, {
    ...EMPTY_REPLY,
    ...output,
    recipe: buildRecipe(request, output),
    planSuggestions: request.task === 'fill_week' ? buildPlanSuggestions(week, output.planSuggestions) : [],
    usedPreferenceIds: preferences.map(({ id }) => id).filter(id => output.usedPreferenceIds.includes(id)),
  })
}

/** A yield outside the servings range ("Makes 120 truffles") gives null `servings`, so that the app asks. */
export function buildExtractedRecipe({ recipe }) {
  if (!recipe) return null
  const servings = importedRecipeSchema.shape.servings.safeParse(recipe.servings).data ?? null
  return validateOutput(importedRecipeSchema, { ...recipe, servings })
}
