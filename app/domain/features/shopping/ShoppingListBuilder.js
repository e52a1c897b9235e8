import { groupByKeys } from '../../../lib/collections'
import { GenerationCache } from '../../../lib/GenerationCache'
import { STAPLE_FOOD_IDS } from '../../foods/data/products'
import { isPerServing } from '../../recipe/listMeasures'
import { parseRecipe } from '../../recipe/parseRecipe'
import { getScaleFactor } from '../../recipe/servings'
import { getDefaultAisleId } from './aisles'
import { buildProductItems } from './buildProductItems'
import { listProductLines, parseProductLine } from './productLines'
import { describeTypedText } from './typedItems'

/** @import { Need, ShoppingItem, ShoppingSource } from './types' */

export function isSourceListed({ isActive, slot }, today) {
  return isActive && (slot === null || slot.date >= today)
}

/** Changes when an item's sources or its derived amount do, which ends an edit of that amount. */
function getAmountKey({ lines, amountText }) {
  return [...new Set(lines.map(line => line.sourceId))].sort().concat(amountText).join()
}

/** Puts herbs next to herbs, and red onions next to yellow onions. */
function getSortKey({ food, key }) {
  return [food?.family, food?.id.split(' ').at(-1), key].join(' ')
}

function applyEdit(item, edit) {
  const placement = { aisleId: edit?.aisleId ?? getDefaultAisleId(item.product), sortKey: getSortKey(item.product) }
  if (item.typedItem) return { ...item, ...placement, sortKey: `${placement.sortKey} ${item.id}`, isStaple: false }
  const amountKey = getAmountKey(item)
  return {
    ...item,
    ...placement,
    amountKey,
    name: edit?.name ?? item.name,
    amountText: edit?.amountKey === amountKey ? edit.amountText : item.amountText,
    isStaple: edit?.stock ? edit.stock === 'staple' : STAPLE_FOOD_IDS.has(item.product.food?.id),
  }
}

/** Derives the list. It caches each step, so that checking one item derives only that product again. */
export class ShoppingListBuilder {
  #recipes = new GenerationCache()
  #purchaseLines = new GenerationCache()
  #items = new GenerationCache()

  /**
   * @param {ShoppingSource[]} sources
   * @returns {{ needsByKey: Map<string, Need[]>, needsByText: Map<string, Need> }}
   */
  indexNeeds(sources, today) {
    this.#recipes.startGeneration()
    const needs = sources.flatMap(source => source.recipes.flatMap(recipe => this.#listNeeds(source, recipe, today)))
    return {
      needsByKey: groupByKeys(needs, need => [need.product.key]),
      needsByText: new Map(needs.map(need => [need.text, need])),
    }
  }

  /** @returns {ShoppingItem[]} In their order within an aisle. An unchanged item keeps its identity. */
  buildItems({ needsByKey, needsByText }, { purchases, typedItems, editsByKey, units }) {
    this.#purchaseLines.startGeneration()
    this.#items.startGeneration()
    // A line that a recipe still has is read as that recipe reads it.
    const getLine = ({ text }) =>
      needsByText.get(text) ?? this.#purchaseLines.getValue(text, [], () => parseProductLine(text))
    const purchasesByKey = groupByKeys(purchases, purchase => [getLine(purchase).product.key])

    const derivedItems = [...needsByKey].flatMap(([key, needs]) => {
      const productPurchases = purchasesByKey.get(key) ?? []
      return this.#items.getValue(
        `product/${key}`,
        [needs, JSON.stringify(productPurchases), editsByKey, units],
        () => {
          const purchaseLines = productPurchases.map(purchase => ({ ...getLine(purchase), ...purchase, purchase }))
          return buildProductItems(needs, purchaseLines, units).map(item => applyEdit(item, editsByKey.get(key)))
        },
      )
    })
    const typedRows = typedItems.map(typedItem => {
      const { id, text, isChecked } = typedItem
      return this.#items.getValue(`typed/${id}`, [text, isChecked, editsByKey], () => {
        const item = { ...describeTypedText(text), id, status: isChecked ? 'checked' : 'needed', typedItem }
        return applyEdit(item, editsByKey.get(item.product.key))
      })
    })
    return [...derivedItems, ...typedRows].sort(
      (first, second) => (first.sortKey > second.sortKey) - (first.sortKey < second.sortKey),
    )
  }

  #listNeeds(source, { variant: { id, recipeText }, servings }, today) {
    const recipe = this.#recipes.getValue(`recipe/${id}`, [], () => parseRecipe(recipeText))
    const lines = this.#recipes.getValue(`lines/${id}`, [], () => listProductLines(recipe))
    const fields = {
      sourceId: source.id,
      recipe,
      servings,
      date: source.isActive ? (source.slot?.date ?? today) : null,
      isListed: isSourceListed(source, today),
    }
    const factor = getScaleFactor(servings, recipe.servings).valueOf()
    return lines.map(line => ({ ...line, ...fields, factor: isPerServing(line.ingredient) ? servings : factor }))
  }
}
