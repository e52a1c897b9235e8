import { groupByKeys } from '../../../lib/collections'
import { findTimers } from '../../parsing/durations/findTimers'
import { getTerm, hasLemma } from '../../text/tokenQueries'
import {
  ADVICE_WORDS,
  ATTENTION_WORDS,
  ESTIMATES_BY_VERB,
  MANUAL_LABELS,
  NEUTRAL_LABELS,
  NON_INSTRUCTION_PREFIXES,
  NOTE_OPENERS,
  OPTION_OPENERS,
  REST_LABELS,
  SEQUENCE_WORDS,
  SERVING_OPENERS,
  STORAGE_VERBS,
  STOVETOP_WORDS,
  SUBORDINATE_OPENERS,
  UNATTENDED_LABELS,
} from './activityWords'
import { createPhaseResolver } from './createPhaseResolver'
import {
  BROIL_SETTING,
  entersOven,
  getInitialOvenSetting,
  hasBakingInstruction,
  leavesOven,
  preheatsOven,
  readOvenSetting,
  usesBroiler,
  usesOtherAppliance,
} from './ovenUse'
import { findLongest } from './phases'

/**
 * @import { Phase } from './types'
 * @typedef {{ setting: import('./types').OvenSetting | null, isLoaded: boolean }} OvenState
 */

const MIN_UNATTENDED_MINUTES = 4
const MAX_ATTENDED_MINUTES = 10
const MAX_MANUAL_MINUTES = 30
const OVERNIGHT_PHASE = { type: 'rest', minutes: 8 * 60, isEstimate: true }
const BAKING_PHASE = { type: 'oven', minutes: 25, isEstimate: true }
const BROILING_PHASE = { type: 'oven', minutes: 4, isEstimate: true }
const HEATING_PHASE = { type: 'unattended', minutes: 5, isEstimate: true }
const MAX_LABEL_TOKEN_COUNT = 7

/** Returns the tokens after a label such as "For the sauce:". */
export function skipLabel(tokens) {
  return tokens.slice(tokens.slice(0, MAX_LABEL_TOKEN_COUNT).findIndex(token => token.text === ':') + 1)
}

function hasTerm({ tokens }, term) {
  return tokens.some(token => token.normalized === term)
}

function hasTermPair({ tokens }, firstTerms, secondTerm) {
  return tokens.some((token, index) => token.lemma === secondTerm && firstTerms.includes(getTerm(tokens, index - 1)))
}

/** Whether the whole step is a note, or a heading such as "For the dressing". */
function isRemark({ isLabel, tokens }) {
  const opener = getTerm(tokens, 0)
  const isMakeAheadOption = opener === 'make' && tokens.slice(1, 3).some(token => token.normalized === 'ahead')
  return (
    isLabel ||
    isMakeAheadOption ||
    NOTE_OPENERS.has(opener) ||
    (opener === 'for' && tokens.length < MAX_LABEL_TOKEN_COUNT)
  )
}

function isAdvice(sentence) {
  const { step, tokens } = sentence
  const opener = getTerm(tokens, tokens[0].normalized === '(' ? 1 : 0)
  if (isRemark(step) || NOTE_OPENERS.has(opener) || OPTION_OPENERS.has(opener)) return true
  if (tokens.some(token => ADVICE_WORDS.has(token.normalized))) return true
  if (opener === 'to') return STORAGE_VERBS.has(getTerm(tokens, 1))
  if (opener === 'you' && getTerm(tokens, 1) === 'can') return true
  return (
    hasTerm(sentence, 'can') && ['advance', 'ahead', 'also', 'kept', 'overnight'].some(term => hasTerm(sentence, term))
  )
}

/** Leaves out the timers that are alternatives to another, or intervals within it. */
function selectConsecutiveTimers(sentence, timers) {
  const hasDistinctLabels = new Set(timers.map(timer => timer.label)).size === timers.length
  const isSequence = hasDistinctLabels || hasLemma(sentence.tokens, SEQUENCE_WORDS)
  return isSequence && !hasTerm(sentence, 'every') && !hasTerm(sentence, 'total') ? timers : [findLongest(timers)]
}

function getTimerType(sentence, { label, minutes }, oven) {
  if (REST_LABELS.has(label)) return 'rest'
  if (label === 'broil' || (NEUTRAL_LABELS.has(label) && oven.isLoaded)) return 'oven'
  if (label === 'preheat' && oven.setting && preheatsOven(sentence)) return 'oven'
  if (label === 'bake' && leavesOven(sentence)) return 'rest'
  const isManual = MANUAL_LABELS.has(label) || hasLemma(sentence.tokens, ATTENTION_WORDS)
  if (isManual) return minutes <= MAX_MANUAL_MINUTES ? 'attended' : 'unattended'
  const isLeftAlone = UNATTENDED_LABELS.has(label) || ['boil', 'boiling', 'cover'].some(term => hasTerm(sentence, term))
  return minutes > MAX_ATTENDED_MINUTES || (isLeftAlone && minutes >= MIN_UNATTENDED_MINUTES)
    ? 'unattended'
    : 'attended'
}

/** A range counts at its upper bound, so that the dish is not late, except for a rest: "chill for 2 to 24 hours". */
function readTimedPhases(sentence, stepTimers, oven) {
  const sideCount = hasTermPair(sentence, ['per', 'each', 'a'], 'side') ? 2 : 1
  const timers = stepTimers.map(({ label, seconds, minSeconds }) => {
    const isRest = REST_LABELS.has(label.toLowerCase())
    const totalSeconds = isRest ? (minSeconds ?? seconds) : seconds * (stepTimers.length === 1 ? sideCount : 1)
    return { label: label.toLowerCase(), minutes: Math.ceil(totalSeconds / 60) }
  })
  return selectConsecutiveTimers(sentence, timers).map(timer => ({
    type: getTimerType(sentence, timer, oven),
    minutes: timer.minutes,
    isEstimate: false,
  }))
}

