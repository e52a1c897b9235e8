import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest'
import { countConcurrentStatuses } from './support/countConcurrentStatuses.js'
import { generateEmail, startTestServer } from './support/testServer.js'

// Header values from a documentation range. Nothing connects to them.
const OWNER_ADDRESS = '192.0.2.101'
const OTHER_ADDRESS = '192.0.2.102'

let server
let email
beforeAll(async () => {
  server = await startTestServer({ TRUST_PROXY_HOPS: '1' })
})
beforeEach(() => {
  email = generateEmail()
})
afterAll(() => server.close())

const postCode = address => server.client.post('/auth/codes').set('X-Forwarded-For', address).send({ email })
const submitCode = (address, code) => server.submitCode(email, code).set('X-Forwarded-For', address)
const getWrongCode = code => (code === '000000' ? '000001' : '000000')

async function requestOwnerCode() {
  await postCode(OWNER_ADDRESS).expect(204)
  return server.smtp.getLatestCode(email)
}

test("another network's requests do not replace the owner's code", async () => {
  const code = await requestOwnerCode()
  await postCode(OTHER_ADDRESS).expect(204)

  expect((await submitCode(OWNER_ADDRESS, code)).status).toBe(201)
})

test("another network's guesses do not use up the owner's attempts", async () => {
  const code = await requestOwnerCode()
  await countConcurrentStatuses(10, () => submitCode(OTHER_ADDRESS, getWrongCode(code)))

  expect((await submitCode(OWNER_ADDRESS, code)).status).toBe(201)
})

test('the owner gets a code after another network has reached its limit', async () => {
  await countConcurrentStatuses(20, () => postCode(OTHER_ADDRESS))

  expect((await postCode(OWNER_ADDRESS)).status).toBe(204)
})

test('a code works after the phone has changed networks', async () => {
  expect((await submitCode(OTHER_ADDRESS, await requestOwnerCode())).status).toBe(201)
})

test('all other networks share 2 guesses at a code', async () => {
  const code = await requestOwnerCode()
  await countConcurrentStatuses(2, index => submitCode(`192.0.2.${index}`, getWrongCode(code)))

  expect((await submitCode(OTHER_ADDRESS, code)).body.code).toBe('invalid_code')
})

test('all networks together get 15 codes for one email', async () => {
  expect(await countConcurrentStatuses(20, index => postCode(`192.0.2.${index}`))).toEqual({ 204: 15, 429: 5 })
})
