import { createPlanEntry } from '../domain/features/planner/planEntries'
import { DINNER_TAGS, NON_DINNER_TAGS } from '../domain/features/planner/suggestions'
import { excludeViolations, refreshFoodScan } from './libraryRepository'
import { deleteRow, insertRows, parseJsonColumns, updateRow } from './rows'

/** @import { PlanEntry } from '../domain/features/planner/planEntries' */

const LEAD_TIME = '(SELECT max(leadTimeMinutes) FROM parts WHERE variantId = currentVariantId)'

async function selectEntries(database, condition, parameters) {
  const rows = await database.getAll(
    `SELECT planEntries.*, iif(recipeId IS NULL, NULL, json_object(
       'id', recipeId, 'title', title, 'kind', kind, 'register', register, 'photoId', photoId,
       'baseServings', baseServings, 'leadTimeMinutes', ${LEAD_TIME}, 'foodScan', json(foodScan),
       'lexiconVersion', lexiconVersion, 'currentVariantId', currentVariantId
     )) AS recipe
     FROM planEntries LEFT JOIN recipes ON recipes.id = recipeId
     WHERE deletedAt IS NULL AND ${condition} ORDER BY date`,
    parameters,
  )
  const entries = rows.map(row => parseJsonColumns(row, ['recipe']))
  for (const entry of entries) entry.recipe &&= await refreshFoodScan(database, entry.recipe)
  return entries
}

/** @returns {Promise<PlanEntry[]>} Both bounds are inclusive. */
export function listEntries(database, firstDate, lastDate) {
  return selectEntries(database, 'date BETWEEN ? AND ?', [firstDate, lastDate])
}

/** As listEntries, plus each later entry whose lead time could reach back to `lastDate`. */
export function listEntriesWithLaterBuilds(database, firstDate, lastDate) {
  // The extra day covers any serve time, and the hour a clock change.
  const reachesBack = `date(date, -(${LEAD_TIME} + 25 * 60) || ' minutes') <= ?2`
  return selectEntries(database, `date >= ?1 AND (date <= ?2 OR ${reachesBack})`, [firstDate, lastDate])
}

async function findEntry(database, date) {
  const [entry = null] = await listEntries(database, date, date)
  return entry
}

/** Stores each entry in place of whatever its date holds. */
export function upsertEntries(database, entries) {
  return insertRows(database, 'planEntries', entries.map(createPlanEntry), { onConflict: 'REPLACE' })
}

export function updateEntry(database, entryId, fields) {
  return updateRow(database, 'planEntries', entryId, fields)
}

/** Replaces the suggestion that `draftId` was written for with the saved `variant`. */
export function linkEntryToRecipe(database, draftId, { recipeId, recipeText }) {
  return database.runStatement(
    'UPDATE planEntries SET recipeId = ?, servings = ?, suggestionTitle = NULL, draftId = NULL WHERE draftId = ?',
    [recipeId, recipeText.servings, draftId],
  )
}

export function deleteEntry(database, entryId) {
  return deleteRow(database, 'planEntries', entryId)
}

/** Exchanges the dinners of two dates, either of which may be empty. */
export async function exchangeEntries(transaction, firstDate, secondDate) {
  const firstEntry = await findEntry(transaction, firstDate)
  const secondEntry = await findEntry(transaction, secondDate)
  if (firstEntry) await upsertEntries(transaction, [{ ...firstEntry, date: secondDate }])
  if (secondEntry) await upsertEntries(transaction, [{ ...secondEntry, date: firstDate }])
}

/** Resolves to the servings at which the cook last viewed a recipe, or to null if it is unknown or deleted. */
export async function findCurrentServings(database, recipeId) {
  const row = await database.getFirst(
    'SELECT coalesce(selectedServings, baseServings) AS servings FROM recipes WHERE id = ? AND deletedAt IS NULL',
    [recipeId],
  )
  return row?.servings ?? null
}

/**
 * Stores a suggestion, unless the cook has filled its slot or deleted its recipe since the request.
 * @param {string | null} replacedEntryId The one entry that it may replace.
 */
export async function insertSuggestion(transaction, { id, date, recipeId, title }, replacedEntryId) {
  const currentEntry = await findEntry(transaction, date)
  if (currentEntry && currentEntry.id !== replacedEntryId) return
  const servings = recipeId && (await findCurrentServings(transaction, recipeId))
  if (recipeId && !servings) return
  await upsertEntries(transaction, [{ id, date, recipeId, servings, suggestionTitle: recipeId ? null : title }])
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
