import { toArray } from '../schemaOrg.js'
import { readLines } from './readLines.js'

function readYield(value) {
  return readLines(typeof value === 'object' ? [value.value, value.unitText] : value).join(' ')
}

/** Of ["24", "24 cookies"], returns the entry that repeats the first with its unit. Null if there is no yield. */
export function normalizeYieldText(value) {
  const yields = toArray(value)
    .map(readYield)
    .filter(text => text !== '' && text !== '0')
  return yields.find(text => text.startsWith(`${yields[0]} `)) ?? yields[0] ?? null
}
