import { HAS_NO_DELETED_RECIPE } from './conditions'

export const COOK_LOG_TABLES = {
  cookLog: {
    tableName: 'cookLog',
    condition: HAS_NO_DELETED_RECIPE,
    columns: ['id', 'recipeId', 'variantId', 'date', 'rating', 'note'],
  },
  stepEstimates: {
    tableName: 'stepEstimates',
    condition: HAS_NO_DELETED_RECIPE,
    columns: ['id', 'recipeId', 'minutes'],
  },
}
