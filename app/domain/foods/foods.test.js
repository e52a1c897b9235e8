import { createHash } from 'node:crypto'

import * as nonFoodWords from './nonFoodWords'
import * as sourceWords from './sourceWords'
import * as spellingWords from './spellingWords'
import { tokenizeText } from '../text/tokenizeText'
import { splitList } from '../text/wordLists'
import { listFoodDefinitions } from './buildLexicon'
import { ENTRIES_BY_FAMILY } from './data'
import { AISLES_BY_FOOD_ID } from './data/aisles'
import { IMPLIED_WORDS_BY_FOOD_ID, SYNONYMOUS_FOOD_IDS } from './data/products'
import { STEP_NAMES_BY_FOOD_ID } from './data/stepNames'
import { TAG_BY_FOOD_ID } from './data/tags'
import { TRAITS } from './data/traits'
import { findFoods } from './findFoods'
import { getFood, getFoodAisle, isFoodName } from './foodTable'
import { RULE_GROUPS } from './ruleGroups'
import { LEXICON_VERSION } from './version'

const definitions = listFoodDefinitions(ENTRIES_BY_FAMILY)
const allNames = definitions.flatMap(definition => definition.names)

function findFoodIds(text) {
  return findFoods(tokenizeText(text)).map(match => match.food.id)
}

function hashWordLists() {
  const wordLists = [ENTRIES_BY_FAMILY, nonFoodWords, sourceWords, spellingWords, RULE_GROUPS, TRAITS]
  const json = JSON.stringify(wordLists, (key, value) => {
    if (value instanceof Set || value instanceof Map) return [...value]
    return typeof value === 'string' ? value.replace(/\s+/g, ' ') : value
  })
  return createHash('sha256').update(json).digest('hex').slice(0, 16)
}

test('every name is lower-case words without accents or punctuation', () => {
  expect(allNames.filter(name => !/^[a-z\d]+( [a-z\d]+)*$/.test(name))).toEqual([])
})

test('no name is defined twice', () => {
  const sortedNames = [...allNames].sort()
  expect(sortedNames.filter((name, index) => name === sortedNames[index + 1])).toEqual([])
})

test('every name matches its own food and no other', () => {
  const mismatchedNames = definitions.flatMap(({ food, names }) =>
    names.filter(name => findFoodIds(name).join() !== food.id),
  )
  expect(mismatchedNames).toEqual([])
})

test('every id that a food, a rule group or a short name refers to exists', () => {
  const referencedIds = [
    ...definitions.flatMap(({ food }) => [food.parentId ?? food.id, ...food.containsIds, ...food.mayContainIds]),
    ...Object.values(RULE_GROUPS).flatMap(group => group.foodIds),
    ...Object.keys(spellingWords.SHORT_NAMES_BY_FOOD_ID),
  ]
  expect(referencedIds.filter(id => !getFood(id))).toEqual([])
})

test('no food is its own ancestor', () => {
  const hasCycle = (food, visitedIds) =>
    food !== null && (visitedIds.includes(food.id) || hasCycle(getFood(food.parentId), [...visitedIds, food.id]))
  expect(definitions.filter(({ food }) => hasCycle(food, []))).toEqual([])
})

test('every ambiguous name is a food name', () => {
  expect([...nonFoodWords.AMBIGUOUS_NAMES].filter(name => !isFoodName(name))).toEqual([])
})

test('every name that misspellings are compared with is a food name', () => {
  expect([...spellingWords.ALLERGEN_NAMES].filter(name => !isFoodName(name))).toEqual([])
})

test('every source of an ambiguous name is a food or a family', () => {
  const sources = [...sourceWords.SOURCES_BY_NAME.values()].flat()
  expect(sources.filter(source => !getFood(source) && !(source in ENTRIES_BY_FAMILY))).toEqual([])
})

test('every attribute is for a known food', () => {
  const traitIds = Object.values(TRAITS).flatMap(({ foods, exceptions }) => [
    ...splitList(foods),
    ...splitList(exceptions),
  ])
  const tables = [
    SYNONYMOUS_FOOD_IDS,
    IMPLIED_WORDS_BY_FOOD_ID,
    AISLES_BY_FOOD_ID,
    TAG_BY_FOOD_ID,
    STEP_NAMES_BY_FOOD_ID,
  ]
  expect([...traitIds, ...tables.flatMap(table => [...table.keys()])].filter(id => !getFood(id))).toEqual([])
})

test('every family has an aisle', () => {
  expect(Object.keys(ENTRIES_BY_FAMILY).filter(family => !getFoodAisle({ family, parentId: null }))).toEqual([])
})

// Saved recipes are rescanned only when the version changes. Increment it, then update both values here.
test('LEXICON_VERSION was incremented with the last change to the word lists', () => {
  expect({ version: LEXICON_VERSION, hash: hashWordLists() }).toEqual({ version: 9, hash: 'a45e418a39b8420b' })
})
