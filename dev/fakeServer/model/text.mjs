import pluralize from 'pluralize'

export const singularizePhrase = phrase => pluralize(phrase, 1)

export const capitalizeText = text => text.charAt(0).toUpperCase() + text.slice(1)

export const formatList = items => items.map(item => `- ${item}`).join('\n')

export const joinParagraphs = (...paragraphs) => paragraphs.filter(Boolean).join('\n\n')

/** Returns a pattern that matches any of `phrases` as whole words, singular or plural, longest first. */
export function createPhrasePattern(phrases) {
  const alternatives = [...phrases, ...phrases.map(singularizePhrase)]
    .toSorted((first, second) => second.length - first.length)
    .map(phrase => phrase.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'))
  return new RegExp(`(?<![\\w-])(${alternatives.join('|')})(?:e?s)?(?![\\w-])`, 'gi')
}

export const containsPhrase = (text, phrase) => createPhrasePattern([phrase]).test(text)
