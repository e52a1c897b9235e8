import { DomUtils, parseDocument } from 'htmlparser2'

import { groupByKeys } from '../../../../lib/collections'
import { formatNutrients, normalizeField } from './fields'

export const RECIPE_KEEPER_NAME = 'Recipe Keeper'

const RECIPE_START = '<div class="recipe-details">'
const LINE_END = /<\/p>|<br\s*\/?>/gi
const NUTRIENT_PREFIX = 'recipeNut'

/** Returns the HTML of each recipe in `recipes.html`. Parsing a large export whole would block the thread. */
export function splitRecipeKeeperPage(html) {
  return html
    .split(RECIPE_START)
    .slice(1)
    .filter(recipeHtml => recipeHtml.includes('recipeId'))
}

/** Returns a Map from each `itemprop` name to its values. */
function readProperties(recipeHtml) {
  const document = parseDocument(recipeHtml.replace(/\s+/g, ' ').replace(LINE_END, lineEndTag => `\n${lineEndTag}`))
  const elements = DomUtils.findAll(element => 'itemprop' in element.attribs, document.children)
  const readValue = element =>
    normalizeField(element.attribs.content ?? element.attribs.src ?? DomUtils.textContent(element)).replace(/^ +/gm, '')
  const elementsByName = groupByKeys(elements, element => [element.attribs.itemprop])
  return new Map([...elementsByName].map(([name, namedElements]) => [name, namedElements.map(readValue)]))
}

/** @returns {import('../types').ArchiveRecipe} */
export function mapRecipeKeeperRecipe(recipeHtml, listImages) {
  const properties = readProperties(recipeHtml)
  const listValues = name => properties.get(name) ?? []
  const getValue = name => listValues(name)[0] ?? ''
  const listNames = prefix => [...properties.keys()].filter(name => name.startsWith(prefix))
  const findImage = path => listImages('images/').find(image => path === `images/${image.name}`)
  const nutrients = listNames(NUTRIENT_PREFIX).map(name => [name.slice(NUTRIENT_PREFIX.length), getValue(name)])

  return {
    title: getValue('name'),
    yieldText: getValue('recipeYield'),
    ingredients: getValue('recipeIngredients'),
    steps: getValue('recipeDirections'),
    link: getValue('recipeSource'),
    times: { prepMinutes: getValue('prepTime'), cookMinutes: getValue('cookTime') },
    details: { Nutrition: formatNutrients(Object.fromEntries(nutrients)) },
    notes: getValue('recipeNotes'),
    rating: getValue('recipeRating'),
    isFavorite: getValue('recipeIsFavourite') === 'True',
    categories: [...listValues('recipeCategory'), ...listValues('recipeCollection')],
    tags: listValues('recipeCourse'),
    photos: listNames('photo').map(name => findImage(getValue(name))),
  }
}
