import { HAS_NO_DELETED_RECIPE } from './conditions'

export const MEAL_TABLES = {
  planEntries: {
    tableName: 'planEntries',
    condition: HAS_NO_DELETED_RECIPE,
    columns: ['id', 'date', 'recipeId', 'servings', 'suggestionTitle'],
    excludedColumns: ['draftId'],
  },
  shoppingLines: {
    tableName: 'shoppingLines',
    condition: HAS_NO_DELETED_RECIPE,
    columns: ['id', 'recipeId', 'planEntryId', 'text', 'servings', 'baseServings', 'isChecked'],
    booleanColumns: ['isChecked'],
  },
}
