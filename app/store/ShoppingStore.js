import pLimit from 'p-limit'

import { deleteExpiredRows, writeShoppingChanges } from '../database/shoppingRepository'
import { shiftDate } from '../domain/features/planner/weeks'
import { MAX_TYPED_ITEM_COUNT, MAX_TYPED_ITEM_LENGTH, splitTypedText } from '../domain/features/shopping/typedItems'
import { UserFacingError } from '../lib/errors'
import { ShoppingList } from './ShoppingList'

/** A meal that is postponed within this many days keeps what was bought for it. */
const RETENTION_DAY_COUNT = 30

/** Changes the shopping list. Each change resolves to its inverse, which applyChanges takes for Undo. */
export class ShoppingStore {
  // A change is computed from the list as the previous change left it.
  #enqueueTask = pLimit(1)

  constructor({ database, services, clockStore, ruleStore, settingsStore }) {
    this.database = database
    this.createId = services.createId
    this.clockStore = clockStore
    this.list = new ShoppingList({ database, services, clockStore, ruleStore, settingsStore })
  }

  /** @param {import('../database/shoppingRepository').ShoppingChanges} changes */
  applyChanges(changes) {
    return this.#writeChanges(() => changes)
  }

  /** Lists the meals `mealIds`, and takes `skippedIds` off the list. Both keep their purchases. */
  async addMeals(mealIds, { skippedIds = [] } = {}) {
    const expiryDate = shiftDate(this.clockStore.today, -RETENTION_DAY_COUNT)
    await this.database.runTransaction(transaction => deleteExpiredRows(transaction, expiryDate))
    const rows = [...mealIds, ...skippedIds].map(id => ({ id, isActive: mealIds.includes(id) }))
    return this.applyChanges({ shoppingSources: { rows } })
  }

