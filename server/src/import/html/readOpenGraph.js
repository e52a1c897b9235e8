/** Returns the value of the page's `og:<name>` tag, or an empty string. */
export function readOpenGraph($, name) {
  return $(`meta[property="og:${name}"], meta[name="og:${name}"]`).attr('content')?.trim() ?? ''
}
