import { findTasteSignals } from '../taste/findTasteSignals'

/** @import { ChatChange, ChatMessage } from './types' */

/**
 * Finds what a question says about the household's taste. If its reply `hasChanges`, only opinions count: a request
 * such as "leave out the onion" has become a change, which the cook may still remove.
 * @param {ChatMessage} question
 */
export function findQuestionSignals({ text, isTyped }, hasChanges) {
  return isTyped ? findTasteSignals(text).filter(signal => !hasChanges || signal.isOpinion) : []
}

/**
 * Finds what the changes in a saved variant say about the household's taste. A subject counts once.
 * @param {ChatChange[]} changes
 * @param {ChatMessage[]} messages The whole chat.
 */
export function findChangeSignals(changes, messages) {
  const userMessages = messages.filter(message => message.isTyped).map(message => message.text)
  const signals = changes.flatMap(({ text }) => findTasteSignals(text, { source: 'agreed_change', userMessages }))
  return [...new Map(signals.map(signal => [signal.subject, signal])).values()]
}
