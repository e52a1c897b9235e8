const HEADING_PREFIX = '# '

// Control characters other than whitespace, the soft hyphen, the zero-width space and the byte-order mark.
const INVISIBLE_CHARACTERS = /[^\P{Cc}\s]|[\u00ad\u200b\ufeff]/gu

export function normalizeWhitespace(text) {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim().normalize()
}

/** Returns the non-empty lines of plain text, with their whitespace normalised. */
export function splitLines(text) {
  return text
    .split(/[\n\v\r\u2028\u2029]/)
    .map(normalizeWhitespace)
    .filter(Boolean)
}

export function isHeading(line) {
  return line.startsWith(HEADING_PREFIX)
}

export function removeHeadingPrefix(line) {
  return isHeading(line) ? line.slice(HEADING_PREFIX.length) : line
}

export function formatHeading(line) {
  return HEADING_PREFIX + removeHeadingPrefix(line).replace(/ ?:$/, '')
}

export function hasWords(line) {
  return /[\p{L}\p{N}]/u.test(line)
}

export function removeBullet(line) {
  return line.replace(/^(?:[•·▢□] ?|[*–-] )/, '')
}
