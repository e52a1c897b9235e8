import { describe, expect, test, vi } from 'vitest'

import { createJsonLdPage, RECIPE_NODE } from '../../../test/support/recipePages.js'
import { extractRecipe } from './extractRecipe.js'
import { MAX_REPAIRED_LENGTH } from './jsonLd.js'

const RECIPE_JSON = JSON.stringify(RECIPE_NODE)
const INGREDIENTS = ['2 leeks', '500 ml stock']
const STEPS = ['Soften the leeks over a low heat.', 'Add the stock and simmer until tender.']
const EXPECTED_RECIPE = { title: 'Leek soup', parts: [{ ingredients: INGREDIENTS, steps: STEPS }] }

const wrapScript = source => `<script type="application/ld+json">${source}</script>`
const wrapEach = (lines, tagName, attributes = '') =>
  lines.map(line => `<${tagName} ${attributes}>${line}</${tagName}>`).join('')

describe('JSON-LD', () => {
  test('gives a one-part recipe with its yield and image', () => {
    expect(extractRecipe(createJsonLdPage())).toEqual({
      title: 'Leek soup',
      kind: 'food',
      servings: null,
      parts: [{ name: '', leadTimeMinutes: 0, ingredients: INGREDIENTS, steps: STEPS }],
      yieldText: '4 bowls',
      description: null,
      authorNotes: null,
      sourceName: null,
      prepMinutes: null,
      cookMinutes: null,
      totalMinutes: null,
      imageUrl: '/soup.jpg',
      hasCompleteMarkup: true,
    })
  })

  test('builds no DOM when it has the title, ingredients and steps', () => {
    const loadDocument = vi.fn()
    extractRecipe(createJsonLdPage({ recipeYield: null, image: null }), loadDocument)
    expect(loadDocument).not.toHaveBeenCalled()
  })

  test.each([
    ['a top-level array', wrapScript(`[{"@type":"WebSite"},${RECIPE_JSON}]`)],
    ['a @graph', wrapScript(`{"@graph":[null,${RECIPE_JSON}]}`)],
    ['a mainEntity', wrapScript(`{"@type":"WebPage","mainEntity":${RECIPE_JSON}}`)],
    ['a list of types', createJsonLdPage({ '@type': ['NewsArticle', 'Recipe'] })],
    ['a type with a namespace', createJsonLdPage({ '@type': 'https://schema.org/recipe' })],
    ['a headline in place of a name', createJsonLdPage({ name: '', headline: 'Leek soup' })],
    ['the superseded ingredients property', createJsonLdPage({ recipeIngredient: null, ingredients: INGREDIENTS })],
    ['an unquoted, upper-case type attribute', `<SCRIPT id=a TYPE=application/LD+JSON>${RECIPE_JSON}</SCRIPT>`],
    ['an escaped type attribute', `<script type="application/ld&#x2B;json">${RECIPE_JSON}</script>`],
    ['a raw line break in a string', wrapScript(RECIPE_JSON.replace('2 leeks', '2 leeks\n\t'))],
    ['a trailing comma and semicolon', wrapScript(RECIPE_JSON.replace(/}$/, ',};'))],
    ['a CDATA wrapper', wrapScript(`//<![CDATA[\n${RECIPE_JSON}\n//]]>`)],
    ['a bare CDATA section', wrapScript(`<![CDATA[${RECIPE_JSON}]]>`)],
    ['an HTML comment around the JSON', wrapScript(`<!--${RECIPE_JSON}-->`)],
    ['quotes escaped as HTML', wrapScript(RECIPE_JSON.replaceAll('"', '&quot;'))],
    ['single quotes', wrapScript(RECIPE_JSON.replaceAll('"', "'"))],
    ['a control character in a string', wrapScript(RECIPE_JSON.replace('2 leeks', '2 leeks\u0003'))],
    ['two documents in one script', wrapScript(`{"@type":"WebSite"}${RECIPE_JSON}`)],
    ['properties in another letter case', wrapScript(RECIPE_JSON.replaceAll('"recipeI', '"Recipei'))],
    ['properties with a namespace', wrapScript(RECIPE_JSON.replaceAll('"recipeI', '"schema:recipeI'))],
    ['a misspelled property', wrapScript(RECIPE_JSON.replace('recipeIngredient', 'recipeIngredients'))],
    ['a @value object', createJsonLdPage({ name: { '@value': 'Leek soup', '@language': 'en' } })],
    ['a list with numeric keys', createJsonLdPage({ recipeIngredient: { 0: INGREDIENTS[0], 2: INGREDIENTS[1] } })],
    ['a list that was encoded twice', createJsonLdPage({ recipeIngredient: JSON.stringify(INGREDIENTS) })],
    [
      'steps that are each named after the recipe',
      createJsonLdPage({ recipeInstructions: STEPS.map(text => ({ name: 'Leek soup', text })) }),
    ],
    [
      'one recipe split over two scripts',
      createJsonLdPage({ recipeInstructions: null }) + createJsonLdPage({ recipeIngredient: null }),
    ],
    ['a script after an unreadable one', wrapScript('{:"Recipe"') + createJsonLdPage()],
    ['a recipe after a teaser', wrapScript('{"@type":"Recipe","name":"Teaser"}') + createJsonLdPage()],
    [
      'a recipe after a list of related recipes',
      wrapScript(JSON.stringify({ itemListElement: [{ ...RECIPE_NODE, name: 'Related' }] })) + createJsonLdPage(),
    ],
  ])('reads %s', (_, html) => {
    expect(extractRecipe(html)).toMatchObject(EXPECTED_RECIPE)
  })

  test('takes no steps from a recipe with another title', () => {
    const html =
      createJsonLdPage({ recipeInstructions: null }) + createJsonLdPage({ name: 'Pie', recipeIngredient: null })
    expect(extractRecipe(html).parts[0].steps).toEqual([])
  })

  test('resolves a reference to another node of the graph', () => {
    const graph = [
      { ...RECIPE_NODE, image: { '@id': '#photo' } },
      { '@id': '#photo', url: '/photo.jpg' },
    ]
    expect(extractRecipe(wrapScript(JSON.stringify({ '@graph': graph }))).imageUrl).toBe('/photo.jpg')
  })
})

