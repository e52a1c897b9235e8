// All that differs between format 1 and the current format. An upgraded record is validated by the current schema.
import { z } from 'zod'

import { foldText } from '../../text/foldText'
import { versionSchema } from './backupFormat'
import { idSchema, instantSchema, lineSchema, photoIdSchema, servingsSchema } from './sections/fields'

/** Format 1 named a recipe's one photo after the recipe, so the recipe id becomes the photo id. */
export const version1ManifestSchema = versionSchema
  .extend({
    createdAt: instantSchema,
    pageCounts: z.record(z.string(), z.int().min(0)),
    photoRecipeIds: z.array(photoIdSchema),
  })
  .transform(({ photoRecipeIds, ...manifest }) => ({ ...manifest, photoIds: photoRecipeIds }))

export const version1LineSchema = z.object({
  id: idSchema,
  recipeId: idSchema.nullable(),
  planEntryId: idSchema.nullable(),
  text: lineSchema,
  servings: servingsSchema,
  baseServings: servingsSchema,
  isChecked: z.boolean(),
})

/** Returns the id of the member that a rule of version 1.0 names, or null. */
export function getMemberId({ member }) {
  return typeof member === 'string' ? `member:${foldText(member)}` : null
}

function listMembers(rule) {
  const id = getMemberId(rule)
  return id ? [{ id, name: rule.member, role: 'member', createdAt: rule.createdAt }] : []
}

// Plan entries become what migration 14 makes of them.

function toDinner({ id, date }) {
  return { id, date, kind: 'dinner', serveTime: null, note: '', guestIds: [] }
}

function toDish({ id, recipeId, servings, suggestionTitle }) {
  return {
    id: `${id}/dish`,
    mealId: id,
    position: 0,
    isMain: true,
    recipeId,
    servings,
    title: suggestionTitle,
    sourceDishId: null,
  }
}

const FAVORITE_TAGS = ['favorite', 'favourite']

/** Version 1.0 imported another app's favorites as a tag. Migration 16 converts the stored ones. */
function convertFavoriteTag({ tagEdits }) {
  if (!Array.isArray(tagEdits?.added)) return {}
  const added = tagEdits.added.filter(tag => !FAVORITE_TAGS.includes(tag))
  return { tagEdits: { ...tagEdits, added }, isFavorite: added.length < tagEdits.added.length }
}

function upgradeRecipe(recipe, photoIds) {
  return { ...recipe, ...convertFavoriteTag(recipe), photoIds: photoIds.has(recipe.id) ? [recipe.id] : [] }
}

/**
 * By current section. One that is not listed is read unchanged, and is empty if format 1 lacked it.
 * `sourceName` is the format 1 section to read, if it is another one. `upgradeRecord` gets an unvalidated object and
 * the Set of the file's photo ids, and returns a record or an array of any number of records.
 * @type {Record<string, { sourceName?: string, upgradeRecord: Function }>}
 */
const UPGRADES = {
  meals: { sourceName: 'planEntries', upgradeRecord: toDinner },
  dishes: { sourceName: 'planEntries', upgradeRecord: toDish },
  typedItems: { sourceName: 'shoppingLines', upgradeRecord: line => (line.recipeId ? [] : line) },
  people: { sourceName: 'rules', upgradeRecord: listMembers },
  rules: { upgradeRecord: rule => ({ ...rule, personId: getMemberId(rule) }) },
  recipes: { upgradeRecord: upgradeRecipe },
}

export function getVersion1SourceName(sectionName) {
  return UPGRADES[sectionName]?.sourceName ?? sectionName
}

/**
 * Returns a function that upgrades the pages of one pass over a section. Several source records may give the same
 * record of another section, so there a repeated id is dropped.
 */
export function createPageUpgrader(sectionName, photoIds) {
  const { sourceName, upgradeRecord = record => record } = UPGRADES[sectionName] ?? {}
  const seenIds = new Set()
  const isFirstOccurrence = ({ id }) => !seenIds.has(id) && seenIds.add(id)
  return records =>
    records
      .flatMap(record => upgradeRecord(record, photoIds))
      .filter(record => !sourceName || isFirstOccurrence(record))
}
