/** Returns a Map from each key to the items for which `listKeys` returns it. */
export function groupByKeys(items, listKeys) {
  const itemsByKey = new Map()
  for (const item of items) {
    for (const key of listKeys(item)) {
      const group = itemsByKey.get(key)
      if (!group) itemsByKey.set(key, [item])
      else if (group.at(-1) !== item) group.push(item)
    }
  }
  return itemsByKey
}

/** Groups `items` by `getKey(item)`, in order of first appearance. Hermes has no Map.groupBy. */
export function groupItems(items, getKey) {
  return [...groupByKeys(items, item => [getKey(item)]).values()]
}

export function splitIntoBatches(items, batchSize) {
  const batchCount = Math.ceil(items.length / batchSize)
  return Array.from({ length: batchCount }, (_, index) => items.slice(index * batchSize, (index + 1) * batchSize))
}

/** Keeps the items that satisfy `predicate`, or all of them if none does. */
export function narrowItems(items, predicate) {
  if (items.length < 2) return items
  const matchingItems = items.filter(predicate)
  return matchingItems.length > 0 ? matchingItems : items
}
