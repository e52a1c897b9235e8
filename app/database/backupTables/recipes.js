import { DELETED_RECIPE_IDS } from './conditions'

export const RECIPE_TABLES = {
  recipes: {
    tableName: 'recipes',
    // Unlike `deletedAt IS NULL`, this leaves the planner no index to prefer over rowid order.
    condition: `id NOT IN (${DELETED_RECIPE_IDS})`,
    columns: [
      ...['id', 'currentVariantId', 'createdAt', 'updatedAt', 'tagEdits', 'selectedServings', 'notes', 'photoId'],
      ...['isFavorite', 'rating', 'originalText', 'units', 'scaleTarget'],
    ],
    jsonColumns: ['tagEdits'],
    booleanColumns: ['isFavorite'],
    excludedColumns: [
      ...['deletedAt', 'tags', 'title', 'kind', 'register', 'effort', 'baseServings', 'sourceUrl'],
      ...['lexiconVersion', 'titleTerms', 'terms', 'foodGroups', 'foodWords', 'foodScan'],
      ...['sortTitle', 'lineCount', 'minutes', 'isTimeEstimated', 'noteTerms', 'sourceTerms', 'requirements'],
    ],
  },
}
