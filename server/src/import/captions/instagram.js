import { parseDocument } from '../html/parseHtml.js'
import { readOpenGraph } from '../html/readOpenGraph.js'
import { renderLines } from '../html/renderLines.js'

// The code in a /share/ path is a short link, not the post's code.
const POST_PATH = /^(?!\/share\/)(?:\/[\w.]+)?\/(?:p|reels?|tv)\/([\w-]+)/
// 12 likes, 3 comments - cook on May 1, 2025: "Caption". A login page's description has no such prefix.
const DESCRIPTION_PREFIX = /^[^"“\n]{1,200}: ["“]/
const DESCRIPTION_SUFFIX = /["”]\.?$/

function readEmbeddedCaption($) {
  const $caption = $('div.Caption').first()
  $caption.find('.CaptionUsername, .CaptionComments').remove()
  return $caption.length > 0 ? renderLines($caption[0]).join('\n') : ''
}

function readDescriptionCaption($) {
  const description = readOpenGraph($, 'description')
  if (!DESCRIPTION_PREFIX.test(description)) return ''
  return description.replace(DESCRIPTION_PREFIX, '').replace(DESCRIPTION_SUFFIX, '')
}

export const instagram = {
  hostPattern: /(?:^|\.)(?:instagram\.com|instagr\.am)$/,

  getCaptionUrls(url) {
    const code = url.pathname.match(POST_PATH)?.[1]
    if (!code) return []
    const postUrl = new URL(`https://www.instagram.com/p/${code}/`)
    return [new URL('embed/captioned/', postUrl), postUrl]
  },

  readCaption(html) {
    const $ = parseDocument(html)
    return {
      text: readEmbeddedCaption($) || readDescriptionCaption($),
      imageUrl: $('img.EmbeddedMediaImage').attr('src') ?? readOpenGraph($, 'image'),
    }
  },
}
