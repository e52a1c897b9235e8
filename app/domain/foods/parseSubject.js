import { buildPhraseIndex, findPhrases } from '../text/findPhrases'
import { matchPhrase, skipHyphen } from '../text/phraseIndex'
import { joinTerms } from '../text/strings'
import { tokenizeText } from '../text/tokenizeText'
import { hasLemma } from '../text/tokenQueries'
import { splitList } from '../text/wordLists'
import { findFoods } from './findFoods'
import { findMisspelledFoods } from './findMisspelledFoods'
import { RULE_GROUPS } from './ruleGroups'
import { EXCEPTION_WORDS, LIMIT_WORDS, SUBJECT_FILLER_WORDS, SUBJECT_SEPARATOR_WORDS } from './subjectWords'

/**
 * @typedef {object} Subject
 * @property {string[]} groupKeys The keys of RULE_GROUPS that the subject names.
 * @property {string[]} typedFoodIds The other lexicon foods that it names.
 * @property {string[]} foodIds Every ruled-out food: those of the groups, and `typedFoodIds`.
 * @property {string[]} phrases Lemma sequences to find literally, each with a space at both ends.
 * @property {boolean} isKnown Whether the lexicon accounts for every word, as it is spelled.
 * @property {boolean} hasException Whether it allows a food, which matching ignores: "nuts except almonds".
 */

const aliasIndex = buildPhraseIndex(Object.entries(RULE_GROUPS).map(([key, group]) => [splitList(group.aliases), key]))
const subjectCache = new Map()

function joinLemmas(tokens) {
  return joinTerms(tokens.filter(token => token.type !== 'symbol').map(token => token.lemma))
}

/**
 * Matches the rule group or the food that starts at `tokenIndex`, whichever has the longer name.
 * @returns {{ groupKey?: string, foodIds: string[], endIndex: number } | null}
 */
export function matchSubjectTerm(tokens, tokenIndex, foodMatches) {
  const aliasMatch = matchPhrase(aliasIndex, tokens, tokenIndex)
  const foodMatch = foodMatches.find(match => match.startIndex === tokenIndex)
  if (!aliasMatch && !foodMatch) return null
  const isAlias = aliasMatch && aliasMatch.endIndex >= (foodMatch?.endIndex ?? 0)
  const groupKey = isAlias ? aliasMatch.value : aliasIndex.values.get(foodMatch.food.id)
  const { endIndex } = isAlias ? aliasMatch : foodMatch
  return { groupKey, foodIds: groupKey ? RULE_GROUPS[groupKey].foodIds : [foodMatch.food.id], endIndex }
}

/** Splits "peanuts, kiwi and sesame" into the tokens of each item. "Half and half" is one item. */
function splitItems(tokens) {
  const foodMatches = findFoods(tokens)
  const items = [[]]
  tokens.forEach((token, index) => {
    const isPunctuation = token.type === 'symbol' && skipHyphen(tokens, index) === index
    const isInName = foodMatches.some(match => match.startIndex < index && index < match.endIndex)
    if (!isInName && (isPunctuation || SUBJECT_SEPARATOR_WORDS.has(token.normalized))) items.push([])
    else items[items.length - 1].push(token)
  })
  return items
}

function isContentToken(token) {
  return token.type !== 'symbol' && !SUBJECT_FILLER_WORDS.has(token.normalized)
}

function parseItem(tokens) {
  const isLimit = LIMIT_WORDS.has(tokens[0]?.normalized) && !matchPhrase(aliasIndex, tokens, 0)
  if (isLimit) return { terms: [], phrases: [joinLemmas(tokens)], isKnown: false }
  const knownMatches = findFoods(tokens)
  const guesses = findMisspelledFoods(tokens, [...knownMatches, ...findPhrases(aliasIndex, tokens)])
  const foodMatches = [...knownMatches, ...guesses]
  const item = { terms: [], phrases: [], isKnown: guesses.length === 0 }
  for (let index = 0; index < tokens.length;) {
    const term = matchSubjectTerm(tokens, index, foodMatches)
    if (term) item.terms.push(term)
    if (term && !term.groupKey) item.phrases.push(joinLemmas(tokens.slice(index, term.endIndex)))
    if (!term && isContentToken(tokens[index])) item.isKnown = false
    index = term ? term.endIndex : index + 1
  }
  if (!item.isKnown) {
    const contentFlags = tokens.map(isContentToken)
    item.phrases.push(joinLemmas(tokens.slice(contentFlags.indexOf(true), contentFlags.lastIndexOf(true) + 1)))
  }
  return item
}

function buildSubject(subjectText) {
  const tokens = tokenizeText(subjectText)
  const items = splitItems(tokens).map(parseItem)
  const terms = items.flatMap(item => item.terms)
  const isOnlyFiller = tokens.some(token => token.type === 'word') && !tokens.some(isContentToken)
  return {
    groupKeys: [...new Set(terms.flatMap(term => term.groupKey ?? []))],
    typedFoodIds: terms.flatMap(term => (term.groupKey ? [] : term.foodIds)),
    foodIds: [...new Set(terms.flatMap(term => term.foodIds))],
    phrases: isOnlyFiller ? [joinLemmas(tokens)] : items.flatMap(item => item.phrases),
    isKnown: terms.length > 0 && items.every(item => item.isKnown),
    hasException: hasLemma(tokens.slice(tokens.findIndex(isContentToken)), EXCEPTION_WORDS),
  }
}

/**
 * Interprets a rule's subject as the user typed it: "Peanuts", "coeliac", "no pork or mushrooms".
 * @returns {Subject}
 */
export function parseSubject(subjectText) {
  if (!subjectCache.has(subjectText)) subjectCache.set(subjectText, buildSubject(subjectText))
  return subjectCache.get(subjectText)
}
