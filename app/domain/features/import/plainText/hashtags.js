import { findFoods } from '../../../foods/findFoods'
import { isFoodName } from '../../../foods/foodTable'
import { tokenizeText } from '../../../text/tokenizeText'
import { INCOMPLETE_ENDINGS } from './methodWords'

const HASH_SIGN = /#(?=\d*\p{L})/gu
const HASHTAG = /^#\d*\p{L}/u
const MAX_TAG_LENGTH = 30
/** More hashtags in a row than this are topics, unless the sentence before them is incomplete. */
const MAX_WORD_TAG_COUNT = 2

/** Restores the spaces around a two-word food at the end of `word`: "crunchy peanut butter". */
function separateFoodName(word) {
  const [{ lemma }] = tokenizeText(word)
  if (word.length > MAX_TAG_LENGTH || isFoodName(lemma)) return word
  for (let start = 0; start < lemma.length; start++) {
    for (let middle = start + 2; middle < lemma.length; middle++) {
      if (isFoodName(`${lemma.slice(start, middle)} ${lemma.slice(middle)}`)) {
        return `${word.slice(0, start)} ${word.slice(start, middle)} ${word.slice(middle)}`.trim()
      }
    }
  }
  return word
}

function formatWord(word) {
  return HASHTAG.test(word)
    ? word
        .slice(1)
        .replace(/_/g, ' ')
        .replace(/\p{L}+/u, separateFoodName)
    : word
}

/** Whether the first of `tags` is the last word of the sentence: "top with #peanuts", "150 g dark #chocolate". */
function continuesSentence(words, tags) {
  const tokens = tokenizeText(words.join(' ').replace(/^[^\p{L}\p{N}]+/u, ''))
  const lastTerm = tokens.at(-1)?.normalized
  if (INCOMPLETE_ENDINGS.has(lastTerm)) return true
  const startsWithNumber = tokens[0]?.type === 'number'
  const foodMatches = findFoods(tokens)
  if (startsWithNumber && foodMatches.length === 0 && tags.length === 1) return true
  if (findFoods(tokenizeText(formatWord(tags[0]))).length === 0) return false
  if (/^[.!?…]$/.test(lastTerm)) return false
  return startsWithNumber || (tags.length <= MAX_WORD_TAG_COUNT && foodMatches.at(-1)?.endIndex !== tokens.length)
}

export function hasOnlyHashtags(line) {
  return line.split(' ').every(word => HASHTAG.test(word) || !/[\p{L}\p{N}]/u.test(word))
}

/** Within a text, a line of one hashtag is a word, as "#tahini" is in a list. */
export function spellLoneHashtag(line) {
  return line.match(HASH_SIGN)?.length === 1 && hasOnlyHashtags(line) ? line.replace(/#\S+/, formatWord) : line
}

/** Drops the hashtags that end `line`, and turns those that belong to its sentence into words. */
export function removeHashtags(line) {
  const words = line.replace(HASH_SIGN, ' #').split(' ').filter(Boolean)
  let wordCount = words.findLastIndex(word => !HASHTAG.test(word)) + 1
  const hasWordsAndTags = wordCount > 0 && wordCount < words.length
  if (hasWordsAndTags && continuesSentence(words.slice(0, wordCount), words.slice(wordCount))) wordCount++
  return words.slice(0, wordCount).map(formatWord).join(' ')
}
