import { describe, expect, test, vi } from 'vitest'

import { createJsonLdPage } from '../../test/support/recipePages.js'
import parsePage from './parsing/parsePage.js'
import { SourceReader } from './sourceReader.js'

const CAPTION = 'Leek soup 🥣\n2 leeks\n1 onion\n500 ml stock\nSimmer.'
const TIKTOK_URL = 'https://www.tiktok.com/@ada/video/123'
const TIKTOK_EMBED_URL = `https://www.tiktok.com/oembed?url=${encodeURIComponent(TIKTOK_URL)}`
const INSTAGRAM_URL = 'https://www.instagram.com/p/Ab-1/'
const INSTAGRAM_EMBED_URL = `${INSTAGRAM_URL}embed/captioned/`
const INSTAGRAM_LOGIN_URL = 'https://www.instagram.com/accounts/login/'
const FACEBOOK_URL = 'https://www.facebook.com/reel/123'
const YOUTUBE_URL = 'https://www.youtube.com/watch?v=abc_123'

const createPage = (body, mediaType = 'text/html') => ({ status: 200, mediaType, body: Buffer.from(body) })
const createRedirect = location => ({ status: 302, location })
const createDescriptionPage = description => createPage(`<meta property="og:description" content='${description}'>`)

function createTikTokEmbed(title) {
  return createPage(JSON.stringify({ title, thumbnail_url: 'https://cdn.test/a.jpg' }), 'application/json')
}

function createInstagramEmbed(caption) {
  return createPage(`<div class="Caption"><a class="CaptionUsername">ada</a><br>${caption.replaceAll('\n', '<br>')}
    <div class="CaptionComments">View all 3 comments</div></div>`)
}

function createYouTubePage(shortDescription) {
  const json = JSON.stringify({ videoDetails: { title: 'Best leek soup', shortDescription } })
  return createPage(`<script>window.ytInitialPlayerResponse = null</script>
    <script>var ytInitialPlayerResponse = ${json};var settings = {};</script>`)
}

/** Answers from `responsesByUrl`, so no request leaves the process. */
function readSource(input, responsesByUrl) {
  const sendRequest = async url => responsesByUrl[url.href] ?? { status: 404 }
  const parser = { parsePage: async page => parsePage(page) }
  return new SourceReader(sendRequest, parser).readSource(input)
}

