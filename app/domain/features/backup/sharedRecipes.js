import { foldText } from '../../text/foldText'
import { validateRecipeText } from '../archives/convertArchiveRecipe'
import { readPhotos } from '../archives/readPhotos'
import { EMPTY_TAG_EDITS } from '../library/tagEdits'

export function getCurrentVariant({ variants, currentVariantId }) {
  return variants.find(variant => variant.id === currentVariantId)
}

function hasName(text, name) {
  const padWords = words =>
    ` ${foldText(words)
      .replace(/[^\p{L}\p{N}]+/gu, ' ')
      .trim()} `
  return padWords(text).includes(padWords(name))
}

/**
 * Returns the backup record that another cook gets for `recipe`. It names each field that it copies, so that a new
 * personal field is not shared by default. Label checks are left out, since each reveals one of the sender's rules.
 * @param {{ sharedAt: string, personNames: string[] }} context
 */
export function createSharedRecord(recipe, { sharedAt, personNames }) {
  const { id: variantId, recipeText, safetyNotes, shapedBy } = getCurrentVariant(recipe)
  const names = [...personNames, ...shapedBy.map(preference => preference.member)].filter(Boolean)
  const variant = {
    id: variantId,
    parentVariantId: null,
    createdAt: sharedAt,
    label: 'Original',
    changeSummary: '',
    shapedBy: [],
    safetyNotes: safetyNotes.filter(note => !names.some(name => hasName(note, name))),
    recipeText,
  }
  return {
    id: recipe.id,
    currentVariantId: variantId,
    createdAt: sharedAt,
    updatedAt: sharedAt,
    tagEdits: EMPTY_TAG_EDITS,
    selectedServings: null,
    notes: '',
    photoIds: recipe.photoIds,
    variants: [variant],
    findings: [],
  }
}

/**
 * Returns a record of a shared file as an ImportItem, with the `recipeText` and `readCoverPhoto` for its preview.
 * @param {import('./BackupReader').BackupReader} reader
 */
export function createSharedItem(record, reader) {
  const { recipeText, safetyNotes } = getCurrentVariant(record)
  const { name, isCollection } = reader.manifest.share
  const photoSources = record.photoIds
    .filter(photoId => reader.hasPhoto(photoId))
    .map(photoId => ({ readBytes: yieldControl => reader.readPhoto(photoId, yieldControl) }))

  return {
    title: recipeText.title,
    recipeText,
    readCoverPhoto: async () => (await readPhotos(photoSources.slice(0, 1), async () => {})).photos[0],
    readRecipe: async yieldControl => ({
      recipeText: validateRecipeText(recipeText),
      hasAssumedServings: false,
      safetyNotes,
      notes: '',
      rating: null,
      isFavorite: false,
      tagEdits: EMPTY_TAG_EDITS,
      collectionNames: isCollection ? [name] : [],
      ...(await readPhotos(photoSources, yieldControl)),
    }),
  }
}
