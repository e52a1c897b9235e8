import { tokenizeText } from '../../text/tokenizeText'
import { addChangeDetails, checkChange } from '../assistant/checkProposals'

/** @import { ChatChange } from './types' */

const OPEN_STATUSES = ['suggested', 'pending']

function getChangeKey(text) {
  return tokenizeText(text.replace(/[.!]\s*$/, ''))
    .map(token => token.normalized)
    .join(' ')
}

/**
 * Works out what a reply does to a chat's `changes`. A change that is already suggested or pending is not listed again.
 * An agreed change that breaks one of `rules` stays a suggestion, so that it shows with its warning.
 * @param {ChatChange[]} changes
 * @returns {{ newChanges: Pick<ChatChange, 'text' | 'status'>[], acceptedSuggestions: ChatChange[] }}
 */
export function mergeReplyChanges(changes, { suggestedChanges, agreedChanges, changeDetails }, rules) {
  const isUsable = text => checkChange(addChangeDetails({ text }, changeDetails), rules).isUsable
  const openChanges = changes.filter(change => OPEN_STATUSES.includes(change.status))
  const openChangesByKey = new Map(openChanges.map(change => [getChangeKey(change.text), change]))
  const replyChanges = [
    ...suggestedChanges.map(text => ({ text, status: 'suggested' })),
    ...agreedChanges.map(text => ({ text, status: isUsable(text) ? 'pending' : 'suggested' })),
  ]

  const result = { newChanges: [], acceptedSuggestions: [] }
  for (const [key, change] of new Map(replyChanges.map(change => [getChangeKey(change.text), change]))) {
    const openChange = openChangesByKey.get(key)
    if (!openChange) result.newChanges.push(change)
    else if (openChange.status === 'suggested' && change.status === 'pending')
      result.acceptedSuggestions.push(openChange)
  }
  return result
}
