import { singularizeWord } from './inflection'

/**
 * @typedef {object} Token
 * @property {'word' | 'number' | 'symbol'} type
 * @property {string} text The source characters.
 * @property {string} normalized Lower case, without accents or apostrophes: "Jalapeños" is "jalapenos".
 * @property {string} lemma The singular of `normalized`: "jalapeno".
 * @property {number} start Offset of the first character in the source.
 * @property {number} end Offset after the last character.
 */

const WORD = /\p{L}[\p{L}\p{M}]*(?:['’]\p{L}[\p{L}\p{M}]*)*/u
const NUMBER = /\d+(?:[.,]\d+)*|[¼-¾⅐-⅞]/u
const TOKEN = new RegExp(`(${WORD.source})|(${NUMBER.source})|\\S`, 'gu')

const wordFormCache = new Map()

function getWordForms(word) {
  let forms = wordFormCache.get(word)
  if (!forms) {
    const normalized = word
      .normalize('NFKD')
      .replace(/[\p{M}'’]/gu, '')
      .toLowerCase()
    forms = { normalized, lemma: singularizeWord(normalized) }
    wordFormCache.set(word, forms)
  }
  return forms
}

/**
 * Splits `source` into words, numbers and single symbols. Whitespace produces no token.
 * @returns {Token[]}
 */
export function tokenizeText(source) {
  return Array.from(source.matchAll(TOKEN), match => {
    const [text, word, number] = match
    const start = match.index
    const end = start + text.length
    if (word) return { type: 'word', text, ...getWordForms(word), start, end }
    return { type: number ? 'number' : 'symbol', text, normalized: text, lemma: text, start, end }
  })
}
