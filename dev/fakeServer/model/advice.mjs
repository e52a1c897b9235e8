// Like a real model, this names ruled-out foods in order to warn of them, which the app's checks must allow.

import { listIngredients } from './recipeLines.mjs'
import { listReplacements } from './rules.mjs'
import { containsPhrase } from './text.mjs'

const BOUGHT_PRODUCTS = ['stock', 'curry powder', 'sunflower seed butter', 'buns', 'chocolate']

/** Says what was replaced to make `originalRecipe` keep `rules`. Returns '' if nothing was. */
export function describeReplacements(originalRecipe, rules) {
  return listReplacements(originalRecipe, rules)
    .map(({ food, replacement }) => `The original calls for ${food}, so I've used ${replacement} instead.`)
    .join(' ')
}

export function createAdvice(recipe, rules) {
  const ingredientText = listIngredients(recipe).join('\n')
  const allergens = rules.filter(rule => rule.kind === 'allergy').map(rule => rule.subject.toLowerCase())
  const products = BOUGHT_PRODUCTS.filter(product => allergens.length > 0 && containsPhrase(ingredientText, product))
  return {
    labelChecks: products.map(product => `Check the label on the ${product} for ${allergens.join(' and ')}.`),
    safetyNotes: containsPhrase(ingredientText, 'chicken thigh') ? ['Wash anything that touches the raw chicken.'] : [],
  }
}
