/** Builds a set from a whitespace-delimited word list. */
export function createWordSet(words) {
  return new Set(words.trim().split(/\s+/))
}
