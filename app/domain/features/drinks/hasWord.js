export function hasWord(tokens, words) {
  return tokens.some(token => words.has(token.lemma))
}
