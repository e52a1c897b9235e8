/**
 * A meal or an added recipe that the cook shops for, or once did.
 * @typedef {object} ShoppingSource
 * @property {string} id That of the meal or the recipe.
 * @property {import('../planner/meals').MealSlot | null} slot Null for an added recipe.
 * @property {string[]} guestIds
 * @property {boolean} isActive False once the cook has taken it off the list.
 * @property {{ variant: { id: string, recipeText: object }, servings: number }[]} recipes
 */

/**
 * An ingredient that names one product.
 * @typedef {object} ProductLine
 * @property {string} text
 * @property {import('../../recipe/types').Ingredient} ingredient
 * @property {import('./describeProduct').Product} product
 * @property {import('./listAmountOptions').AmountOption[]} options
 */

/**
 * A ProductLine that a source needs `factor` times.
 * @typedef {ProductLine & object} Need
 * @property {string} sourceId
 * @property {number} factor
 * @property {string | null} date When it is used. Null if its source is not active.
 * @property {boolean} isListed False for a past or inactive source, which still uses up what was bought for it.
 * @property {import('../../recipe/types').ParsedRecipe} recipe
 * @property {number} servings
 */

/**
 * The line `text`, times `factor`, that was bought for a source or taken off the list for it.
 * @typedef {object} Purchase
 * @property {string} id
 * @property {string} batchId Shared by the purchases that one action stored.
 * @property {string} sourceId
 * @property {string} text
 * @property {number} factor
 * @property {'checked' | 'cleared' | 'removed'} status
 * @property {string | null} date
 */

/**
 * One row of the list.
 * @typedef {object} ShoppingItem
 * @property {string} id
 * @property {import('./describeProduct').Product} product
 * @property {'needed' | Purchase['status']} status
 * @property {string} name
 * @property {string} amountText Empty if no line states an amount.
 * @property {(ProductLine | Need)[]} lines What it is for.
 * @property {Pick<Purchase, 'sourceId' | 'text' | 'factor'>[]} [shortfalls] Of a needed item that is derived.
 * @property {Purchase[]} [purchases] Of any other derived item.
 * @property {{ id: string, text: string, isChecked: boolean }} [typedItem]
 * @property {string} aisleId This and the next are added with the cook's edits.
 * @property {boolean} isStaple
 */

export {}
