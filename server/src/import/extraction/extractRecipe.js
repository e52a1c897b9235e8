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
const STRATEGIES = [
  ({ html }) => findJsonLdRecipes(html),
  ({ loadDocument }) => findMicrodataRecipes(loadDocument()),
  ({ loadDocument, hasMarkup }) => (hasMarkup ? [readVisibleRecipe(loadDocument())] : []),
]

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

function findFields(page) {
  let fields = null
  for (const findRecipeNodes of STRATEGIES) {
    const candidates = findRecipeNodes({ ...page, hasMarkup: fields !== null }).map(normalizeFields)
    if (candidates.length === 0) continue
    fields = fillEmptyFields(fields ?? {}, candidates.find(hasRequiredFields) ?? candidates[0])
    if (hasRequiredFields(fields)) break
  }
  return fields
}

/**
 * Returns the RecipeText that a page's schema.org markup describes, plus `yieldText` and `imageUrl`, or null if the
 * markup yields neither ingredients nor steps. Sections stay in one part, as "# " headings. The device derives
 * `servings` and `kind`.
 */
export function extractRecipe(html, loadDocument = createDocumentLoader(html)) {
  const fields = findFields({ html, loadDocument })
  if (!fields || isEmpty([fields.ingredients, fields.steps])) return null
  const { title, ingredients, steps, yieldText, imageUrl } = fields
  const parts = [{ name: '', leadTimeMinutes: 0, ingredients, steps }]
  return { title: title ?? '', kind: 'food', servings: null, yieldText, imageUrl, parts }
}
