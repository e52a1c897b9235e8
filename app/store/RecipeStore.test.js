import { createRecipeText } from '../../test/recipes'
import { createTestStores, relaunchStores, saveRecipe } from '../../test/testStores'
import { RecipeSearchStore } from './RecipeSearchStore'

let stores
let recipe

beforeEach(async () => {
  stores = await createTestStores()
  recipe = await saveRecipe(stores)
})

async function searchTitles(query) {
  const searchStore = new RecipeSearchStore(stores)
  await searchStore.updateFilter({ query })
  return searchStore.recipes.map(({ title }) => title)
}

test('the chosen servings are remembered across launches', async () => {
  await stores.recipeStore.selectServings(recipe.id, 8)

  const { recipeStore } = await relaunchStores(stores)

  expect(await recipeStore.loadRecipe(recipe.id)).toMatchObject({ selectedServings: 8 })
})

test('a fractional scale, its target and the view are remembered across launches', async () => {
  await stores.recipeStore.selectServings(recipe.id, 2.72, '340 g flour')
  await stores.recipeStore.selectUnits(recipe.id, 'weight')

  const { recipeStore } = await relaunchStores(stores)

  expect(await recipeStore.loadRecipe(recipe.id)).toMatchObject({
    selectedServings: 2.72,
    scaleTarget: '340 g flour',
    units: 'weight',
  })
})

test('another variant is shown unscaled', async () => {
  const recipeText = createRecipeText({ servings: 6 })
  await stores.draftStore.saveDraft(stores.draftStore.startDraft({ origin: 'editor', recipe, recipeText }))
  await stores.recipeStore.selectServings(recipe.id, 6, '300 g flour')

  await stores.recipeStore.selectVariant(recipe.id, recipe.variant.id)

  expect(stores.recipeStore.recipesById.get(recipe.id)).toMatchObject({ selectedServings: null, scaleTarget: null })
})

test('the Library mirrors the selected variant', async () => {
  const recipeText = createRecipeText({ title: 'Crêpes' })
  await stores.draftStore.saveDraft(stores.draftStore.startDraft({ origin: 'editor', recipe, recipeText }))

  await stores.recipeStore.selectVariant(recipe.id, recipe.variant.id)

  expect(await searchTitles('')).toEqual(['Pancakes'])
})

test('the database refuses to change a saved variant', async () => {
  const update = stores.database.runStatement("UPDATE variants SET title = 'Changed'")

  await expect(update).rejects.toMatchObject({ cause: { message: 'variants are immutable' } })
})

test('a recipe indexed by another lexicon version is indexed again', async () => {
  await stores.database.runStatement("UPDATE recipes SET lexiconVersion = 0, terms = ''")

  await stores.recipeStore.reindexRecipes()

  expect(await searchTitles('milk')).toEqual(['Pancakes'])
})
