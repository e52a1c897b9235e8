import { randomUUID } from 'node:crypto'
import sharp from 'sharp'
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest'
import { MEGABYTE } from '../src/media/media.constants.js'
import { countConcurrentStatuses } from './support/countConcurrentStatuses.js'
import { dumpDatabase } from './support/testDatabase.js'
import { createImage, createJpeg, createNoiseJpeg, uploadPhoto } from './support/testImages.js'
import { startTestServer } from './support/testServer.js'

let server
let client
beforeAll(async () => {
  server = await startTestServer({ MEDIA_QUOTA_MB: '1' })
})
beforeEach(async () => {
  client = (await server.signIn()).client
})
afterAll(() => server.close())

async function createPhotoPath(content) {
  const { body } = await uploadPhoto(client, content ?? (await createJpeg())).expect(201)
  return `/media/${body.id}`
}

async function uploadAndDownload(content) {
  const { body } = await client.get(await createPhotoPath(content)).expect('Content-Type', 'image/jpeg')
  return sharp(body)
}

const listPhotoIds = async () => (await client.get('/media').expect(200)).body.ids

const createPaddedJpeg = async byteLength => Buffer.concat([await createJpeg()], byteLength)

describe('encoding', () => {
  test.each(['jpeg', 'png', 'webp'])('stores a %s as a JPEG of the same size', async format => {
    const image = await uploadAndDownload(await createImage().toFormat(format).toBuffer())

    expect(await image.metadata()).toMatchObject({ format: 'jpeg', width: 40, height: 20 })
  })

  test.each(['exif', 'xmp', 'icc'])('removes %s metadata', async metadataType => {
    const upload = await createImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/"/>')
      .withIccProfile('p3')
      .jpeg()
      .toBuffer()

    const image = await uploadAndDownload(upload)

    expect(await sharp(upload).metadata()).toHaveProperty(metadataType)
    expect(await image.metadata()).not.toHaveProperty(metadataType)
  })

  test('applies the EXIF orientation to the pixels', async () => {
    const image = await uploadAndDownload(await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer())

    expect(await image.metadata()).toMatchObject({ width: 20, height: 40 })
  })

  test('scales the longer side down to 2048 pixels', async () => {
    const image = await uploadAndDownload(await createJpeg({ width: 4096, height: 100 }))

    expect(await image.metadata()).toMatchObject({ width: 2048, height: 50 })
  })

  test('makes transparent pixels white', async () => {
    const image = await uploadAndDownload(await createImage({ background: 'transparent' }).png().toBuffer())

    expect(new Set(await image.raw().toBuffer())).toEqual(new Set([255]))
  })
})

describe('validation', () => {
  test('accepts exactly 10 MB', async () => {
    expect((await uploadPhoto(client, await createPaddedJpeg(10 * MEGABYTE))).status).toBe(201)
  })

  test.each([
    ['10 MB and 1 byte', () => createPaddedJpeg(10 * MEGABYTE + 1), 'too_large', '10 MB'],
    ['65 megapixels', () => createJpeg({ width: 13_000, height: 5000 }), 'too_large', '64 megapixels'],
    ['an empty file', () => Buffer.alloc(0), 'invalid_request', 'No photo'],
    ['text', () => Buffer.from('2 eggs'), 'invalid_request', 'JPEG, PNG or WebP'],
    ['an SVG', () => Buffer.from('<svg width="9" height="9"/>'), 'invalid_request', 'JPEG, PNG or WebP'],
    ['a truncated JPEG', async () => (await createNoiseJpeg()).subarray(0, 50_000), 'invalid_request', "couldn't read"],
  ])('refuses %s', async (_, createContent, code, messagePart) => {
    const rowsBefore = await dumpDatabase()

    const { body } = await uploadPhoto(client, await createContent())

    expect(body).toEqual({ code, message: expect.stringContaining(messagePart) })
    expect(await dumpDatabase()).toEqual(rowsBefore)
  })

  test.each([[[]], [['picture']], [['photo', 'photo']]])('refuses the file fields %j', async fieldNames => {
    const content = await createJpeg()
    const rowsBefore = await dumpDatabase()
    const request = client.post('/media')
    for (const fieldName of fieldNames) request.attach(fieldName, content, 'photo.jpg')

    expect((await request).body.code).toBe('invalid_request')
    expect(await dumpDatabase()).toEqual(rowsBefore)
  })
})

