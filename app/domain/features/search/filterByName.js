import { tokenizeText } from '../../text/tokenizeText'

function normalizeName(text) {
  return tokenizeText(text)
    .map(token => token.normalized)
    .join(' ')
}

/** Keeps the `items` whose `name` contains `text`, ignoring case and accents. */
export function filterByName(items, text) {
  const substring = normalizeName(text)
  return substring === '' ? items : items.filter(item => normalizeName(item.name).includes(substring))
}
