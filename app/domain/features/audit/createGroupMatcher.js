import { hasTrait } from '../../foods/foodTable'
import { getPreviousTerm, getTokensBefore } from '../../text/tokenQueries'
import { ARTICLES } from '../../text/grammarWords'
import {
  FAMILIES_BY_GROUP_ADJECTIVE,
  FAMILIES_BY_GROUP_WORD,
  LIST_OPENERS,
  MIXING_VERBS,
  NON_OBJECT_WORDS,
  PREPARATION_VERBS,
  SEASONING_VERBS,
  TOPPING_NOUNS,
} from './words/unusedWords'

const MODIFIER_DISTANCE = 3
const MIN_NAMED_MEMBER_COUNT = 2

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
function listWholeSectionWords(lines, mentionedLines, stepWords) {
  const unmentionedSurplusByWord = new Map()
  for (const line of lines) {
    const word = line.sectionWords.at(-1)
    unmentionedSurplusByWord.set(word, (unmentionedSurplusByWord.get(word) ?? 0) + (mentionedLines.has(line) ? -1 : 1))
  }
  return [...unmentionedSurplusByWord]
    .filter(([word, surplus]) => surplus > 0 && stepWords.has(word))
    .map(([word]) => word)
}

/** Whether the steps mix before naming any ingredient, as in "Shake with ice" or "Blend until smooth". */
function hasInitialMixingStep(sentences) {
  for (const { tokens, phrases } of sentences) {
    const garnishIndex = tokens.findIndex(token => token.lemma === 'garnish')
    const isMixedFood = ({ startIndex, food, candidates }) =>
      candidates.length > 0 && food?.family !== 'water' && (garnishIndex === -1 || startIndex < garnishIndex)
    if (phrases.some(isMixedFood) || tokens.some(token => token.lemma === 'ingredient')) return false
    if (MIXING_VERBS.has(tokens[0].lemma) && (tokens[1]?.type !== 'word' || NON_OBJECT_WORDS.has(tokens[1].lemma)))
      return true
  }
  return false
}

/** Finds "add the rest", but not "the rest of the flour". */
function hasRemainderReference({ tokens }) {
  return tokens.some(
    ({ lemma }, index) =>
      lemma === 'rest' && getPreviousTerm(tokens, index, ARTICLES) === 'add' && tokens[index + 1]?.lemma !== 'of',
  )
}

/**
 * Lists the words that may name a group. In "toppings: nuts and cream" the members are spelled out, and "adjust the
 * seasonings" means only salt and pepper.
 */
function listWords({ tokens }) {
  const opensList = index => index + 2 < tokens.length && LIST_OPENERS.has(tokens[index + 1].lemma)
  const words = tokens.filter((token, index) => !opensList(index)).map(token => token.normalized)
  return words.includes('adjust') ? words.map(word => (word === 'seasonings' ? 'season' : word)) : words
}

/** Where the steps name every spice but one, "the spices" means those, and the last was left out. */
function isBackReference(families, lines, mentionedLines) {
  const members = lines.filter(({ food }) => families.includes(food?.family) && !hasTrait(food, 'seasoning'))
  const mentionedCount = members.filter(line => mentionedLines.has(line)).length
  return mentionedCount >= MIN_NAMED_MEMBER_COUNT && members.length - mentionedCount === 1
}

/**
 * Returns a predicate for whether the steps of one part use an ingredient as a member of a group.
 * @param {import('../../recipe/types').Ingredient[]} lines The part's lines.
 * @param {import('../../recipe/types').Sentence[]} sentences The part's steps.
 * @param {Set<import('../../recipe/types').Ingredient>} mentionedLines
 */
export function createGroupMatcher(lines, sentences, mentionedLines) {
  const stepWords = new Set(sentences.flatMap(listWords))
  const knownSectionWords = new Set(lines.flatMap(line => line.sectionWords))
  const groups = sentences.flatMap(sentence => listIngredientGroups(sentence, knownSectionWords))
  const isUnmodified = group => group.families.length === 0 && group.sectionWords.length === 0
  const isEveryLineUsed =
    stepWords.has('everything') || groups.some(isUnmodified) || sentences.some(hasRemainderReference)
  if (isEveryLineUsed || hasInitialMixingStep(sentences)) return () => true

  const families = new Set([
    ...groups.flatMap(group => group.families),
    ...[...FAMILIES_BY_GROUP_WORD].flatMap(([word, wordFamilies]) =>
      stepWords.has(word) && !isBackReference(wordFamilies, lines, mentionedLines) ? wordFamilies : [],
    ),
  ])
  const sectionWords = new Set([
    ...groups.flatMap(group => group.sectionWords),
    ...listWholeSectionWords(lines, mentionedLines, stepWords),
  ])
  const isSeasoned = SEASONING_VERBS.some(word => stepWords.has(word))
  const hasToppings = TOPPING_NOUNS.some(word => stepWords.has(word))
  // Where no heading marks the toppings, they are in the second half of the list.
  const toppingLines = new Set(hasToppings ? lines.slice(Math.floor(lines.length / 2)) : [])
  return line =>
    toppingLines.has(line) ||
    (line.food === null && groups.some(group => group.families.length > 0)) ||
    line.sectionWords.some(word => sectionWords.has(word)) ||
    line.foods.some(food => families.has(food.family) || (isSeasoned && hasTrait(food, 'seasoning')))
}
