import { randomBytes } from 'node:crypto'
import sharp from 'sharp'

export function createImage({ width = 40, height = 20, background = 'red' } = {}) {
  return sharp({ create: { width, height, background, channels: 4 } })
}

export const createJpeg = options => createImage(options).jpeg().toBuffer()

/** Random pixels compress poorly, so this image takes about 300 KB once stored: three fit in 1 MB. */
export function createNoiseJpeg() {
  const raw = { width: 660, height: 660, channels: 3 }
  return sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .jpeg({ quality: 85 })
    .toBuffer()
}

export const uploadPhoto = (client, content) => client.post('/media').attach('photo', content, 'photo.jpg')