describe('video links', () => {
  const RESPONSES_BY_URL = {
    [TIKTOK_EMBED_URL]: createTikTokEmbed(CAPTION),
    [INSTAGRAM_EMBED_URL]: createInstagramEmbed(CAPTION),
    [YOUTUBE_URL]: createYouTubePage(CAPTION),
    [TIKTOK_EMBED_URL.replace('ada', '')]: createTikTokEmbed(CAPTION),
    [FACEBOOK_URL]: createDescriptionPage(CAPTION),
    'https://fb.watch/Zx/': createRedirect(FACEBOOK_URL),
    'https://vm.tiktok.com/Zx/': createRedirect(`${TIKTOK_URL}?share_id=9`),
    'https://www.instagram.com/share/reel/Zx': createRedirect('/reel/Ab-1/'),
    'https://short.test/Zx': createRedirect('https://youtu.be/abc_123'),
  }

  test.each([
    TIKTOK_URL,
    'https://www.tiktok.com/@ada/photo/123?lang=en',
    'https://vm.tiktok.com/Zx/',
    'https://www.tiktokv.com/share/video/123/',
    'https://www.tiktok.com/embed/123',
    FACEBOOK_URL,
    'https://fb.watch/Zx/',
    INSTAGRAM_URL,
    'https://instagram.com/reel/Ab-1?igsh=9',
    'https://www.instagram.com/ada.cooks/reel/Ab-1/',
    'https://www.instagram.com/share/reel/Zx',
    'https://m.youtube.com/watch?v=abc_123&t=9',
    'https://youtube.com/shorts/abc_123',
    'https://youtu.be/abc_123?si=9',
    'https://short.test/Zx',
  ])('reads the caption of %s', async url => {
    expect(await readSource({ url }, RESPONSES_BY_URL)).toMatchObject({ method: 'caption', text: CAPTION })
  })

  test("returns the video's address and thumbnail", async () => {
    const source = await readSource({ url: TIKTOK_URL }, RESPONSES_BY_URL)
    expect(source).toMatchObject({ sourceUrl: TIKTOK_URL, imageUrl: 'https://cdn.test/a.jpg' })
  })

  test("returns a YouTube video's title", async () => {
    expect(await readSource({ url: YOUTUBE_URL }, RESPONSES_BY_URL)).toMatchObject({ title: 'Best leek soup' })
  })

  test('reads a YouTube description behind a bot check', async () => {
    const data = JSON.stringify({ panel: { attributedDescriptionBodyText: { content: CAPTION, styleRuns: [{}] } } })
    const page = createPage(`<script>var ytInitialPlayerResponse = {};var ytInitialData = ${data};</script>`)
    expect(await readSource({ url: YOUTUBE_URL }, { [YOUTUBE_URL]: page })).toMatchObject({ text: CAPTION })
  })

  test('sends the consent cookie to YouTube alone', async () => {
    const sendRequest = vi.fn(async url => RESPONSES_BY_URL[url.href])
    await new SourceReader(sendRequest, { parsePage }).readSource({ url: 'https://short.test/Zx' })
    expect(sendRequest.mock.calls.map(([, headers]) => headers)).toEqual([undefined, { Cookie: 'SOCS=CAI' }])
  })

  test('reads the caption of a TikTok page that the phone fetched', async () => {
    const state = { __DEFAULT_SCOPE__: { 'webapp.video-detail': { itemInfo: { itemStruct: { desc: CAPTION } } } } }
    const html = `<script id="__UNIVERSAL_DATA_FOR_REHYDRATION__">${JSON.stringify(state)}</script>`
    const page = { base64: Buffer.from(html).toString('base64') }
    expect(await readSource({ url: TIKTOK_URL, page }, {})).toMatchObject({ text: CAPTION })
  })

  test('never makes a caption the title', async () => {
    const text = 'soup'.repeat(500)
    const source = await readSource({ url: TIKTOK_URL }, { [TIKTOK_EMBED_URL]: createTikTokEmbed(text) })
    expect(source).toMatchObject({ title: null, text })
  })

  test('reads a YouTube description that contains quotes and braces', async () => {
    const text = 'Use a 9" pan }; \\ {'
    expect(await readSource({ url: YOUTUBE_URL }, { [YOUTUBE_URL]: createYouTubePage(text) })).toMatchObject({ text })
  })

  test.each([INSTAGRAM_EMBED_URL, INSTAGRAM_URL])('falls back to the description of %s', async pageUrl => {
    const page = createDescriptionPage(`1,204 likes, 3 comments - ada on May 1, 2025: &quot;${CAPTION}&quot;. `)
    expect(await readSource({ url: INSTAGRAM_URL }, { [pageUrl]: page })).toMatchObject({ text: CAPTION })
  })

  test("reads a domain that only ends in a platform's name as a page", async () => {
    const url = 'https://nottiktok.com/@ada/video/123'
    expect(await readSource({ url }, { [url]: createPage('Stir.') })).toMatchObject({ method: 'page_text' })
  })

  test.each([
    ['an empty caption', TIKTOK_URL, { [TIKTOK_EMBED_URL]: createTikTokEmbed(' ') }],
    ['a challenge page', TIKTOK_URL, { [TIKTOK_EMBED_URL]: createPage('<p>Verify to continue</p>') }],
    ['a Facebook login page', FACEBOOK_URL, { [FACEBOOK_URL]: createDescriptionPage('Log into Facebook to share.') }],
    ['a refusal', TIKTOK_URL, { [TIKTOK_EMBED_URL]: { status: 403 } }],
    ['a consent page', YOUTUBE_URL, { [YOUTUBE_URL]: createPage('<p>Before you continue</p>') }],
    [
      'a login wall',
      INSTAGRAM_URL,
      {
        [INSTAGRAM_EMBED_URL]: createRedirect(INSTAGRAM_LOGIN_URL),
        [INSTAGRAM_LOGIN_URL]: createDescriptionPage('Create an account or log in.'),
      },
    ],
  ])('reports %s as caption_unavailable', async (_, url, responsesByUrl) => {
    await expect(readSource({ url }, responsesByUrl)).rejects.toMatchObject({ code: 'caption_unavailable' })
  })
})

describe('a caption that only links to the recipe', () => {
  const RECIPE_URL = 'https://ada.test/soup'
  const LINK_CAPTION = `Full recipe: ${RECIPE_URL}`

  function readLinkedPage(response) {
    return readSource({ url: YOUTUBE_URL }, { [YOUTUBE_URL]: createYouTubePage(LINK_CAPTION), [RECIPE_URL]: response })
  }

  test.each([
    ['markup', createJsonLdPage()],
    ['page_text', `<pre>${CAPTION}</pre>`],
  ])("gives the linked page's %s", async (method, html) => {
    expect(await readLinkedPage(createPage(html))).toMatchObject({ method, sourceUrl: RECIPE_URL })
  })

  test('names a linked page that refuses the request, for the phone to fetch', async () => {
    expect(await readLinkedPage({ status: 403 })).toMatchObject({ refusedUrl: RECIPE_URL })
  })

  test("is a pin's outbound link", async () => {
    const responsesByUrl = {
      'https://www.pinterest.com/pin/123/': createPage(`<meta property="og:see_also" content="${RECIPE_URL}">`),
      [RECIPE_URL]: createPage(createJsonLdPage()),
    }
    const source = await readSource({ url: 'https://www.pinterest.co.uk/pin/123/sent/' }, responsesByUrl)
    expect(source).toMatchObject({ method: 'markup', sourceUrl: RECIPE_URL })
  })

  test.each([
    ['refuses the request', { status: 403 }],
    ['holds no recipe', createPage('<p>Buy my pans</p>')],
    ['redirects back to the video', createRedirect(YOUTUBE_URL)],
  ])('is kept when the linked page %s', async (_, response) => {
    expect(await readLinkedPage(response)).toMatchObject({
      method: 'caption',
      text: LINK_CAPTION,
      sourceUrl: YOUTUBE_URL,
    })
  })
})

test('a challenge page with status 200 is reported as site_refused', async () => {
  const url = 'https://ada.test/soup'
  const page = createPage('<title>Just a moment...</title><p>Enable JavaScript and cookies to continue</p>')
  await expect(readSource({ url }, { [url]: page })).rejects.toMatchObject({ code: 'site_refused' })
})