describe('details', () => {
  test('include the description, the author and the times', () => {
    const node = { description: 'Cheap &amp; warm.', author: { name: 'Ada' }, prepTime: 'PT5M', totalTime: 'PT1H' }
    expect(extractRecipe(createJsonLdPage(node))).toMatchObject({
      description: 'Cheap & warm.',
      sourceName: 'Ada',
      prepMinutes: 5,
      cookMinutes: null,
      totalMinutes: 60,
    })
  })

  test('give the sum of the times where the total is missing', () => {
    expect(extractRecipe(createJsonLdPage({ prepTime: 'PT5M', cookTime: 'PT20M' })).totalMinutes).toBe(25)
  })

  test("include the recipe card's notes, and no others", () => {
    const body = `<span class="wprm-recipe-ingredient-notes">sliced</span><div class="comment-notes">Be kind.</div>
      <div class="tasty-recipes-notes"><h3>Notes</h3><div><p>It freezes.</p><p>Add cream.</p></div></div><p>Share</p>`
    expect(extractRecipe(createJsonLdPage({}, body)).authorNotes).toBe('It freezes.\nAdd cream.')
  })

  test('fall back to og:image', () => {
    const body = '<meta property="og:image:width" content="9"><meta content="/a.jpg?b&amp;c" property="og:image">'
    expect(extractRecipe(createJsonLdPage({ image: null }, body)).imageUrl).toBe('/a.jpg?b&c')
  })
})

