import { MAX_MESSAGE_LENGTH } from '../assistant/limits'
import { listRecipeLines } from '../assistant/listRecipeLines'

/** @import { ChatChange, ChatMessage } from './types' */

/** Returns a reply with its cards as plain text. */
export function formatReply(message, changes, includesRecipeLines = true) {
  const { id, text, recipe, ideas, savedRecipes, labelChecks, safetyNotes } = message
  const lines = [
    text,
    ...savedRecipes.map(({ title }) => `Saved recipe: ${title}`),
    ...ideas.map((idea, index) => `Idea ${index + 1}: ${idea.title}. ${idea.description}`),
    ...changes.filter(change => change.messageId === id).map(change => `Change (${change.status}): ${change.text}`),
    ...(recipe ? [`Recipe: ${recipe.title}, serves ${recipe.servings}`] : []),
    ...(recipe && includesRecipeLines ? listRecipeLines(recipe) : []),
    ...labelChecks,
    ...safetyNotes,
  ]
  return lines.join('\n').slice(0, MAX_MESSAGE_LENGTH)
}

/**
 * Returns `messages` as a request's context. A reply's cards join its text, so that the model can resolve "the second
 * one" or "make it spicier". Only the latest recipe is given in full.
 * @param {ChatMessage[]} messages
 * @param {ChatChange[]} changes
 */
export function buildChatHistory(messages, changes) {
  const latestRecipeMessage = messages.findLast(message => message.recipe)
  return messages.map(message => ({
    role: message.role,
    text: message.role === 'user' ? message.text : formatReply(message, changes, message === latestRecipeMessage),
  }))
}
