import { expect, test } from 'vitest'

import { findRecipeLink } from './recipeLink.js'

test.each([
  ['the only link', 'So cosy! https://ada.test/soup #soup'],
  ['a link without a scheme', 'Get it at ada.test/soup'],
  ['a link followed by punctuation', 'It is on my blog (https://ada.test/soup).'],
  ['a link followed by an emoji', 'https://ada.test/soup🥣'],
  ['the link labelled on its line', 'My pans: https://shop.test/pans\nFull RECIPE: https://ada.test/soup'],
  ['the link labelled on the line above', 'More recipes: https://ada.test/all\nRecipe 👇\n\nhttps://ada.test/soup'],
  ['a link above chapter marks', 'https://ada.test/soup\n0:00 Intro\n1:30 Leeks\n4:10 Stock'],
])('finds %s', (_, caption) => {
  expect(findRecipeLink(caption)?.href).toBe('https://ada.test/soup')
})

test.each([
  ['no link', 'Recipe in my bio'],
  ['ingredients on their own lines', '🥬 2 leeks\n🥚 1 egg\n🧅 ½ onion\nRecipe: https://ada.test/soup'],
  ['ingredients on one line', 'Use 200g leeks, 1 tbsp oil, 2 cups stock. Recipe: https://ada.test/soup'],
  ['a link to a social profile', 'Follow me: https://www.instagram.com/ada'],
  ['several unlabelled links', 'https://shop.test/pans https://shop.test/knives'],
])('gives null for a caption with %s', (_, caption) => {
  expect(findRecipeLink(caption)).toBeNull()
})
