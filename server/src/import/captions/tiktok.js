import { parseJson } from '../parseJson.js'

const VIDEO_PATH = /^\/(?:(?<author>@[^/]*)\/(?:video|photo)|v)\/(?<id>\d+)/

export const tiktok = {
  domains: ['tiktok.com'],

  getCaptionUrls(url) {
    const { author = '@', id } = url.pathname.match(VIDEO_PATH)?.groups ?? {}
    if (!id) return []
    const query = new URLSearchParams({ url: `https://www.tiktok.com/${author}/video/${id}` })
    return [new URL(`https://www.tiktok.com/oembed?${query}`)]
  },

  readCaption(json) {
    const embed = parseJson(json)
    return { text: embed?.title, imageUrl: embed?.thumbnail_url }
  },
}