describe('malformed JSON-LD longer than MAX_REPAIRED_LENGTH', () => {
  const LONG_JSON = JSON.stringify({ ...RECIPE_NODE, review: 'a'.repeat(MAX_REPAIRED_LENGTH) })

  test('is read if it has only raw line breaks and trailing commas', () => {
    const source = LONG_JSON.replace('2 leeks', '2 leeks\n').replace(/}$/, ',}')
    expect(extractRecipe(wrapScript(source))).toMatchObject(EXPECTED_RECIPE)
  })

  test('is otherwise skipped', () => {
    expect(extractRecipe(wrapScript(LONG_JSON.replaceAll('"', "'")))).toBeNull()
  })
})

describe('microdata', () => {
  const NAME_HTML = '<h2 itemprop="name">Leek soup</h2>'
  const INGREDIENTS_HTML = wrapEach(INGREDIENTS, 'li', 'itemprop="recipeIngredient"')
  const STEPS_HTML = wrapEach(STEPS, 'p', 'itemprop="recipeInstructions"')

  function createMicrodataPage({ name = NAME_HTML, ingredients = INGREDIENTS_HTML, steps = STEPS_HTML, extra = '' }) {
    return `<div itemscope itemtype="http://schema.org/Recipe">${extra}${name}${ingredients}${steps}</div>`
  }

  test.each([
    ['one element per line', {}],
    ['a content attribute', { name: '<meta itemprop="name" content="Leek soup">' }],
    ['a list in one element', { ingredients: `<ul itemprop="recipeIngredient">${wrapEach(INGREDIENTS, 'li')}</ul>` }],
    [
      'steps under their label',
      { steps: `<div itemprop="recipeInstructions"><h3>Method</h3>${STEPS.join('<br>')}</div>` },
    ],
    [
      'HowToStep items',
      {
        steps: wrapEach(
          STEPS.map(step => `<b>Next</b><span itemprop="text">${step}</span>`),
          'li',
          'itemprop="recipeInstructions" itemscope itemtype="https://schema.org/HowToStep"',
        ),
      },
    ],
    ['past the name of an author with no scope', { extra: '<p itemprop="author"><b itemprop="name">Ada</b></p>' }],
    ['an empty content attribute', { ingredients: INGREDIENTS_HTML.replaceAll('<li', '<li content=""') }],
    [
      'a property on a list and on its entries',
      { steps: `<div itemprop="recipeInstructions">Print${STEPS_HTML}</div>` },
    ],
    [
      'list items without end tags',
      { ingredients: `<ul>${INGREDIENTS.map(line => `<li itemprop="recipeIngredient"><p>${line}`).join('')}</ul>` },
    ],
    [
      'past deeply nested items with several properties',
      { extra: `${'<div itemprop="item text" itemscope>'.repeat(900)}${'</div>'.repeat(900)}` },
    ],
    ['lists that are marked up twice', { extra: INGREDIENTS_HTML + STEPS_HTML }],
    ['lists after a stray end tag', { name: `${NAME_HTML}</div>` }],
    ['lists inside an unclosed item', { name: `${NAME_HTML}<div itemscope itemtype="http://schema.org/Rating">` }],
    [
      'amounts beside the marked food',
      {
        ingredients: `<li>2 <a itemprop="ingredients">leeks</a></li>
          <table><tr><td>500 ml</td><td itemprop="ingredients">stock</td></tr></table>`,
      },
    ],
    [
      'past the name of a nested author',
      { extra: '<p itemprop="author" itemscope itemtype="http://schema.org/Person"><b itemprop="name">Ada</b></p>' },
    ],
  ])('reads %s', (_, fragments) => {
    expect(extractRecipe(createMicrodataPage(fragments))).toMatchObject({ ...EXPECTED_RECIPE, hasCompleteMarkup: true })
  })

  test('reads the yield and the image', () => {
    const extra = '<img itemprop="image" src="/soup.jpg"><span itemprop="recipeYield">Serves 4</span>'
    expect(extractRecipe(createMicrodataPage({ extra }))).toMatchObject({
      yieldText: 'Serves 4',
      imageUrl: '/soup.jpg',
    })
  })

  test('reads the same properties as RDFa', () => {
    const html = createMicrodataPage({}).replace('itemtype', 'typeof').replaceAll('itemprop="', 'property="schema:')
    expect(extractRecipe(html)).toMatchObject(EXPECTED_RECIPE)
  })

  test('supplies only the fields that the JSON-LD lacks', () => {
    const html =
      createJsonLdPage({ recipeInstructions: [] }) + createMicrodataPage({ name: '<b itemprop="name">Other</b>' })
    expect(extractRecipe(html)).toMatchObject(EXPECTED_RECIPE)
  })
})

