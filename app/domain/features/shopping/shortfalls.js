import { groupItems } from '../../../lib/collections'
import { shiftDate } from '../planner/weeks'
import { isCounted, roundUp, sumSourceLines, sumValues, TOLERANCE, UNSTATED } from './amounts'

/** What was bought and is not needed by its own source serves other sources for this many days. */
export const SURPLUS_DAY_COUNT = 7

/**
 * The lines of one source in one unit.
 * @typedef {object} Balance
 * @property {string} sourceId
 * @property {string | null} date
 * @property {object[]} lines
 * @property {import('./listAmountOptions').AmountOption} amount Their sum.
 * @property {number} remainder How much of `amount` is still to be bought, or for purchases, still unused.
 * @property {Set<string>} batchIds Of the purchases that cover part of a need.
 */

/** @returns {Balance[]} */
export function listBalances(lines) {
  return groupItems(lines, line => `${line.sourceId}/${line.amount.key}`).map(group => {
    const [{ sourceId, date, amount }] = group
    const value = sumSourceLines(group)
    return { sourceId, date, lines: group, amount: { ...amount, value }, remainder: value, batchIds: new Set() }
  })
}

/** A batch bought whole items, so the other half of an onion is a supply without a source. */
function listSupplies(batch) {
  const balances = listBalances(batch)
  const countedGroups = groupItems(
    balances.filter(({ amount }) => isCounted(amount)),
    ({ amount }) => amount.key,
  )
  const extras = countedGroups.map(group => {
    const count = sumValues(group.map(balance => balance.remainder))
    return { ...group[0], sourceId: null, remainder: Math.max(0, roundUp(count, 1) - count) }
  })
  return [...balances, ...extras]
}

function isAvailableOn(supply, date) {
  if (supply.date === null || !hasRemainder(supply)) return false
  return supply.date <= date && date <= shiftDate(supply.date, SURPLUS_DAY_COUNT)
}

function consumeSupplies(demand, supplies) {
  // Any purchase of a product covers a line that states no amount.
  const isUnstated = demand.amount.key === UNSTATED.key
  for (const supply of supplies.filter(({ amount }) => isUnstated || amount.key === demand.amount.key)) {
    const value = isUnstated ? demand.remainder : Math.min(demand.remainder, supply.remainder)
    if (value > demand.amount.value * TOLERANCE) demand.batchIds.add(supply.lines[0].batchId)
    demand.remainder -= value
    if (supply.amount.key === demand.amount.key) supply.remainder -= value
  }
}

/**
 * Subtracts the purchases of one product from its needs. Each source first uses what was bought for it; the surplus
 * then goes to the earliest meals. Both arguments come from selectAmounts.
 * @returns {Balance[]} Those of the listed sources.
 */
export function allocatePurchases(needs, purchases) {
  const demands = listBalances(needs)
  const supplies = groupItems(purchases, purchase => purchase.batchId).flatMap(listSupplies)
  for (const demand of demands) {
    consumeSupplies(
      demand,
      supplies.filter(supply => supply.sourceId === demand.sourceId),
    )
  }
  const openDemands = demands.filter(({ date, remainder }) => date !== null && remainder > 0)
  for (const demand of openDemands.sort((first, second) => first.date.localeCompare(second.date))) {
    consumeSupplies(
      demand,
      supplies.filter(supply => isAvailableOn(supply, demand.date)),
    )
  }
  return demands.filter(({ lines }) => lines[0].isListed)
}

/** @param {Balance} balance */
export function hasRemainder({ amount, remainder }) {
  return remainder > amount.value * TOLERANCE
}
