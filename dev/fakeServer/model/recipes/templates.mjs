// Dishes that take any main ingredient. They answer leftovers and ingredients that no fixed recipe uses.

import { capitalizeText, singularizePhrase } from '../text.mjs'
import { createRecipe } from './createRecipe.mjs'

function createHash(food) {
  return {
    introduction: 'Crisp potatoes and sweet onion, all from one skillet.',
    recipe: createRecipe({
      title: `${capitalizeText(singularizePhrase(food))} hash`,
      effort: 'quick',
      ingredients: [
        '1 lb potatoes, finely diced',
        '3 tbsp olive oil',
        '1 onion, chopped',
        `12 oz ${food}, chopped`,
        '1 tsp smoked paprika',
        '1 tsp kosher salt',
      ],
      steps: [
        'Fry the potatoes in the olive oil over medium-high heat for 10 minutes, until golden.',
        `Add the onion, ${food}, smoked paprika and salt and cook for 8 minutes, until 165°F throughout.`,
        'Press flat and leave for 3 minutes to form a crust, then serve.',
      ],
    }),
  }
}

function createTacos(food) {
  return {
    introduction: 'Browned hard with cumin and piled onto a sharp lime slaw.',
    recipe: createRecipe({
      title: `${capitalizeText(singularizePhrase(food))} tacos`,
      effort: 'quick',
      ingredients: [
        '3 cups shredded cabbage',
        '2 tbsp lime juice',
        '1 tsp kosher salt',
        `1 lb ${food}, chopped`,
        '2 tsp ground cumin',
        '2 tbsp olive oil',
        '8 corn tortillas',
      ],
      steps: [
        'Scrunch the cabbage with the lime juice and salt, and leave it for 10 minutes.',
        `Fry the ${food} with the cumin in the olive oil over high heat for 6–8 minutes, until 165°F throughout.`,
        'Warm the corn tortillas in a dry pan for 30 seconds a side, then fill them.',
      ],
    }),
  }
}

function createSoup(food) {
  return {
    introduction: 'A brothy bowl with white beans that stretches a little a long way.',
    recipe: createRecipe({
      title: `${capitalizeText(singularizePhrase(food))} and white bean soup`,
      effort: 'quick',
      ingredients: [
        '1 leek, sliced',
        '2 tbsp olive oil',
        `12 oz ${food}, chopped`,
        '2 cups cooked white beans',
        '5 cups vegetable stock',
        '1 tbsp lemon juice',
      ],
      steps: [
        'Soften the leek in the olive oil over medium heat for 6 minutes.',
        `Add the ${food}, white beans and vegetable stock. Bring to a boil, then simmer for 15 minutes.`,
        'Stir in the lemon juice, taste for salt and serve.',
      ],
    }),
  }
}

/** Returns three dishes built on `food`. */
export function createTemplateDishes(food) {
  return [createHash, createTacos, createSoup].map(createDish => ({ keywords: [food], ...createDish(food) }))
}
