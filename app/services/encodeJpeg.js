import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

import { UnreadableImageError } from '../lib/UnreadableImageError'

const DEFAULT_MAX_DIMENSION = 1600
const JPEG_QUALITY = 0.8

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
 * Writes any image that the phone can decode to a cache file, as an upright JPEG without metadata.
 * @returns {Promise<import('expo-image-manipulator').ImageResult>}
 * @throws {UnreadableImageError}
 */
export async function encodeJpeg(sourceUri, { maxDimension = DEFAULT_MAX_DIMENSION, base64 = false } = {}) {
  const context = ImageManipulator.manipulate(sourceUri)
  let image
  try {
    const resizeOptions = await getResizeOptions(context, maxDimension)
    if (resizeOptions) context.resize(resizeOptions)
    image = await context.renderAsync()
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64 })
  } finally {
    // A decoded camera photo holds about 50 MB of native memory until it is released.
    image?.release()
    context.release()
  }
}

/** Resolves to a data URI of the image at `sourceUri`, scaled to fit within `maxDimension`. */
export async function createDataUri(sourceUri, maxDimension) {
  const { base64 } = await encodeJpeg(sourceUri, { maxDimension, base64: true })
  return `data:image/jpeg;base64,${base64}`
}
