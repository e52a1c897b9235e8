import { memoize } from '../../../lib/memoize'
import { splitList } from '../../text/wordLists'
import { getFood } from '../foodTable'
import { FIGURE_TABLES_BY_FORM } from './data'

/**
 * @typedef {object} FoodFigures
 * @property {string} ndbNumber
 * @property {number[]} nutrients Per 100 g, in the order of NUTRIENT_NAMES.
 * @property {Map<string, number>} gramsByMeasure
 * @property {number} refusePercent
 */

export const NUTRIENT_NAMES = ['calories', 'protein', 'fat', 'carbohydrate', 'fiber', 'sugar', 'sodium']

/** Indexes the unparsed rows of one form by their ids as written, with any "*". */
export const getRowsById = memoize(form => {
  const rowsById = new Map()
  for (const row of FIGURE_TABLES_BY_FORM[form].flatMap(table => table.trim().split('\n'))) {
    for (const id of row.slice(0, row.indexOf(' |')).split(', ')) rowsById.set(id, row)
  }
  return rowsById
})

function parseMeasure(text) {
  const [name, grams] = text.split(' ')
  return [name, Number(grams.replace('~', ''))]
}

const parseRow = memoize(row => {
  const [, ndbNumber, nutrients, measures] = splitList(row, '|')
  const gramsByMeasure = new Map(splitList(measures).map(parseMeasure))
  const refusePercent = gramsByMeasure.get('refuse') ?? 0
  return { ndbNumber, nutrients: nutrients.split(' ').map(Number), gramsByMeasure, refusePercent }
})

function findInheritableRow(rowsById, food) {
  const hasTrueParent = food.parentId !== null && !food.hasNominalParent
  return rowsById.get(`${food.id}*`) ?? (hasTrueParent ? findInheritableRow(rowsById, getFood(food.parentId)) : null)
}

/**
 * @param {import('../buildLexicon').Food} food
 * @param {keyof typeof FIGURE_TABLES_BY_FORM} form
 * @returns {FoodFigures | null}
 */
export function findFigures(food, form) {
  const rowsById = getRowsById(form)
  const row = rowsById.get(food.id) ?? findInheritableRow(rowsById, food)
  return row ? parseRow(row) : null
}
