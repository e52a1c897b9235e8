import pLimit from 'p-limit'
import sharp from 'sharp'
import { ApiError } from '../http/apiError.js'
import { MAX_STORED_DIMENSION, MAX_UPLOAD_MEGAPIXELS } from './media.constants.js'

// Uploads are untrusted, so every other decoder (SVG, TIFF, GIF, HEIF) is disabled.
sharp.block({ operation: ['VipsForeignLoad'] })
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'] })

// The cache would keep each decoded upload in memory, and none is decoded twice.
sharp.cache(false)

// A progressive JPEG or an interlaced PNG is decoded whole, at several bytes a pixel, so large images take turns.
const MAX_SMALL_PIXEL_COUNT = MAX_STORED_DIMENSION ** 2
const enqueueSmallImage = pLimit(2)
const enqueueLargeImage = pLimit(1)

/** Holds the two bytes a sample of a progressive 50-megapixel JPEG with the usual 4:2:0 chroma subsampling. */
const MAX_DECODER_BYTES = 152e6

function estimateDecoderBytes({ width, height, channels, isProgressive, chromaSubsampling }) {
  if (!isProgressive) return 0
  return width * height * channels * (chromaSubsampling === '4:2:0' ? 1 : 2)
}

function throwUnreadablePhoto() {
  throw new ApiError('invalid_request', "We couldn't read that photo. Choose a JPEG, PNG or WebP picture.")
}

/** Re-encodes an upload as an upright JPEG. sharp writes no metadata unless asked to. */
export async function encodePhoto(upload) {
  // The default, 'warning', rejects the slightly malformed JPEGs that some phone cameras write.
  const image = sharp(upload, { failOn: 'error', limitInputPixels: false })

  const metadata = await image.metadata().catch(throwUnreadablePhoto)
  const { width, height } = metadata
  if (width * height > MAX_UPLOAD_MEGAPIXELS * 1e6) {
    throw new ApiError('too_large', `That photo is too large. The limit is ${MAX_UPLOAD_MEGAPIXELS} megapixels.`)
  }

  if (estimateDecoderBytes(metadata) > MAX_DECODER_BYTES) {
    throw new ApiError(
      'too_large',
      'That photo is too large for a progressive or interlaced file. Save a smaller copy.',
    )
  }
  image
    .autoOrient()
    .resize(MAX_STORED_DIMENSION, MAX_STORED_DIMENSION, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
  const enqueueImage = width * height > MAX_SMALL_PIXEL_COUNT ? enqueueLargeImage : enqueueSmallImage
  return enqueueImage(() => image.toBuffer()).catch(throwUnreadablePhoto)
}
