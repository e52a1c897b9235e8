import { findTasteSignals } from '../taste/findTasteSignals'

/** @import { ChatChange, ChatMessage } from './types' */

/**
 * Finds what one turn of a chat says about the household's taste. A subject counts once, although "no onions, please"
 * is both a message and the change that the assistant records for it.
 * @param {ChatMessage[]} messages The whole chat.
 * @param {{ question?: ChatMessage, agreedChanges: Pick<ChatChange, 'text'>[] }} turn
 */
export function findTurnSignals(messages, { question, agreedChanges }) {
  const userMessages = messages.filter(message => message.isTyped).map(message => message.text)
  const signals = [
    ...agreedChanges.flatMap(({ text }) => findTasteSignals(text, { source: 'agreed_change', userMessages })),
    ...(question?.isTyped ? findTasteSignals(question.text) : []),
  ]
  return [...new Map(signals.map(signal => [signal.subject, signal])).values()]
}
