import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

import { UnreadableImageError } from '../lib/UnreadableImageError'

const DEFAULT_MAX_DIMENSION = 1600
const QUALITY = 0.8
// The first bytes of PNG, GIF and WebP.
const ALPHA_FORMAT_FIRST_BYTES = [0x89, 0x47, 0x52]

function throwUnreadableImage() {
  throw new UnreadableImageError()
}

/** Resolves to the options for `resize`, or null if the image of `context` fits within `maxDimension`. */
async function getResizeOptions(context, maxDimension) {
  const image = await context.renderAsync().catch(throwUnreadableImage)
  const { width, height } = image
  image.release()
  if (Math.max(width, height) <= maxDimension) return null
  return width > height ? { width: maxDimension } : { height: maxDimension }
}

/**
 * Writes any image that the phone can decode to a cache file, upright and without metadata. It becomes a JPEG, or a
 * WebP if it may have transparency, which a JPEG would turn black: the native module cannot paint a background.
 * @param {{ uri: string, bytes: Uint8Array }} source
 * @returns {Promise<{ uri: string, mimeType: string, dataUri?: string }>} `dataUri` requires `base64`.
 * @throws {UnreadableImageError}
 */
export async function encodeImage(source, { maxDimension = DEFAULT_MAX_DIMENSION, base64 = false } = {}) {
  const format = ALPHA_FORMAT_FIRST_BYTES.includes(source.bytes[0]) ? SaveFormat.WEBP : SaveFormat.JPEG
  const mimeType = `image/${format}`
  const context = ImageManipulator.manipulate(source.uri)
  let image
  try {
    const resizeOptions = await getResizeOptions(context, maxDimension)
    if (resizeOptions) context.resize(resizeOptions)
    image = await context.renderAsync()
    const result = await image.saveAsync({ format, compress: QUALITY, base64 })
    return { uri: result.uri, mimeType, ...(base64 && { dataUri: `data:${mimeType};base64,${result.base64}` }) }
  } finally {
    // A decoded camera photo holds about 50 MB of native memory until it is released.
    image?.release()
    context.release()
  }
}
