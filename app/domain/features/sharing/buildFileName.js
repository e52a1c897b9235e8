// At four bytes a code point, the name stays under the 255 bytes that file systems allow.
const MAX_CODE_POINT_COUNT = 60
const DISALLOWED_CHARACTERS = /[^\p{L}\p{M}\p{N}'’&(),-]+/gu
const VARIATION_SELECTORS = /[\ufe00-\ufe0f]/g

/** Turns `title` into a file name that is valid on every platform and in a file URI. */
export function buildFileName(title, extension) {
  const words = title.normalize('NFC').replace(VARIATION_SELECTORS, '').replace(DISALLOWED_CHARACTERS, ' ').trim()
  const baseName = [...words].slice(0, MAX_CODE_POINT_COUNT).join('').trim()
  return `${baseName || 'Recipe'}.${extension}`
}
