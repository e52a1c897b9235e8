import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest'

import { AiService } from '../src/ai/ai.service.js'
import { MAX_SOURCE_TEXT_LENGTH } from '../src/ai/limits.js'
import { MAX_PAGE_BYTES, MAX_URL_LENGTH } from '../src/import/import.constants.js'
import { importResultSchema } from '../src/import/import.schemas.js'
import { createJsonLdPage } from './support/recipePages.js'
import { startTestServer } from './support/testServer.js'
import { startTestSite } from './support/testSite.js'

const HOURLY_LIMIT = 3
const PLAIN_PAGE = '<title>Toast</title><nav>Home</nav><ul><li>2 slices bread</li></ul><p>Toast the bread.</p>'
const PLAIN_PAGE_TEXT = '2 slices bread\nToast the bread.'
const ACCENTED_PAGE = createJsonLdPage({ name: 'Ada’s ½ crème' })

let site
let server
let client

beforeAll(async () => {
  site = await startTestSite()
  server = await startTestServer({ IMPORT_ALLOWED_ORIGINS: site.origin, IMPORT_HOURLY_LIMIT: String(HOURLY_LIMIT) })
})

beforeEach(async () => {
  client = (await server.signIn()).client
})

afterAll(() => Promise.all([server.close(), site.close()]))

const postImport = body => client.post('/import').send(body)
const createPostedPage = (html, charset) => ({ base64: Buffer.from(html).toString('base64'), charset })
const encodeWindows1252 = text => Buffer.from(text.replace('’', '\x92'), 'latin1')

describe('a link', () => {
  test('gives the recipe in its markup, without the preamble', async () => {
    const url = site.addPage(createJsonLdPage({ recipeInstructions: 'Simmer.' }))
    const { body } = await postImport({ url: site.addRedirect(url) }).expect(200)
    expect(body).toEqual({
      method: 'markup',
      recipe: {
        title: 'Leek soup',
        kind: 'food',
        servings: null,
        yieldText: '4 bowls',
        description: null,
        authorNotes: null,
        sourceName: null,
        prepMinutes: null,
        cookMinutes: null,
        totalMinutes: null,
        parts: [{ name: '', leadTimeMinutes: 0, ingredients: ['2 leeks', '500 ml stock'], steps: ['Simmer.'] }],
        sourceUrl: url,
      },
      title: 'Leek soup',
      text: 'Leek soup\nYield: 4 bowls\nIngredients\n2 leeks\n500 ml stock\nSteps\nSimmer.',
      sourceUrl: url,
      imageUrl: `${site.origin}/soup.jpg`,
    })
  })

  test('gives a result that matches the documented schema', async () => {
    const { body } = await postImport({ url: site.addPage(createJsonLdPage()) })
    expect(importResultSchema.parse(body)).toEqual(body)
  })

  test.each([
    ['text/html', PLAIN_PAGE],
    ['text/plain', PLAIN_PAGE_TEXT],
  ])('gives the text of a %s page without markup', async (contentType, page) => {
    const { body } = await postImport({ url: site.addPage(page, { headers: { 'content-type': contentType } }) })
    expect(body).toMatchObject({ method: 'page_text', recipe: null, text: PLAIN_PAGE_TEXT })
  })

  test('may have surrounding blanks and an upper-case scheme', async () => {
    const url = site.addPage(PLAIN_PAGE)
    const { body } = await postImport({ url: ` ${url.toUpperCase()}\n` })
    expect(body.sourceUrl).toBe(url)
  })

  test('gives no image address that is not http(s)', async () => {
    const { body } = await postImport({ url: site.addPage(createJsonLdPage({ image: 'file:///soup.jpg' })) })
    expect(body.imageUrl).toBeNull()
  })

  test.each([
    ['undeclared UTF-8', 'text/html', ACCENTED_PAGE],
    ['UTF-16 with a byte-order mark', 'text/html', Buffer.from(`\ufeff${ACCENTED_PAGE}`, 'utf16le')],
    ['Windows-1252 named in the header', 'Text/HTML; Charset="windows-1252"', encodeWindows1252(ACCENTED_PAGE)],
    ['Windows-1252 named in the page', 'text/html', encodeWindows1252(`<meta charset="iso-8859-1">${ACCENTED_PAGE}`)],
  ])('is decoded from %s', async (_, contentType, page) => {
    const { body } = await postImport({ url: site.addPage(page, { headers: { 'content-type': contentType } }) })
    expect(body.title).toBe('Ada’s ½ crème')
  })

  test.each([
    ['a private address', 'address_blocked', () => `${server.url}/health`],
    ['a site that refuses the server', 'site_refused', () => site.addPage('', { status: 403 })],
    ['a page without text', 'page_empty', () => site.addPage('<script>render()</script>')],
    ['an empty response', 'page_empty', () => site.addPage('')],
    ['a JSON file', 'page_empty', () => site.addPage('{"a":1}', { headers: { 'content-type': 'application/json' } })],
    ['a page with too much text', 'page_too_large', () => site.addPage('a'.repeat(MAX_SOURCE_TEXT_LENGTH + 1))],
    ['5 MB of nested elements', 'page_too_large', () => site.addPage('<div>'.repeat(MAX_PAGE_BYTES / 5))],
  ])('to %s fails with %s', async (_, code, createUrl) => {
    const { body } = await postImport({ url: createUrl() }).expect(422)
    expect(body.code).toBe(code)
  })
})

