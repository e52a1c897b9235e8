const HEADING_PREFIX = /^\s*#\s+/

/** Returns the title of a section heading ("# Sauce"), or null for any other line. */
export function getHeadingTitle(line) {
  return HEADING_PREFIX.test(line) ? line.replace(HEADING_PREFIX, '').trim() : null
}

export function formatHeading(title) {
  return `# ${title}`
}
