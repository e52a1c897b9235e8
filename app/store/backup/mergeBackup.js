import {
  getLastMessageRowid,
  insertNewRecords,
  mergeRecipes,
  readStoredSection,
  selectNewRecords,
  sortMergedChats,
} from '../../database/backupRepository'
import { BACKUP_SECTIONS, SECTION_NAMES } from '../../domain/features/backup/backupFormat'
import { splitIntoBatches } from '../../lib/collections'
import { RECIPES_PER_TIME_SLICE } from './FileTask'
import { runWithPhotoRollback } from './photoRollback'

const FLAT_SECTION_NAMES = SECTION_NAMES.filter(sectionName => sectionName !== 'recipes' && sectionName !== 'rules')

async function mergeRecipeSection({ transaction, reader, task, addPhoto }) {
  const counts = { recipes: 0, variants: 0, photos: 0 }

  async function mergeBatch(recipes) {
    const newRecipes = []
    for (const recipe of await selectNewRecords(transaction, 'recipes', recipes)) {
      const photoIds = recipe.photoIds.filter(photoId => reader.hasPhoto(photoId))
      for (const photoId of photoIds) await addPhoto(await reader.readPhoto(photoId, task.yieldControl), photoId)
      newRecipes.push({ ...recipe, photoIds })
      counts.photos += photoIds.length
    }
    counts.variants += await mergeRecipes(transaction, { recipes, newRecipes })
    counts.recipes += newRecipes.length
    await task.completeItems(recipes.length)
  }

  async function mergePage(recipes) {
    for (const batch of splitIntoBatches(recipes, RECIPES_PER_TIME_SLICE)) await mergeBatch(batch)
  }

  await reader.readSection('recipes', mergePage, task.yieldControl)
  return counts
}

/** Returns a predicate for the records that no stored record supersedes by its merge key. */
async function createMergeFilter(transaction, sectionName) {
  const { getMergeKey } = BACKUP_SECTIONS[sectionName]
  if (!getMergeKey) return () => true
  const storedKeys = new Set()
  await readStoredSection(transaction, sectionName, records =>
    records.forEach(record => storedKeys.add(getMergeKey(record))),
  )
  return record => !storedKeys.has(getMergeKey(record))
}

async function mergeFlatSection({ transaction, reader, task }, sectionName) {
  const isMergeable = await createMergeFilter(transaction, sectionName)
  let addedCount = 0
  async function mergePage(records) {
    addedCount += await insertNewRecords(transaction, sectionName, records.filter(isMergeable))
    await task.yieldControl()
  }
  await reader.readSection(sectionName, mergePage, task.yieldControl)
  return addedCount
}

async function mergeSections(context, confirmedRules) {
  const { transaction } = context
  const lastMessageRowid = await getLastMessageRowid(transaction)
  const counts = await mergeRecipeSection(context)
  counts.rules = await insertNewRecords(transaction, 'rules', confirmedRules)
  for (const sectionName of FLAT_SECTION_NAMES) counts[sectionName] = await mergeFlatSection(context, sectionName)
  await sortMergedChats(transaction, lastMessageRowid)
  return counts
}

/**
 * Adds what the phone lacks from a verified backup, all or nothing. Of its rules, only `confirmedRules` are added.
 * @returns {Promise<Record<string, number>>} How many records each section gained, with `variants` and `photos`.
 */
export function mergeBackup({ database, services }, { reader, confirmedRules, task }) {
  return runWithPhotoRollback({ database, services }, addPhoto =>
    database.runTransaction(transaction => mergeSections({ transaction, reader, task, addPhoto }, confirmedRules)),
  )
}
