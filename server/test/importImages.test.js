import sharp from 'sharp'
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest'

import { MAX_IMAGE_COUNT } from '../src/import/import.constants.js'
import { createImage } from './support/testImages.js'
import { startModelServer } from './support/testModelServer.js'
import { startTestServer } from './support/testServer.js'

const CARD_RECIPE = {
  title: 'Oat crisps',
  kind: 'food',
  servings: null,
  yieldText: null,
  sourceName: 'Nan',
  parts: [{ name: '', leadTimeMinutes: 0, ingredients: ['[unreadable] c. oats'], steps: ['Bake.'] }],
}

let modelServer
let server
let client
let image

beforeAll(async () => {
  modelServer = await startModelServer()
  server = await startTestServer({ MODEL_BASE_URL: modelServer.baseUrl })
  const webp = await createImage()
    .withExif({ IFD0: { Artist: 'Ada' } })
    .webp()
    .toBuffer()
  image = { base64: webp.toString('base64') }
})

beforeEach(async () => {
  client = (await server.signIn({ plan: 'premium' })).client
  modelServer.setOutput({ recipe: CARD_RECIPE })
})

afterAll(() => Promise.all([server.close(), modelServer.close()]))

const postImages = (images, fields) => client.post('/import').send({ images, useModel: true, ...fields })

test("photos give the model's transcription", async () => {
  const { body } = await postImages([image]).expect(200)
  expect(body).toMatchObject({ method: 'model', recipe: CARD_RECIPE, text: '' })
})

test('the model gets each photo as a JPEG without metadata', async () => {
  await postImages([image, image]).expect(200)
  const [, ...imageParts] = modelServer.requests[0].body.messages.at(-1).content
  const files = imageParts.map(part => Buffer.from(part.image_url.url.split(',')[1], 'base64'))
  const metadata = await Promise.all(files.map(file => sharp(file).metadata()))
  expect(metadata.map(({ format, exif }) => ({ format, exif }))).toEqual([{ format: 'jpeg' }, { format: 'jpeg' }])
})

test('photos with no recipe give photo_unreadable', async () => {
  modelServer.setOutput({ recipe: null })
  expect((await postImages([image]).expect(422)).body.code).toBe('photo_unreadable')
})

test.each([
  [400, 'Invalid content type. image_url is only supported by certain models.', 'model_images_unsupported'],
  [500, 'image input is not supported', 'model_images_unsupported'],
  [400, 'messages[1].content must be a string', 'model_images_unsupported'],
  [500, 'The server had an error', 'model_unavailable'],
])('a model that answers %i "%s" gives %s', async (status, message, expectedCode) => {
  modelServer.setResponse(status, { error: { message } })
  expect((await postImages([image])).body.code).toBe(expectedCode)
})

test.each([
  ['too many photos', () => postImages(Array.from({ length: MAX_IMAGE_COUNT + 1 }, () => image))],
  ['a file that is no image', () => postImages([image, { base64: btoa('text') }])],
  ['photos without useModel', () => postImages([image], { useModel: false })],
])('a request with %s is refused without a model call', async (_, sendRequest) => {
  await sendRequest().expect(400)
  expect(modelServer.requests).toEqual([])
})

test('a free account is refused without a model call', async () => {
  client = (await server.signIn()).client
  await postImages([image]).expect(403)
  expect(modelServer.requests).toEqual([])
})
