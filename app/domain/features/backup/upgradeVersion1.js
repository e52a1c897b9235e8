// All that differs between format 1 and the current format. An upgraded record is validated by the current schema.
import { z } from 'zod'

import { versionSchema } from './backupFormat'
import { instantSchema, photoIdSchema } from './sections/fields'

/** Format 1 named a recipe's one photo after the recipe, so the recipe id becomes the photo id. */
export const version1ManifestSchema = versionSchema
  .extend({
    createdAt: instantSchema,
    pageCounts: z.record(z.string(), z.int().min(0)),
    photoRecipeIds: z.array(photoIdSchema),
  })
  .transform(({ photoRecipeIds, ...manifest }) => ({ ...manifest, photoIds: photoRecipeIds }))

/** The id that migration 12 gives to the member named on a rule, for an ASCII name. */
function getMemberId({ member }) {
  return typeof member === 'string' ? `member:${member.toLowerCase()}` : null
}

function listMembers(rule) {
  const id = getMemberId(rule)
  return id ? [{ id, name: rule.member, role: 'member', createdAt: rule.createdAt }] : []
}

/**
 * By current section. One that is not listed is read unchanged, and is empty if format 1 lacked it.
 * `sourceName` is the format 1 section to read, if it is another one. `upgradeRecord` gets an unvalidated object and
 * the Set of the file's photo ids, and returns a record or an array of any number of records.
 * @type {Record<string, { sourceName?: string, upgradeRecord: Function }>}
 */
const UPGRADES = {
  people: { sourceName: 'rules', upgradeRecord: listMembers },
  rules: { upgradeRecord: rule => ({ ...rule, personId: getMemberId(rule) }) },
  recipes: {
    upgradeRecord: (recipe, photoIds) => ({ ...recipe, photoIds: photoIds.has(recipe.id) ? [recipe.id] : [] }),
  },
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
