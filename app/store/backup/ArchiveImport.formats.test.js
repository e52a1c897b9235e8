import {
  createBase64Photo,
  createFile,
  createMelaRecipe,
  createPaprikaRecipe,
  createPhoto,
  createZipFile,
  importFile,
  listStoredRecipes,
  openFile,
} from '../../../test/archives'
import { createTestStores } from '../../../test/testStores'
import { listDownloads } from '../../database/photoDownloadRepository'

const LINK = 'https://example.com/soup'

/** Imports a `file` that holds one recipe, and resolves to that recipe with the name of its app. */
async function importRecipe(file) {
  const stores = await createTestStores()
  const { appName, archiveImport } = (await openFile(stores, file)).contents
  await archiveImport.importRecipes()
  expect(archiveImport).toMatchObject({ status: 'finished', addedCount: 1, failures: [], warnings: [] })
  return { appName, ...(await listStoredRecipes(stores))[0] }
}

test('maps every field of a Paprika recipe', async () => {
  const file = createPaprikaRecipe({
    servings: 'Makes 12 pancakes',
    description: 'Thin ones.',
    notes: 'Rest the batter.',
    prep_time: '5 min',
    total_time: '1 hr',
    difficulty: 'Easy',
    rating: 4,
    source: 'Aunt Rosa',
    source_url: LINK,
    categories: ['Breakfast', 'Kid Friendly'],
    on_favorites: true,
    photo_data: createBase64Photo('thumbnail'),
    photo_large: 'cover.jpg',
    photos: ['batter', 'cover'].map(label => ({ filename: `${label}.jpg`, data: createBase64Photo(label) })),
  })

  expect(await importRecipe(file)).toMatchObject({
    appName: 'Paprika',
    servings: 12,
    yieldText: 'Makes 12 pancakes',
    description: 'Thin ones.',
    notes: 'Rest the batter.',
    authorNotes: 'Difficulty: Easy',
    prepMinutes: 5,
    totalMinutes: 60,
    rating: 4,
    isFavorite: true,
    sourceName: 'Aunt Rosa',
    sourceUrl: LINK,
    collectionNames: ['Breakfast', 'Kid Friendly'],
    photos: ['cover', 'batter'].map(createPhoto),
  })
})

test('maps every field of a Mela recipe', async () => {
  const file = createMelaRecipe({
    text: 'Thin ones.',
    notes: 'Rest the batter.',
    cookTime: '10min',
    nutrition: '200 kcal',
    link: LINK,
    categories: ['Brunch'],
    wantToCook: true,
    images: ['first', 'second'].map(createBase64Photo),
  })

  expect(await importRecipe(file)).toMatchObject({
    appName: 'Mela',
    servings: 4,
    yieldText: null,
    description: 'Thin ones.',
    notes: 'Rest the batter.',
    authorNotes: 'Nutrition: 200 kcal',
    cookMinutes: 10,
    sourceUrl: LINK,
    collectionNames: ['Brunch'],
    tagEdits: { added: ['want to cook'] },
    photos: ['first', 'second'].map(createPhoto),
  })
})

test('maps every field of a Crouton recipe', async () => {
  const createRow = (order, name, quantity) => ({ order, ingredient: { name }, quantity })
  const file = createFile('Soup.crumb', {
    uuid: 'A1',
    name: 'Soup',
    serves: 2,
    duration: 10,
    cookingDuration: 90,
    rating: 5,
    webLink: LINK,
    sourceName: 'example.com',
    notes: 'Good with [recipe:Rye Bread]',
    neutritionalInfo: '300 kcal',
    tags: [{ name: 'Winter' }],
    images: [createBase64Photo('bowl')],
    ingredients: [
      createRow(5, 'salt'),
      createRow(0, 'Base', { quantityType: 'SECTION' }),
      createRow(1, 'leeks', { quantityType: 'ITEM', amount: 2, secondaryAmount: 3 }),
      createRow(2, 'cream', { quantityType: 'CUP', amount: 0.33333334 }),
      createRow(3, 'stock', { quantityType: 'LITRES', amount: 1.5 }),
      createRow(4, 'butter', { quantityType: 'TABLESPOON', amount: 1.5 }),
    ],
    steps: [
      { order: 1, isSection: false, step: 'Simmer.' },
      { order: 0, isSection: true, step: 'Stove' },
    ],
  })

  expect(await importRecipe(file)).toMatchObject({
    appName: 'Crouton',
    servings: 2,
    ingredients: ['# Base', '2–3 leeks', '1/3 cup cream', '1.5 l stock', '1 1/2 tablespoons butter', 'salt'],
    steps: ['# Stove', 'Simmer.'],
    prepMinutes: 10,
    cookMinutes: 90,
    rating: 5,
    sourceUrl: LINK,
    sourceName: null,
    notes: 'Good with Rye Bread',
    authorNotes: 'Nutrition: 300 kcal',
    tagEdits: { added: ['winter'] },
    photos: [createPhoto('bowl')],
  })
})

