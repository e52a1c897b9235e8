import { makeAutoObservable, observableRef, runInAction } from 'mobx'

import { findRecipe } from '../database/recipeRepository'
import {
  deleteShoppingLines,
  insertShoppingLines,
  listShoppingLines,
  setShoppingLinesChecked,
} from '../database/shoppingRepository'
import { groupByAisle, listSources, mergeLines } from '../domain/features/shopping/buildShoppingList'
import {
  carryOverChecks,
  createLineParser,
  createRecipeLines,
  createTypedLines,
  getSourceId,
  isUnplanned,
} from '../domain/features/shopping/shoppingLines'

/** The shopping list. Its lines are parsed and merged only when a screen reads the items. */
export class ShoppingStore {
  /** @type {import('../domain/features/shopping/shoppingLines').ShoppingLine[]} */
  lines = []

  constructor({ database, services, settingsStore }) {
    makeAutoObservable(this, { lines: observableRef })
    this.database = database
    this.createId = services.createId
    this.settingsStore = settingsStore
    this.parseLines = createLineParser()
    // A line shows its recipe's title and its dinner's date.
    database.subscribe(['shoppingLines', 'recipes', 'planEntries'], () => this.loadLines())
  }

  async loadLines() {
    const lines = await listShoppingLines(this.database)
    runInAction(() => (this.lines = lines))
  }

  get hasUncheckedLines() {
    return this.lines.some(line => !line.isChecked)
  }

  get parsedLines() {
    return this.parseLines(this.lines)
  }

  /** What is left to buy. A food that is needed again after it was ticked shows only the new amount. */
  get aisles() {
    const lines = this.parsedLines.filter(line => !line.isChecked)
    return groupByAisle(mergeLines(lines, this.settingsStore.units))
  }

  get checkedItems() {
    const lines = this.parsedLines.filter(line => line.isChecked)
    return mergeLines(lines, this.settingsStore.units)
  }

  get sources() {
    return listSources(this.lines)
  }

  /** Replaces what an earlier call added for the same recipe. Resolves to the number of lines to buy. */
  addRecipe(recipeId, servings) {
    return this.database.runTransaction(transaction => replaceSources(transaction, [{ recipeId, servings }]))
  }

  /** Adds the recipes of plan `entries` as addRecipe does, and removes the dinners that have left the plan. */
  addPlanEntries(entries) {
    const sources = entries.map(({ id, recipeId, servings }) => ({ planEntryId: id, recipeId, servings }))
    return this.database.runTransaction(async transaction => {
      const lines = await listShoppingLines(transaction)
      await deleteShoppingLines(transaction, lines.filter(isUnplanned))
      return replaceSources(transaction, sources)
    })
  }

  addTypedText(text) {
    return this.addLines(createTypedLines(text, this.createId))
  }

  /** Also undoes removeLines. */
  addLines(lines) {
    return this.database.runTransaction(transaction => insertShoppingLines(transaction, lines))
  }

  setLinesChecked(lines, isChecked) {
    return this.database.runTransaction(transaction => setShoppingLinesChecked(transaction, lines, isChecked))
  }

  removeLines(lines) {
    return this.database.runTransaction(transaction => deleteShoppingLines(transaction, lines))
  }
}

async function replaceSources(transaction, sources) {
  const sourceIds = sources.map(getSourceId)
  const storedLines = await listShoppingLines(transaction)
  const previousLines = storedLines.filter(line => sourceIds.includes(getSourceId(line)))
  const lines = []
  for (const source of sources) {
    const recipe = await findRecipe(transaction, source.recipeId)
    if (recipe) lines.push(...createRecipeLines(recipe.variant, source))
  }
  await deleteShoppingLines(transaction, previousLines)
  await insertShoppingLines(transaction, carryOverChecks(lines, previousLines))
  return lines.length
}
