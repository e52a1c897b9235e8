import { MAX_SOURCE_TEXT_LENGTH } from '../ai/limits.js'
import { ApiError } from '../http/apiError.js'
import { findPlatform, getCaptionUrls } from './captions/platforms.js'
import { hasIngredientList } from './captions/recipeLink.js'
import { fetchPage } from './fetching/fetchPage.js'
import { isHttpUrl } from './fetching/isHttpUrl.js'
import { MAX_PAGE_BYTES } from './import.constants.js'
import { createImportError } from './import.errors.js'

/**
 * What a link, a page or pasted text holds, before any model extraction.
 * @typedef {object} Source
 * @property {'markup' | 'page_text' | 'caption' | 'text'} method
 * @property {string} text
 * @property {object} [recipe]
 * @property {string | null} [title]
 * @property {string} [sourceUrl]
 * @property {string | null} [imageUrl]
 * @property {boolean} [hasCompleteMarkup] The markup alone gave the title, the ingredients and the steps.
 * @property {string} [recipeLink] The page that a caption refers to for its recipe.
 * @property {string} [refusedUrl] `recipeLink`, if its site refused the request.
 * @property {boolean} [isChallenge] The page is a bot check.
 */

function resolveImageUrl(imageUrl, pageUrl) {
  const url = imageUrl ? URL.parse(imageUrl, pageUrl) : null
  return isHttpUrl(url) ? url.href : null
}

/** For a `catch` where the caller has a fallback. Unexpected errors still propagate. */
function ignoreApiError(error) {
  if (!(error instanceof ApiError)) throw error
  return null
}

/** Reads the Source of one import request. */
export class SourceReader {
  /** @param {(url: URL, headers?: object) => Promise<object>} sendRequest */
  constructor(sendRequest, parserPool) {
    this.sendRequest = url => sendRequest(url, findPlatform(url)?.headers)
    this.parserPool = parserPool
  }

  /** @returns {Promise<Source>} With `text` or `page`, `url` only records where it came from. */
  async readSource({ url, page, text }) {
    if (text) return { method: 'text', text, sourceUrl: url }
    const source = await (page ? this.readPostedPage(new URL(url), page) : this.readLink(new URL(url)))
    return source.recipeLink ? this.followRecipeLink(source) : source
  }

  async readLink(url) {
    // A short link is followed only until it names a video, since the video's own page is often a login wall.
    const page = await fetchPage(url, this.sendRequest, nextUrl => getCaptionUrls(nextUrl).length > 0)
    if (page.mediaType === 'application/json') throw createImportError('unsupported_media_type')
    return page.body ? this.parsePage(page) : this.readVideo(page.url)
  }

  readPostedPage(url, { base64, charset }) {
    const body = Buffer.from(base64, 'base64')
    if (body.length > MAX_PAGE_BYTES) throw createImportError('page_too_large')
    return this.parsePage({ url, body, charset })
  }

  async readVideo(videoUrl) {
    for (const captionUrl of getCaptionUrls(videoUrl)) {
      const source = await fetchPage(captionUrl, this.sendRequest)
        .then(page => this.parsePage({ ...page, url: videoUrl }))
        .catch(ignoreApiError)
      if (source) return source
    }
    throw createImportError('caption_unavailable')
  }

  /** Keeps the caption if the linked page fails or holds no recipe. */
  async followRecipeLink(caption) {
    try {
      const source = await this.readLink(new URL(caption.recipeLink))
      return source.recipe || hasIngredientList(source.text) ? source : caption
    } catch (error) {
      if (!(error instanceof ApiError)) throw error
      return error.code === 'site_refused' ? { ...caption, refusedUrl: caption.recipeLink } : caption
    }
  }

  async parsePage(page) {
    const source = await this.parserPool.parsePage(page)
    if (source.isChallenge) throw createImportError('site_refused')
    if (source.text === '') throw createImportError(source.method === 'caption' ? 'caption_unavailable' : 'page_empty')
    if (source.text.length > MAX_SOURCE_TEXT_LENGTH) throw createImportError('page_too_complex')
    return { ...source, sourceUrl: page.url.href, imageUrl: resolveImageUrl(source.imageUrl, page.url) }
  }
}