describe('Mealie', () => {
  test('maps an export from 2021, and skips its settings and thumbnails', async () => {
    const file = createZipFile({
      'settings/settings.json': [{ language: 'en' }],
      'recipes/soup/images/min-original.webp': createPhoto('small'),
      'recipes/soup/images/original.webp': createPhoto('bowl'),
      'recipes/soup/soup.json': {
        name: 'Soup',
        slug: 'soup',
        recipe_yield: '4 serving(s)',
        recipe_category: ['Dinner'],
        tags: ['winter'],
        recipe_ingredient: [{ note: '2 leeks', unit: null, food: null, disable_amount: true, quantity: 1 }],
        recipe_instructions: [{ title: 'Stove', text: 'Simmer.' }],
        perform_time: '1 Hour 30 Minutes',
        nutrition: { calories: '', fat_content: '12', sodium_content: '600' },
        org_url: LINK,
      },
    })

    expect(await importRecipe(file)).toMatchObject({
      appName: 'Mealie',
      servings: 4,
      ingredients: ['2 leeks'],
      steps: ['# Stove', 'Simmer.'],
      cookMinutes: 90,
      authorNotes: 'Nutrition: Fat 12 g, sodium 600 mg',
      sourceUrl: LINK,
      collectionNames: ['Dinner'],
      tagEdits: { added: ['winter'] },
      photos: [createPhoto('bowl')],
    })
  })

  test('maps a current export, with parsed ingredients, notes, comments and assets', async () => {
    const file = createZipFile({
      'recipes/soup/assets/step.jpg': createPhoto('pot'),
      'recipes/soup/images/original.webp': createPhoto('bowl'),
      'recipes/soup/soup.json': {
        name: 'Soup',
        slug: 'soup',
        recipe_servings: 6,
        recipe_yield_quantity: 2,
        recipe_yield: 'jars',
        rating: 4.5,
        recipe_category: [{ name: 'Dinner' }],
        tools: [{ name: 'Blender' }],
        recipe_ingredient: [
          { title: 'Base', quantity: 2, unit: null, food: { name: 'leek', plural_name: 'leeks' }, note: 'sliced' },
          {
            quantity: 0.5,
            unit: { name: 'teaspoon', abbreviation: 'tsp', use_abbreviation: true },
            food: { name: 'salt' },
          },
          { quantity: 0, unit: null, food: null, note: '1 bay leaf' },
        ],
        recipe_instructions: [{ title: '', summary: 'Soften', text: 'Simmer. <img src="/assets/step.jpg"/>' }],
        notes: [{ title: 'Storage', text: 'Keeps 3 days.' }],
        comments: [{ text: 'Needs more salt.' }],
      },
    })

    expect(await importRecipe(file)).toMatchObject({
      servings: 6,
      yieldText: '2 jars',
      rating: 5,
      ingredients: ['# Base', '2 leeks, sliced', '1/2 tsp salt', '1 bay leaf'],
      steps: ['Soften: Simmer.'],
      authorNotes: 'Storage: Keeps 3 days.\n\nEquipment: Blender',
      notes: 'Needs more salt.',
      collectionNames: ['Dinner'],
      photos: ['bowl', 'pot'].map(createPhoto),
    })
  })

  test('maps a single recipe with keys in camel case', async () => {
    const recipe = {
      name: 'Soup',
      slug: 'soup',
      recipeServings: 2,
      orgURL: LINK,
      recipeIngredient: [{ note: '2 leeks' }],
    }

    expect(
      await importRecipe(createZipFile({ 'soup.json': recipe, 'original.webp': createPhoto('bowl') })),
    ).toMatchObject({
      appName: 'Mealie',
      ingredients: ['2 leeks'],
      sourceUrl: LINK,
      photos: [createPhoto('bowl')],
    })
  })
})

test('maps every field of a Tandoor recipe', async () => {
  const recipe = {
    name: 'Soup',
    description: 'Silky.',
    servings: 2,
    servings_text: 'bowls',
    working_time: 10,
    waiting_time: 30,
    source_url: LINK,
    keywords: [{ name: 'Winter' }],
    steps: [
      {
        name: 'Base',
        instruction: 'Simmer.',
        time: 20,
        ingredients: [
          { amount: '1.5000', unit: { name: 'cup', plural_name: 'cups' }, food: { name: 'stock' }, note: '360 ml' },
        ],
      },
      {
        name: '',
        instruction: 'Season.',
        ingredients: [
          { is_header: true, note: 'To finish', food: null },
          { amount: 1, no_amount: true, unit: { name: 'g' }, food: { name: 'salt' } },
        ],
      },
    ],
  }
  const { bytes } = createZipFile({ 'recipe.json': recipe, 'image.jpeg': createPhoto('bowl') })

  expect(await importRecipe(createZipFile({ '7.zip': bytes }))).toMatchObject({
    appName: 'Tandoor',
    description: 'Silky.',
    servings: 2,
    yieldText: '2 bowls',
    ingredients: ['# Base', '1 1/2 cups stock (360 ml)', '# To finish', 'salt'],
    steps: ['# Base', 'Simmer. (20 min)', 'Season.'],
    prepMinutes: 10,
    cookMinutes: 30,
    sourceUrl: LINK,
    tagEdits: { added: ['winter'] },
    photos: [createPhoto('bowl')],
  })
})

