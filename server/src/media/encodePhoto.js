import sharp from 'sharp'
import { ApiError } from '../http/apiError.js'
import { MAX_STORED_DIMENSION, MAX_UPLOAD_MEGAPIXELS } from './media.constants.js'

// Uploads are untrusted, so every other decoder (SVG, TIFF, GIF, HEIF) is disabled.
sharp.block({ operation: ['VipsForeignLoad'] })
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'] })

function throwUnreadablePhoto() {
  throw new ApiError('invalid_request', "We couldn't read that photo. Choose a JPEG, PNG or WebP picture.")
}

/** Re-encodes an upload as an upright JPEG. sharp writes no metadata unless asked to. */
export async function encodePhoto(upload) {
  // The default, 'warning', rejects the slightly malformed JPEGs that some phone cameras write.
  const image = sharp(upload, { failOn: 'error', limitInputPixels: false })

  const { width, height } = await image.metadata().catch(throwUnreadablePhoto)
  if (width * height > MAX_UPLOAD_MEGAPIXELS * 1e6) {
    throw new ApiError('too_large', `That photo is too large. The limit is ${MAX_UPLOAD_MEGAPIXELS} megapixels.`)
  }

  return image
    .autoOrient()
    .resize(MAX_STORED_DIMENSION, MAX_STORED_DIMENSION, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(throwUnreadablePhoto)
}
