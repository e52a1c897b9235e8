import { splitList } from '../../lexicon/wordLists'

/** Converts an object of comma-separated lists to a Map of arrays. */
export function createListMap(listsByKey) {
  return new Map(Object.entries(listsByKey).map(([key, list]) => [key, splitList(list)]))
}
