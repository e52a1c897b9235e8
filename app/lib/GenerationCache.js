/** A cache for a repeated computation. It drops the entries that the previous generation did not read. */
export class GenerationCache {
  #previousEntries = new Map()
  #entries = new Map()

  startGeneration() {
    this.#previousEntries = this.#entries
    this.#entries = new Map()
  }

  /** Calls `compute` unless `key` has a value whose `dependencies` were identical. */
  getValue(key, dependencies, compute) {
    let entry = this.#entries.get(key) ?? this.#previousEntries.get(key)
    if (!entry || dependencies.some((dependency, index) => dependency !== entry.dependencies[index])) {
      entry = { dependencies, value: compute() }
    }
    this.#entries.set(key, entry)
    return entry.value
  }
}
