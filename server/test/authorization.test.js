import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { listRoutes } from './support/listRoutes.js'
import { dumpDatabase } from './support/testDatabase.js'
import { startScopedServer, startTestServer, TEST_ENVIRONMENT } from './support/testServer.js'

const PUBLIC_ROUTE_NAMES = ['GET /health', 'POST /auth/codes', 'POST /auth/sessions']
const routes = await listRoutes()

let server
let session
beforeAll(async () => {
  server = await startTestServer()
  session = await server.signIn()
})
afterAll(() => server.close())

test('the OpenAPI document marks exactly the public routes as public', () => {
  const publicRoutes = routes.filter(({ operation }) => JSON.stringify(operation.security) === '[{}]')

  expect(publicRoutes.map(({ name }) => name).sort()).toEqual(PUBLIC_ROUTE_NAMES)
})

describe.each(routes.filter(({ name }) => !PUBLIC_ROUTE_NAMES.includes(name)))('$name', ({ method, path }) => {
  test.each([
    ['no token', {}],
    ['an empty token', { Authorization: 'Bearer ' }],
    ['an unknown token', { Authorization: `Bearer ${'a'.repeat(43)}` }],
  ])('refuses %s', async (_, headers) => {
    const rowsBefore = await dumpDatabase()

    const { body } = await server.client[method](path).set(headers).expect(401)

    expect(body).toEqual({ code: 'unauthorized', message: expect.any(String) })
    expect(await dumpDatabase()).toEqual(rowsBefore)
  })
})

test('BILLING_WEBHOOK_SECRET is not a session token', async () => {
  expect((await server.createClient(TEST_ENVIRONMENT.BILLING_WEBHOOK_SECRET).get('/account')).status).toBe(401)
})

test('the name of the Bearer scheme is case-insensitive', async () => {
  expect((await server.client.get('/account').set('Authorization', `bearer ${session.token}`)).status).toBe(200)
})

test.each([
  ['', undefined],
  ['https://other.saltbox.test', undefined],
  ['https://other.saltbox.test, https://app.saltbox.test', 'https://app.saltbox.test'],
])('CORS_ORIGINS = "%s" allows the origin %s', async (originList, expectedOrigin) => {
  const { client } = await startScopedServer({ CORS_ORIGINS: originList })

  const { headers } = await client.options('/account').set('Origin', 'https://app.saltbox.test')

  expect(headers['access-control-allow-origin']).toBe(expectedOrigin)
})
