export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1)
}

/** Puts a space on each side of every term, so that a substring search can be anchored to a term's start or end. */
export function joinTerms(terms) {
  return ` ${terms.join(' ')} `
}

export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim()
}
