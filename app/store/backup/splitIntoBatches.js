/** The recipes that are parsed or indexed without yielding. */
export const RECIPES_PER_TIME_SLICE = 10

export function splitIntoBatches(items, batchSize) {
  const batchCount = Math.ceil(items.length / batchSize)
  return Array.from({ length: batchCount }, (_, index) => items.slice(index * batchSize, (index + 1) * batchSize))
}
