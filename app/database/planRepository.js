import { DINNER_TAGS, getSlotMeal, NON_DINNER_TAGS } from '../domain/features/planner/meals'
import { scanRecipeFoods } from '../domain/features/rules/scanRecipeFoods'
import { excludeViolations, refreshFoodScan } from './libraryRepository'
import { deleteRow, insertRows, parseJsonColumns, updateRow } from './rows'
import { findVariant } from './variantRepository'

/** @import { Meal } from '../domain/features/planner/meals' */

const LEAD_TIME = '(SELECT max(leadTimeMinutes) FROM parts WHERE variantId = currentVariantId)'

/**
 * Gives leftovers the title and foods of the variant that was cooked. That is the one logged on the day of their source
 * or the next. Without a log entry it is the current variant, unless that was saved after the day.
 */
async function applyCookedVariant(database, dish) {
  const { variantId } = await database.getFirst(
    `SELECT coalesce(
       (SELECT variantId FROM cookLog WHERE recipeId = ?1 AND date BETWEEN ?2 AND date(?2, '+1 day')
        ORDER BY date, rowid DESC),
       (SELECT id FROM variants WHERE recipeId = ?1 AND date(createdAt, 'localtime') <= ?2
        ORDER BY id = ?3 DESC, createdAt DESC, rowid DESC),
       ?3
     ) AS variantId`,
    [dish.recipe.id, dish.cookingSlot.date, dish.recipe.variantId],
  )
  const variant = variantId !== dish.recipe.variantId && (await findVariant(database, variantId))
  if (!variant) return
  dish.name = variant.recipeText.title
  dish.recipe = { ...dish.recipe, variantId, foodScan: scanRecipeFoods(variant.parsedRecipe) }
}

/** Leaves out the dishes of a deleted recipe, and their leftovers. */
async function listDishes(database, mealIds) {
  const rows = await database.getAll(
    `SELECT dishes.*, coalesce(recipes.title, cooked.title) AS name,
       json_object('date', meals.date, 'kind', meals.kind) AS cookingSlot,
       iif(recipes.id IS NULL, NULL, json_object(
         'id', recipes.id, 'title', recipes.title, 'kind', recipes.kind, 'register', register, 'photoId', photoId,
         'tags', json(tags), 'lineCount', lineCount,
         'baseServings', baseServings, 'leadTimeMinutes', ${LEAD_TIME}, 'foodScan', json(foodScan),
         'lexiconVersion', lexiconVersion, 'currentVariantId', currentVariantId, 'variantId', currentVariantId
       )) AS recipe
     FROM dishes
     JOIN dishes AS cooked ON cooked.id = coalesce(dishes.sourceDishId, dishes.id)
     JOIN meals ON meals.id = cooked.mealId
     LEFT JOIN recipes ON recipes.id = cooked.recipeId
     WHERE dishes.mealId IN (SELECT value FROM json_each(?)) AND deletedAt IS NULL
     ORDER BY dishes.isMain DESC, dishes.position`,
    [JSON.stringify(mealIds)],
  )
  const dishes = rows.map(row => ({ ...parseJsonColumns(row, ['cookingSlot', 'recipe']), isMain: row.isMain === 1 }))
  for (const dish of dishes.filter(({ recipe }) => recipe)) {
    dish.recipe = await refreshFoodScan(database, dish.recipe)
    if (dish.sourceDishId !== null) await applyCookedVariant(database, dish)
  }
  return dishes
}

/** @returns {Promise<Meal[]>} `condition` is interpolated into SQL, so it must come from code. */
export async function selectMeals(database, condition, parameters) {
  const rows = await database.getAll(
    `SELECT * FROM meals WHERE ${condition} ORDER BY date, kind = 'dinner', kind = 'lunch'`,
    parameters,
  )
  const dishes = await listDishes(
    database,
    rows.map(row => row.id),
  )
  return rows.map(row => {
    return { ...parseJsonColumns(row, ['guestIds']), dishes: dishes.filter(dish => dish.mealId === row.id) }
  })
}

/** Both bounds are inclusive. */
export function listMeals(database, firstDate, lastDate) {
  return selectMeals(database, 'date BETWEEN ? AND ?', [firstDate, lastDate])
}

/** As listMeals, plus each later meal with a lead time that could reach back to `lastDate`. */
export function listMealsWithLaterBuilds(database, firstDate, lastDate) {
  // The extra day covers any serve time, and the hour a clock change.
  const reachesBack = `EXISTS (
    SELECT 1 FROM dishes JOIN recipes ON recipes.id = recipeId
    WHERE mealId = meals.id AND date(meals.date, -(${LEAD_TIME} + 25 * 60) || ' minutes') <= ?2
  )`
  return selectMeals(database, `date >= ?1 AND (date <= ?2 OR ${reachesBack})`, [firstDate, lastDate])
}

