import { expect, test } from './support/fixtures'
import { FAKE_SERVER_URL, SERVER_URL } from './support/settings.mjs'

async function signIn(request, loginName) {
  const response = await request.post(`${FAKE_SERVER_URL}/test-logins/${loginName}/session`)
  const { token, account } = await response.json()
  return { account, headers: { Authorization: `Bearer ${token}` } }
}

for (const [loginName, expectedEntitlement] of [
  ['free', { plan: 'free', expiresAt: null }],
  ['premium', { plan: 'premium', expiresAt: expect.any(String) }],
  ['lapsed', { plan: 'free', expiresAt: expect.any(String) }],
]) {
  test(`the ${loginName} test login has the ${expectedEntitlement.plan} plan`, async ({ request }) => {
    const { account } = await signIn(request, loginName)

    expect(account.entitlement).toEqual(expectedEntitlement)
  })
}

test('a caught sign-in code creates a session', async ({ request, fakeServer }) => {
  const email = 'Cook@saltbox.test'
  await request.post(`${SERVER_URL}/auth/codes`, { data: { email } })
  const code = await fakeServer.getLatestCode(email)

  await expect(await request.post(`${SERVER_URL}/auth/sessions`, { data: { email, code } })).toBeOK()
})

for (const [planId, expectedPlan] of [
  ['monthly', 'premium'],
  ['yearly', 'premium'],
  ['unknown', 'free'],
]) {
  test(`a purchase with planId "${planId}" results in the ${expectedPlan} plan`, async ({ request }) => {
    const { account, headers } = await signIn(request, 'free')
    await request.post(`${FAKE_SERVER_URL}/store/purchases`, { data: { email: account.email, planId } })

    const response = await request.get(`${SERVER_URL}/account`, { headers })
    expect((await response.json()).entitlement.plan).toBe(expectedPlan)
  })
}

for (const [pageName, expectedBody] of [
  ['with-markup', { method: 'markup', imageUrl: `${FAKE_SERVER_URL}/pages/orzo.jpg` }],
  ['without-markup', { method: 'page_text', text: expect.stringContaining('1 3/4 cups buttermilk') }],
  ['browsers-only', { code: 'site_refused' }],
  ['empty', { code: 'page_empty' }],
]) {
  test(`importing the ${pageName} page returns ${expectedBody.method ?? expectedBody.code}`, async ({
    request,
    fakeServer,
  }) => {
    const { headers } = await signIn(request, 'free')
    const data = { url: fakeServer.getPageUrl(pageName), useModel: false }

    const response = await request.post(`${SERVER_URL}/import`, { headers, data })
    expect(await response.json()).toMatchObject(expectedBody)
  })
}
