const HEADING_PREFIX = /^\s*#\s+/
/** Up to seven words without a figure, then a colon. */
const LABEL = /^((?:[^\s\p{N}]+ ){0,6}[^\s\p{N}]+) ?:$/u

/** Returns the title of a section heading ("# Sauce", "For the sauce:"), or null for any other line. */
export function getHeadingTitle(line) {
  if (HEADING_PREFIX.test(line)) return line.replace(HEADING_PREFIX, '').trim()
  return line.endsWith(':') ? (LABEL.exec(line)?.[1] ?? null) : null
}

export function formatHeading(title) {
  return `# ${title}`
}
