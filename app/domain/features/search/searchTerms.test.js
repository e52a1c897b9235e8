import { parseTestRecipe } from '../../../../test/parseTestRecipe'
import { buildSearchTerms, parseSearchQuery } from './searchTerms'

function buildTerms({ title = 'Dinner', ingredients = [], tags = [] }) {
  return buildSearchTerms(parseTestRecipe({ title, ingredients }), tags)
}

function matchesQuery(terms, query) {
  return parseSearchQuery(query).every(alternatives => alternatives.some(alternative => terms.includes(alternative)))
}

test.each([
  ['jalapeno', 'Jalapeños'],
  ['JALAPEN\u0303O', 'jalapeno poppers'],
  ['smorrebrod', 'Smørrebrød'],
  ['weisswurst', 'Weißwurst'],
  ['Weißwurst', 'WEISSWURST'],
  ['boeuf', 'Bœuf bourguignon'],
  ['golabki', 'Gołąbki'],
  ['jalap', 'Jalapeños'],
  ['anchovies', 'Anchovy toast'],
  ['anchovy', 'Anchovies'],
  ['shepherds pie', 'Shepherd’s pie'],
  ['mac and cheese', 'Mac & cheese'],
  ['soup chick', 'Chicken soup'],
  ['aubergine', 'Eggplant dip'],
  ['spring onions', 'Scallion pancakes'],
  ['the', 'The best toast'],
])('"%s" finds the title "%s"', (query, title) => {
  expect(matchesQuery(buildTerms({ title }).titleTerms, query)).toBe(true)
})

test.each(['anchovies', 'tomatoes', 'bay leaves', 'cookies', 'chicken with rice', 'peanut butter'])(
  '"%s" matches at every keystroke',
  title => {
    const { terms } = buildTerms({ title })
    const queries = Array.from(title, (character, index) => title.slice(0, index + 1))
    expect(queries.filter(query => !matchesQuery(terms, query))).toEqual([])
  },
)

test.each([
  ['rice', 'Licorice'],
  ['peas', 'Peach pie'],
  ['pea soup', 'Peanut soup'],
  ['gin ', 'Ginger tea'],
  ['chicken pie', 'Chicken soup'],
])('"%s" does not find "%s"', (query, title) => {
  expect(matchesQuery(buildTerms({ title }).terms, query)).toBe(false)
})

describe('a recipe with ingredients and tags', () => {
  const { titleTerms, terms } = buildTerms({ ingredients: ['# Filling', '2 cups cheddar'], tags: ['slow cooker'] })

  test.each(['cheddar', 'cheese', 'slow cooker', 'dinner cheddar'])('matches "%s"', query => {
    expect(matchesQuery(terms, query)).toBe(true)
  })

  test.each(['cheddar', 'slow cooker'])('does not match "%s" by title', query => {
    expect(matchesQuery(titleTerms, query)).toBe(false)
  })

  test.each(['cups', 'filling'])('is not found by the unit or heading "%s"', query => {
    expect(matchesQuery(terms, query)).toBe(false)
  })
})

test.each(['', '  ', '%_\'"'])('the query %j has no words', query => {
  expect(parseSearchQuery(query)).toEqual([])
})

test.each([
  ['garlic soup', [['Garlic '], ['Soup']]],
  ['s', [['S']]],
])('the query %j has no redundant alternative', (query, expected) => {
  expect(parseSearchQuery(query)).toEqual(expected)
})

test.each([
  ['pecans', '1 cup nuts (pecans or walnuts)'],
  ['celery', 'Carrots, potatoes and celery'],
])('"%s" finds the ingredient "%s"', (query, ingredient) => {
  expect(matchesQuery(buildTerms({ ingredients: [ingredient] }).terms, query)).toBe(true)
})
