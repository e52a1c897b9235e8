import { DELETED_RECIPE_IDS, HAS_NO_DELETED_RECIPE } from './conditions'

const DELETED_DISH_IDS = `SELECT id FROM dishes WHERE recipeId IN (${DELETED_RECIPE_IDS})`

export const MEAL_TABLES = {
  meals: {
    tableName: 'meals',
    condition: 'TRUE',
    columns: ['id', 'date', 'kind', 'serveTime', 'note', 'guestIds'],
    jsonColumns: ['guestIds'],
  },
  dishes: {
    tableName: 'dishes',
    condition: `coalesce(sourceDishId, id) NOT IN (${DELETED_DISH_IDS})`,
    columns: ['id', 'mealId', 'position', 'isMain', 'recipeId', 'servings', 'title', 'sourceDishId'],
    booleanColumns: ['isMain'],
    excludedColumns: ['draftId'],
  },
  shoppingSources: {
    tableName: 'shoppingSources',
    condition: HAS_NO_DELETED_RECIPE,
    columns: ['id', 'recipeId', 'servings', 'isActive'],
    booleanColumns: ['isActive'],
  },
  purchases: {
    tableName: 'purchases',
    condition: 'TRUE',
    columns: ['id', 'batchId', 'sourceId', 'text', 'factor', 'status', 'date'],
  },
  typedItems: {
    tableName: 'typedItems',
    condition: 'TRUE',
    columns: ['id', 'text', 'isChecked'],
    booleanColumns: ['isChecked'],
  },
  productEdits: {
    tableName: 'productEdits',
    condition: 'TRUE',
    columns: ['id', 'name', 'aisleId', 'stock', 'amountText', 'amountKey'],
  },
  aisles: { tableName: 'aisles', condition: 'TRUE', columns: ['id', 'name', 'position'] },
}
