import { isCapitalized } from '../../text/tokenQueries'
import { HEADING_FILLER_WORDS } from './lineWords'

const MAX_LABEL_TOKEN_COUNT = 6

/** Returns the lemmas that name a heading's section: "sauce" for "To make the sauce". */
export function listHeadingWords(tokens) {
  return tokens
    .filter(({ type, lemma }) => type === 'word' && !HEADING_FILLER_WORDS.has(lemma))
    .map(token => token.lemma)
}

/** Returns the tokens of a heading, or of a label at the start of a step: "For the pesto: blend…". */
export function getStepLabel({ tokens, isHeading }) {
  const isTitleCase = token => isCapitalized(token) && token.text !== token.text.toUpperCase()
  if (isHeading || (tokens.length <= MAX_LABEL_TOKEN_COUNT && tokens.every(isTitleCase))) return tokens
  const colonIndex = tokens.slice(0, MAX_LABEL_TOKEN_COUNT + 1).findIndex(token => token.text === ':')
  return tokens.slice(0, Math.max(0, colonIndex))
}
