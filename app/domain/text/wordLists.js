/** Splits a delimited word list. Lists are strings so that a data module holds many names on a line. */
export function splitList(list, delimiter = ',') {
  return list ? list.split(delimiter).map(item => item.trim()) : []
}

/** Converts an object of comma-separated lists to a Map of arrays. */
export function createListMap(listsByKey) {
  return new Map(Object.entries(listsByKey).map(([key, list]) => [key, splitList(list)]))
}

/** Builds a set from a whitespace-delimited word list. */
export function createWordSet(words) {
  return new Set(words.trim().split(/\s+/))
}
