import { singularizeWord } from './inflection'

/**
 * @typedef {object} Token
 * @property {'word' | 'number' | 'symbol'} type
 * @property {string} text The source characters.
 * @property {string} normalized Lower case, without accents or apostrophes: "Jalapeños" is "jalapenos".
 *   Variants of the hyphen, slash and degree sign become "-", "/" and "°", "½" is "1/2", and full-width forms become ASCII.
 * @property {string} lemma The singular of `normalized`: "jalapeno".
 * @property {boolean} hasOtherForm Whether a word list may spell it otherwise: it may be a plural, or is "&".
 * @property {number} start Offset of the first character in the source.
 * @property {number} end Offset after the last character.
 */

// Unicode classes the ordinal indicator as a letter, but authors type it for a degree sign. \p{Cf} is the invisible
// characters: soft hyphens, zero-width spaces and direction marks.
const WORD = /(?!º)\p{L}[\p{L}\p{M}]*(?:(?:['’]|\p{Cf}+)\p{L}[\p{L}\p{M}]*|(?<=s)['’](?=[\s-]))*/u
const NUMBER = /[\d０-９]+(?:[.,．][\d０-９]+)*|[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+(?=[⁄/])|[₀-₉]+/u
const SYMBOL = /[^\s\p{Cf}\ufe0f]/u
// Spares most words the slower Unicode classes.
const ASCII_WORD = /[A-Za-z]+(?=[ ,.)-]|$)/u
const TOKEN = new RegExp(`(?! )(?:(${ASCII_WORD.source}|${WORD.source})|(${NUMBER.source})|${SYMBOL.source})`, 'gu')

const SYMBOL_VARIANTS = { '‐': '-', '‑': '-', '−': '-', '⁄': '/', '∕': '/', º: '°', '˚': '°' }
/** Latin letters that Unicode does not decompose, as people type them without the key. */
const LETTER_VARIANTS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ħ: 'h', ı: 'i' }
const VARIANT_LETTER = new RegExp(`[${Object.keys(LETTER_VARIANTS).join('')}]`, 'g')
const MAX_CACHE_SIZE = 20000

const wordFormCache = new Map()

function cacheWordForms(word) {
  const normalized = word
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}'’]/gu, '')
    .toLowerCase()
    .replace(VARIANT_LETTER, letter => LETTER_VARIANTS[letter])
  const lemma = singularizeWord(normalized)
  const forms = { normalized, lemma, hasOtherForm: lemma !== normalized || normalized.endsWith('s') }
  if (wordFormCache.size >= MAX_CACHE_SIZE) wordFormCache.clear()
  wordFormCache.set(word, forms)
  return forms
}

function normalizeNumber(text) {
  return text.length === 1 && text <= '9' ? text : text.normalize('NFKC').replace('⁄', '/')
}

function normalizeSymbol(text) {
  const isFullWidth = text >= '！' && text <= '～'
  return isFullWidth ? text.normalize('NFKC') : (SYMBOL_VARIANTS[text] ?? text)
}

function createToken(match) {
  const text = match[0]
  const start = match.index
  const end = start + text.length
  if (match[1]) {
    const { normalized, lemma, hasOtherForm } = wordFormCache.get(text) ?? cacheWordForms(text)
    return { type: 'word', text, normalized, lemma, hasOtherForm, start, end }
  }
  const normalized = match[2] ? normalizeNumber(text) : normalizeSymbol(text)
  return {
    type: match[2] ? 'number' : 'symbol',
    text,
    normalized,
    lemma: normalized,
    hasOtherForm: text === '&',
    start,
    end,
  }
}

/**
 * Splits `source` into words, numbers and single symbols. Whitespace and zero-width characters produce no token.
 * @returns {Token[]}
 */
export function tokenizeText(source) {
  const tokens = []
  // `matchAll` would copy the pattern on each call.
  for (let match = TOKEN.exec(source); match; match = TOKEN.exec(source)) tokens.push(createToken(match))
  return tokens
}
