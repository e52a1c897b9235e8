import { formatCount } from '../../domain/text/formatCount'

const CONTENT_TYPES = {
  recipes: { icon: 'book-open-variant-outline', noun: 'recipe' },
  variants: { icon: 'source-branch', noun: 'recipe variant' },
  photos: { icon: 'image-outline', noun: 'photo' },
  notes: { icon: 'note-text-outline', noun: 'recipe note' },
  rating: { icon: 'star-outline', noun: 'rating' },
  isFavorite: { icon: 'heart-outline', noun: 'favorite' },
  tagEdits: { icon: 'tag-outline', noun: 'newly tagged recipe' },
  originalText: { icon: 'text-box-outline', noun: 'original recipe text' },
  collections: { icon: 'folder-outline', noun: 'collection' },
  collectionRecipes: { icon: 'folder-plus-outline', noun: 'collected recipe' },
  people: { icon: 'account-outline', noun: 'person' },
  rules: { icon: 'alert-octagon-outline', noun: 'allergy or diet rule' },
  tastes: { icon: 'heart-outline', noun: 'learned taste' },
  chatMessages: { icon: 'chat-outline', noun: 'chat message' },
  cookLog: { icon: 'pot-steam-outline', noun: 'cooked meal' },
  stepEstimates: { icon: 'timer-edit-outline', noun: 'step time' },
  meals: { icon: 'calendar-outline', noun: 'planned meal' },
  dishes: { icon: 'silverware-fork-knife', noun: 'planned dish' },
  shoppingSources: { icon: 'basket-outline', noun: 'shopping list addition' },
  typedItems: { icon: 'playlist-plus', noun: 'typed shopping item' },
  purchases: { icon: 'basket-check-outline', noun: 'checked shopping item' },
  productEdits: { icon: 'cupboard-outline', noun: 'staple or edited shopping item' },
  aisles: { icon: 'store-outline', noun: 'aisle' },
}

/** Describes each non-zero count of a backup or a restore. */
export function listContents(counts) {
  return Object.entries(CONTENT_TYPES)
    .filter(([name]) => counts[name] > 0)
    .map(([name, { icon, noun }]) => ({ icon, text: formatCount(counts[name], noun) }))
}
