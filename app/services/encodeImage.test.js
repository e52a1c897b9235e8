import { ImageManipulator } from 'expo-image-manipulator'

import { encodeImage } from './encodeImage'

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
}))

const SOURCE = { uri: 'file:///picked.heic', bytes: Uint8Array.of(0) }

function mockImage(width, height) {
  const image = { width, height, release: jest.fn(), saveAsync: jest.fn(async () => ({ base64: 'QUJD' })) }
  const context = { renderAsync: jest.fn(async () => image), resize: jest.fn(), release: jest.fn() }
  ImageManipulator.manipulate.mockReturnValue(context)
  return { image, context }
}

test.each([
  [4032, 3024, [[{ width: 1600 }]]],
  [3024, 4032, [[{ height: 1600 }]]],
  [800, 600, []],
])('a %i by %i image is resized with %j', async (width, height, expectedCalls) => {
  const { image, context } = mockImage(width, height)

  await encodeImage(SOURCE)

  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith('file:///picked.heic')
  expect(context.resize.mock.calls).toEqual(expectedCalls)
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8, base64: false })
})

test('a decoding failure becomes an UnreadableImageError and releases the context', async () => {
  const { context } = mockImage(1, 1)
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'))

  await expect(encodeImage(SOURCE)).rejects.toMatchObject({ name: 'UnreadableImageError' })
  expect(context.release).toHaveBeenCalled()
})

test('a data URI holds the image at the given maximum dimension', async () => {
  const { context } = mockImage(1600, 1200)

  const { dataUri } = await encodeImage(SOURCE, { maxDimension: 900, base64: true })

  expect(dataUri).toBe('data:image/jpeg;base64,QUJD')
  expect(context.resize).toHaveBeenCalledWith({ width: 900 })
})

test.each(['\x89PNG', 'GIF89a', 'RIFF'])(
  'a file that starts with %j keeps its transparency as a WebP',
  async header => {
    const { image } = mockImage(800, 600)

    await encodeImage({ ...SOURCE, bytes: Buffer.from(header, 'latin1') })

    expect(image.saveAsync.mock.lastCall[0].format).toBe('webp')
  },
)
