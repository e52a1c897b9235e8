import { createDocumentLoader } from '../html/parseHtml.js'
import { removeHeadingPrefix } from '../html/textLines.js'
import { normalizeImageUrl } from './fields/imageUrl.js'
import { normalizeIngredients } from './fields/ingredients.js'
import { readFirstLines } from './fields/readLines.js'
import { normalizeSteps } from './fields/steps.js'
import { normalizeYieldText } from './fields/yieldText.js'
import { findJsonLdRecipes } from './jsonLd.js'
import { findMicrodataRecipes } from './microdata.js'
import { normalizeTitle } from './pageTitle.js'
import { toArray } from './schemaOrg.js'
import { readVisibleRecipe } from './visibleRecipe.js'

// In order of cost. Each returns schema.org Recipe nodes, and supplies only the fields that earlier ones left empty.
const MARKUP_STRATEGIES = [page => findJsonLdRecipes(page.html), page => findMicrodataRecipes(page.loadDocument())]

function isEmpty(value) {
  return toArray(value).length === 0
}

function normalizeFields(node) {
  return {
    title: normalizeTitle(removeHeadingPrefix(readFirstLines(node.name, node.headline)[0] ?? '')),
    ingredients: normalizeIngredients(isEmpty(node.recipeIngredient) ? node.ingredients : node.recipeIngredient),
    steps: normalizeSteps(isEmpty(node.recipeInstructions) ? node.instructions : node.recipeInstructions),
    yieldText: normalizeYieldText(node.recipeYield ?? node.yield),
    imageUrl: normalizeImageUrl([node.image, node.thumbnailUrl]),
  }
}

function hasRequiredFields({ title, ingredients, steps }) {
  return ![title, ingredients, steps].some(isEmpty)
}

function fillEmptyFields(fields, fallbackFields) {
  return { ...fallbackFields, ...Object.fromEntries(Object.entries(fields).filter(([, value]) => !isEmpty(value))) }
}

function readMarkupFields(page) {
  let fields = null
  for (const findRecipeNodes of MARKUP_STRATEGIES) {
    const candidates = findRecipeNodes(page).map(normalizeFields)
    if (candidates.length === 0) continue
    fields = fillEmptyFields(fields ?? {}, candidates.find(hasRequiredFields) ?? candidates[0])
    if (hasRequiredFields(fields)) break
  }
  return fields
}

/**
 * Returns the RecipeText of a page with schema.org Recipe markup, plus `yieldText`, `imageUrl` and `hasCompleteMarkup`.
 * What the page displays fills the gaps of incomplete markup. Returns null if there is no markup, or neither ingredients
 * nor steps. Sections stay in one part, as "# " headings. The device derives `servings` and `kind`.
 */
export function extractRecipe(html, loadDocument = createDocumentLoader(html)) {
  const markupFields = readMarkupFields({ html, loadDocument })
  if (!markupFields) return null

  const hasCompleteMarkup = hasRequiredFields(markupFields)
  const { title, ingredients, steps, yieldText, imageUrl } = hasCompleteMarkup
    ? markupFields
    : fillEmptyFields(markupFields, normalizeFields(readVisibleRecipe(loadDocument())))
  if (isEmpty(ingredients) && isEmpty(steps)) return null

  const parts = [{ name: '', leadTimeMinutes: 0, ingredients, steps }]
  return { title: title ?? '', kind: 'food', servings: null, parts, yieldText, imageUrl, hasCompleteMarkup }
}
