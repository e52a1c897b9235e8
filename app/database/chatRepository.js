import { deleteRow, insertRows } from './rows'

/** @import { ChatChange, ChatMessage, ChatState } from '../domain/features/chat/types' */

/** For the details that version 1.0 did not store. */
const DETAIL_DEFAULTS = { assistant: { savedRecipes: [], changeDetails: [], labelChecks: [], safetyNotes: [] } }

/** @returns {Promise<ChatState | null>} */
export function findChat(database, chatId) {
  return database.getFirst('SELECT * FROM chats WHERE id = ?', [chatId])
}

/** @returns {Promise<ChatState | null>} The last used chat that is not about a recipe. */
export function findLatestAskChat(database) {
  return database.getFirst('SELECT * FROM chats WHERE recipeId IS NULL ORDER BY updatedAt DESC, rowid DESC LIMIT 1')
}

/** Lists the chats that have a message or unsent text, last used first. */
export function listChatSummaries(database) {
  return database.getAll(
    `SELECT * FROM (
       SELECT chats.id, chats.recipeId, chats.updatedAt, chats.rowid AS position, recipes.title AS recipeTitle,
         coalesce(
           (SELECT text FROM chatMessages WHERE chatId = chats.id ORDER BY rowid LIMIT 1), chats.inputText
         ) AS firstText
       FROM chats LEFT JOIN recipes ON recipes.id = chats.recipeId
       WHERE recipes.deletedAt IS NULL
     ) WHERE trim(firstText, char(9, 10, 13, 32)) != '' ORDER BY updatedAt DESC, position DESC`,
  )
}

/** INSERT OR REPLACE would delete the chat's messages through their foreign key. */
export function upsertChat(database, { id, recipeId, variantId, register, effort, inputText, updatedAt }) {
  return database.runStatement(
    `INSERT INTO chats (id, recipeId, variantId, register, effort, inputText, updatedAt) VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET variantId = excluded.variantId, register = excluded.register,
       effort = excluded.effort, inputText = excluded.inputText, updatedAt = excluded.updatedAt`,
    [id, recipeId, variantId, register, effort, inputText, updatedAt],
  )
}

export function deleteChat(database, chatId) {
  return deleteRow(database, 'chats', chatId)
}

/**
 * Orders by insertion, so that a change of the phone's clock cannot put a reply before its question.
 * @returns {Promise<ChatMessage[]>}
 */
export async function listMessages(database, chatId) {
  const rows = await database.getAll(
    `SELECT chatMessages.*, recipes.id AS savedRecipeId FROM chatMessages
     LEFT JOIN variants ON variants.id = chatMessages.details ->> 'draftId'
     LEFT JOIN recipes ON recipes.id = variants.recipeId AND recipes.deletedAt IS NULL
     WHERE chatId = ? ORDER BY chatMessages.rowid`,
    [chatId],
  )
  return rows.map(({ details, ...message }) => ({
    ...DETAIL_DEFAULTS[message.role],
    ...JSON.parse(details),
    ...message,
  }))
}

export function insertMessage(database, { id, chatId, role, text, createdAt, ...details }) {
  return insertRows(database, 'chatMessages', [{ id, chatId, role, text, createdAt, details }])
}

export function updateMessageDetails(database, messageId, details) {
  return database.runStatement('UPDATE chatMessages SET details = json_patch(details, ?) WHERE id = ?', [
    JSON.stringify(details),
    messageId,
  ])
}

export function deleteMessage(database, messageId) {
  return deleteRow(database, 'chatMessages', messageId)
}

/** @returns {Promise<ChatChange[]>} */
export function listChanges(database, chatId) {
  return database.getAll(
    `SELECT chatChanges.* FROM chatChanges JOIN chatMessages ON chatMessages.id = messageId
     WHERE chatId = ? ORDER BY chatChanges.rowid`,
    [chatId],
  )
}

export function insertChanges(database, changes) {
  return insertRows(database, 'chatChanges', changes)
}

export function setChangeStatus(database, changeIds, status) {
  return database.runStatement('UPDATE chatChanges SET status = ? WHERE id IN (SELECT value FROM json_each(?))', [
    status,
    JSON.stringify(changeIds),
  ])
}

export function markChangesApplied(transaction, changeIds) {
  return setChangeStatus(transaction, changeIds, 'applied')
}