test('maps every field of a Nextcloud Cookbook recipe', async () => {
  const file = createZipFile({
    'Soup/thumb.jpg': createPhoto('small'),
    'Soup/full.jpg': createPhoto('bowl'),
    'Soup/recipe.json': {
      '@type': 'Recipe',
      name: 'Soup',
      author: { '@type': 'Person', name: 'Rosa' },
      url: LINK,
      recipeYield: 2,
      prepTime: 'PT0H15M',
      totalTime: 'PT1H0M',
      recipeIngredient: ['## Base', '2 leeks'],
      recipeInstructions: ['Slice.\n', { name: 'Stove', itemListElement: [{ text: 'Simmer.' }] }],
      recipeCategory: 'Dinner',
      recipeCuisine: ['Welsh'],
      keywords: 'winter,cheap',
      tool: ['Blender'],
      nutrition: { '@type': 'NutritionInformation', saturatedFatContent: '6 g' },
      aggregateRating: { ratingValue: '4.5' },
    },
  })

  expect(await importRecipe(file)).toMatchObject({
    appName: 'Nextcloud Cookbook',
    servings: 2,
    ingredients: ['# Base', '2 leeks'],
    steps: ['Slice.', '# Stove', 'Simmer.'],
    prepMinutes: 15,
    totalMinutes: 60,
    sourceName: 'Rosa',
    sourceUrl: LINK,
    rating: null,
    authorNotes: 'Equipment: Blender\nNutrition: Saturated fat 6 g',
    collectionNames: ['Dinner'],
    tagEdits: { added: ['winter', 'cheap', 'welsh'] },
    photos: [createPhoto('bowl')],
  })
})

test('queues the download of a Nextcloud photo that the archive only links to', async () => {
  const stores = await createTestStores()

  await importFile(stores, createFile('recipe.json', { '@type': 'Recipe', name: 'Soup', image: `${LINK}.jpg` }))

  expect(await listDownloads(stores.database)).toMatchObject([{ imageUrl: `${LINK}.jpg` }])
})

test('maps every field of a Recipe Keeper recipe', async () => {
  const file = createZipFile({
    'images/a_0.jpg': createPhoto('first'),
    'images/a_1.jpg': createPhoto('second'),
    'recipes.html': `<html><body><div class="recipe-details">
      <meta content="a" itemprop="recipeId"><meta content="True" itemprop="recipeIsFavourite">
      <meta content="4" itemprop="recipeRating"><h2 itemprop="name">Ros&#233; muffins</h2>
      <span itemprop="recipeCourse">Dessert</span><meta content="Snack" itemprop="recipeCourse">
      <meta content="Cake" itemprop="recipeCategory"><meta content="Tried and True" itemprop="recipeCollection">
      <span itemprop="recipeSource">Recipe box</span><span itemprop="recipeYield">6</span>
      <meta content="PT20M" itemprop="prepTime"><meta content="PT0S" itemprop="cookTime">
      <div itemprop="recipeIngredients"><p>&#188; cup sugar</p><p></p><p>Topping</p><p>1 tbsp butter</p></div>
      <div itemprop="recipeDirections">
        <p>1. Bake at
          400&#176;.</p>
        <p></p>
        <p>Topping</p>
        <p>1. Melt.</p>
      </div>
      <div itemprop="recipeNotes"><p>Freezes well.</p></div><meta content="21.5" itemprop="recipeNutTotalFat">
      <img src="images/a_0.jpg" itemprop=photo0 /><img src="images/a_1.jpg" itemprop=photo1 />
    </div></body></html>`,
  })

  expect(await importRecipe(file)).toMatchObject({
    appName: 'Recipe Keeper',
    title: 'Rosé muffins',
    servings: 6,
    ingredients: ['¼ cup sugar', '# Topping', '1 tbsp butter'],
    steps: ['Bake at 400°.', '# Topping', 'Melt.'],
    prepMinutes: 20,
    cookMinutes: null,
    sourceName: 'Recipe box',
    notes: 'Freezes well.',
    authorNotes: 'Nutrition: Total fat 21.5 g',
    rating: 4,
    isFavorite: true,
    collectionNames: ['Cake', 'Tried and True'],
    tagEdits: { added: ['dessert', 'snack'] },
    photos: ['first', 'second'].map(createPhoto),
  })
})
