import { parseDocument } from '../html/parseHtml.js'
import { readOpenGraph } from '../html/readOpenGraph.js'

export const pinterest = {
  // pinterest.com, pinterest.de, pinterest.co.uk, pinterest.com.au
  hostPattern: /(?:^|\.)pinterest\.(?:com|(?:com?\.)?[a-z]{2})$/,

  getCaptionUrls(url) {
    const pinId = url.pathname.match(/^\/pin\/([^/]+)/)?.[1]
    return pinId ? [new URL(`https://www.pinterest.com/pin/${pinId}/`)] : []
  },

  readCaption(html) {
    const $ = parseDocument(html)
    const link = readOpenGraph($, 'see_also') || $('meta[property="pinterestapp:source"]').attr('content')
    return { text: readOpenGraph($, 'description') || link, imageUrl: readOpenGraph($, 'image'), link }
  },
}
