import { removeListMarker } from '../../text/listMarkers'

const LINE_BREAK = /[\n\r\u2028\u2029]/

/** Splits a typed or pasted list into its items, without blank lines, bullets or numbering. */
export function splitLines(text) {
  return text
    .split(LINE_BREAK)
    .map(line => removeListMarker(line.trim()))
    .filter(Boolean)
}
