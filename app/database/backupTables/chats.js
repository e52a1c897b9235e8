import { DELETED_RECIPE_IDS, HAS_NO_DELETED_RECIPE } from './conditions'

const DELETED_CHAT_IDS = `SELECT id FROM chats WHERE recipeId IN (${DELETED_RECIPE_IDS})`

export const CHAT_TABLES = {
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
}
