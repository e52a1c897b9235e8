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
