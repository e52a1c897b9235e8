import { instagram } from './instagram.js'
import { tiktok } from './tiktok.js'
import { youtube } from './youtube.js'

/**
 * @typedef {object} Platform
 * @property {string[]} domains Subdomains match too.
 * @property {(url: URL) => URL[]} getCaptionUrls The addresses to try, in order. Empty if `url` names no video.
 * @property {(body: string) => { text?: string, title?: string, imageUrl?: string }} readCaption
 */

/** @type {Platform[]} */
const PLATFORMS = [instagram, tiktok, youtube]

export function findPlatform({ hostname }) {
  return PLATFORMS.find(({ domains }) => domains.some(domain => `.${hostname}`.endsWith(`.${domain}`))) ?? null
}

export function getCaptionUrls(url) {
  return findPlatform(url)?.getCaptionUrls(url) ?? []
}
