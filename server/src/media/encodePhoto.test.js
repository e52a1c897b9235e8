import sharp from 'sharp'
import { expect, test } from 'vitest'
import { encodePhoto } from './encodePhoto.js'

test('refuses a progressive JPEG whose decoding would exceed the memory limit', async () => {
  const image = sharp({ create: { width: 5200, height: 5200, channels: 3, background: 'tomato' } })
  const upload = await image.jpeg({ progressive: true, chromaSubsampling: '4:4:4' }).toBuffer()

  await expect(encodePhoto(upload)).rejects.toMatchObject({ code: 'too_large' })
})
