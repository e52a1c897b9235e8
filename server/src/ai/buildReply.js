import { aiReplySchema, importedRecipeSchema, LEFTOVER_IDEA_COUNT } from './ai.schemas.js'
import { createModelError } from './modelErrors.js'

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
    return { ...suggestion, recipeId: savedRecipe?.id ?? null, title: savedRecipe?.title ?? suggestion.title }
  })
}

/** Keeps the order of `ids`, and drops repeated ones and those that are not among `sentItems`. */
function selectSentIds(ids, sentItems) {
  return [...new Set(ids)].filter(id => sentItems.some(item => item.id === id))
}

const selectDistinctNotes = notes => [...new Set(notes.map(note => note.trim()))].filter(Boolean)

/** Converts the model's output for any task to an AiReply, or throws an ApiError if it is past the API's limits. */
export function buildReply(request, output) {
  const { week, preferences, savedRecipes } = request.context
  const { suggestedChanges = [], agreedChanges = [], ideas = [], savedRecipeIds = [] } = output
  const changes = [...suggestedChanges, ...agreedChanges]
  return validateOutput(aiReplySchema, {
    text: output.text,
    recipe: buildRecipe(request, output),
    variantLabel: output.variantLabel ?? null,
    changeSummary: output.changeSummary ?? null,
    suggestedChanges: suggestedChanges.map(change => change.instruction),
    agreedChanges: agreedChanges.map(change => change.instruction),
    changeDetails: changes.map(({ instruction, removes, adds }) => ({ text: instruction, removes, adds })),
    ideas: ideas.slice(0, LEFTOVER_IDEA_COUNT),
    planSuggestions: request.task === 'fill_week' ? buildPlanSuggestions(week, output.planSuggestions) : [],
    savedRecipeIds: selectSentIds(savedRecipeIds, savedRecipes ?? []),
    labelChecks: selectDistinctNotes(output.labelChecks),
    safetyNotes: selectDistinctNotes(output.safetyNotes),
    usedPreferenceIds: selectSentIds(output.usedPreferenceIds, preferences),
  })
}

/** A yield outside the servings range ("Makes 120 truffles") gives null `servings`, so that the app asks. */
export function buildExtractedRecipe({ recipe }) {
  if (!recipe) return null
  const isOutOfRange = field => !importedRecipeSchema.shape[field].safeParse(recipe[field]).success
  const unusableFields = ['servings', 'prepMinutes', 'cookMinutes', 'totalMinutes'].filter(isOutOfRange)
  return validateOutput(importedRecipeSchema, {
    ...recipe,
    ...Object.fromEntries(unusableFields.map(field => [field, null])),
  })
}
