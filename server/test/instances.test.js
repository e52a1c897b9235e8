import { afterAll, beforeAll, expect, test } from 'vitest'
import { countConcurrentStatuses } from './support/countConcurrentStatuses.js'
import { createJpeg, createNoiseJpeg, uploadPhoto } from './support/testImages.js'
import { generateEmail, startTestServer } from './support/testServer.js'

const ENVIRONMENT = { SIGN_IN_HOURLY_LIMIT_PER_EMAIL: '3', MEDIA_QUOTA_MB: '1' }

let first
let second
beforeAll(async () => {
  first = await startTestServer(ENVIRONMENT)
  second = await startTestServer(ENVIRONMENT)
})
afterAll(() => Promise.all([first.close(), second.close()]))

const countStatusesAcrossInstances = sendRequest =>
  countConcurrentStatuses(12, index => sendRequest(index % 2 ? first : second))

test('a session from one instance is valid on the other', async () => {
  const { token, account } = await first.signIn()

  expect((await second.createClient(token).get('/account')).body).toEqual(account)
})

test('signing out on one instance revokes the token on the other', async () => {
  const { token, client } = await first.signIn()
  await client.get('/account').expect(200)

  await second.createClient(token).delete('/auth/sessions/current').expect(204)

  expect((await client.get('/account')).status).toBe(401)
})

test('a code works once across instances', async () => {
  const email = generateEmail()
  const code = await first.requestCode(email)

  expect(await countStatusesAcrossInstances(server => server.submitCode(email, code))).toEqual({ 201: 1, 400: 11 })
})

test('instances share a rate limit', async () => {
  const email = generateEmail()

  const statusCounts = await countStatusesAcrossInstances(server => server.client.post('/auth/codes').send({ email }))

  expect(statusCounts).toEqual({ 204: 3, 429: 9 })
})

test('a photo uploaded to one instance is served by the other', async () => {
  const { token, client } = await first.signIn()
  const { body } = await uploadPhoto(client, await createJpeg())

  expect((await second.createClient(token).get(`/media/${body.id}`)).status).toBe(200)
})

test('instances share the photo quota', async () => {
  const { token } = await first.signIn()
  const content = await createNoiseJpeg()

  const statusCounts = await countStatusesAcrossInstances(server => uploadPhoto(server.createClient(token), content))

  expect(statusCounts).toEqual({ 201: 3, 429: 9 })
})