describe('incomplete markup', () => {
  const EMPTY_LISTS = { recipeIngredient: [], recipeInstructions: '' }
  const INGREDIENT_LIST = `<ul>${wrapEach(INGREDIENTS, 'li')}</ul>`
  const LABELLED_LISTS = `<h2>Ingredients</h2>${INGREDIENT_LIST}<h2>Method</h2>${wrapEach(STEPS, 'p')}`

  test.each([
    ['under their labels', `${LABELLED_LISTS}<h2>Notes</h2><p>It keeps for three days in the fridge.</p>`],
    [
      'after prose under the same label',
      `<h2>Ingredients</h2><p>Leeks are sweet.</p><p>Use any stock.</p>${LABELLED_LISTS}`,
    ],
    [
      'under labels that share a wrapper with controls',
      `<div><h3>Ingredients</h3><a>Metric</a></div>${INGREDIENT_LIST}<p><b>Directions:</b></p>${wrapEach(STEPS, 'p')}`,
    ],
    ['under a label with the servings', LABELLED_LISTS.replace('Ingredients', 'Ingredients (for 4 people)')],
    [
      'by class name',
      `<div class="recipeIngredients">${INGREDIENT_LIST}</div>${wrapEach(STEPS, 'p', 'class="card__step"')}`,
    ],
  ])('is completed with the lists displayed %s', (_, body) => {
    expect(extractRecipe(createJsonLdPage(EMPTY_LISTS, body))).toMatchObject({
      ...EXPECTED_RECIPE,
      hasCompleteMarkup: false,
    })
  })

  test('takes the displayed steps if it has only their titles', () => {
    const html = createJsonLdPage({ recipeInstructions: ['Soften the leeks', 'Simmer'] }, LABELLED_LISTS)
    expect(extractRecipe(html)).toMatchObject({ ...EXPECTED_RECIPE, hasCompleteMarkup: false })
  })

  test.each([
    ['takes a further group of displayed ingredients', ['50 g walnuts', '2 tbsp oil', '1 tsp salt'], 5],
    ['ignores the same ingredients displayed in other units', ['1 lb leeks', '2 cups stock', '16 oz stock'], 2],
  ])('%s', (_, extraLines, expectedCount) => {
    const body = `<h2>Ingredients</h2><ul>${wrapEach([...INGREDIENTS, ...extraLines], 'li')}</ul>`
    expect(extractRecipe(createJsonLdPage({}, body)).parts[0].ingredients).toHaveLength(expectedCount)
  })

  test("is completed with the page's title", () => {
    expect(extractRecipe(createJsonLdPage({ name: null }, '<h1>Leek soup</h1>'))).toMatchObject(EXPECTED_RECIPE)
  })

  test('keeps its ingredients when the page displays no steps', () => {
    const { parts } = extractRecipe(createJsonLdPage({ recipeInstructions: null }))
    expect(parts).toMatchObject([{ ingredients: INGREDIENTS, steps: [] }])
  })

  test.each([
    ['an empty page', ''],
    ['displayed lists with no markup', LABELLED_LISTS],
    ['markup of another type', createJsonLdPage({ '@type': 'Article' })],
    ['markup with no lists', createJsonLdPage(EMPTY_LISTS)],
    [
      'lists of the wrong type',
      createJsonLdPage({ recipeIngredient: [true, {}], recipeInstructions: [[null], false] }),
    ],
  ])('gives null for %s', (_, html) => {
    expect(extractRecipe(html)).toBeNull()
  })
})
