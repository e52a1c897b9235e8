import { addPhrase, createPhraseIndex } from '../text/phraseIndex'
import { createWordSet, splitList } from '../text/wordLists'

/**
 * One row of a module in data/. Every field but `names` applies to each food in the row. Lists are comma-separated.
 * @typedef {object} FoodEntry
 * @property {string} names The foods, each as "id | synonym | synonym".
 * @property {string} [parent] The id of the food that these are kinds of. They inherit its ingredients.
 * @property {string} [nominalParent] A parent in name only, from which nothing is inherited: oat milk has no milk.
 * @property {string} [contains] Ids of foods that these are always made with.
 * @property {string} [mayContain] Ids of foods that bought versions often include.
 * @property {string} [bases] Ids that each replace the "*" in `names`, giving one food that contains that base.
 * @property {boolean} [isDish] Whether a recipe can have these as its result.
 * @property {boolean} [isCut] Whether these only name a part when they follow an animal: "tuna steak" is tuna.
 */

/**
 * @typedef {object} Food
 * @property {string} id The singular US name.
 * @property {string | null} parentId
 * @property {string} family A key of ENTRIES_BY_FAMILY.
 * @property {boolean} hasNominalParent Whether the food shares only the name of its parent.
 * @property {boolean} isDish
 * @property {boolean} isCut
 * @property {string[]} containsIds
 * @property {string[]} mayContainIds
 */

const DISH_FAMILIES = createWordSet('bread dessert dish pasta pastry')

function createFoodTemplate(entry, family) {
  return {
    parentId: entry.parent ?? entry.nominalParent ?? null,
    family,
    hasNominalParent: entry.nominalParent !== undefined,
    isDish: entry.isDish ?? DISH_FAMILIES.has(family),
    isCut: entry.isCut ?? false,
    containsIds: splitList(entry.contains),
    mayContainIds: splitList(entry.mayContain),
  }
}

function listNamedFoods({ entry, family }) {
  const template = createFoodTemplate(entry, family)
  return entry.names.split(',').map(nameList => {
    const names = nameList.includes('|') ? splitList(nameList, '|') : [nameList.trim()]
    return { food: { id: names[0], ...template }, names }
  })
}

function listDerivedFoods({ entry, family }, namesById) {
  const template = createFoodTemplate(entry, family)
  const patterns = splitList(entry.names, '|')
  return splitList(entry.bases).map(baseId => {
    const baseNames = namesById.get(baseId)
    if (!baseNames) throw new Error(`Unknown base "${baseId}" in the food entry "${entry.names}"`)
    const names = patterns.flatMap(pattern => baseNames.map(baseName => pattern.replace('*', baseName)))
    return { food: { id: names[0], ...template, containsIds: [baseId, ...template.containsIds] }, names }
  })
}

/**
 * Expands the entries into one definition for each food. Derived foods come first, so that a name that is written
 * out overrides the same name from a pattern.
 * @param {Record<string, FoodEntry[]>} entriesByFamily
 * @returns {{ food: Food, names: string[] }[]}
 */
export function listFoodDefinitions(entriesByFamily) {
  const rows = Object.entries(entriesByFamily).flatMap(([family, entries]) => entries.map(entry => ({ entry, family })))
  const namedFoods = rows.filter(row => !row.entry.bases).flatMap(listNamedFoods)
  const namesById = new Map(namedFoods.map(({ food, names }) => [food.id, names]))
  const derivedFoods = rows.filter(row => row.entry.bases).flatMap(row => listDerivedFoods(row, namesById))
  return derivedFoods.concat(namedFoods)
}

/** Builds the look-up tables. In `nameIndex`, each of `nonFoodPhrases` has the value null. */
export function buildLexicon(entriesByFamily, nonFoodPhrases) {
  const foodsById = new Map()
  const nameIndex = createPhraseIndex()
  for (const { food, names } of listFoodDefinitions(entriesByFamily)) {
    foodsById.set(food.id, food)
    for (const name of names) addPhrase(nameIndex, name, food)
  }
  for (const phrase of nonFoodPhrases) addPhrase(nameIndex, phrase, null)
  return { foodsById, nameIndex }
}
