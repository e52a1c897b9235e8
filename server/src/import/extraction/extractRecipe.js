import { createDocumentLoader } from '../html/parseHtml.js'
import { removeHeadingPrefix } from '../html/textLines.js'
import { normalizeImageUrl } from './fields/imageUrl.js'
import { normalizeIngredients } from './fields/ingredients.js'
import { normalizeMinutes } from './fields/minutes.js'
import { readFirstLines } from './fields/readLines.js'
import { removeRepetition } from './fields/removeRepetition.js'
import { normalizeSteps } from './fields/steps.js'
import { normalizeYieldText } from './fields/yieldText.js'
import { findJsonLdRecipes } from './jsonLd.js'
import { findMicrodataRecipes } from './microdata.js'
import { normalizeTitle } from './pageTitle.js'
import { mayHavePartialList, selectFullerLists } from './partialLists.js'
import { scanCardNotes, scanOpenGraphImage } from './scanSource.js'
import { normalizeTerm, TERMS_BY_FIELD, toArray } from './schemaOrg.js'
import { readVisibleRecipe } from './visibleRecipe.js'

const MICRODATA_RECIPE_TYPE = /(?:itemtype|typeof)\s*=[^<>]{0,300}recipe/i

// In order of cost. Each returns schema.org Recipe nodes, and supplies only the fields that earlier ones left empty.
const MARKUP_STRATEGIES = [
  page => findJsonLdRecipes(page.html),
  page => (MICRODATA_RECIPE_TYPE.test(page.html) ? findMicrodataRecipes(page.loadDocument()) : []),
]
const MAX_TEXT_FIELD_LENGTH = 30_000

function isEmpty(value) {
  return toArray(value).length === 0
}

function normalizeFields(node) {
  const valuesByTerm = new Map(Object.entries(node).map(([name, value]) => [normalizeTerm(name), value]))
  const listValues = field => TERMS_BY_FIELD[field].map(term => valuesByTerm.get(term))
  const title = normalizeTitle(removeHeadingPrefix(readFirstLines(...listValues('title'))[0] ?? ''))
  const selectList = lists => removeRepetition(lists.find(lines => lines.length > 0) ?? [], title)
  const readText = field =>
    readFirstLines(...listValues(field))
      .join('\n')
      .slice(0, MAX_TEXT_FIELD_LENGTH) || null
  const authorNames = toArray(listValues('sourceName')).map(author => author.name ?? author.textContent ?? author)
  return {
    title,
    ingredients: selectList(listValues('ingredients').map(normalizeIngredients)),
    steps: selectList(listValues('steps').map(normalizeSteps)),
    yieldText: normalizeYieldText(listValues('yieldText')),
    imageUrl: listValues('imageUrl').map(normalizeImageUrl).find(Boolean) ?? null,
    description: readText('description'),
    authorNotes: readText('authorNotes'),
    sourceName: normalizeTitle(readFirstLines(...authorNames)[0] ?? ''),
    prepMinutes: normalizeMinutes(listValues('prepMinutes')),
    cookMinutes: normalizeMinutes(listValues('cookMinutes')),
    totalMinutes: normalizeMinutes(listValues('totalMinutes')),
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

function completeFields(markupFields, { html, loadDocument }) {
  const hasAllFields = hasRequiredFields(markupFields)
  if (hasAllFields && !mayHavePartialList(html, markupFields)) return { ...markupFields, hasCompleteMarkup: true }

  const visibleFields = normalizeFields(readVisibleRecipe(loadDocument()))
  const fullerLists = selectFullerLists(markupFields, visibleFields)
  const hasCompleteMarkup = hasAllFields && Object.keys(fullerLists).length === 0
  return { ...fillEmptyFields(markupFields, visibleFields), ...fullerLists, hasCompleteMarkup }
}

/**
 * Returns the RecipeText of a page with schema.org Recipe markup, plus `imageUrl` and `hasCompleteMarkup`. What the page
 * displays fills the gaps of incomplete markup. Returns null if there is no markup, or neither ingredients nor steps.
 * Sections stay in one part, as "# " headings. The device derives `servings` and `kind`.
 */
export function extractRecipe(html, loadDocument = createDocumentLoader(html)) {
  const page = { html, loadDocument }
  const markupFields = readMarkupFields(page)
  if (!markupFields) return null

  const { ingredients, steps, ...fields } = completeFields(markupFields, page)
  if (!hasAnyList({ ingredients, steps })) return null

  return {
    ...fields,
    title: fields.title ?? '',
    kind: 'food',
    servings: null,
    parts: [{ name: '', leadTimeMinutes: 0, ingredients, steps }],
    description: fields.description === fields.title ? null : fields.description,
    authorNotes: fields.authorNotes ?? scanCardNotes(html),
    imageUrl: fields.imageUrl ?? scanOpenGraphImage(html),
    totalMinutes: fields.totalMinutes ?? normalizeMinutes((fields.prepMinutes ?? 0) + (fields.cookMinutes ?? 0)),
  }
}
