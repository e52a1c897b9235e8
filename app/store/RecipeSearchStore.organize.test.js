import { createBackup, restoreBackup } from '../../test/backups'
import { createTestStores, saveRecipe } from '../../test/testStores'
import { insertCookLogEntry } from '../database/cookLogRepository'
import { saveRecipeFields } from './backup/completeRecipe'
import { RecipeSearchStore } from './RecipeSearchStore'

const RECIPE_FIELDS = {
  soup: {
    title: 'Chicken soup',
    totalMinutes: 90,
    sourceName: 'Grandma Ruth',
    ingredients: ['1 chicken', '2 carrots'],
    steps: ['Simmer the chicken and carrots.'],
  },
  eclairs: {
    title: '“Éclair” cake',
    sourceUrl: 'https://www.smittenkitchen.com/eclair',
    authorNotes: 'Freezes well.',
    steps: ['Whisk the flour and milk for 20 minutes.'],
  },
  card: { title: 'zwieback', ingredients: [], steps: [] },
  drink: { title: 'Gimlet', kind: 'drink', totalMinutes: 5, ingredients: ['2 oz gin'], steps: ['Shake the gin.'] },
}

let stores
let searchStore
let recipes

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-03-01T12:00:00Z') })
  stores = await createTestStores()
  searchStore = new RecipeSearchStore(stores)
  recipes = {}
  for (const [key, fields] of Object.entries(RECIPE_FIELDS)) {
    recipes[key] = await saveRecipe(stores, fields)
    jest.advanceTimersByTime(1000)
  }
})

afterEach(() => jest.useRealTimers())

async function listKeys({ sort = 'newest', ...filter }) {
  await stores.settingsStore.updateSettings({ librarySort: sort })
  await searchStore.updateFilter(filter)
  expect(searchStore.error).toBeNull()
  return searchStore.recipes.map(({ id }) => Object.keys(recipes).find(key => recipes[key].id === id))
}

async function logCooking({ id, variant }, dates) {
  for (const date of dates) {
    await insertCookLogEntry(stores.database, { id: id + date, recipeId: id, variantId: variant.id, date })
  }
}

describe('sorting', () => {
  test('by title ignores case, accents and quotation marks', async () => {
    expect(await listKeys({ sort: 'title' })).toEqual(['soup', 'eclairs', 'drink', 'card'])
  })

  test('by time puts a recipe without one last', async () => {
    expect(await listKeys({ sort: 'time' })).toEqual(['drink', 'eclairs', 'soup', 'card'])
  })

  test('by rating puts unrated recipes last', async () => {
    await stores.recipeStore.setRating(recipes.soup.id, 5)
    await stores.recipeStore.setRating(recipes.card.id, 1)

    expect(await listKeys({ sort: 'rating' })).toEqual(['soup', 'card', 'drink', 'eclairs'])
  })

  test.each([
    ['mostCooked', ['soup', 'eclairs', 'drink', 'card']],
    ['notCookedLately', ['eclairs', 'drink', 'card', 'soup']],
  ])('by %s follows the cook log', async (sort, expected) => {
    await logCooking(recipes.soup, ['2026-01-01', '2027-02-27'])
    await logCooking(recipes.eclairs, ['2026-06-01'])

    expect(await listKeys({ sort })).toEqual(expected)
  })
})

describe('filtering', () => {
  test.each([
    [{ maxMinutes: 30 }, ['drink', 'eclairs']],
    [{ maxMinutes: 5 }, ['drink']],
    [{ course: 'soup' }, ['soup']],
    [{ course: 'drink' }, ['drink']],
    [{ tag: 'chicken' }, ['soup']],
    [{ tag: 'chick' }, []],
    [{ course: 'soup', maxMinutes: 30 }, []],
  ])('by %j', async (filter, expected) => {
    expect(await listKeys(filter)).toEqual(expected)
  })

  test('by favorite', async () => {
    await stores.recipeStore.setFavorite(recipes.card.id, true)

    expect(await listKeys({ isFavorite: true })).toEqual(['card'])
  })

  test('by a course that the cook added as a tag', async () => {
    await stores.recipeStore.addTags([recipes.card.id], 'Brunch')

    expect(await listKeys({ course: 'breakfast' })).toEqual(['card'])
  })

  test('by a collection ends when that is deleted', async () => {
    const stopWatching = searchStore.watchRecipes()
    const collectionId = await stores.collectionStore.createCollection('Winter', [recipes.soup.id])
    expect(await listKeys({ collectionId })).toEqual(['soup'])

    await stores.collectionStore.deleteCollection(collectionId)
    stopWatching()

    expect(searchStore.recipes).toHaveLength(4)
  })

  test('ends when the Library becomes empty', async () => {
    await stores.deletionStore.deleteRecipes(Object.values(recipes).map(recipe => recipe.id))

    await searchStore.updateFilter({ course: 'soup' })

    expect(searchStore).toMatchObject({ isScopeEmpty: true, filter: { course: null } })
  })
})