  /** A recipe that is listed already takes `servings` and keeps its recent purchases. Any other starts with none. */
  addRecipe(recipeId, servings) {
    return this.#writeChanges(({ listedSources, purchases, firstDate }) => {
      const isListed = listedSources.some(source => source.id === recipeId)
      const isStale = ({ sourceId, date }) =>
        sourceId === recipeId && (!isListed || (date !== null && date < firstDate))
      return {
        shoppingSources: { rows: [{ id: recipeId, recipeId, servings, isActive: true }] },
        purchases: { deletedIds: listIds(purchases.filter(isStale)) },
      }
    })
  }

  /** Removes, for one source, each item that none of its lines needs. `isNeeded` takes a parsed ingredient. */
  keepSourceLines(sourceId, isNeeded) {
    const isForSource = row => row.sourceId === sourceId
    return this.#writeChanges(({ itemsToBuy }) => {
      const items = itemsToBuy.filter(
        ({ lines }) => !lines.some(line => isForSource(line) && isNeeded(line.ingredient)),
      )
      return this.#buildPurchases(items.flatMap(item => item.shortfalls ?? []).filter(isForSource), 'removed')
    })
  }

  removeSource(source) {
    return this.applyChanges({ shoppingSources: { rows: [toInactiveRow(source)] } })
  }

  /** Adds each item of typed or pasted text. Resolves to `{ texts, inverseChanges }`. */
  async addTypedText(text) {
    const texts = splitTypedText(text)
    if (texts.length > MAX_TYPED_ITEM_COUNT)
      throw new UserFacingError(`Add at most ${MAX_TYPED_ITEM_COUNT} items at a time.`)
    if (texts.some(({ length }) => length > MAX_TYPED_ITEM_LENGTH)) {
      throw new UserFacingError(`An item can have at most ${MAX_TYPED_ITEM_LENGTH} characters.`)
    }
    const rows = texts.map(itemText => ({ id: this.createId(), text: itemText, isChecked: false }))
    return { texts, inverseChanges: await this.applyChanges({ typedItems: { rows } }) }
  }

  checkItem(item) {
    if (item.typedItem) return this.#updateTypedItem(item, { isChecked: true })
    return this.#settleShortfalls(item, 'checked')
  }

  /** Makes a checked, cleared or removed item needed again. */
  uncheckItem(item) {
    if (item.typedItem) return this.#updateTypedItem(item, { isChecked: false })
    return this.applyChanges({ purchases: { deletedIds: listIds(item.purchases) } })
  }

  /** A derived item stays off the list for its current sources, whatever their servings become. */
  removeItem(item) {
    if (item.shortfalls) return this.#settleShortfalls(item, 'removed')
    return this.applyChanges(buildClearance([item]))
  }

  /** An added recipe that has nothing left to buy leaves the list too. */
  clearCheckedItems() {
    return this.#writeChanges(({ checkedItems, itemsToBuy, listedSources }) => {
      const openIds = new Set(itemsToBuy.flatMap(item => item.lines.map(line => line.sourceId)))
      const finishedRecipes = listedSources.filter(({ id, slot }) => slot === null && !openIds.has(id))
      return { ...buildClearance(checkedItems), shoppingSources: { rows: finishedRecipes.map(toInactiveRow) } }
    })
  }

  /** What was checked still counts as bought if its meal is shopped for again. */
  clearList() {
    return this.#writeChanges(({ visibleItems, listedSources }) => ({
      ...buildClearance(visibleItems),
      shoppingSources: { rows: listedSources.map(toInactiveRow) },
    }))
  }

  /**
   * `text` replaces that of a typed item, and `amountText` holds until the derived amount changes. The other fields are
   * remembered for the product; a blank `name` restores the derived one.
   * @param {{ text?: string, amountText?: string, name?: string, aisleId?: string, stock?: 'staple' | 'bought' }} fields
   */
  editItem({ product, typedItem, amountKey }, { text, ...fields }) {
    return this.#writeChanges(({ editsByKey }) => {
      const edit = { id: product.key, ...editsByKey.get(product.key), ...fields }
      if (fields.amountText !== undefined) edit.amountKey = amountKey
      if (fields.name !== undefined) edit.name = fields.name.trim() || null
      return {
        productEdits: { rows: Object.keys(fields).length > 0 ? [edit] : [] },
        typedItems: { rows: text === undefined ? [] : [{ ...typedItem, text: text.trim() }] },
      }
    })
  }

  /** @param {{ id: string, name: string }[]} aisles Every aisle, in the order of the shop. */
  saveAisles(aisles) {
    return this.#writeChanges(({ orderedAisles }) => {
      const rows = aisles.map(({ id, name }, position) => ({ id, name, position }))
      return { aisles: { rows, deletedIds: listIds(orderedAisles) } }
    })
  }

  #updateTypedItem({ typedItem }, fields) {
    return this.applyChanges({ typedItems: { rows: [{ ...typedItem, ...fields }] } })
  }

  /** Stores nothing for an item that an earlier call has settled. */
  #settleShortfalls({ id }, status) {
    return this.#writeChanges(({ items }) => {
      const shortfalls = items.find(item => item.id === id)?.shortfalls ?? []
      return this.#buildPurchases(shortfalls, status)
    })
  }

  #buildPurchases(shortfalls, status) {
    const fields = { batchId: this.createId(), status, date: this.clockStore.today }
    return { purchases: { rows: shortfalls.map(shortfall => ({ id: this.createId(), ...fields, ...shortfall })) } }
  }

  #writeChanges(buildChanges) {
    return this.#enqueueTask(() => {
      const changes = buildChanges(this.list)
      return this.database.runTransaction(transaction => writeShoppingChanges(transaction, changes))
    })
  }
}

function listIds(rows) {
  return rows.map(row => row.id)
}

function toInactiveRow({ id, slot, recipes }) {
  return { id, recipeId: slot ? null : id, servings: slot ? null : recipes[0].servings, isActive: false }
}

/** Deletes the typed ones of `items`, and hides the purchases of the others. */
function buildClearance(items) {
  const purchases = items.flatMap(item => item.purchases ?? [])
  return {
    typedItems: { deletedIds: listIds(items.filter(item => item.typedItem)) },
    purchases: { rows: purchases.map(purchase => ({ ...purchase, status: 'cleared' })) },
  }
}
