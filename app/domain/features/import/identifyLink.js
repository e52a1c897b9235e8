const URL_PARTS = /^(?:https?:\/\/)?(?:(?:www|m|mobile)\.)?([^/?#]*)([^?#]*)\??([^#]*)/i
const TRACKING_PARAMETER =
  /^(?:utm_\w+|mc_\w+|_hs\w+|\w+clid|[gw]braid|gad_\w+|srsltid|igsh(?:id)?|mibextid|epik|si|ref|ref_src|source|smid|_ga|_gl)(?:=|$)/i

/** A post has one id under many addresses. */
const POST_ID_PATTERNS = Object.entries({
  youtube: /^(?:youtu\.be\/|youtube\.com\/(?:(?:shorts|embed|live)\/|watch\?(?:.*&)?v=))([\w-]+)/,
  instagram: /^instagram\.com\/(?!share\/)(?:[\w.]+\/)?(?:p|reels?|tv)\/([\w-]+)/,
  tiktok: /^tiktokv?\.com\/(?:[^?]*\/)?(?:video|photo|v|embed)\/(\d+)/,
})

/**
 * Identifies the page at `url`, whatever its scheme, "www.", trailing slash, tracking parameters and fragment.
 * @returns {{ key: string, urlPart: string }} Links to one page have the same `key`, and all contain `urlPart`.
 */
export function identifyLink(url) {
  const [, host, fullPath, query] = URL_PARTS.exec(url.trim())
  const segments = [host.toLowerCase(), ...fullPath.split('/').filter(Boolean)]
  const parameters = query.split('&').filter(parameter => parameter && !TRACKING_PARAMETER.test(parameter))
  const address = `${segments.join('/')}?${parameters.sort().join('&')}`

  for (const [platform, pattern] of POST_ID_PATTERNS) {
    const postId = pattern.exec(address)?.[1]
    if (postId) return { key: `${platform}:${postId}`, urlPart: postId }
  }
  return { key: address, urlPart: segments.at(-1) }
}

export function isSameLink(firstUrl, secondUrl) {
  return identifyLink(firstUrl).key === identifyLink(secondUrl).key
}
