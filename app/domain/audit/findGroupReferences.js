import { isKindOf } from '../lexicon/findFoods'
import { FAMILIES_BY_GROUP_ADJECTIVE, FAMILIES_BY_GROUP_WORD, PREPARATION_VERBS, SEASONING_VERBS } from './auditWords'

/**
 * The groups of ingredients that one part's steps use without naming their members.
 * @typedef {object} GroupReferences
 * @property {boolean} coversAll
 * @property {boolean} coversSeasoning
 * @property {Set<string>} families
 * @property {Set<string>} sectionWords
 */

const MODIFIER_DISTANCE = 3

/** Reads "the dry ingredients", "the sauce ingredients" or "the remaining ingredients" around `index`. */
function addIngredientsReference(groups, tokens, index, knownSectionWords) {
  const wordsBefore = tokens.slice(Math.max(0, index - MODIFIER_DISTANCE), index).map(token => token.lemma)
  const wordsAfter = tokens.slice(index + 1, index + 1 + MODIFIER_DISTANCE).map(token => token.lemma)
  const families = wordsBefore.flatMap(word => FAMILIES_BY_GROUP_ADJECTIVE.get(word) ?? [])
  const modifiers = wordsAfter[0] === 'for' ? wordsAfter : wordsBefore.slice(-1)
  const sectionWords = modifiers.filter(word => knownSectionWords.has(word))
  for (const family of families) groups.families.add(family)
  for (const word of sectionWords) groups.sectionWords.add(word)
  groups.coversAll ||= families.length === 0 && sectionWords.length === 0
}

/**
 * @param {import('../mentions/indexIngredients').IngredientEntry[]} entries
 * @param {import('./analyzeSteps').Sentence[]} sentences
 * @returns {GroupReferences}
 */
export function findGroupReferences(entries, sentences) {
  const groups = { coversAll: false, coversSeasoning: false, families: new Set(), sectionWords: new Set() }
  const knownSectionWords = new Set(entries.flatMap(entry => entry.sectionWords))
  for (const { tokens } of sentences) {
    tokens.forEach(({ normalized }, index) => {
      if (normalized === 'everything') groups.coversAll = true
      else if (normalized === 'toppings') groups.sectionWords.add('topping')
      else if (SEASONING_VERBS.has(normalized)) groups.coversSeasoning = true
      else if (normalized !== 'ingredients')
        FAMILIES_BY_GROUP_WORD.get(normalized)?.forEach(family => groups.families.add(family))
      else if (index > MODIFIER_DISTANCE || !PREPARATION_VERBS.has(tokens[0].lemma))
        addIngredientsReference(groups, tokens, index, knownSectionWords)
    })
  }
  return groups
}

export function isInGroup(groups, { foods, sectionWords }) {
  const isSeasoning = food => isKindOf(food, 'salt') || isKindOf(food, 'black pepper')
  return (
    groups.coversAll ||
    sectionWords.some(word => groups.sectionWords.has(word)) ||
    foods.some(food => groups.families.has(food.family) || (groups.coversSeasoning && isSeasoning(food)))
  )
}
