/** Groups `items` by `getKey(item)`, in order of first appearance. Hermes has no Map.groupBy. */
export function groupItems(items, getKey) {
  const groupsByKey = new Map()
  for (const item of items) {
    const key = getKey(item)
    if (groupsByKey.has(key)) groupsByKey.get(key).push(item)
    else groupsByKey.set(key, [item])
  }
  return [...groupsByKey.values()]
}
