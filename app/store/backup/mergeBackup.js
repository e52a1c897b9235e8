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

/** `findRecord` matches by id, or else by merge key. `hasGroup` matches by group key. */
async function indexStoredRecords(transaction, sectionName) {
  const { getMergeKey, getGroupKey = getMergeKey } = BACKUP_SECTIONS[sectionName]
  if (!getMergeKey) return { findRecord: () => undefined, hasGroup: () => false }
  const recordsById = new Map()
  const recordsByKey = new Map()
  const groupKeys = new Set()
  await readStoredSection(transaction, sectionName, records => {
    for (const record of records) {
      if (record.id) recordsById.set(record.id, record)
      recordsByKey.set(getMergeKey(record), record)
      groupKeys.add(getGroupKey(record))
    }
  })
  return {
    findRecord: record => recordsById.get(record.id) ?? recordsByKey.get(getMergeKey(record)),
    hasGroup: record => groupKeys.has(getGroupKey(record)),
  }
}

function hasOtherValues(storedRecord, { id, createdAt, ...values }) {
  return Object.entries(values).some(([name, value]) => !compareStructural(value, storedRecord[name]))
}

async function mergeFlatSection({ transaction, reader, task, storedIds, skippedIds, confirmedRules }, sectionName) {
  const referenceFields = Object.keys(BACKUP_SECTIONS[sectionName].references ?? {})
  const index = await indexStoredRecords(transaction, sectionName)
  const counts = { addedCount: 0, conflictCount: 0 }

  async function mergePage(records) {
    const newRecords = []
    for (const backupRecord of records) {
      const record = replaceIds(backupRecord, storedIds)
      const storedRecord = index.findRecord(record)
      if (storedRecord) {
        if (storedRecord.id) storedIds.set(record.id, storedRecord.id)
        if (hasOtherValues(storedRecord, record)) counts.conflictCount++
      } else if (index.hasGroup(record) || referenceFields.some(field => skippedIds.has(record[field]))) {
        skippedIds.add(record.id)
        counts.conflictCount++
      } else {
        newRecords.push(record)
      }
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
  const context = { ...backup, photoFiles: services.photoFiles, storedIds: new Map(), skippedIds: new Set() }
  return runWithPhotoRollback({ database, services }, addPhoto =>
    database.runTransaction(transaction => mergeSections({ ...context, transaction, addPhoto })),
  )
}