describe('a search', () => {
  test.each([
    ['grandma', ['soup']],
    ['ruth carrots', ['soup']],
    ['smitten', ['eclairs']],
    ['freezes', ['eclairs']],
  ])('for "%s" covers the source and the author’s notes', async (query, expected) => {
    expect(await listKeys({ query })).toEqual(expected)
  })

  test('ranks the notes below an ingredient', async () => {
    await stores.recipeStore.saveNotes(recipes.drink.id, 'Good with carrots')

    expect(await listKeys({ query: 'carrot' })).toEqual(['soup', 'drink'])
  })

  test('does not find a note that was replaced', async () => {
    await stores.recipeStore.saveNotes(recipes.drink.id, 'Picnic')
    await stores.recipeStore.saveNotes(recipes.drink.id, '')

    expect(await listKeys({ query: 'picnic' })).toEqual([])
  })

  test('finds a note that an import added', async () => {
    await saveRecipeFields(stores.database, recipes.drink, { notes: 'Picnic' })

    expect(await listKeys({ query: 'picnic' })).toEqual(['drink'])
  })

  test('finds a note after a restore', async () => {
    await stores.recipeStore.saveNotes(recipes.drink.id, 'Picnic')
    jest.useRealTimers()
    const backup = await createBackup(stores)
    stores = await createTestStores()
    searchStore = new RecipeSearchStore(stores)

    await restoreBackup(stores, backup)

    expect(await listKeys({ query: 'picnic' })).toEqual(['drink'])
  })

  test.each([
    ['🌶', ['soup']],
    ['🇪🇸', ['soup']],
    ['🇸🇪', []],
    ['🌶️ gimlet', []],
  ])('for %s matches emoji tags', async (query, expected) => {
    await stores.recipeStore.addTags([recipes.soup.id], '🌶️, 🇪🇸')

    expect(await listKeys({ query })).toEqual(expected)
  })

  test.each([
    ['chiken', 'chicken'],
    ['chikcen soup', 'chicken soup'],
    ['vhicken', 'chicken'],
    ['carots', 'carrot'],
    ['grandmma', 'grandma'],
    ['suop', 'soup'],
  ])('corrects "%s" to "%s"', async (query, expected) => {
    expect(await listKeys({ query })).toEqual(['soup'])
    expect(searchStore.correctedQuery).toBe(expected)
  })

  test.each([
    ['two typos in a word', 'chikn'],
    ['two words with typos', 'chiken suop'],
    ['the name of another food', 'hake'],
    ['a short word', 'gon'],
  ])('does not correct %s', async (_, query) => {
    expect(await listKeys({ query })).toEqual([])
  })
})

test('a row has the author’s time, or else an estimate', async () => {
  await listKeys({ sort: 'title' })

  expect(searchStore.recipes.slice(0, 2).map(recipe => recipe.time)).toEqual([
    { minutes: 90, isEstimate: false },
    { minutes: 25, isEstimate: true },
  ])
})

test('the tag browser counts the recipes that are not deleted', async () => {
  await stores.recipeStore.addTags([recipes.soup.id, recipes.card.id, recipes.drink.id], 'Party')
  await stores.deletionStore.deleteRecipes([recipes.card.id])

  const [firstTag] = await stores.recipeStore.listTags([recipes.soup.id])

  expect(firstTag).toEqual({ name: 'party', recipeCount: 2, selectedCount: 1 })
})

test('a suggested tag can be removed from a selection', async () => {
  await stores.recipeStore.removeTag([recipes.soup.id, recipes.card.id], 'chicken')

  expect(await listKeys({ tag: 'chicken' })).toEqual([])
})
