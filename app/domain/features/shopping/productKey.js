import { GENERAL_PRODUCT_NAMES, PRODUCT_GRADES, SYNONYMOUS_FOOD_IDS } from '../../foods/data/products'
import { findFoods } from '../../foods/findFoods'
import { getFoodLineage } from '../../foods/foodTable'
import { WORD_SYNONYMS } from './shoppingWords'

const SPECIFIC_PHRASE = new RegExp(`\\b(?:${[...GENERAL_PRODUCT_NAMES.keys(), ...PRODUCT_GRADES].join('|')})\\b`, 'g')

function listMatchTerms(tokens, { food, startIndex, endIndex }) {
  if (SYNONYMOUS_FOOD_IDS.has(food.id)) return food.id.split(' ')
  const terms = listTokenTerms(tokens.slice(startIndex, endIndex))
  // "Cheddar cheese" is cheddar.
  const isClassified = getFoodLineage(food).some(ancestor => terms.join(' ') === `${food.id} ${ancestor.id}`)
  return isClassified ? food.id.split(' ') : terms
}

function listTokenTerms(tokens) {
  return tokens.filter(token => token.type !== 'symbol').map(({ lemma }) => WORD_SYNONYMS.get(lemma) ?? lemma)
}

function listTerms(tokens, matches) {
  const terms = matches.flatMap((match, index) => [
    ...listTokenTerms(tokens.slice(matches[index - 1]?.endIndex ?? 0, match.startIndex)),
    ...listMatchTerms(tokens, match),
  ])
  return [...terms, ...listTokenTerms(tokens.slice(matches.at(-1)?.endIndex ?? 0))]
}

/** "Cream or milk" and "chicken or vegetable stock" have the terms of their first choice. */
export function listKeyTerms(tokens, food) {
  const matches = findFoods(tokens)
  const [firstMatch] = matches
  if (food && tokens[firstMatch?.endIndex]?.normalized === 'or') {
    return [...listTokenTerms(tokens.slice(0, firstMatch.startIndex)), ...food.id.split(' ')]
  }
  // Only the whole line tells "2 peppers" from "1 tsp pepper".
  return listTerms(tokens, matches.length === 1 && food ? [{ ...firstMatch, food }] : matches)
}

/** Joins `terms` without those that only make the product more specific: "organic unsalted butter" is "butter". */
export function getProductKey(terms, food) {
  // A fresh herb has the term "fresh", so any other is dried.
  const ownTerms = food?.family === 'herb' ? terms.filter(term => term !== 'dried' && term !== 'dry') : terms
  const generalName = ownTerms.join(' ').replace(SPECIFIC_PHRASE, phrase => GENERAL_PRODUCT_NAMES.get(phrase) ?? '')
  return [...new Set(generalName.split(' ').filter(Boolean))].join(' ')
}
