export const RECIPE_NODE = {
  '@type': 'Recipe',
  name: 'Leek soup',
  image: '/soup.jpg',
  recipeYield: '4 bowls',
  recipeIngredient: ['2 leeks', '500 ml stock'],
  recipeInstructions: [
    { '@type': 'HowToStep', text: 'Soften the leeks over a low heat.' },
    { '@type': 'HowToStep', text: 'Add the stock and simmer until tender.' },
  ],
}

/** Returns a page whose JSON-LD is RECIPE_NODE with `overrides`. */
export function createJsonLdPage(overrides = {}, body = '<p>My grandmother grew leeks.</p>') {
  const json = JSON.stringify({ ...RECIPE_NODE, ...overrides })
  return `<html><head><script type="application/ld+json">${json}</script></head><body>${body}</body></html>`
}
