import pluralize from 'pluralize'

export function singularizeWord(word) {
  return pluralize.singular(word)
}

export function pluralizeWord(word) {
  return pluralize.plural(word)
}
