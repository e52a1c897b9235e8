import { formatDuration } from '../../parsing/durations/durations'
import { findTimers } from '../../parsing/durations/findTimers'
import { parseIngredient } from '../../parsing/ingredients/parseIngredient'
import { findTemperatures } from '../../parsing/steps/findTemperatures'
import { tokenizeText } from '../../text/tokenizeText'
import { diffLineWords } from './diffLineWords'

/** @import { ComparisonRow } from './compareRecipes' */

const MAX_QUOTED_WORD_COUNT = 4

export function formatReplacement(before, after) {
  return `${before} → ${after}`
}

function quoteStart(text) {
  const words = text.replace(/^[\s.,;]+|[\s.,;]+$/g, '').split(' ')
  return `“${words.slice(0, MAX_QUOTED_WORD_COUNT).join(' ')}${words.length > MAX_QUOTED_WORD_COUNT ? '…' : ''}”`
}

/** Describes an edit of one run of words, or returns null if there are several. */
function describeWordEdit({ before, after }) {
  const [removedTexts, addedTexts] = Object.values(diffLineWords(before, after)).map(segments =>
    segments
      .filter(({ text, isChanged }) => isChanged && /[\p{L}\p{N}]/u.test(text))
      .map(({ text }) => quoteStart(text)),
  )
  if (Math.max(removedTexts.length, addedTexts.length) !== 1) return null
  if (removedTexts.length === 0) return `added ${addedTexts[0]}`
  return addedTexts.length === 0 ? `removed ${removedTexts[0]}` : formatReplacement(removedTexts[0], addedTexts[0])
}

/** Pairs items by index and keeps the pairs whose `getValue` differs. Lists of unequal length have no pairs. */
function listChangedPairs(beforeItems, afterItems, getValue) {
  if (beforeItems.length !== afterItems.length) return []
  const pairs = beforeItems.map((item, index) => [item, afterItems[index]])
  return pairs.filter(([before, after]) => getValue(before) !== getValue(after))
}

function listAmountTexts({ text, tokens, amounts }) {
  return amounts.map(({ measure, item }) => {
    const countUnit = item?.unit ? ` ${tokens[item.unitIndex].text}` : ''
    return `${text.slice(measure.start, measure.end)}${countUnit}`.trim()
  })
}

/**
 * @param {ComparisonRow} row
 * @returns {string[]}
 */
export function describeIngredientChange(row) {
  const [before, after] = [row.before, row.after].map(text => text && parseIngredient(text))
  if (!before) return [`added ${after.name || after.text}`]
  if (!after) return [`removed ${before.name || before.text}`]

  const [amounts] = listChangedPairs(listAmountTexts(before), listAmountTexts(after), text => text)
  const [beforeName, afterName] = [before, after].map(({ name }) =>
    tokenizeText(name)
      .map(token => token.lemma)
      .join(),
  )
  if (beforeName !== afterName) {
    const texts = [before, after].map(({ name }, index) => (amounts ? `${amounts[index]} ${name}` : name))
    return [formatReplacement(...texts)]
  }
  if (amounts) return [`${after.name} ${formatReplacement(...amounts)}`]
  return [`${after.name}: ${describeWordEdit(row) ?? 'reworded'}`]
}

function describeTimerChange([before, after]) {
  const seconds = Math.abs(after.seconds - before.seconds)
  const duration = seconds % 60 === 0 ? formatDuration(seconds / 60) : `${seconds} sec`
  return `${after.label.toLowerCase()} ${duration} ${after.seconds > before.seconds ? 'longer' : 'less'}`
}

function readStepFigures(text) {
  const tokens = tokenizeText(text)
  const temperatures = findTemperatures(tokens, null).map(({ start, end, isOven }) => {
    return { text: text.slice(start, end), isOven }
  })
  return { timers: findTimers(tokens), temperatures }
}

/**
 * @param {ComparisonRow} row
 * @returns {string[]} The changed temperature and times, or failing that the changed words.
 */
export function describeStepChange(row) {
  if (row.type !== 'changed') return [`${row.type} step ${quoteStart(row.after ?? row.before)}`]

  const [before, after] = [row.before, row.after].map(readStepFigures)
  // A second temperature is usually the first one in the other scale.
  const temperaturePairs = listChangedPairs(before.temperatures, after.temperatures, ({ text }) => text).slice(0, 1)
  const phrases = [
    ...temperaturePairs.map(
      ([first, second]) => (second.isOven ? 'oven ' : '') + formatReplacement(first.text, second.text),
    ),
    ...listChangedPairs(before.timers, after.timers, timer => timer.seconds).map(describeTimerChange),
  ]
  return phrases.length > 0 ? phrases : [describeWordEdit(row) ?? `reworded ${quoteStart(row.after)}`]
}