/** Skips a label such as "To bake:", and an opening clause about an earlier step. */
function getMainClause(sentence) {
  const tokens = skipLabel(sentence.tokens)
  const commaIndex = SUBORDINATE_OPENERS.has(getTerm(tokens, 0)) ? tokens.findIndex(token => token.text === ',') : -1
  return { ...sentence, tokens: tokens.slice(commaIndex + 1) }
}

function estimatePhase(sentence, oven) {
  if (hasTerm(sentence, 'overnight') && !hasTermPair(sentence, ['or', 'to'], 'overnight')) return OVERNIGHT_PHASE
  // "Refrigerate until ready to serve" takes whatever time is left.
  if (['ready', 'needed', 'serving'].some(term => hasTermPair(sentence, ['until'], term))) return undefined
  const { tokens } = sentence
  if (oven.isLoaded && hasBakingInstruction(sentence)) return BAKING_PHASE
  if (hasTerm(sentence, 'broil') || (usesBroiler(sentence) && hasTerm(sentence, 'until'))) return BROILING_PHASE
  const estimates = tokens.flatMap(({ normalized }, index) => {
    const previousTerm = getTerm(tokens, index - 1)
    if (normalized === 'boil' && ['a', 'the', 'to'].includes(previousTerm)) return HEATING_PHASE
    return NON_INSTRUCTION_PREFIXES.has(previousTerm) ? [] : (ESTIMATES_BY_VERB.get(normalized) ?? [])
  })
  const phase = findLongest(estimates)
  if (!oven.isLoaded || phase?.type === 'rest') return phase
  return entersOven(sentence) ? { ...BAKING_PHASE, isFallback: !hasTerm(sentence, 'until') } : undefined
}

/** @returns {OvenState} The state during `sentence`. */
function getOvenState(sentence, previousState) {
  const setting = previousState.setting && (readOvenSetting(sentence) ?? previousState.setting)
  if (usesBroiler(sentence)) return { setting, isLoaded: true }
  if (!setting || usesOtherAppliance(sentence)) return { setting, isLoaded: false }
  const staysLoaded = previousState.isLoaded && !leavesOven(sentence) && !hasLemma(sentence.tokens, STOVETOP_WORDS)
  return { setting, isLoaded: staysLoaded || entersOven(sentence) || hasBakingInstruction(sentence) }
}

/** Pairs each sentence of one step with its share of the step's timers, and leaves out advice. */
function listInstructions(step, sentences) {
  const remainingTimers = [...step.timers]
  return sentences
    .map(sentence => {
      const timerCount = remainingTimers.length > 0 ? findTimers(sentence.tokens).length : 0
      // "After 3 hours, ..." repeats the wait of an earlier step.
      const repeatsWait = getTerm(sentence.tokens, 0) === 'after' && sentence.tokens[1]?.type === 'number'
      return { sentence, timers: remainingTimers.splice(0, timerCount).slice(repeatsWait ? 1 : 0) }
    })
    .filter(({ sentence, timers }) => timers.length > 0 || !SERVING_OPENERS.has(sentence.tokens[0].normalized))
    .filter(({ sentence }) => !isAdvice(sentence))
}

/** Returns the step's DraftPhases, and the OvenState after it. */
function readStepPhases(step, sentences, initialOven) {
  let oven = initialOven
  const phases = []
  listInstructions(step, sentences).forEach(({ sentence, timers }, index, instructions) => {
    oven = getOvenState(sentence, oven)
    // In "Bake until golden. This takes 20 minutes", the next sentence has the time.
    const isEstimated = timers.length === 0 && !(instructions[index + 1]?.timers.length > 0)
    const cookingPhases = isEstimated
      ? [estimatePhase(getMainClause(sentence), oven) ?? []].flat()
      : readTimedPhases(sentence, timers, oven)
    const referenceCount = sentence.phrases.filter(phrase => phrase.role === 'reference').length
    const actionCount = referenceCount + (cookingPhases[0]?.type === 'attended' ? 0 : 1)
    if (phases.at(-1)?.type === 'prep') phases.at(-1).actionCount += actionCount
    else if (actionCount > 0) phases.push({ type: 'prep', actionCount })
    const isBroiled = usesBroiler(sentence) && !hasBakingInstruction(sentence)
    const ovenSetting = isBroiled ? BROIL_SETTING : (oven.setting ?? BROIL_SETTING)
    phases.push(...cookingPhases.map(phase => ({ ...phase, ...(phase.type === 'oven' && { ovenSetting }) })))
  })
  // The next step can have the time for "Put it in the oven", but does not continue a bake that had its own.
  return { phases, oven: { ...oven, isLoaded: oven.isLoaded && !phases.some(phase => phase.type === 'oven') } }
}

/**
 * Reads what each step of a recipe occupies, and for how long.
 * @param {import('../../recipe/types').ParsedRecipe} recipe
 * @returns {Map<import('../../recipe/types').Step, Phase[]>} Without the steps that have no sentence.
 */
export function readPhases(recipe) {
  let oven = { setting: getInitialOvenSetting(recipe.sentences), isLoaded: false }
  const entries = [...groupByKeys(recipe.sentences, sentence => [sentence.step])].map(([step, sentences]) => {
    const result = readStepPhases(step, sentences, oven)
    oven = result.oven
    return [step, result.phases]
  })
  const resolvePhase = createPhaseResolver(
    recipe,
    entries.flatMap(([, phases]) => phases),
    oven.setting,
  )
  return new Map(entries.map(([step, phases]) => [step, phases.flatMap(resolvePhase)]))
}
