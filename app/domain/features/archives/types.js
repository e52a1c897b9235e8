/** @import { FileEntry, YieldControl } from '../../../lib/files/types' */

/**
 * Another app's recipe under common field names. A mapping leaves out what its app lacks.
 * @typedef {object} ArchiveRecipe
 * @property {string} title
 * @property {string} ingredients One per line.
 * @property {string} steps One per line.
 * @property {string} [description]
 * @property {string} [yieldText]
 * @property {string} [servingsText] The count of servings, where the app stores it apart from the yield.
 * @property {string} [link] A web address, or any text.
 * @property {string} [sourceName]
 * @property {{ prepMinutes?: string, cookMinutes?: string, totalMinutes?: string }} [times] Minutes, words or ISO 8601.
 * @property {string} [authorNotes]
 * @property {Record<string, string>} [details] What Saltbox has no field for, by its label in the author's notes.
 * @property {string} [notes] What the cook may have written, which is never shared.
 * @property {unknown} [rating]
 * @property {boolean} [isFavorite]
 * @property {string[]} [categories] They become collections.
 * @property {string[]} [tags]
 * @property {(PhotoSource | PhotoSource[])[]} [photos] The cover first. An array holds copies of one photo, best first.
 * @property {string} [imageUrl] Where the app got its photo.
 */

/**
 * Base64, a file, or undefined for a file that is missing. Only a file from Saltbox has a `photoId`.
 * @typedef {string | (FileEntry & { photoId?: string }) | undefined} PhotoSource
 */

/** @typedef {{ id?: string, bytes: Uint8Array }} Photo */

/**
 * @typedef {object} JsonFormat
 * @property {string} appName
 * @property {string} [extension] Of one recipe's file, if it is particular to the app.
 * @property {(json: object) => boolean} isRecipe
 * @property {import('zod').ZodType} schema
 * @property {(recipe: object, listImages: (directory: string) => FileEntry[]) => ArchiveRecipe} mapRecipe `directory` is
 *   relative to the recipe's file: empty, or ending in a slash.
 */

/**
 * A validated recipe from a file.
 * @typedef {object} IncomingRecipe
 * @property {import('../../recipe/types').RecipeText} recipeText
 * @property {boolean} hasAssumedServings
 * @property {string[]} [safetyNotes]
 * @property {string} notes
 * @property {number | null} rating
 * @property {boolean} isFavorite
 * @property {import('../library/tagEdits').TagEdits} tagEdits
 * @property {string[]} collectionNames
 * @property {Photo[]} photos
 * @property {string | null} [imageUrl] To download if there are no `photos`.
 * @property {number} unreadablePhotoCount
 */

/**
 * One recipe of a file. It is read on demand, so that only one recipe's photos are in memory.
 * @typedef {object} ImportItem
 * @property {string} title Names the recipe if it cannot be read.
 * @property {(yieldControl: YieldControl) => Promise<IncomingRecipe>} readRecipe
 */

export {}
