import { memoize } from '../../../lib/memoize'
import { GENERAL_NAMES_BY_FOOD_ID, STAPLE_FOOD_IDS } from '../../foods/data/products'
import { PARTS_BY_FOOD_ID } from '../../foods/data/retailUnits'
import { getFood, hasTrait } from '../../foods/foodTable'
import { getRequirement, isOptionalLine, listAlternatives } from './requirements'

const DISTINCT_TRAITS = ['distinctFromParent', 'stockedSeparately']

/** Returns the food that `food` is a plain variety of, or null: a red onion is an onion, but bacon is not "pork". */
function getVarietyParent(food) {
  const parent = getFood(food.parentId)
  if (!parent || parent.family !== food.family) return null
  // Each stock has a nominal parent only so that it inherits no allergens.
  if (food.hasNominalParent && food.family !== 'stock') return null
  return DISTINCT_TRAITS.some(trait => hasTrait(food, trait) && !hasTrait(parent, trait)) ? null : parent
}

/** Returns `name`, then the names of the foods that it is a variety of. */
function listGeneralNames(name) {
  const food = getFood(name)
  const parent = food && getVarietyParent(food)
  return parent ? [name, ...listGeneralNames(parent.id)] : [name]
}

/** Returns a predicate for the names that `ownedNames` supply: "rice" supplies basmati, and "basmati" supplies rice. */
function createSupplyPredicate(ownedNames) {
  const exactNames = new Set(ownedNames.map(name => GENERAL_NAMES_BY_FOOD_ID.get(name) ?? name))
  const generalNames = new Set(ownedNames.flatMap(listGeneralNames))
  return name => generalNames.has(name) || listGeneralNames(name).some(generalName => exactNames.has(generalName))
}

/** Lemon juice and lemon zest are one item: a lemon. */
function getItemName(name) {
  return PARTS_BY_FOOD_ID.get(name)?.productId ?? GENERAL_NAMES_BY_FOOD_ID.get(name) ?? name
}

/** What the cook has, for comparison with the requirements of recipes. */
export class Pantry {
  #isOwned
  #isStaple

  /**
   * @param {object} contents Each is a list of food names.
   * @param {string[]} contents.foodNames What the cook named.
   * @param {string[]} [contents.stapleNames] What the cook always has, beside the default staples.
   * @param {string[]} [contents.boughtNames] The default staples that the cook does not keep.
   */
  constructor({ foodNames, stapleNames = [], boughtNames = [] }) {
    const isKept = createSupplyPredicate(stapleNames)
    const isBought = name => listGeneralNames(name).some(generalName => boughtNames.includes(generalName))
    this.#isOwned = createSupplyPredicate(foodNames)
    this.#isStaple = name =>
      getFood(name)?.family === 'water' || isKept(name) || (STAPLE_FOOD_IDS.has(name) && !isBought(name))
  }

  /** @type {(requirement: string) => { status: 'owned' | 'staple' | 'missing', name: string }} */
  checkRequirement = memoize(requirement => {
    const names = listAlternatives(requirement)
    const ownedName = names.find(this.#isOwned)
    if (ownedName) return { status: 'owned', name: getItemName(ownedName) }
    return { status: names.some(this.#isStaple) ? 'staple' : 'missing', name: getItemName(names[0]) }
  })

  /** Whether the cook must buy the ingredient `line`. */
  lacksLine(line) {
    return !isOptionalLine(line) && this.checkRequirement(getRequirement(line)).status === 'missing'
  }

  /** @returns {{ ownedNames: string[], missingNames: string[] }} Staples are in neither. */
  compareRequirements(requirements) {
    const ownedNames = []
    const missingNames = []
    for (const requirement of requirements) {
      const { status, name } = this.checkRequirement(requirement)
      const names = status === 'owned' ? ownedNames : missingNames
      if (status !== 'staple' && !names.includes(name)) names.push(name)
    }
    return { ownedNames, missingNames }
  }

  /**
   * Returns up to `limit` of the `recipes` that use a named food: those that miss the least first, then those that use
   * the most.
   * @param {{ id: string, requirements: string[] }[]} recipes
   */
  rankRecipes(recipes, limit) {
    // Retaining the names of every recipe until the sort would make garbage collection the main cost.
    const countNames = recipe => {
      const { ownedNames, missingNames } = this.compareRequirements(recipe.requirements)
      return { recipe, ownedCount: ownedNames.length, missingCount: missingNames.length }
    }
    return recipes
      .map(countNames)
      .filter(({ ownedCount }) => ownedCount > 0)
      .sort((first, second) => first.missingCount - second.missingCount || second.ownedCount - first.ownedCount)
      .slice(0, limit)
      .map(({ recipe }) => ({ id: recipe.id, ...this.compareRequirements(recipe.requirements) }))
  }
}
