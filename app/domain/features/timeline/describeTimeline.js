import { formatDuration } from '../../parsing/durations/durations'
import { formatSegment } from '../../recipe/formatDisplayLine'
import { analyzeDish } from './analyzeDish'
import { formatOvenSetting } from './ovenUse'
import { isHandsOn, sumMinutes } from './phases'
import { compareHolding } from './scheduleDishes'

/** @import { Timeline, TimelineEntry } from './types' */

/** A smaller move for the cook's sake changes nothing that a cook would notice. */
const MIN_REPORTED_MINUTES = 10
const MAX_WARM_HOLD_MINUTES = 90

function getHoldingAdvice({ chain, holdMinutes }) {
  const { holding } = analyzeDish(chain.dish)
  if (holding === 'storable') return ''
  if (holding === 'cold') return ': keep it cool'
  if (holdMinutes > MAX_WARM_HOLD_MINUTES) return ': chill it, then reheat it'
  return holding === 'reheatable' ? ': keep it on a low heat' : ': cover it and keep it warm'
}

function describeOvenConflict({ chain, ovenSetting, reservation }) {
  const describeNeed = setting =>
    setting.type === 'broil' ? 'the broiler' : (formatOvenSetting(setting, chain.dish.units) ?? 'a moderate oven')
  const reason = compareHolding(chain.dish, reservation.chain.dish) > 0 ? ', because it keeps better' : ''
  const needs = `It needs ${describeNeed(ovenSetting)}, not ${describeNeed(reservation.ovenSetting)}.`
  return `${chain.name} goes in the oven before ${reservation.chain.name}${reason}. ${needs}`
}

function describeCause(move) {
  const { chain, cause, minutes, reservation } = move
  if (cause === 'oven') return describeOvenConflict(move)
  if (cause === 'night') return `${chain.name} starts the evening before, so that you aren't up in the night.`
  const change = minutes > 0 ? `starts ${formatDuration(minutes)} earlier` : 'is finished earlier'
  if (cause === 'cook') return `${chain.name} ${change}, to leave your hands free for ${reservation.chain.name}.`
  return `${chain.name} ${change} than the recipe says, because the steps take longer than that.`
}

function describeMove(move) {
  if (move.holdMinutes < MIN_REPORTED_MINUTES || move.chain.leadTimeMinutes > 0) return describeCause(move)
  return `${describeCause(move)} It's ready ${formatDuration(move.holdMinutes)} early${getHoldingAdvice(move)}.`
}

function joinTitles(dishes) {
  const titles = dishes.map(dish => dish.parsedRecipe.title)
  return [titles.slice(0, -1).join(', '), titles.at(-1)].filter(Boolean).join(' and ')
}

function describeSharedOven({ dishes, setting, isCompromise }) {
  const settingText = setting.type === 'stated' ? ` at ${formatOvenSetting(setting, dishes[0].units)}` : ''
  const advice = isCompromise ? ' Their temperatures differ a little, so check that each is done.' : ''
  return `${joinTitles(dishes)} share the oven${settingText}.${advice}`
}

export function canMakeAhead(dish) {
  return ['reheatable', 'storable'].includes(analyzeDish(dish).holding)
}

/**
 * Says what was moved and why, what shares an oven, and what can be made the day before.
 * @param {Timeline} timeline
 * @returns {{ type: 'thaw' | 'move' | 'oven' | 'makeAhead', text: string }[]}
 */
export function listTimelineNotes({ dishes, moves, sharedOvens }) {
  const reportedMoves = moves.filter(
    ({ cause, chain, minutes }) =>
      cause === 'oven' || minutes >= (chain.leadTimeMinutes > 0 ? 1 : MIN_REPORTED_MINUTES),
  )
  const aheadDishes = dishes.length > 1 ? dishes.filter(canMakeAhead) : []
  const aheadNote = { type: 'makeAhead', text: `${joinTitles(aheadDishes)} can be made the day before.` }
  const describeThaw = dish =>
    `Thaw anything frozen for ${dish.parsedRecipe.title} first. That time isn't counted here.`
  return [
    ...dishes.filter(dish => analyzeDish(dish).needsThawing).map(dish => ({ type: 'thaw', text: describeThaw(dish) })),
    ...reportedMoves.map(move => ({ type: 'move', text: describeMove(move) })),
    ...sharedOvens.map(share => ({ type: 'oven', text: describeSharedOven(share) })),
    ...(aheadDishes.length > 0 ? [aheadNote] : []),
  ]
}

/** Returns the instruction of an entry that has an `ovenChange`. */
export function describeOvenChange({ dish, ovenChange: { setting, previousSetting } }) {
  if (setting.type === 'broil') return 'Turn on the broiler.'
  if (setting.type === 'unstated') return "Heat the oven. The recipe doesn't say how hot."
  const settingText = formatOvenSetting(setting, dish.units)
  if (!previousSetting) return `Heat the oven to ${settingText}.`
  return `Turn the oven ${setting.celsius > previousSetting.celsius ? 'up' : 'down'} to ${settingText}.`
}

/**
 * Returns "5 min hands-on · 40 min in the oven at 200°C".
 * @param {TimelineEntry} entry
 */
export function describeEntry({ dish, phases, ovenChange, ovenIndex }, ovenCount) {
  if (ovenChange) return ovenCount > 1 ? `Oven ${ovenIndex + 1}` : ''
  const ovenPhases = phases.filter(phase => phase.type === 'oven')
  const settingTexts = new Set(ovenPhases.flatMap(phase => formatOvenSetting(phase.ovenSetting, dish.units) ?? []))
  const ovenName = ovenCount > 1 ? `oven ${ovenIndex + 1}` : 'the oven'
  return [
    [phases.filter(isHandsOn), 'hands-on'],
    [ovenPhases, settingTexts.size > 0 ? `in ${ovenName} at ${[...settingTexts].join(', then ')}` : `in ${ovenName}`],
    [phases.filter(phase => phase.type === 'unattended'), 'cooking'],
    [phases.filter(phase => phase.type === 'rest'), 'waiting'],
  ]
    .filter(([group]) => sumMinutes(group) > 0)
    .map(([group, label]) => `${formatDuration(sumMinutes(group))} ${label}`)
    .join(' · ')
}

/** Returns the instruction of a TimelineEntry, with the amounts of `displayRecipe`. */
export function getEntryText(entry, displayRecipe) {
  if (!entry.cookStep) return describeOvenChange(entry)
  const { partIndex, lineIndex } = entry.cookStep
  return displayRecipe.parts[partIndex].steps[lineIndex].segments.map(formatSegment).join('')
}
