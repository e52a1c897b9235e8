import { UserFacingError } from '../../../lib/errors'
import { completeImportedRecipe } from './completeImportedRecipe'
import { splitRecipeText } from './splitRecipeText'

/**
 * An import that is ready to become a draft.
 * @typedef {object} Extraction
 * @property {import('../../recipe/types').RecipeText} recipeText
 * @property {import('../drafts/draft').Draft['source']} source
 * @property {boolean} isStructured The page's markup or the model gave the recipe, so it was not split from plain text.
 */

/** The codes of POST /import for a page whose text the cook may still be able to copy. */
const UNREADABLE_PAGE_CODES = new Set([
  'address_blocked',
  'caption_unavailable',
  'page_empty',
  'page_not_found',
  'page_timeout',
  'page_too_large',
  'site_refused',
  'site_unreachable',
  'too_large',
])

/** A page or caption has text but no ingredient list, as a login wall does. `extraction` holds that text. */
export class RecipeNotFoundError extends UserFacingError {
  name = 'RecipeNotFoundError'

  /** @param {Extraction} extraction */
  constructor(extraction) {
    super("We couldn't find a recipe at that link. Copy the recipe and paste its text instead.")
    this.extraction = extraction
  }
}

export function isUnreadablePageError(error) {
  return error instanceof RecipeNotFoundError || UNREADABLE_PAGE_CODES.has(error.code)
}

/**
 * Takes the recipe in a result of POST /import, or splits one from its `text`.
 * @returns {Extraction}
 */
export function buildExtraction({ method, recipe = null, title, text, sourceUrl, imageUrl = null }) {
  const { unplacedLineCount = 0, ...recipeText } = recipe
    ? completeImportedRecipe(recipe)
    : splitRecipeText(text, { title, isPage: method === 'page_text' })
  return {
    recipeText: { ...recipeText, sourceUrl },
    source: { text, imageUrl, isExtractedByModel: method === 'model', unplacedLineCount },
    isStructured: recipe !== null,
  }
}

/**
 * Takes the recipe that the model read from photos. Its lines, as transcribed, are the original text.
 * @returns {Extraction}
 */
export function buildTranscription(result) {
  const { title, parts } = result.recipe
  const text = [title, ...parts.flatMap(part => [...part.ingredients, ...part.steps])].join('\n')
  return buildExtraction({ ...result, text })
}

/**
 * An empty recipe for the cook to type from photos. Any text that came with them becomes its notes.
 * @returns {Extraction}
 */
export function buildEmptyExtraction({ url, text }) {
  return {
    recipeText: { ...splitRecipeText(''), authorNotes: text, sourceUrl: url },
    source: null,
    isStructured: false,
  }
}
