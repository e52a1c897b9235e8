// backupTables.test.js fails until a new table or column is either added here or listed there as left out.

const DELETED_RECIPE_IDS = 'SELECT id FROM recipes WHERE deletedAt IS NOT NULL'
const DELETED_CHAT_IDS = `SELECT id FROM chats WHERE recipeId IN (${DELETED_RECIPE_IDS})`
const HAS_NO_DELETED_RECIPE = `(recipeId IS NULL OR recipeId NOT IN (${DELETED_RECIPE_IDS}))`

/**
 * Where each section of a backup is stored. `condition` selects its rows, without those of a deleted recipe.
 * @type {Record<string, { tableName: string, condition: string, columns: string[], jsonColumns?: string[],
 *   booleanColumns?: string[] }>}
 */
export const SECTION_TABLES = {
  recipes: {
    tableName: 'recipes',
    // Unlike `deletedAt IS NULL`, this leaves the planner no index to prefer over rowid order.
    condition: `id NOT IN (${DELETED_RECIPE_IDS})`,
    columns: ['id', 'currentVariantId', 'createdAt', 'updatedAt', 'tagEdits', 'selectedServings', 'notes', 'photoId'],
    jsonColumns: ['tagEdits'],
  },
  rules: {
    tableName: 'preferences',
    condition: "kind IN ('allergy', 'diet')",
    columns: ['id', 'kind', 'subject', 'confidence', 'source', 'active', 'createdAt', 'member', 'endsOn'],
    booleanColumns: ['active'],
  },
  tastes: {
    tableName: 'preferences',
    condition: "kind IN ('like', 'dislike')",
    columns: ['id', 'kind', 'subject', 'confidence', 'source', 'active', 'createdAt'],
    booleanColumns: ['active'],
  },
  chats: {
    tableName: 'chats',
    condition: HAS_NO_DELETED_RECIPE,
    columns: ['id', 'recipeId', 'variantId', 'register', 'effort', 'inputText', 'updatedAt'],
  },
  chatMessages: {
    tableName: 'chatMessages',
    condition: `chatId NOT IN (${DELETED_CHAT_IDS})`,
    columns: ['id', 'chatId', 'role', 'text', 'details', 'createdAt'],
    jsonColumns: ['details'],
  },
  chatChanges: {
    tableName: 'chatChanges',
    condition: `messageId NOT IN (SELECT id FROM chatMessages WHERE chatId IN (${DELETED_CHAT_IDS}))`,
    columns: ['id', 'messageId', 'text', 'status'],
  },
  cookLog: {
    tableName: 'cookLog',
    condition: HAS_NO_DELETED_RECIPE,
    columns: ['id', 'recipeId', 'variantId', 'date'],
  },
  planEntries: {
    tableName: 'planEntries',
    condition: HAS_NO_DELETED_RECIPE,
    columns: ['id', 'date', 'recipeId', 'servings', 'suggestionTitle'],
  },
  shoppingLines: {
    tableName: 'shoppingLines',
    condition: HAS_NO_DELETED_RECIPE,
    columns: ['id', 'recipeId', 'planEntryId', 'text', 'servings', 'baseServings', 'isChecked'],
    booleanColumns: ['isChecked'],
  },
}
