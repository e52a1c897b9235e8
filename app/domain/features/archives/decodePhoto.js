import { strToU8 } from 'fflate'

import { hasSignature } from '../../../lib/files/bytes'

const IMAGE_SIGNATURES = Object.values({
  jpeg: { signature: '\xff\xd8\xff', offset: 0 },
  png: { signature: '\x89PNG', offset: 0 },
  gif: { signature: 'GIF8', offset: 0 },
  webp: { signature: 'WEBP', offset: 8 },
  heic: { signature: 'ftyp', offset: 4 },
})

function decodeBase64(text) {
  try {
    return strToU8(atob(text), true)
  } catch {
    return null
  }
}

function isImage(bytes) {
  return IMAGE_SIGNATURES.some(({ signature, offset }) => hasSignature(bytes, signature, offset))
}

/** Returns the bytes of the first of `encodedPhotos` that is an image, or null. */
export function decodePhoto(encodedPhotos) {
  for (const encodedPhoto of encodedPhotos) {
    const bytes = decodeBase64(encodedPhoto)
    if (bytes && isImage(bytes)) return bytes
  }
  return null
}
