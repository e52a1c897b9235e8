/** @param {URL | null} url */
export function isHttpUrl(url) {
  return ['http:', 'https:'].includes(url?.protocol)
}
