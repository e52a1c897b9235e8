import { facebook } from './facebook.js'
import { instagram } from './instagram.js'
import { pinterest } from './pinterest.js'
import { tiktok } from './tiktok.js'
import { youtube } from './youtube.js'

/**
 * @typedef {object} Platform
 * @property {RegExp} hostPattern
 * @property {Record<string, string>} [headers] Sent with every request to a matching host.
 * @property {(url: URL) => URL[]} getCaptionUrls The addresses to try, in order. Empty if `url` names no post.
 * @property {(body: string) => { text?: string, title?: string, imageUrl?: string, link?: string }} readCaption
 *   `link` is the page that the post itself points to.
 */

/** @type {Platform[]} */
const PLATFORMS = [facebook, instagram, pinterest, tiktok, youtube]

export function findPlatform({ hostname }) {
  return PLATFORMS.find(({ hostPattern }) => hostPattern.test(hostname)) ?? null
}

export function getCaptionUrls(url) {
  return findPlatform(url)?.getCaptionUrls(url) ?? []
}