describe("an upload with the app's id", () => {
  const id = randomUUID()

  test('is stored once, however often it is sent', async () => {
    const content = await createJpeg()

    expect(await countConcurrentStatuses(3, () => uploadPhoto(client, content).field('id', id))).toEqual({ 201: 3 })
    expect(await listPhotoIds()).toEqual([id])
  })

  test("leaves another account's photo with that id unchanged", async () => {
    const { client: otherClient } = await server.signIn()
    await uploadPhoto(otherClient, await createJpeg({ width: 30, height: 30 })).field('id', id)
    await uploadPhoto(client, await createJpeg({ width: 50, height: 50 })).field('id', id)

    const getWidth = async owner => (await sharp((await owner.get(`/media/${id}`)).body).metadata()).width
    expect([await getWidth(otherClient), await getWidth(client)]).toEqual([30, 50])
  })

  test('is refused if the id is not a UUID', async () => {
    const { body } = await uploadPhoto(client, await createJpeg()).field('id', 'photo-1')

    expect(body.code).toBe('invalid_request')
    expect(await listPhotoIds()).toEqual([])
  })
})

describe('PATCH /media/:id', () => {
  const id = randomUUID()

  test('changes the id', async () => {
    await client
      .patch(await createPhotoPath())
      .send({ id })
      .expect(204)

    expect(await listPhotoIds()).toEqual([id])
  })

  test('leaves one photo if the new id is taken', async () => {
    await uploadPhoto(client, await createJpeg()).field('id', id)
    await client
      .patch(await createPhotoPath())
      .send({ id })
      .expect(204)

    expect(await listPhotoIds()).toEqual([id])
  })

  test('keeps a photo that is renamed to its own id', async () => {
    await uploadPhoto(client, await createJpeg()).field('id', id)
    await client.patch(`/media/${id}`).send({ id }).expect(204)

    expect(await listPhotoIds()).toEqual([id])
  })

  test("treats another account's photo as missing", async () => {
    const path = await createPhotoPath()
    const { client: otherClient } = await server.signIn()
    await otherClient.patch(path).send({ id }).expect(404)

    expect((await client.get(path)).status).toBe(200)
  })
})

describe.each(['get', 'delete'])('%s /media/:id', method => {
  test("treats another account's photo as missing", async () => {
    const path = await createPhotoPath()
    const { client: otherClient } = await server.signIn()
    const rowsBefore = await dumpDatabase()

    const { body } = await otherClient[method](path).expect(404)

    expect(body).toEqual((await otherClient[method](`/media/${randomUUID()}`)).body)
    expect(await dumpDatabase()).toEqual(rowsBefore)
  })

  test('treats a deleted photo as missing', async () => {
    const path = await createPhotoPath()
    await client.delete(path).expect(204)

    expect((await client[method](path)).body.code).toBe('not_found')
  })

  test('treats a malformed ID as missing', async () => {
    expect((await client[method]('/media/not-a-uuid')).body.code).toBe('not_found')
  })
})

describe('quota', async () => {
  const content = await createNoiseJpeg()
  const fillQuota = () => Promise.all([content, content, content].map(createPhotoPath))

  test('refuses the upload that would exceed it', async () => {
    await fillQuota()
    const rowsBefore = await dumpDatabase()

    const { body } = await uploadPhoto(client, content).expect(429)

    expect(body).toEqual({ code: 'quota_exceeded', message: expect.stringContaining('1 MB') })
    expect(await dumpDatabase()).toEqual(rowsBefore)
  })

  test('holds under concurrent uploads', async () => {
    expect(await countConcurrentStatuses(16, () => uploadPhoto(client, content))).toEqual({ 201: 3, 429: 13 })
  })

  test('accepts the repetition of a stored upload when it is full', async () => {
    await fillQuota()
    const [id] = await listPhotoIds()

    expect((await uploadPhoto(client, content).field('id', id)).status).toBe(201)
  })

  test('is freed by deleting a photo', async () => {
    const [path] = await fillQuota()
    await client.delete(path).expect(204)

    expect((await uploadPhoto(client, content)).status).toBe(201)
  })

  test('is counted per account', async () => {
    await fillQuota()
    const { client: otherClient } = await server.signIn()

    expect((await uploadPhoto(otherClient, content)).status).toBe(201)
  })
})
