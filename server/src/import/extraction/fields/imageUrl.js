import { decodeHTMLAttribute } from 'entities'

import { toArray } from '../schemaOrg.js'

/** Returns the first address among strings and ImageObject nodes, or null. It may be relative to the page. */
export function normalizeImageUrl(value) {
  const url = toArray(value)
    .flatMap(image => toArray(image.url ?? image.contentUrl ?? image))
    .find(candidate => typeof candidate === 'string' && candidate.trim() !== '' && !candidate.startsWith('data:'))
  return url ? decodeHTMLAttribute(url.trim()) : null
}
