// Times here are minutes after the serve time, so none is positive.
import { PREHEAT_MINUTES } from '../../recipe/recipeTime'
import { canShareOven } from './ovenUse'

/** @import { OvenSetting, Reservation } from './types' */

/** An oven that is empty for longer is taken to be off. */
const MAX_IDLE_MINUTES = 45

/** Moves `time` to the start of the work that it would interrupt, but not before `earliestTime`. */
function avoidInterruption(time, earliestTime, cookReservations) {
  const interrupted = cookReservations.find(({ start, end }) => start < time && time <= end)
  if (!interrupted) return time
  const isSameRun = ({ task, end }) => task === interrupted.task && end === interrupted.start
  const start = Math.max(interrupted.start, Math.min(time, earliestTime))
  const continuesRun = start === interrupted.start && cookReservations.some(isSameRun)
  return continuesRun ? avoidInterruption(start, earliestTime, cookReservations) : start
}

/**
 * Lists when one oven is switched on or changed, and which dishes are in it together.
 * @param {Reservation[]} ovenReservations
 * @param {Reservation[]} cookReservations
 * @returns {{ changes: { start: number, reservation: Reservation, previousSetting: OvenSetting | null }[],
 *   shares: import('./types').Timeline['sharedOvens'] }}
 */
export function planOven(ovenReservations, cookReservations) {
  const reservations = [...ovenReservations].sort((first, second) => first.start - second.start)
  const changes = []
  const shares = []
  let setting = null
  reservations.forEach((reservation, index) => {
    const { start, chain, ovenSetting } = reservation
    const earlierReservations = reservations.slice(0, index)
    const emptyAt = Math.max(...earlierReservations.map(({ end }) => end))
    if (start - emptyAt > MAX_IDLE_MINUTES) setting = null

    const isShared = emptyAt > start
    const isSuitable = isShared ? canShareOven(setting, ovenSetting) : setting?.celsius === ovenSetting.celsius
    // Within one bake, the step's own text changes the temperature.
    const continuesBake = earlierReservations.some(
      other => other.chain === chain && start - other.end < PREHEAT_MINUTES,
    )
    if (!isSuitable && !continuesBake) {
      const changeAt = isShared ? start - PREHEAT_MINUTES : Math.max(emptyAt, start - PREHEAT_MINUTES)
      changes.push({
        start: avoidInterruption(changeAt, emptyAt, cookReservations),
        reservation,
        previousSetting: setting,
      })
    }
    if (!isSuitable) setting = ovenSetting

    const occupants = [...earlierReservations.filter(({ end }) => end > start), reservation]
    const isCompromise = occupants.some(occupant => occupant.ovenSetting.celsius !== setting.celsius)
    shares.push({ dishes: [...new Set(occupants.map(occupant => occupant.chain.dish))], setting, isCompromise })
  })

  const isSubset = (share, other) => share.dishes.every(dish => other.dishes.includes(dish))
  const isRedundant = (share, index) =>
    shares.some((other, otherIndex) => isSubset(share, other) && (otherIndex < index || !isSubset(other, share)))
  return { changes, shares: shares.filter((share, index) => share.dishes.length > 1 && !isRedundant(share, index)) }
}
