// Version 2 of the format in docs/backup.md. Every later release must open it, so give a new field a default, and
// never tighten or remove one. A schema must also accept all that the app can store, or making a backup fails.
import { z } from 'zod'

import { CHAT_SECTIONS } from './sections/chats'
import { COLLECTION_SECTIONS } from './sections/collections'
import { COOK_LOG_SECTIONS } from './sections/cookLog'
import { instantSchema, lineSchema, photoIdSchema } from './sections/fields'
import { KITCHEN_SECTIONS } from './sections/kitchens'
import { MEAL_SECTIONS } from './sections/meals'
import { PREFERENCE_SECTIONS } from './sections/preferences'
import { RECIPE_SECTIONS } from './sections/recipes'

export const BACKUP_FORMAT = 'saltbox-backup'
export const BACKUP_VERSION = 2
export const MANIFEST_NAME = 'saltbox-backup.json'

/**
 * The sections of a backup, each after those that it refers to.
 * `references` maps a field to the section whose id it holds. A record is not restored if the phone has one with the
 * same id or the same `getMergeKey`; records that refer to it then refer to the phone's. Nor is it restored if the
 * phone has another with the same `getGroupKey`; records that refer to it are then skipped too.
 * @type {Record<string, { schema: z.ZodType, references?: Record<string, string>, getMergeKey?: Function,
 *   getGroupKey?: Function }>}
 */
export const BACKUP_SECTIONS = {
  ...RECIPE_SECTIONS,
  ...COLLECTION_SECTIONS,
  ...PREFERENCE_SECTIONS,
  ...KITCHEN_SECTIONS,
  ...CHAT_SECTIONS,
  ...COOK_LOG_SECTIONS,
  ...MEAL_SECTIONS,
}

export const SECTION_NAMES = Object.keys(BACKUP_SECTIONS)

/** The part of the manifest that no version may change. */
export const versionSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) })

export const manifestSchema = versionSchema.extend({
  createdAt: instantSchema,
  pageCounts: z.partialRecord(z.enum(SECTION_NAMES), z.int().min(0)),
  /** The photos in the file. A recipe may list more, if their files were missing from the phone. */
  photoIds: z.array(photoIdSchema),
  /** Marks a file that gives recipes to another cook. Only its recipes and photos are read. */
  share: z.object({ name: lineSchema.min(1), isCollection: z.boolean() }).optional(),
})

export function getPageName(sectionName, pageNumber) {
  return `${sectionName}-${pageNumber}.json`
}

export function getPhotoName(photoId) {
  return `${photoId}.jpg`
}
