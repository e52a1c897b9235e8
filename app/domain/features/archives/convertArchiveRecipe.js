import { UserFacingError } from '../../../lib/errors'
import { MAX_TITLE_LENGTH } from '../../recipe/limits'
import { createRecipeForm } from '../drafts/recipeForm'
import { validateRecipeForm } from '../drafts/validateRecipeForm'
import { completeImportedRecipe } from '../import/completeImportedRecipe'
import { MAX_TEXT_LENGTH } from '../import/splitRecipeText'
import { addTags, EMPTY_TAG_EDITS } from '../library/tagEdits'
import { convertIngredients, convertSteps } from './archiveLines'

/** @import { ArchiveRecipe } from './archiveFormats' */

export const ASSUMED_SERVINGS = 4

const WEB_ADDRESS = /^https?:\/\/\S+$/i
/** A yield that says no more than the servings stepper does. */
const PLAIN_YIELD = /^(?:(?:serves|servings):? )?\d+(?: servings?)?$/i

function assertTextLength({ encodedPhotos, ...texts }) {
  if (JSON.stringify(texts).length > MAX_TEXT_LENGTH) {
    throw new UserFacingError(`Its text is over ${MAX_TEXT_LENGTH.toLocaleString()} characters.`)
  }
}

function buildNotes({ paragraphs, details, yieldText, link }, hasServings) {
  const labelledValues = Object.entries({
    Yield: hasServings && PLAIN_YIELD.test(yieldText) ? '' : yieldText,
    Servings: hasServings ? '' : `unknown, so set to ${ASSUMED_SERVINGS}`,
    ...details,
    Source: WEB_ADDRESS.test(link) ? '' : link,
  })
  const detailLines = labelledValues.filter(([, value]) => value).map(([label, value]) => `${label}: ${value}`)
  return [...paragraphs, detailLines.join('\n')].filter(Boolean).join('\n\n')
}

function validateRecipe(recipe) {
  const { recipeText, errors } = validateRecipeForm(createRecipeForm(recipe))
  if (errors.title) throw new UserFacingError(`Its title is missing or over ${MAX_TITLE_LENGTH} characters.`)
  // Every other field has been fitted to the form's limits.
  if (!recipeText) throw new UserFacingError('It has no ingredients or steps.')
  return recipeText
}

/**
 * Returns the RecipeText, notes and tag edits to save. Without `hasServings`, its servings are ASSUMED_SERVINGS.
 * @param {ArchiveRecipe} archiveRecipe
 * @throws {UserFacingError} If the editor would not accept the recipe.
 */
export function convertArchiveRecipe(archiveRecipe) {
  assertTextLength(archiveRecipe)
  const { title, yieldText, ingredients, steps, link, tags } = archiveRecipe
  const recipe = completeImportedRecipe({
    title: title.replace(/\s+/g, ' '),
    yieldText,
    sourceUrl: WEB_ADDRESS.test(link) ? link : null,
    parts: [{ name: '', leadTimeMinutes: 0, ingredients: convertIngredients(ingredients), steps: convertSteps(steps) }],
  })
  const hasServings = recipe.servings !== null
  return {
    recipeText: validateRecipe({ ...recipe, servings: recipe.servings ?? ASSUMED_SERVINGS }),
    hasServings,
    notes: buildNotes(archiveRecipe, hasServings),
    tagEdits: addTags(EMPTY_TAG_EDITS, tags.join('\n')),
  }
}
