import { appendToLastPart, getIngredientName, listIngredients, updatePartWithLine } from '../recipeLines.mjs'
import { isTextAllowed } from '../rules.mjs'
import { containsPhrase } from '../text.mjs'
import { createVariantOutput } from './createVariantOutput.mjs'

const DRIED_CUTS = ['chicken thigh', 'chicken breast', 'steak', 'chuck', 'chop', 'salmon']

const FINISHES = {
  savory: {
    ingredients: ['3 tbsp grapeseed oil', '2 tsp Aleppo pepper'],
    steps: [
      'Warm the grapeseed oil to 250°F, take it off the heat and steep the Aleppo pepper in it for 2 minutes. Spoon it over each serving.',
    ],
    summary: 'The pepper is bloomed in oil at 250°F, which draws out its aroma and stays well short of scorching.',
    ladder: [
      { ingredient: 'Aleppo pepper', options: ['2 tsp gochugaru', '1 1/2 tsp sweet paprika with a pinch of cayenne'] },
      { ingredient: 'Grapeseed oil', options: ['3 tbsp sunflower oil', '3 tbsp light olive oil'] },
    ],
  },
  sweet: {
    ingredients: ['1/2 vanilla bean', '1/2 tsp flaky salt'],
    steps: ['Scrape the vanilla bean into the flaky salt, rub for 30 seconds and scatter it over from 12 inches up.'],
    summary: 'Vanilla goes on at the end, where heat cannot dull it, carried on salt that sharpens the sweetness.',
    ladder: [{ ingredient: 'Vanilla bean', options: ['1/4 tsp vanilla powder', '1/2 tsp finely grated orange zest'] }],
  },
  drink: {
    ingredients: ['1 tsp fine salt', '4 tsp warm water', '1 strip yuzu peel'],
    steps: [
      'Dissolve the fine salt in the warm water and add 2 drops of it to the glass.',
      'Twist the yuzu peel 4 inches above the drink, so that only the lightest aroma lands.',
    ],
    summary: 'Two drops of saline mute bitterness and lift the fruit, and expressed peel adds aroma with no acid.',
    ladder: [{ ingredient: 'Yuzu peel', options: ['1 strip Meyer lemon peel', '1 strip grapefruit peel'] }],
  },
}

function selectFinish(recipe) {
  if (recipe.kind === 'drink') return FINISHES.drink
  const ingredientText = listIngredients(recipe).join('\n')
  const isSweet = containsPhrase(ingredientText, 'sugar') && !/garlic|onion/i.test(ingredientText)
  return isSweet ? FINISHES.sweet : FINISHES.savory
}

function addDryingStep(recipe, cutLine) {
  const step = `Pat the ${getIngredientName(cutLine)} dry and chill uncovered on a rack for 45 minutes.`
  return updatePartWithLine(recipe, cutLine, part => ({ ...part, steps: [step, ...part.steps] }))
}

function filterLadder(ladder, rules) {
  return ladder.map(entry => ({ ...entry, options: entry.options.filter(option => isTextAllowed(option, rules)) }))
}

export function createElevateOutput({ rules, context: { recipe } }) {
  const finish = selectFinish(recipe)
  const cutLine = listIngredients(recipe).find(line => DRIED_CUTS.some(cut => containsPhrase(line, cut)))
  const dryingSummary = cutLine ? 'Air-drying for 45 minutes lets the surface brown instead of steaming. ' : ''
  return createVariantOutput({
    recipe: {
      ...appendToLastPart(cutLine ? addDryingStep(recipe, cutLine) : recipe, finish),
      techniqueSummary: dryingSummary + finish.summary,
      substitutionLadder: filterLadder(finish.ladder, rules),
    },
    rules,
    variantLabel: 'Elevated',
    changeSummary: cutLine
      ? 'Added an air-dry for deeper browning, and an aromatic finish.'
      : 'Added an aromatic finish.',
  })
}
