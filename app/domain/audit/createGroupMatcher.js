import { isKindOf } from '../lexicon/findFoods'
import { getTokensBefore } from './analyzeSteps'
import {
  FAMILIES_BY_GROUP_ADJECTIVE,
  FAMILIES_BY_GROUP_WORD,
  MIXING_VERBS,
  PREPARATION_VERBS,
  SEASONING_VERBS,
  TOPPING_NOUNS,
} from './words/unusedWords'

const MODIFIER_DISTANCE = 3
const OBJECT_DETERMINERS = new Set(['a', 'an', 'the', 'your'])

/** Reads "the dry ingredients" or "the ingredients for the sauce". A group with no modifier is every line. */
function readIngredientGroup(tokens, index, knownSectionWords) {
  const wordsBefore = getTokensBefore(tokens, index, MODIFIER_DISTANCE).map(token => token.lemma)
  const wordsAfter = tokens.slice(index + 1, index + 1 + MODIFIER_DISTANCE).map(token => token.lemma)
  const modifiers = wordsAfter[0] === 'for' ? wordsAfter : wordsBefore.slice(-1)
  return {
    families: wordsBefore.flatMap(word => FAMILIES_BY_GROUP_ADJECTIVE.get(word) ?? []),
    sectionWords: modifiers.filter(word => knownSectionWords.has(word)),
  }
}

function listIngredientGroups({ tokens }, knownSectionWords) {
  const groups = []
  tokens.forEach((token, index) => {
    if (token.normalized !== 'ingredients') return
    const isPreparation = index <= MODIFIER_DISTANCE && PREPARATION_VERBS.has(tokens[0].lemma)
    if (!isPreparation) groups.push(readIngredientGroup(tokens, index, knownSectionWords))
  })
  return groups
}

/** "Whisk the dressing" uses the lines under that heading, unless the steps go on to name most of them. */
function listWholeSectionWords(entries, mentionedEntries, stepWords) {
  const balanceByWord = new Map()
  for (const entry of entries) {
    const word = entry.sectionWords.at(-1)
    balanceByWord.set(word, (balanceByWord.get(word) ?? 0) + (mentionedEntries.has(entry) ? -1 : 1))
  }
  return [...balanceByWord].filter(([word, balance]) => balance > 0 && stepWords.has(word)).map(([word]) => word)
}

/** Whether the steps mix before naming any ingredient, as in "Shake with ice" or "Blend until smooth". */
function startsByMixing(sentences) {
  for (const { tokens, references } of sentences) {
    const garnishIndex = tokens.findIndex(token => token.lemma === 'garnish')
    const isMixedFood = ({ startIndex, food, resolution }) =>
      resolution.candidates.length > 0 && food?.family !== 'water' && (garnishIndex === -1 || startIndex < garnishIndex)
    if (references.some(isMixedFood) || tokens.some(token => token.lemma === 'ingredient')) return false
    if (MIXING_VERBS.has(tokens[0].lemma) && !OBJECT_DETERMINERS.has(tokens[1]?.lemma)) return true
  }
  return false
}

/** Finds "add the rest", but not "the rest of the flour". */
function addsTheRest({ tokens }) {
  return tokens.some(
    ({ lemma }, index) => lemma === 'rest' && tokens[index - 2]?.lemma === 'add' && tokens[index + 1]?.lemma !== 'of',
  )
}

function isSeasoning(food) {
  return isKindOf(food, 'salt') || isKindOf(food, 'black pepper')
}

/**
 * Returns a predicate for whether the steps of one part use an ingredient as a member of a group.
 * @param {import('../mentions/indexIngredients').IngredientEntry[]} entries The part's lines.
 * @param {import('./analyzeSteps').Sentence[]} sentences The part's steps.
 * @param {Set<import('../mentions/indexIngredients').IngredientEntry>} mentionedEntries
 */
export function createGroupMatcher(entries, sentences, mentionedEntries) {
  const stepWords = new Set(sentences.flatMap(({ tokens }) => tokens.map(token => token.normalized)))
  const knownSectionWords = new Set(entries.flatMap(entry => entry.sectionWords))
  const groups = sentences.flatMap(sentence => listIngredientGroups(sentence, knownSectionWords))
  const isUnmodified = group => group.families.length === 0 && group.sectionWords.length === 0
  const namesAll = stepWords.has('everything') || groups.some(isUnmodified) || sentences.some(addsTheRest)
  if (namesAll || startsByMixing(sentences)) return () => true

  const families = new Set([
    ...groups.flatMap(group => group.families),
    ...[...FAMILIES_BY_GROUP_WORD].flatMap(([word, wordFamilies]) => (stepWords.has(word) ? wordFamilies : [])),
  ])
  const sectionWords = new Set([
    ...groups.flatMap(group => group.sectionWords),
    ...listWholeSectionWords(entries, mentionedEntries, stepWords),
  ])
  const isSeasoned = SEASONING_VERBS.some(word => stepWords.has(word))
  const hasToppings = TOPPING_NOUNS.some(word => stepWords.has(word))
  // Where no heading marks the toppings, they are in the second half of the list.
  const toppingEntries = new Set(hasToppings ? entries.slice(Math.floor(entries.length / 2)) : [])
  return entry =>
    toppingEntries.has(entry) ||
    (entry.food === null && groups.some(group => group.families.length > 0)) ||
    entry.sectionWords.some(word => sectionWords.has(word)) ||
    entry.foods.some(food => families.has(food.family) || (isSeasoned && isSeasoning(food)))
}
