import { compareStructural } from 'mobx'

import {
  getLastMessageRowid,
  insertNewRecords,
  readStoredSection,
  sortMergedChats,
} from '../../database/backupRepository'
import { BACKUP_SECTIONS, SECTION_NAMES } from '../../domain/features/backup/backupFormat'
import { replaceIds } from '../../domain/features/backup/replaceIds'
import { splitIntoBatches } from '../../lib/collections'
import { DuplicateIndex } from './DuplicateIndex'
import { RECIPES_PER_TIME_SLICE } from './FileTask'
import { runWithPhotoRollback } from './photoRollback'
import { RecipeMerger } from './RecipeMerger'

const FLAT_SECTION_NAMES = SECTION_NAMES.filter(sectionName => sectionName !== 'recipes')

async function mergeRecipeSection(context) {
  const { transaction, photoFiles, reader, recipeIds, task } = context
  const duplicateIndex = new DuplicateIndex(transaction, photoFiles)
  // Two equal recipes in one backup were kept apart on purpose.
  await duplicateIndex.loadTitles({ excludedRecipeIds: recipeIds })
  const merger = new RecipeMerger({ ...context, duplicateIndex })

  async function mergePage(recipes) {
    for (const batch of splitIntoBatches(recipes, RECIPES_PER_TIME_SLICE)) {
      await merger.mergeBatch(batch)
      await task.completeItems(batch.length)
    }
  }

  await reader.readSection('recipes', mergePage, task.yieldControl)
  return merger
}

/** Returns a function that finds the stored record with a record's id, or else with its merge key. */
async function indexStoredRecords(transaction, sectionName) {
  const { getMergeKey } = BACKUP_SECTIONS[sectionName]
  if (!getMergeKey) return () => undefined
  const recordsById = new Map()
  const recordsByKey = new Map()
  await readStoredSection(transaction, sectionName, records => {
    for (const record of records) {
      if (record.id) recordsById.set(record.id, record)
      recordsByKey.set(getMergeKey(record), record)
    }
  })
  return record => recordsById.get(record.id) ?? recordsByKey.get(getMergeKey(record))
}

function hasOtherValues(storedRecord, { id, createdAt, ...values }) {
  return Object.entries(values).some(([name, value]) => !compareStructural(value, storedRecord[name]))
}

async function mergeFlatSection({ transaction, reader, task, storedIds, confirmedRules }, sectionName) {
  const findStoredRecord = await indexStoredRecords(transaction, sectionName)
  const counts = { addedCount: 0, conflictCount: 0 }

  async function mergePage(records) {
    const newRecords = []
    for (const backupRecord of records) {
      const record = replaceIds(backupRecord, storedIds)
      const storedRecord = findStoredRecord(record)
      if (!storedRecord) newRecords.push(record)
      if (storedRecord?.id) storedIds.set(record.id, storedRecord.id)
      if (storedRecord && hasOtherValues(storedRecord, record)) counts.conflictCount++
    }
    counts.addedCount += await insertNewRecords(transaction, sectionName, newRecords)
    await task.yieldControl()
  }

  if (sectionName === 'rules') await mergePage(confirmedRules)
  else await reader.readSection(sectionName, mergePage, task.yieldControl)
  return counts
}

async function mergeSections(context) {
  const lastMessageRowid = await getLastMessageRowid(context.transaction)
  const { addedCounts, conflicts: recipeConflicts } = await mergeRecipeSection(context)
  const conflictCounts = {}
  for (const sectionName of FLAT_SECTION_NAMES) {
    const { addedCount, conflictCount } = await mergeFlatSection(context, sectionName)
    addedCounts[sectionName] = addedCount
    conflictCounts[sectionName] = conflictCount
  }
  await sortMergedChats(context.transaction, lastMessageRowid)
  return { addedCounts, conflictCounts, recipeConflicts }
}

/**
 * @typedef {object} RestoreResult
 * @property {Record<string, number>} addedCounts The records that each section gained, with those of RecipeMerger.
 * @property {Record<string, number>} conflictCounts The records of each section for which the phone has other values.
 * @property {import('./RecipeMerger').RecipeConflict[]} recipeConflicts
 */

/**
 * Adds what the phone lacks from a verified backup, all or nothing. Of its rules, only `confirmedRules` are added.
 * @param {{ reader: object, recipeIds: Set<string>, confirmedRules: object[], task: object }} backup
 * @returns {Promise<RestoreResult>}
 */
export function mergeBackup({ database, services }, backup) {
  const context = { ...backup, photoFiles: services.photoFiles, storedIds: new Map() }
  return runWithPhotoRollback({ database, services }, addPhoto =>
    database.runTransaction(transaction => mergeSections({ ...context, transaction, addPhoto })),
  )
}
