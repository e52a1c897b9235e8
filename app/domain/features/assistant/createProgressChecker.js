import { listKnownTitles } from './checkProposals'
import { findProseViolations } from './findReplyViolations'

/** A period after a digit may be a decimal point, so there a sentence ends only once a space follows. */
const FINISHED_SENTENCES = /^[^]*(?:\n|[.!?…][*"”’)]*(?=\s)|\D[.!?…][*"”’)]*$)/

const STAGE_DETAILS = {
  ingredients: 'Listing the ingredients',
  steps: 'Writing the steps',
  substitutions: 'Finding substitutes',
  ideas: 'Coming up with ideas',
  changes: 'Noting the changes',
  plan: 'Filling in the days',
}
const RETRY_DETAIL = 'Rewriting it to keep to your rules and style'

/**
 * @typedef {object} ReplyProgress
 * @property {string} text The sentences of the reply that are finished and have passed the checks.
 * @property {string | null} detail What the model is doing.
 */

/** Otherwise the markers of an unfinished bold span would show as asterisks. */
function closeBoldSpan(text) {
  const trimmedText = text.trim().replace(/\*+$/, '')
  return trimmedText.split('**').length % 2 === 0 ? `${trimmedText}**` : trimmedText
}

/**
 * Returns a function that takes a stream's `{ stage, text }` so far, and calls `onProgress` when there is more to show.
 * @param {(progress: ReplyProgress) => void} onProgress
 */
export function createProgressChecker({ task, rules, violations, context }, onProgress) {
  const titles = listKnownTitles(context)
  const defaultDetail = violations.length > 0 ? RETRY_DETAIL : null
  let checkedText = ''
  let progress = { text: '', detail: defaultDetail }
  onProgress(progress)

  function selectVisibleText(streamedText) {
    const [finishedText = ''] = FINISHED_SENTENCES.exec(streamedText) ?? []
    if (task !== 'chat' || finishedText.length <= checkedText.length) return progress.text
    checkedText = finishedText
    const hasViolation = Object.values(findProseViolations([finishedText], titles, rules)).flat().length > 0
    return hasViolation ? progress.text : closeBoldSpan(finishedText)
  }

  return function checkProgress({ stage, text: streamedText }) {
    const text = selectVisibleText(streamedText)
    const detail = STAGE_DETAILS[stage] ?? defaultDetail
    if (text === progress.text && detail === progress.detail) return
    progress = { text, detail }
    onProgress(progress)
  }
}
