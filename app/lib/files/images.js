import { hasSignature } from './bytes'

const IMAGE_SIGNATURES = Object.values({
  jpeg: { signature: '\xff\xd8\xff', offset: 0 },
  png: { signature: '\x89PNG', offset: 0 },
  gif: { signature: 'GIF8', offset: 0 },
  webp: { signature: 'WEBP', offset: 8 },
  heic: { signature: 'ftyp', offset: 4 },
})

export const IMAGE_FILE_NAME = /\.(?:jpe?g|png|gif|webp|heic|avif)$/i

export function isImage(bytes) {
  return IMAGE_SIGNATURES.some(({ signature, offset }) => hasSignature(bytes, signature, offset))
}
