import { validateRecipeText } from '../archives/convertArchiveRecipe'
import { readPhotos } from '../archives/readPhotos'
import { EMPTY_TAG_EDITS } from '../library/tagEdits'
import { listImpersonalSafetyNotes } from '../sharing/anonymizeAdvice'

export function getCurrentVariant({ variants, currentVariantId }) {
  return variants.find(variant => variant.id === currentVariantId)
}

/**
 * Returns the backup record that another cook gets for `recipe`. It names each field that it copies, so that a new
 * personal field is not shared by default. Label checks are left out, since each reveals one of the sender's rules.
 * @param {{ sharedAt: string, people: object[], rules: object[] }} context
 */
export function createSharedRecord(recipe, { sharedAt, people, rules }) {
  const currentVariant = getCurrentVariant(recipe)
  const { id: variantId, recipeText } = currentVariant
  const variant = {
    id: variantId,
    parentVariantId: null,
    createdAt: sharedAt,
    label: 'Original',
    changeSummary: '',
    shapedBy: [],
    safetyNotes: listImpersonalSafetyNotes(currentVariant, { people, rules }),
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
 * Returns a record of a shared file as an ImportItem, with `recipeText`, `safetyNotes` and `readCoverPhoto` for
 * its preview.
 * @param {import('./BackupReader').BackupReader} reader
 * @throws {import('../../../lib/errors').UserFacingError} If the editor would not accept the recipe.
 */
export function createSharedItem(record, reader) {
  const { safetyNotes, ...variant } = getCurrentVariant(record)
  const recipeText = validateRecipeText(variant.recipeText)
  const { name, isCollection } = reader.manifest.share
  const photoSources = [...new Set(record.photoIds)]
    .filter(photoId => reader.hasPhoto(photoId))
    .map(photoId => ({ photoId, readBytes: yieldControl => reader.readPhoto(photoId, yieldControl) }))

  return {
    title: recipeText.title,
    recipeText,
    safetyNotes,
    readCoverPhoto: async () => (await readPhotos(photoSources.slice(0, 1), async () => {})).photos[0]?.bytes,
    readRecipe: async yieldControl => ({
      recipeText,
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
