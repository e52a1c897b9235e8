import { parseDocument } from '../html/parseHtml.js'
import { readOpenGraph } from '../html/readOpenGraph.js'

// A /share/ path is a short link.
const POST_PATH = /^(?!\/share\/).*\/(?:reel|videos?|posts|photos?|watch|permalink|story)\b/
const LOGIN_DESCRIPTION =
  /^(?:log ?in(?: ?to)?|create an account or log in(?: ?to)?|see posts, photos and more on) facebook/i

export const facebook = {
  hostPattern: /(?:^|\.)facebook\.com$/,

  getCaptionUrls(url) {
    return POST_PATH.test(url.pathname) ? [url] : []
  },

  readCaption(html) {
    const $ = parseDocument(html)
    const description = readOpenGraph($, 'description')
    return { text: LOGIN_DESCRIPTION.test(description) ? '' : description, imageUrl: readOpenGraph($, 'image') }
  },
}
