import { createDocumentLoader } from '../html/parseHtml.js'
import { removeHeadingPrefix } from '../html/textLines.js'
import { normalizeImageUrl } from './fields/imageUrl.js'
import { normalizeIngredients } from './fields/ingredients.js'
import { readFirstLines } from './fields/readLines.js'
import { removeRepetition } from './fields/removeRepetition.js'
import { normalizeSteps } from './fields/steps.js'
import { normalizeYieldText } from './fields/yieldText.js'
import { findJsonLdRecipes } from './jsonLd.js'
import { findMicrodataRecipes } from './microdata.js'
import { normalizeTitle } from './pageTitle.js'
import { normalizeTerm, TERMS_BY_FIELD, toArray } from './schemaOrg.js'
import { readVisibleRecipe } from './visibleRecipe.js'

// In order of cost. Each returns schema.org Recipe nodes, and supplies only the fields that earlier ones left empty.
const MARKUP_STRATEGIES = [page => findJsonLdRecipes(page.html), page => findMicrodataRecipes(page.loadDocument())]

function isEmpty(value) {
  return toArray(value).length === 0
}

function normalizeFields(node) {
  const valuesByTerm = new Map(Object.entries(node).map(([name, value]) => [normalizeTerm(name), value]))
  const listValues = field => TERMS_BY_FIELD[field].map(term => valuesByTerm.get(term))
  const title = normalizeTitle(removeHeadingPrefix(readFirstLines(...listValues('title'))[0] ?? ''))
  const selectList = lists => removeRepetition(lists.find(lines => lines.length > 0) ?? [], title)
  return {
    title,
    ingredients: selectList(listValues('ingredients').map(normalizeIngredients)),
    steps: selectList(listValues('steps').map(normalizeSteps)),
    yieldText: normalizeYieldText(listValues('yieldText')),
    imageUrl: normalizeImageUrl(listValues('imageUrl')),
  }
}

function hasRequiredFields({ title, ingredients, steps }) {
  return ![title, ingredients, steps].some(isEmpty)
}

function hasAnyList({ ingredients, steps }) {
  return ![ingredients, steps].every(isEmpty)
}

function fillEmptyFields(fields, fallbackFields) {
  return { ...fallbackFields, ...Object.fromEntries(Object.entries(fields).filter(([, value]) => !isEmpty(value))) }
}

/** A theme, a rating plugin and a recipe plugin may each describe a part of the same recipe. */
function mergeCandidates(candidates) {
  const best = candidates.find(hasRequiredFields) ?? candidates.find(hasAnyList) ?? candidates[0]
  return candidates.filter(({ title }) => title === best.title).reduce(fillEmptyFields, best)
}

function readMarkupFields(page) {
  let fields = null
  for (const findRecipeNodes of MARKUP_STRATEGIES) {
    const candidates = findRecipeNodes(page).map(normalizeFields)
    if (candidates.length === 0) continue
    fields = fillEmptyFields(fields ?? {}, mergeCandidates(candidates))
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
  if (!hasAnyList({ ingredients, steps })) return null

  const parts = [{ name: '', leadTimeMinutes: 0, ingredients, steps }]
  return { title: title ?? '', kind: 'food', servings: null, parts, yieldText, imageUrl, hasCompleteMarkup }
}