describe('content sent by the app', () => {
  test.each([
    ['page', createPostedPage(createJsonLdPage()), 'markup'],
    ['text', PLAIN_PAGE_TEXT, 'text'],
  ])('reads %s without fetching its url', async (field, content, method) => {
    const url = site.addPage('', { status: 403 })
    const { body } = await postImport({ url, [field]: content })
    expect(body).toMatchObject({ method, sourceUrl: url })
    expect(site.requestedUrls).not.toContain(url)
  })

  test.each([
    ['charset', ACCENTED_PAGE, 'windows-1252'],
    ['meta element', `<meta charset="windows-1252">${ACCENTED_PAGE}`, undefined],
  ])('decodes a Windows-1252 page by its %s', async (_, html, charset) => {
    const { body } = await postImport({ url: site.origin, page: createPostedPage(encodeWindows1252(html), charset) })
    expect(body.title).toBe('Ada’s ½ crème')
  })

  test.each([
    [MAX_PAGE_BYTES, 200],
    [MAX_PAGE_BYTES + 1, 422],
  ])('answers a page of %i bytes with status %i', async (byteCount, expectedStatus) => {
    const page = createPostedPage(createJsonLdPage().padEnd(byteCount, '\n'))
    const { status } = await postImport({ url: site.origin, page })
    expect(status).toBe(expectedStatus)
  })

  test.each([
    ['nothing', {}, 'Add a link'],
    ['blank text', { text: ' \n' }, 'Add a link'],
    ['a page without its url', { page: createPostedPage(PLAIN_PAGE) }, 'Add a link'],
    ['words in place of a link', { url: 'leek soup' }, 'web link'],
    ['a link with another scheme', { url: 'data:text/html,soup' }, 'web link'],
    ['an overlong link', { url: `https://recipes.test/${'a'.repeat(MAX_URL_LENGTH)}`, text: 'Stir.' }, 'too long'],
    ['overlong text', { text: 'a'.repeat(MAX_SOURCE_TEXT_LENGTH + 1) }, 'too long'],
  ])('rejects %s', async (_, request, expectedMessage) => {
    const { body } = await postImport(request).expect(400)
    expect(body.message).toContain(expectedMessage)
  })
})

describe('hourly limit', () => {
  beforeEach(async () => {
    for (let count = 0; count < HOURLY_LIMIT; count++) await postImport({ text: 'Stir.' }).expect(200)
  })

  test('refuses the next import', async () => {
    const { body } = await postImport({ text: 'Stir.' }).expect(429)
    expect(body.code).toBe('rate_limited')
  })

  test('leaves other accounts unaffected', async () => {
    client = (await server.signIn()).client
    expect((await postImport({ text: 'Stir.' })).status).toBe(200)
  })
})

describe('useModel', () => {
  const MODEL_RECIPE = {
    title: 'Plain toast',
    kind: 'food',
    servings: 1,
    yieldText: null,
    parts: [{ name: '', leadTimeMinutes: 0, ingredients: ['2 slices bread'], steps: ['Toast the bread.'] }],
  }
  let extractRecipe

  beforeEach(async () => {
    client = (await server.signIn({ plan: 'premium' })).client
    extractRecipe = vi.spyOn(server.app.get(AiService), 'extractRecipe').mockResolvedValue(MODEL_RECIPE)
    return () => extractRecipe.mockRestore()
  })

  test('is refused for a free account before the page is fetched', async () => {
    client = (await server.signIn()).client
    const url = site.addPage(createJsonLdPage())
    await postImport({ url, useModel: true }).expect(403)
    expect(site.requestedUrls).not.toContain(url)
  })

  test("returns the model's recipe with the source text", async () => {
    const url = site.addPage(PLAIN_PAGE)
    const { body } = await postImport({ url, useModel: true })
    expect(body).toMatchObject({ method: 'model', recipe: { ...MODEL_RECIPE, sourceUrl: url }, text: PLAIN_PAGE_TEXT })
  })

  test('gives the model the title, the text and the rules', async () => {
    const rules = [{ kind: 'allergy', subject: 'sesame' }]
    await postImport({ url: site.addPage(PLAIN_PAGE), useModel: true, rules })
    expect(extractRecipe.mock.calls).toMatchObject([[{ text: `Toast\n${PLAIN_PAGE_TEXT}`, rules }]])
  })

  test('gives the model both incomplete markup and the page text', async () => {
    const url = site.addPage(createJsonLdPage({ recipeInstructions: [] }, '<p>Simmer it all.</p>'))
    await postImport({ url, useModel: true })
    expect(extractRecipe.mock.calls[0][0].text).toMatch(/2 leeks.*Simmer it all/s)
  })

  test('returns the source text when the model finds no recipe', async () => {
    extractRecipe.mockResolvedValue(null)
    const { body } = await postImport({ text: 'Hello', useModel: true })
    expect(body).toMatchObject({ method: 'text', recipe: null, text: 'Hello' })
  })

  test.each([
    ['it is not set', { text: PLAIN_PAGE_TEXT }, { method: 'text' }],
    [
      'the markup is complete',
      { url: 'https://recipes.test/', page: createPostedPage(createJsonLdPage()), useModel: true },
      { method: 'markup' },
    ],
    [
      'a video is behind a login wall',
      { url: 'https://www.instagram.com/p/Ab/', page: createPostedPage('<p>Log in</p>'), useModel: true },
      { code: 'caption_unavailable' },
    ],
  ])('makes no model call when %s', async (_, request, expectedBody) => {
    const { body } = await postImport(request)
    expect(body).toMatchObject(expectedBody)
    expect(extractRecipe).not.toHaveBeenCalled()
  })
})
