import { parseDocument } from '../html/parseHtml.js'
import { parseJson } from '../parseJson.js'

const VIDEO_PATH = /^\/(?:(?<author>@[^/]*)\/(?:video|photo)|v|share\/video|embed(?:\/v2)?)\/(?<id>\d+)/

/** The phone's fetch gives the video's own page, not the oEmbed reply. */
function readVideoPage(html) {
  const state = parseJson(parseDocument(html)('#__UNIVERSAL_DATA_FOR_REHYDRATION__').text())
  const item = state?.['__DEFAULT_SCOPE__']?.['webapp.video-detail']?.itemInfo?.itemStruct
  return { text: item?.desc, imageUrl: item?.video?.cover }
}

export const tiktok = {
  hostPattern: /(?:^|\.)tiktokv?\.com$/,

  getCaptionUrls(url) {
    const { author = '@', id } = url.pathname.match(VIDEO_PATH)?.groups ?? {}
    if (!id) return []
    const query = new URLSearchParams({ url: `https://www.tiktok.com/${author}/video/${id}` })
    return [new URL(`https://www.tiktok.com/oembed?${query}`)]
  },

  readCaption(body) {
    const embed = parseJson(body)
    return embed ? { text: embed.title, imageUrl: embed.thumbnail_url } : readVideoPage(body)
  },
}