/** @returns {Promise<Meal | null>} */
export async function findMeal(database, mealId) {
  const [meal = null] = await selectMeals(database, 'id = ?', [mealId])
  return meal
}

/** Resolves to an empty meal with a null id if `slot` holds none. */
export async function readSlot(database, slot) {
  return getSlotMeal(await selectMeals(database, 'date = ? AND kind = ?', [slot.date, slot.kind]), slot)
}

export function insertMeal(database, { id, date, kind, serveTime, note, guestIds }) {
  return insertRows(database, 'meals', [{ id, date, kind, serveTime, note, guestIds }])
}

export function updateMeal(database, mealId, fields) {
  return updateRow(database, 'meals', mealId, fields)
}

export function deleteMeal(database, mealId) {
  return deleteRow(database, 'meals', mealId)
}

/** Moves `meal` to `date`. The meal of the same kind on `date`, if any, takes its former date. */
export async function exchangeMeals(transaction, meal, date) {
  const otherMeal = await readSlot(transaction, { date, kind: meal.kind })
  if (otherMeal.id !== null) {
    // SQLite checks the uniqueness of a slot after each row.
    await updateMeal(transaction, meal.id, { date: '' })
    await updateMeal(transaction, otherMeal.id, { date: meal.date })
  }
  await updateMeal(transaction, meal.id, { date })
}

export function insertDishes(database, rows) {
  return insertRows(database, 'dishes', rows)
}

export function updateDish(database, dishId, fields) {
  return updateRow(database, 'dishes', dishId, fields)
}

/** Deletes the dishes `dishIds` and their leftovers. Resolves to the deleted rows, sources before leftovers. */
export async function deleteDishes(transaction, dishIds) {
  const condition = 'id IN (SELECT value FROM json_each(?1)) OR sourceDishId IN (SELECT value FROM json_each(?1))'
  const parameters = [JSON.stringify(dishIds)]
  const rows = await transaction.getAll(`SELECT * FROM dishes WHERE ${condition} ORDER BY rowid`, parameters)
  await transaction.runStatement(`DELETE FROM dishes WHERE ${condition}`, parameters)
  return rows
}

/** Replaces the title that `draftId` was written for with the saved `variant`. */
export function linkDishToRecipe(database, draftId, { recipeId, recipeText }) {
  return database.runStatement(
    'UPDATE dishes SET recipeId = ?, servings = ?, title = NULL, draftId = NULL WHERE draftId = ?',
    [recipeId, recipeText.servings, draftId],
  )
}

/**
 * `servings` are those at which the cook last viewed the recipe.
 * @returns {Promise<{ servings: number, kind: string, tags: string[] } | null>} Null if it is unknown or deleted.
 */
export async function findRecipeToPlan(database, recipeId) {
  const row = await database.getFirst(
    `SELECT coalesce(selectedServings, baseServings) AS servings, kind, tags
     FROM recipes WHERE id = ? AND deletedAt IS NULL`,
    [recipeId],
  )
  return row && parseJsonColumns(row, ['tags'])
}

/** `tags` are interpolated into SQL, so they must come from code. */
function matchTags(tags) {
  return `(${tags.map(tag => `instr(tags, '"${tag}"')`).join(' OR ')})`
}

/**
 * Lists the saved dinners that fit `style` and break none of `rules`: main courses first, then the most cooked.
 * A multi-day build is listed only when `style` asks for one, since there may be no time left to start it.
 */
export function listDinnerCandidates(database, { style, rules, excludedRecipeIds, limit }) {
  const ruleCondition = excludeViolations(rules)
  return database.getAll(
    `SELECT id, title, register, effort FROM recipes
     WHERE deletedAt IS NULL AND (?1 IS NULL OR register = ?1)
       AND iif(?2 IS NULL, effort IS NOT 'multi_day', effort = ?2)
       AND id NOT IN (SELECT value FROM json_each(?3))
       AND kind = 'food' AND NOT ${matchTags(NON_DINNER_TAGS)} AND ${ruleCondition.sql}
     ORDER BY ${matchTags(DINNER_TAGS)} DESC, (SELECT count(*) FROM cookLog WHERE recipeId = recipes.id) DESC,
       updatedAt DESC
     LIMIT ?`,
    [style.register, style.effort, JSON.stringify(excludedRecipeIds), ...ruleCondition.parameters, limit],
  )
}
