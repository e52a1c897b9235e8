import { decodeHTMLAttribute } from 'entities'

import { toArray } from '../schemaOrg.js'
import { readLines } from './readLines.js'

// "soup-500x375.jpg", "soup.jpg?resize=500%2C375", "soup.jpg?w=500"
const URL_SIZE = /(?:[-_/]|(?:resize|fit)=)(\d{2,4})(?:x|,|%2C)(\d{2,4})(?![a-z\d])|[?&](?:w|width)=(\d+)/i

function readImages(image) {
  return toArray(image.url ?? image.contentUrl ?? image)
    .filter(url => typeof url === 'string' && url.trim() !== '' && !url.startsWith('data:'))
    .map(url => decodeHTMLAttribute(url.trim()))
    .map(url => ({ url, pixelCount: estimatePixelCount(url, image) }))
}

/** An image that states no size is taken for the original, of which the others are crops. */
function estimatePixelCount(url, image) {
  const [, urlWidth, urlHeight, queryWidth] = URL_SIZE.exec(url) ?? []
  const width = Number.parseInt(urlWidth ?? queryWidth ?? readLines(image.width)[0])
  const height = Number.parseInt(urlHeight ?? queryWidth ?? readLines(image.height)[0])
  return width * (height || width) || Infinity
}

/** Returns the address of the largest among strings and ImageObject nodes, or null. It may be relative to the page. */
export function normalizeImageUrl(value) {
  const images = toArray(value).flatMap(readImages)
  return images.reduce((best, image) => (image.pixelCount > best.pixelCount ? image : best), images[0])?.url ?? null
}
