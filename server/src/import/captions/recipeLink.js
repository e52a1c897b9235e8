import { hasWords, splitLines } from '../html/textLines.js'
import { findPlatform } from './platforms.js'

// Captions are not clickable on most platforms, so authors often omit the scheme.
const LINK = /https?:\/\/[\w!#-&(-;=?-~]+|(?<![\w@.-])(?:[a-z\d-]+\.)+[a-z]{2,}\/[\w%./?=&-]+/gi
const TRAILING_PUNCTUATION = /[.,;:!?)\]]{1,3}$/
const AMOUNT_WITH_UNIT =
  /\p{N} ?(?:g|kg|ml|l|oz|lbs?|cups?|tsp|tbsp|grams?|ounces?|teaspoons?|tablespoons?|cloves?)\b/giu
// "2 eggs" after any bullet, but not the chapter mark "2:30 Eggs".
const LEADING_AMOUNT = /^[^\p{L}\p{N}]*\p{N}[\p{N}/]* ?\p{L}/u
const MIN_AMOUNT_COUNT = 3

/** Estimates whether `text` lists ingredients. */
export function hasIngredientList(text) {
  const measuredCount = text.match(AMOUNT_WITH_UNIT)?.length ?? 0
  const listedCount = splitLines(text).filter(line => LEADING_AMOUNT.test(line)).length
  return Math.max(measuredCount, listedCount) >= MIN_AMOUNT_COUNT
}

function parseLinks(line) {
  return (line.match(LINK) ?? [])
    .map(link => link.replace(TRAILING_PUNCTUATION, ''))
    .map(link => URL.parse(/^https?:/i.test(link) ? link : `https://${link}`))
    .filter(url => url && !findPlatform(url))
}

/**
 * Returns the URL of the recipe that a caption only links to: the link that it labels "recipe", else its only link.
 * Returns null if the caption holds the recipe itself.
 */
export function findRecipeLink(caption) {
  if (hasIngredientList(caption)) return null
  const links = splitLines(caption).flatMap((line, index, lines) => {
    const label = [line, lines[index - 1] ?? ''].map(text => text.replace(LINK, '')).find(hasWords) ?? ''
    return parseLinks(line).map(url => ({ url, label }))
  })
  const labelledLink = links.find(({ label }) => /\brecipe\b/i.test(label))
  return labelledLink?.url ?? (links.length === 1 ? links[0].url : null)
}
