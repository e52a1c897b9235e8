/** Caches every result of the one-argument function `compute`, so its arguments must come from a bounded set. */
export function memoize(compute) {
  const cache = new Map()
  return argument => {
    if (!cache.has(argument)) cache.set(argument, compute(argument))
    return cache.get(argument)
  }
}
