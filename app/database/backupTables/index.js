// index.test.js fails until a new table or column is either in a section or listed as excluded.
import { CHAT_TABLES } from './chats'
import { COLLECTION_TABLES } from './collections'
import { COOK_LOG_TABLES } from './cookLog'
import { KITCHEN_TABLES } from './kitchens'
import { MEAL_TABLES } from './meals'
import { PREFERENCE_TABLES } from './preferences'
import { RECIPE_TABLES } from './recipes'

/**
 * Where each section of a backup is stored. `condition` selects its rows, without those of a deleted recipe.
 * `excludedColumns` are computed again by a restore, or refer to something that no backup holds.
 * @type {Record<string, { tableName: string, condition: string, columns: string[], jsonColumns?: string[],
 *   booleanColumns?: string[], excludedColumns?: string[] }>}
 */
export const SECTION_TABLES = {
  ...RECIPE_TABLES,
  ...COLLECTION_TABLES,
  ...PREFERENCE_TABLES,
  ...KITCHEN_TABLES,
  ...CHAT_TABLES,
  ...COOK_LOG_TABLES,
  ...MEAL_TABLES,
}
