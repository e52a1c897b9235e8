import { parseJson } from '../parseJson.js'

const VIDEO_PATH = /^\/(?:shorts|embed|live)\/([^/]+)/
const PLAYER_RESPONSE_ASSIGNMENT = /ytInitialPlayerResponse(?:"\])? ?= ?(?=\{)/
// In ytInitialData, which keeps the description when a bot check empties the player response.
const DESCRIPTION_PROPERTY = /"attributedDescriptionBodyText": ?(?=\{)/

function getVideoId(url) {
  if (url.hostname === 'youtu.be') return url.pathname.split('/')[1]
  return url.pathname.match(VIDEO_PATH)?.[1] ?? url.searchParams.get('v')
}

/** Returns the JSON object at the start of `script`, without the statements that follow it. */
function sliceJsonObject(script) {
  let depth = 0
  for (const { 0: token, index } of script.matchAll(/"[^"\\]*(?:\\.[^"\\]*)*"?|[{}]/g)) {
    if (token === '{') depth++
    if (token === '}') depth--
    if (depth === 0) return script.slice(0, index + 1)
  }
  return ''
}

function readJsonAfter(html, prefixPattern) {
  const [, script = ''] = html.split(prefixPattern, 2)
  return parseJson(sliceJsonObject(script))
}

export const youtube = {
  hostPattern: /(?:^|\.)(?:youtube\.com|youtu\.be)$/,
  // Without this cookie, a request from the EU is redirected to a consent page.
  headers: { Cookie: 'SOCS=CAI' },

  getCaptionUrls(url) {
    const videoId = getVideoId(url)
    return videoId ? [new URL(`https://www.youtube.com/watch?${new URLSearchParams({ v: videoId })}`)] : []
  },

  readCaption(html) {
    const details = readJsonAfter(html, PLAYER_RESPONSE_ASSIGNMENT)?.videoDetails
    return {
      title: details?.title,
      text: details?.shortDescription ?? readJsonAfter(html, DESCRIPTION_PROPERTY)?.content,
      imageUrl: details?.thumbnail?.thumbnails?.at(-1)?.url,
    }
  },
}
