// An asterisk without a space starts a footnote or bold Markdown.
const BULLET = /(?:[-–—•·‣⁃▢☐▪◦●+>]|\*\s|\[[ xX]?\])\s*/
/** A sign that belongs to its figure: "-18C", "+2 tbsp for dusting", ">165°F". */
const SIGNED_NUMBER = /(?:[+>]\d|[-–]\d{1,2}(?: ?[°º℃℉]| ?deg|[CF]\b| to [-–]\d)|[-–]\d\d ?[CcFf]\b)/
const LIST_NUMBER = /\d{1,2}(?:\.?\)|[.:](?!\p{N}))\s*/u
/** A label ends with punctuation or precedes a new sentence, unlike the subject of "Step 4 can be done ahead". */
const STEP_LABEL =
  /(?:[Ss]tep|STEP) ?\d{1,2}(?: ?(?:[-–—](?! ?\d)|[.:)](?!\d))+|\s*$|\s+(?=\p{Lu}|[^\p{L}\p{N}\s&+(]))\s*/u

const NUMBER_MARKER = `${LIST_NUMBER.source}|${STEP_LABEL.source}`
const LEADING_NUMBER = new RegExp(`^(?:${NUMBER_MARKER})`, 'u')
const LEADING_MARKERS = new RegExp(`^(?:(?!${SIGNED_NUMBER.source})${BULLET.source}|${NUMBER_MARKER})+`, 'u')

/** Removes the bullets, checkboxes and numbers that start a trimmed `line`. */
export function removeListMarker(line) {
  return line.replace(LEADING_MARKERS, '')
}

export function hasListNumber(line) {
  return LEADING_NUMBER.test(line)
}
