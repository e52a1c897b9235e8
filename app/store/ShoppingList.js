import { makeAutoObservable, observableRef, observableStruct, reaction, runInAction } from 'mobx'

import { listPurchases, listShoppingMeals, listShoppingRows, listSourceRows } from '../database/shoppingRepository'
import { listUnparsedVariants } from '../database/variantRepository'
import { DAYS_PER_WEEK, shiftDate } from '../domain/features/planner/weeks'
import { groupByAisle, listAisles } from '../domain/features/shopping/aisles'
import { formatShoppingList, STAPLES_TITLE } from '../domain/features/shopping/formatShoppingList'
import { isSourceListed, ShoppingListBuilder } from '../domain/features/shopping/ShoppingListBuilder'
import { SURPLUS_DAY_COUNT } from '../domain/features/shopping/shortfalls'

const PLAIN_TABLE_NAMES = ['typedItems', 'productEdits', 'aisles']

/**
 * The list as it follows from the database: what the shopped meals and added recipes need now, less what was bought.
 * Recipes are parsed only when a screen reads the items.
 */
export class ShoppingList {
  /** @type {import('../domain/features/shopping/types').ShoppingSource[]} With the coming meals that are not listed. */
  sources = []
  purchases = []
  typedItems = []
  productEdits = []
  /** Only the stored ones; see `orderedAisles`. */
  aisles = []

  constructor({ database, services, clockStore, ruleStore, settingsStore }) {
    makeAutoObservable(this, {
      sources: observableStruct,
      purchases: observableRef,
      typedItems: observableRef,
      productEdits: observableRef,
      aisles: observableRef,
    })
    this.database = database
    this.clockStore = clockStore
    this.ruleStore = ruleStore
    this.settingsStore = settingsStore
    this.builder = new ShoppingListBuilder()
    database.subscribe(['shoppingSources', 'meals', 'dishes', 'recipes'], () => this.loadSources())
    database.subscribe(['purchases', 'meals'], () => this.loadPurchases())
    for (const tableName of PLAIN_TABLE_NAMES) database.subscribe([tableName], () => this.loadTable(tableName))
    reaction(
      () => clockStore.today,
      () => this.loadList().catch(services.errorReporter.reportError),
    )
  }

  async loadList() {
    await Promise.all([
      this.loadSources(),
      this.loadPurchases(),
      ...PLAIN_TABLE_NAMES.map(name => this.loadTable(name)),
    ])
  }

  async loadTable(tableName) {
    const rows = await listShoppingRows(this.database, tableName)
    runInAction(() => (this[tableName] = rows))
  }

  async loadPurchases() {
    const purchases = await listPurchases(this.database, this.firstDate)
    runInAction(() => (this.purchases = purchases))
  }

  async loadSources() {
    const rows = await listSourceRows(this.database)
    const meals = await listShoppingMeals(
      this.database,
      this.firstDate,
      shiftDate(this.clockStore.today, DAYS_PER_WEEK),
    )
    const activeIds = new Set(rows.filter(row => row.isActive).map(row => row.id))
    const sources = []
    for (const { id, date, kind, guestIds, dishes } of meals) {
      const cookedDishes = dishes.filter(dish => dish.recipeId !== null)
      const recipes = await Promise.all(cookedDishes.map(dish => this.loadRecipe(dish, dish.recipe.variantId)))
      if (recipes.length > 0) sources.push({ id, slot: { date, kind }, guestIds, isActive: activeIds.has(id), recipes })
    }
    for (const row of rows.filter(({ variantId }) => variantId !== null)) {
      const recipes = [await this.loadRecipe(row, row.variantId)]
      sources.push({ id: row.id, slot: null, guestIds: [], isActive: activeIds.has(row.id), recipes })
    }
    runInAction(() => (this.sources = sources))
  }

  /** A variant never changes, so a loaded one is not read again. */
  async loadRecipe({ recipeId, servings }, variantId) {
    const loadedVariants = this.sources.flatMap(source => source.recipes.map(recipe => recipe.variant))
    const hasId = ({ id }) => id === variantId
    const variant = loadedVariants.find(hasId) ?? (await listUnparsedVariants(this.database, [recipeId])).find(hasId)
    return { variant, servings }
  }

  /** Earlier meals and their purchases cannot affect the list. */
  get firstDate() {
    return shiftDate(this.clockStore.today, -SURPLUS_DAY_COUNT)
  }

  get listedSources() {
    return this.sources.filter(source => isSourceListed(source, this.clockStore.today))
  }

  get unlistedMeals() {
    return this.sources.filter(({ slot, isActive }) => !isActive && slot !== null && slot.date >= this.clockStore.today)
  }

  get needIndex() {
    return this.builder.indexNeeds(this.sources, this.clockStore.today)
  }

  get editsByKey() {
    return new Map(this.productEdits.map(edit => [edit.id, edit]))
  }

  /** @returns {import('../domain/features/shopping/types').ShoppingItem[]} Of every status. */
  get items() {
    const { purchases, typedItems, editsByKey } = this
    return this.builder.buildItems(this.needIndex, {
      purchases,
      typedItems,
      editsByKey,
      units: this.settingsStore.units,
    })
  }

  get visibleItems() {
    return this.items.filter(({ status }) => status === 'needed' || status === 'checked')
  }

  get hiddenItems() {
    return this.items.filter(({ status }) => status === 'cleared' || status === 'removed')
  }

  get itemsToBuy() {
    return this.items.filter(item => item.status === 'needed' && !item.isStaple)
  }

  get checkedItems() {
    return this.items.filter(item => item.status === 'checked')
  }

  get staples() {
    return this.visibleItems.filter(item => item.isStaple)
  }

  get orderedAisles() {
    return listAisles(this.aisles)
  }

  /** A checked item keeps its position, so that no row moves under the cook's finger. */
  get sections() {
    return groupByAisle(
      this.visibleItems.filter(item => !item.isStaple),
      this.orderedAisles,
    )
  }

  get sharedText() {
    const sections = [...this.sections, { name: STAPLES_TITLE, items: this.staples }]
    return formatShoppingList(sections, item => this.getItemRules(item))
  }

  /** Returns the rules in force, and those of the guests at the meals that `item` is for. */
  getItemRules({ lines }) {
    const sources = this.sources.filter(({ id }) => lines.some(line => line.sourceId === id))
    const guestIds = [...this.ruleStore.selectedGuestIds, ...sources.flatMap(source => source.guestIds)]
    return this.ruleStore.getMealRules(this.clockStore.today, guestIds)
  }
}
