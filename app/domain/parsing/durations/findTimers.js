import { getTerm, getTermsBefore, skipTerm } from '../../text/tokenQueries'
import { createWordSet } from '../../text/wordLists'
import { canStartNumber } from '../quantities/readNumber'
import { findTimerLabel } from './findTimerLabel'
import { readDuration } from './readDuration'
import { NON_TIMER_FOLLOWERS, SECONDS_BY_UNIT, STORAGE_TERMS } from './timerWords'

const MIN_STORAGE_SECONDS = 24 * 3600
const MIN_HOLDING_SECONDS = 3600
const LEAD_IN_TERMS = createWordSet('about approximately around at least roughly')

/** Whether a duration says how long food keeps ("keeps 3 days") or may wait ("or up to 8 hours"). */
function isStorageAdvice({ max }, termsBefore) {
  if (max < MIN_HOLDING_SECONDS) return false
  if (termsBefore[0] === 'within' || termsBefore.includes('keeps')) return true
  const isLimit = termsBefore.slice(0, 2).includes('up')
  const mentionsStorage = termsBefore.some(term => STORAGE_TERMS.has(term))
  if (max >= MIN_STORAGE_SECONDS) return isLimit || mentionsStorage
  const isSecondBound = termsBefore.slice(2, 4).includes('or') || termsBefore.includes('least')
  return isLimit && (mentionsStorage || isSecondBound)
}

/** Whether a duration places the step in time: "2 hours ahead", "the last 5 minutes", "30 minutes before serving, ...". */
function isScheduleAdvice(tokens, { endIndex }, termsBefore) {
  if (termsBefore[0] === 'last' && termsBefore[1] === 'the') return true
  const nextTerm = getTerm(tokens, skipTerm(tokens, skipTerm(tokens, endIndex, 'in'), '-'))
  if (nextTerm === 'before' || nextTerm === 'prior') return termsBefore.every(term => LEAD_IN_TERMS.has(term))
  return NON_TIMER_FOLLOWERS.has(nextTerm)
}

function createTimer({ min, max }, label) {
  const roundSeconds = seconds => Math.max(1, Math.round(seconds))
  return {
    seconds: roundSeconds(max),
    minSeconds: min < max ? roundSeconds(min) : null,
    label,
  }
}

/**
 * Finds the timers of a step. A range runs to its upper bound.
 * @returns {import('../../recipe/types').Step['timers']}
 */
export function findTimers(tokens) {
  const timers = []
  const lastUnitIndex = tokens.findLastIndex(token => SECONDS_BY_UNIT.has(token.lemma))
  for (let index = 0; index < lastUnitIndex; index++) {
    if (!canStartNumber(tokens[index]) && tokens[index].normalized !== 'another') continue
    const duration = readDuration(tokens, index)
    if (!duration) continue
    const termsBefore = getTermsBefore(tokens, index)
    if (!isStorageAdvice(duration, termsBefore) && !isScheduleAdvice(tokens, duration, termsBefore)) {
      timers.push(createTimer(duration, findTimerLabel(tokens, index)))
    }
    index = duration.endIndex - 1
  }
  return timers
}
