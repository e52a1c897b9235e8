const LINE_BREAK = /[\n\r\u2028\u2029]/
const BULLET = /^(?:[-–*]\s+|[•·▢☐▪◦●]\s*)/
const NUMBERING = /^(?:\d{1,2}[.)]|step \d{1,2}[.):]?)(?:\s+|$)/i

/** Splits a typed or pasted list into its items, without blank lines, bullets or numbering. */
export function splitLines(text) {
  return text
    .split(LINE_BREAK)
    .map(line => line.trim().replace(BULLET, '').replace(NUMBERING, ''))
    .filter(Boolean)
}
