const URL_PATTERN = /\b(?:https?:\/\/|www\.)[\p{L}\p{N}[][\p{L}\p{M}\p{N}\-._~:/?#[\]@!$&'()*+,;=%]*/iu
// As typed from an address bar. It must be the whole text, since prose such as "salt.and/or pepper" matches too.
const URL_WITHOUT_SCHEME = /^(?:[a-z\d-]+\.)+[a-z]{2,}\/\S*$/i
const TRAILING_PUNCTUATION = ".,;:!?'*"
const OPENING_BRACKETS = { ')': '(', ']': '[' }

function countCharacter(text, character) {
  return text.split(character).length - 1
}

/** Removes the punctuation of the surrounding sentence, but not a bracket that the URL itself opened. */
function trimUrl(candidate) {
  const surplusCounts = new Map(
    Object.entries(OPENING_BRACKETS).map(([closing, opening]) => [
      closing,
      countCharacter(candidate, closing) - countCharacter(candidate, opening),
    ]),
  )
  for (let end = candidate.length; ; end--) {
    const character = candidate[end - 1]
    if (surplusCounts.get(character) > 0) surplusCounts.set(character, surplusCounts.get(character) - 1)
    else if (!TRAILING_PUNCTUATION.includes(character)) return candidate.slice(0, end)
  }
}

/**
 * Separates the first web link in shared or pasted text from the text around it.
 * @returns {{ url: string | null, text: string | null }} `text` is null when nothing but the link was shared.
 */
export function parseSharedText(sharedText) {
  if (URL_WITHOUT_SCHEME.test(sharedText.trim())) return parseSharedText(`https://${sharedText.trim()}`)

  const match = URL_PATTERN.exec(sharedText)
  if (!match) return { url: null, text: sharedText.trim() || null }

  const link = trimUrl(match[0])
  const remainder = sharedText.slice(0, match.index) + sharedText.slice(match.index + link.length)
  return {
    url: /^www\./i.test(link) ? `https://${link}` : link.replace(/^https?/i, scheme => scheme.toLowerCase()),
    text: /[\p{L}\p{N}]/u.test(remainder) ? remainder.trim() : null,
  }
}
