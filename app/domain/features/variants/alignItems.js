import { diffArrays } from 'diff'

/** @typedef {{ key: string, terms: Set<string> }} Item Items with the same `key` are equal. */

/** Returns the Dice coefficient of the items' `terms`, or a value above its maximum of 1 when their `key` is equal. */
function computeSimilarity(first, second) {
  if (first.key === second.key) return 2
  let sharedCount = 0
  for (const term of first.terms) if (second.terms.has(term)) sharedCount++
  return sharedCount && (2 * sharedCount) / (first.terms.size + second.terms.size)
}

/**
 * Matches items one to one: the most similar pairs first, and among equals the nearest.
 * Returns a Map from each matched item of `afterItems`.
 */
function matchItems(beforeItems, afterItems, minSimilarity) {
  const candidates = afterItems
    .flatMap((after, afterIndex) =>
      beforeItems.map((before, beforeIndex) => ({
        before,
        after,
        similarity: computeSimilarity(before, after),
        distance: Math.abs(afterIndex - beforeIndex),
      })),
    )
    .filter(candidate => candidate.similarity >= minSimilarity)
    .sort((first, second) => second.similarity - first.similarity || first.distance - second.distance)
  const matches = new Map()
  const unmatchedItems = new Set(beforeItems)
  for (const { before, after } of candidates) {
    if (!matches.has(after) && unmatchedItems.delete(before)) matches.set(after, before)
  }
  return matches
}

/**
 * Pairs the items of two lists, in the order of `afterItems`, with each removed item at its former position.
 * @param {Item[]} beforeItems
 * @param {Item[]} afterItems
 * @returns {{ before: Item | null, after: Item | null, isMoved: boolean }[]}
 */
export function alignItems(beforeItems, afterItems, minSimilarity) {
  const matches = matchItems(beforeItems, afterItems, minSimilarity)
  const matchedItems = new Set(matches.values())
  const runs = diffArrays(beforeItems, afterItems, { comparator: (before, after) => matches.get(after) === before })
  return runs.flatMap(({ value: items, added, removed }) =>
    removed
      ? items.filter(item => !matchedItems.has(item)).map(before => ({ before, after: null, isMoved: false }))
      : items.map(after => ({ before: matches.get(after) ?? null, after, isMoved: added && matches.has(after) })),
  )
}
