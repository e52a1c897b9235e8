import { afterAll, beforeAll, expect, test } from 'vitest'
import { dumpDatabase } from './support/testDatabase.js'
import { createJpeg, uploadPhoto } from './support/testImages.js'
import { startTestServer } from './support/testServer.js'

let server
beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.close())

test.each(['free', 'premium'])('GET /account returns the email and the %s entitlement', async plan => {
  const { client, account } = await server.signIn({ email: `${plan}@saltbox.test`, plan })

  const { body } = await client.get('/account')

  expect(body).toEqual({ id: account.id, email: `${plan}@saltbox.test`, entitlement: { plan, expiresAt: null } })
})

test("DELETE /account removes the account's rows and no others", async () => {
  const otherSession = await server.signIn()
  await uploadPhoto(otherSession.client, await createJpeg()).expect(201)
  const rowsBefore = await dumpDatabase()
  const { client, account } = await server.signIn()
  await server.signIn({ email: account.email })
  await uploadPhoto(client, await createJpeg()).expect(201)

  await client.delete('/account').expect(204)

  expect(await dumpDatabase()).toEqual(rowsBefore)
})

test("a deleted account's email signs in to a new account", async () => {
  const { client, account } = await server.signIn()
  await client.delete('/account').expect(204)

  const session = await server.signIn({ email: account.email })

  expect(session.account.id).not.toBe(account.id)
})
