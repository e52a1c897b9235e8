import PhotoStrip from './PhotoStrip'

/** The photos of a new recipe's `draft`. Those of a saved recipe are edited on Detail. */
export default function DraftPhotos({ draft }) {
  return draft.recipeId ? null : <PhotoStrip owner={{ draftId: draft.id }} />
}
