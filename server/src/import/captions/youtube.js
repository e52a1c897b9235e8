import { parseJson } from '../parseJson.js'

const VIDEO_PATH = /^\/(?:shorts|embed|live)\/([^/]+)/
const PLAYER_RESPONSE_ASSIGNMENT = /ytInitialPlayerResponse(?:"\])? ?= ?(?=\{)/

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

export const youtube = {
  domains: ['youtube.com', 'youtu.be'],

  getCaptionUrls(url) {
    const videoId = getVideoId(url)
    return videoId ? [new URL(`https://www.youtube.com/watch?${new URLSearchParams({ v: videoId })}`)] : []
  },

  readCaption(html) {
    const [, script = ''] = html.split(PLAYER_RESPONSE_ASSIGNMENT)
    const details = parseJson(sliceJsonObject(script))?.videoDetails
    return {
      title: details?.title,
      text: details?.shortDescription,
      imageUrl: details?.thumbnail?.thumbnails?.at(-1)?.url,
    }
  },
}
