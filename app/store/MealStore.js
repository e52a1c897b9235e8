import {
  deleteDishes,
  deleteMeal,
  exchangeMeals,
  findMeal,
  findRecipeToPlan,
  insertDishes,
  insertMeal,
  listMeals,
  readSlot,
  updateDish,
  updateMeal,
} from '../database/planRepository'
import { isLikelyMain } from '../domain/features/planner/meals'
import { UserFacingError } from '../lib/errors'

/**
 * @import { Meal, MealSlot } from '../domain/features/planner/meals'
 * @typedef {{ meal: Meal, dishRows: object[] }} MealRemoval What undoRemoval restores.
 */

/** The tables that a Meal is read from. */
const MEAL_TABLE_NAMES = ['meals', 'dishes', 'recipes', 'cookLog']

/** Reads and changes meals. Screens apply the Premium gate. */
export class MealStore {
  constructor({ database, services }) {
    this.database = database
    this.createId = services.createId
  }

  /** Both bounds are inclusive. */
  listMeals(firstDate, lastDate) {
    return listMeals(this.database, firstDate, lastDate)
  }

  /** Awaits `listener` after each change to any meal. Returns a function that unsubscribes. */
  subscribe(listener) {
    return this.database.subscribe(MEAL_TABLE_NAMES, listener)
  }

  /**
   * A recipe is planned at the servings at which the cook last viewed it. One that the meal has already only takes
   * those servings.
   * @param {MealSlot} slot
   * @param {{ recipeId: string } | { title: string } | { sourceDishId: string }} content
   */
  addDish(slot, content) {
    return this.database.runTransaction(transaction => this.insertDish(transaction, slot, content))
  }

  /** addDish within `transaction`. Does nothing for a deleted recipe. */
  async insertDish(transaction, slot, content) {
    const recipe = content.recipeId ? await findRecipeToPlan(transaction, content.recipeId) : null
    if (content.recipeId && !recipe) return
    const servings = recipe?.servings ?? null
    const meal = await this.ensureMeal(transaction, slot)
    const sameDish = recipe && meal.dishes.find(dish => dish.recipeId === content.recipeId)
    if (sameDish) {
      await updateDish(transaction, sameDish.id, { servings })
      return
    }
    const position = Math.max(-1, ...meal.dishes.map(dish => dish.position)) + 1
    const defaults = { id: this.createId(), mealId: meal.id, position, servings, isMain: isLikelyMain(meal, recipe) }
    await insertDishes(transaction, [{ ...defaults, ...content }])
  }

  /** @param {{ servings?: number, isMain?: boolean, draftId?: string }} fields */
  updateDish(dishId, fields) {
    return updateDish(this.database, dishId, fields)
  }

  /**
   * @param {MealSlot} slot
   * @param {{ serveTime?: string | null, note?: string, guestIds?: string[] }} fields
   */
  updateMeal(slot, fields) {
    return this.database.runTransaction(async transaction => {
      const meal = await this.ensureMeal(transaction, slot)
      await updateMeal(transaction, meal.id, fields)
    })
  }

  /** Adds `text` as the last line of the meal's note. */
  appendNote(slot, text) {
    return this.database.runTransaction(async transaction => {
      const { id, note } = await this.ensureMeal(transaction, slot)
      await updateMeal(transaction, id, { note: `${note}\n${text}`.trim() })
    })
  }

  /** A meal of the same kind on `date` takes the moved meal's former date. */
  moveMeal(mealId, date) {
    return this.database.runTransaction(async transaction => {
      await exchangeMeals(transaction, await requireMeal(transaction, mealId), date)
    })
  }

  /** @returns {Promise<MealRemoval>} The leftovers of the dish are removed with it. */
  removeDish({ id, mealId }) {
    return this.database.runTransaction(async transaction => ({
      meal: await requireMeal(transaction, mealId),
      dishRows: await deleteDishes(transaction, [id]),
    }))
  }

  /** @returns {Promise<MealRemoval>} The leftovers of its dishes are removed with it. */
  removeMeal(mealId) {
    return this.database.runTransaction(async transaction => {
      const meal = await requireMeal(transaction, mealId)
      const dishRows = await deleteDishes(
        transaction,
        meal.dishes.map(dish => dish.id),
      )
      await deleteMeal(transaction, mealId)
      return { meal, dishRows }
    })
  }

  /** @param {MealRemoval} removal If another meal has since taken the slot, the two are merged. */
  undoRemoval({ meal, dishRows }) {
    return this.database.runTransaction(async transaction => {
      const { id: mealId } = (await findMeal(transaction, meal.id)) ?? (await restoreMeal(transaction, meal))
      await insertDishes(
        transaction,
        dishRows.map(row => (row.mealId === meal.id ? { ...row, mealId } : row)),
      )
    })
  }

  async ensureMeal(transaction, slot) {
    const meal = await readSlot(transaction, slot)
    if (meal.id !== null) return meal
    const newMeal = { ...meal, id: this.createId() }
    await insertMeal(transaction, newMeal)
    return newMeal
  }
}

async function requireMeal(transaction, mealId) {
  const meal = await findMeal(transaction, mealId)
  if (!meal) throw new UserFacingError('That meal is no longer in your plan.')
  return meal
}

async function restoreMeal(transaction, meal) {
  const currentMeal = await readSlot(transaction, meal)
  if (currentMeal.id === null) {
    await insertMeal(transaction, meal)
    return meal
  }
  await updateMeal(transaction, currentMeal.id, {
    serveTime: currentMeal.serveTime ?? meal.serveTime,
    note: currentMeal.note || meal.note,
    guestIds: [...new Set([...currentMeal.guestIds, ...meal.guestIds])],
  })
  return currentMeal
}
