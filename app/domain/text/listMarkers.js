// An asterisk without a space starts a footnote or bold Markdown.
const BULLET = /^(?:(?:[-–—•·‣⁃▢☐▪◦●+>]|\*\s|\[[ x]?\])\s*)+/i
const LIST_NUMBER = /^(?:(?:step ?\d{1,2}\b ?[-–—.:)]?|\d{1,2}(?:\.?\)|[.:](?!\p{N})))\s*)+/iu

/** Removes the bullet, checkbox or number that starts a trimmed `line`. */
export function removeListMarker(line) {
  return line.replace(BULLET, '').replace(LIST_NUMBER, '')
}

export function hasListNumber(line) {
  return LIST_NUMBER.test(line)
}
