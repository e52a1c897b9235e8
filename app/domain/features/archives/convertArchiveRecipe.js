import { UserFacingError } from '../../../lib/errors'
import { DamagedFileError } from '../../../lib/files/bytes'
import { MAX_NOTES_LENGTH, MAX_RATING, MAX_TITLE_LENGTH } from '../../recipe/limits'
import { parseServings } from '../../recipe/parseServings'
import { collapseWhitespace } from '../../text/strings'
import { createRecipeForm } from '../drafts/recipeForm'
import { validateRecipeForm } from '../drafts/validateRecipeForm'
import { completeImportedRecipe, PLAIN_YIELD } from '../import/completeImportedRecipe'
import { addTags, EMPTY_TAG_EDITS } from '../library/tagEdits'
import { convertLines, removeAppMarkup } from './archiveLines'
import { convertTimes } from './archiveTimes'
import { joinTexts } from './formats/fields'

/** @import { ArchiveRecipe, IncomingRecipe } from './types' */

export const ASSUMED_SERVINGS = 4

const WEB_ADDRESS = /^https?:\/\/\S+$/i

/** @type {ArchiveRecipe} */
const EMPTY_RECIPE = {
  description: '',
  yieldText: '',
  link: '',
  sourceName: '',
  times: {},
  authorNotes: '',
  details: {},
  notes: '',
  isFavorite: false,
  categories: [],
  tags: [],
  imageUrl: '',
}

/** The first web address in `texts` is the link. The other texts name the source, unless the link already does. */
function convertSource(texts) {
  const sourceUrl = texts.find(text => WEB_ADDRESS.test(text)) ?? null
  const isInLink = text => text.includes('.') && sourceUrl?.toLowerCase().includes(text.toLowerCase())
  return {
    sourceUrl,
    sourceName: joinTexts(
      texts.filter(text => !isInLink(text)),
      ', ',
    ),
  }
}

function convertYield({ servingsText, yieldText }) {
  const servings = parseServings(servingsText) ?? parseServings(yieldText)
  const isRedundant =
    yieldText === '0' || (servings === parseServings(yieldText) && servings && PLAIN_YIELD.test(yieldText))
  return { servings, yieldText: isRedundant ? '' : yieldText }
}

/** Returns `text` as a one-line `field`, or as a `detail` for the author's notes if it is too long for one. */
function fitField(text) {
  return text.length > MAX_TITLE_LENGTH ? { detail: text } : { field: collapseWhitespace(text) }
}

function formatDetails(details) {
  return joinTexts(Object.entries(details).map(([label, value]) => value && `${label}: ${value}`))
}

function convertRating(value) {
  const rating = Math.round(Number(value))
  return rating >= 1 ? Math.min(rating, MAX_RATING) : null
}

/**
 * Returns `recipe` as the editor would save it.
 * @throws {UserFacingError} If the editor would not accept it.
 */
export function validateRecipeText(recipe) {
  const { recipeText, errors } = validateRecipeForm(createRecipeForm(recipe))
  if (errors.title) throw new UserFacingError(`Its title is missing or over ${MAX_TITLE_LENGTH} characters.`)
  if (!recipeText) throw new DamagedFileError()
  return recipeText
}

/**
 * @param {Omit<ArchiveRecipe, 'photos'>} archiveRecipe
 * @returns {Omit<IncomingRecipe, 'photos' | 'unreadablePhotoCount'>}
 * @throws {UserFacingError} If the recipe is over a limit.
 */
export function convertArchiveRecipe(archiveRecipe) {
  if (JSON.stringify(archiveRecipe).length > MAX_NOTES_LENGTH) {
    throw new UserFacingError(`Its text is over ${MAX_NOTES_LENGTH.toLocaleString()} characters.`)
  }
  const recipe = { ...EMPTY_RECIPE, ...archiveRecipe }
  const { ingredients, steps, sourceLines } = convertLines(recipe)
  const { sourceUrl, sourceName } = convertSource([recipe.sourceName, recipe.link, ...sourceLines])
  const { servings, yieldText } = convertYield(recipe)
  const [fittedSource, fittedYield] = [sourceName, yieldText].map(fitField)
  const times = convertTimes(recipe.times)
  const details = { Yield: fittedYield.detail, ...times.details, ...recipe.details, Source: fittedSource.detail }
  // Then the notes are the recipe itself. As the author's notes they are checked against rules, printed and shared.
  const isNotesOnly = ingredients.length + steps.length === 0 && !sourceUrl
  const authorNotes = joinTexts([recipe.authorNotes, isNotesOnly && recipe.notes, formatDetails(details)], '\n\n')

  const recipeText = validateRecipeText({
    ...completeImportedRecipe({
      title: collapseWhitespace(recipe.title),
      servings: servings ?? ASSUMED_SERVINGS,
      parts: [{ name: '', leadTimeMinutes: 0, ingredients, steps }],
    }),
    ...times.fields,
    description: removeAppMarkup(recipe.description),
    authorNotes: removeAppMarkup(authorNotes),
    yieldText: fittedYield.field,
    sourceName: fittedSource.field,
    sourceUrl,
  })
  return {
    recipeText,
    hasAssumedServings: servings === null && ingredients.length > 0,
    notes: isNotesOnly ? '' : removeAppMarkup(recipe.notes),
    rating: convertRating(recipe.rating),
    isFavorite: recipe.isFavorite,
    tagEdits: addTags(EMPTY_TAG_EDITS, recipe.tags.join('\n')),
    collectionNames: recipe.categories.filter(Boolean).map(collapseWhitespace),
    imageUrl: WEB_ADDRESS.test(recipe.imageUrl) ? recipe.imageUrl : null,
  }
}
