import { makeAutoObservable, observableRef, runInAction } from 'mobx'

import { findMeal } from '../database/planRepository'
import { listStepEstimates, saveStepEstimate } from '../database/scheduleRepository'
import { formatSlot } from '../domain/features/planner/meals'
import { buildTimeline } from '../domain/features/timeline/buildTimeline'
import { getCurrentServings } from '../domain/recipe/servings'

/**
 * What is cooked for one serve time: the saved recipes of a meal, or one recipe.
 * @typedef {object} Menu
 * @property {string} id That of the meal or the recipe.
 * @property {import('../domain/features/planner/meals').Meal | null} meal
 * @property {string} title
 * @property {MenuDish[]} dishes
 * @typedef {import('../domain/features/timeline/types').TimelineDish & { servings: number, notes: string }} MenuDish
 */

/** Loads menus, and builds their timelines with the cook's own estimates and number of ovens. */
export class MenuStore {
  /** @type {Map<string, number>} Minutes by step key. */
  estimates = new Map()

  constructor({ database, recipeStore, settingsStore }) {
    makeAutoObservable(this, { estimates: observableRef })
    this.database = database
    this.recipeStore = recipeStore
    this.settingsStore = settingsStore
    database.subscribe(['stepEstimates'], () => this.loadEstimates())
  }

  async loadEstimates() {
    const rows = await listStepEstimates(this.database)
    runInAction(() => (this.estimates = new Map(rows.map(({ id, minutes }) => [id, minutes]))))
  }

  /** With `minutes` null, the step of the TimelineEntry `entry` has its default estimate again. */
  saveEstimate(entry, minutes) {
    return saveStepEstimate(this.database, { id: entry.key, recipeId: entry.dish.recipeId, minutes })
  }

  /** @returns {Promise<Menu | null>} Null for a cleared meal or a deleted recipe. */
  async loadMenu({ id, isMeal }) {
    if (!isMeal) {
      const dish = await this.loadDish({ recipeId: id })
      return dish && { id, meal: null, title: dish.parsedRecipe.title, dishes: [dish] }
    }
    const meal = await findMeal(this.database, id)
    if (!meal) return null
    const dishes = await Promise.all(
      meal.dishes.filter(dish => dish.recipeId !== null).map(dish => this.loadDish(dish)),
    )
    return { id, meal, title: formatSlot(meal), dishes: dishes.filter(Boolean) }
  }

  async loadDish({ recipeId, servings }) {
    const recipe = this.recipeStore.recipesById.get(recipeId) ?? (await this.recipeStore.loadRecipe(recipeId))
    if (!recipe) return null
    return {
      recipeId,
      variantId: recipe.variant.id,
      parsedRecipe: recipe.variant.parsedRecipe,
      servings: servings ?? getCurrentServings(recipe),
      units: recipe.units ?? this.settingsStore.units,
      notes: recipe.notes,
    }
  }

  /** Leaves out the recipes in `madeAheadIds`. */
  buildTimeline({ dishes }, { serveAt, madeAheadIds = [] }) {
    const cookedDishes = dishes.filter(dish => !madeAheadIds.includes(dish.recipeId))
    return buildTimeline(cookedDishes, { serveAt, ovenCount: this.settingsStore.ovenCount, estimates: this.estimates })
  }
}
