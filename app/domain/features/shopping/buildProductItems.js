import { groupItems, narrowItems } from '../../../lib/collections'
import { getViewSystem } from '../../parsing/units/unitViews'
import { inflectWord } from '../../text/inflection'
import { isWeighed, selectAmounts } from './amounts'
import { formatAmounts } from './formatAmounts'
import { allocatePurchases, hasRemainder, listBalances } from './shortfalls'

/** @import { Need, ProductLine, Purchase, ShoppingItem } from './types' */

const LAST_WORD = /\p{L}+$/u

/** Prefers the longest name without an alternative, which is the most specific: "Extra-virgin olive oil" over "Olive oil". */
function selectName(lines, count) {
  const names = narrowItems(
    lines.map(line => line.product.name),
    candidate => !candidate.includes(' or '),
  )
  const name = names.reduce((best, next) => (next.length > best.length ? next : best))
  return count === null ? name : name.replace(LAST_WORD, word => inflectWord(word, count))
}

/** The view "As written" takes the system of the first line that has one. */
function selectSystem(lines, units) {
  return getViewSystem(units) ?? lines.flatMap(line => line.options).find(option => option.system)?.system ?? 'imperial'
}

function createItem(lines, amounts, system) {
  const { amountText, count } = formatAmounts(amounts, {
    system,
    isDrink: lines.every(line => line.recipe.kind === 'drink'),
  })
  return { product: lines[0].product, name: selectName(lines, count), amountText, lines }
}

function createNeededItem(balances, system) {
  const shortfalls = balances.filter(hasRemainder)
  const isAddition = balances.some(balance => balance.batchIds.size > 0)
  const amounts = shortfalls.map(({ amount, remainder }) => ({ ...amount, value: remainder }))
  const item = createItem(
    shortfalls.flatMap(shortfall => shortfall.lines),
    amounts,
    system,
  )
  return {
    ...item,
    id: `needed/${item.product.key}`,
    status: 'needed',
    amountText: isAddition && item.amountText ? `${item.amountText} more` : item.amountText,
    shortfalls: shortfalls.flatMap(({ lines, amount, remainder }) =>
      lines.map(({ sourceId, text, factor }) => ({ sourceId, text, factor: (factor * remainder) / amount.value })),
    ),
  }
}

/** A batch has an item for as long as a listed source that needs the product owns or uses it. */
function listBatchItems(batch, { needs, balances, system }) {
  const [{ batchId, status }] = batch
  const sourceIds = [...batch, ...balances.filter(({ batchIds }) => batchIds.has(batchId))].map(
    ({ sourceId }) => sourceId,
  )
  const lines = needs.filter(need => need.isListed && sourceIds.includes(need.sourceId))
  if (lines.length === 0) return []
  const item = createItem(
    lines,
    listBalances(batch).map(balance => balance.amount),
    system,
  )
  return [{ ...item, id: `${batchId}/${item.product.key}`, status, purchases: batch.map(line => line.purchase) }]
}

/**
 * Derives the rows for one product: one for each batch of purchases, then one for the shortfall.
 * @param {Need[]} needs
 * @param {(ProductLine & Purchase & { purchase: Purchase })[]} purchaseLines
 * @returns {ShoppingItem[]}
 */
export function buildProductItems(needs, purchaseLines, units) {
  const system = selectSystem(
    narrowItems(needs, need => need.isListed),
    units,
  )
  const lines = selectAmounts([...needs, ...purchaseLines], { prefersWeight: isWeighed(needs, units) })
  const [measuredNeeds, purchases] = [lines.slice(0, needs.length), lines.slice(needs.length)]

  const removedSourceIds = purchases.filter(line => line.status === 'removed').map(line => line.sourceId)
  const isKept = line => !removedSourceIds.includes(line.sourceId)
  const balances = allocatePurchases(measuredNeeds.filter(isKept), purchases.filter(isKept))

  const batches = groupItems(purchases, line => line.batchId)
  const items = batches.flatMap(batch => listBatchItems(batch, { needs: measuredNeeds, balances, system }))
  return balances.some(hasRemainder) ? [...items, createNeededItem(balances, system)] : items
}
