import {
  chooseUnits,
  createRecipe,
  getButton,
  getChip,
  getField,
  getHeading,
  getRadio,
  getRecipeRow,
  getText,
  launchApp,
  loadSampleRecipes,
  pressButton,
  typeRecipe,
} from './support/actions'
import { expect, test } from './support/fixtures'

const FLATBREAD = { title: 'Flatbread', servings: 4, ingredients: ['1 1/2 cups flour'], steps: ['Knead the flour.'] }
const UNUSED_EGGS = { ...FLATBREAD, ingredients: ['1 1/2 cups flour', '', '2 eggs'] }

async function doubleServings(page) {
  await pressButton(page, '4 servings')
  await getRadio(page, '2×').click()
}

test.beforeEach(({ page }) => launchApp(page))

test('scaling from 4 to 8 servings turns 1 1/2 cups into 3 cups', async ({ page }) => {
  await createRecipe(page, FLATBREAD)

  for (let servings = 4; servings < 8; servings++) await pressButton(page, 'More servings')

  await expect(getText(page, '3 cups flour')).toBeVisible()
})

test('the unit toggle shows 720 ml while offline', async ({ page, context }) => {
  await createRecipe(page, FLATBREAD)
  await doubleServings(page)
  await context.setOffline(true)

  await chooseUnits(page, 'Metric')

  await expect(getText(page, '720 ml flour')).toBeVisible()
})

test('saving with eggs that no step uses shows an unused-ingredient finding', async ({ page }) => {
  await typeRecipe(page, UNUSED_EGGS)

  await pressButton(page, 'Save')

  await expect(getHeading(page, 'Never used')).toBeVisible()
  await expect(page.getByRole('group', { name: '2 eggs' })).toBeVisible()
  await expect(getButton(page, 'Save')).toBeDisabled()
})

test("a finding's Edit button selects its line in the editor", async ({ page }) => {
  await typeRecipe(page, UNUSED_EGGS)
  await pressButton(page, 'Save')

  await pressButton(page, 'Edit')

  const getSelectedText = field => field.value.slice(field.selectionStart, field.selectionEnd)
  await expect.poll(() => getField(page, 'Ingredients').evaluate(getSelectedText)).toBe('2 eggs')
})

test('the diner filter shows only diner recipes', async ({ page }) => {
  await createRecipe(page, { ...FLATBREAD, title: 'Short stack', register: 'Diner' })
  await pressButton(page, 'Back')
  await createRecipe(page, { ...FLATBREAD, title: 'Galette', register: 'Bistro' })
  await pressButton(page, 'Back')
  await expect(getRecipeRow(page, 'Galette')).toBeVisible()

  await getChip(page, 'Diner').click()

  await expect(getRecipeRow(page, 'Galette')).toBeHidden()
  await expect(getRecipeRow(page, 'Short stack')).toBeVisible()
})

test('a search finds a recipe by its ingredient', async ({ page }) => {
  await loadSampleRecipes(page)

  await getField(page, 'Search recipes').fill('CAMPARI')

  await expect(getRecipeRow(page, 'Cucumber Mint Cooler')).toBeHidden()
  await expect(getRecipeRow(page, 'Negroni')).toBeVisible()
})

test('an edit adds a variant, and the original stays selectable', async ({ page }) => {
  await createRecipe(page, FLATBREAD)
  await pressButton(page, 'Edit')
  await getField(page, 'Ingredients').fill('2 cups rye flour')
  await pressButton(page, 'Save')
  await expect(getText(page, '2 cups rye flour')).toBeVisible()

  await pressButton(page, 'Variant: Edited, 2 of 2')
  await getRadio(page, /Original/).click()

  await expect(getText(page, '1 1/2 cups flour')).toBeVisible()
})

test('a deleted recipe comes back with Undo', async ({ page }) => {
  await createRecipe(page, FLATBREAD)
  await pressButton(page, 'More actions')
  await pressButton(page, 'Delete')
  await expect(getHeading(page, 'No recipes yet')).toBeVisible()

  await pressButton(page, 'Undo')

  await expect(getRecipeRow(page, 'Flatbread')).toBeVisible()
})

test('a cook signs in, imports a page, audits, saves, scales and cooks it', async ({ page, fakeServer }) => {
  await pressButton(page, 'Import')
  await getField(page, 'Link or recipe text').fill(fakeServer.getPageUrl('with-markup'))
  await pressButton(page, 'Import recipe')

  await getField(page, 'Email').fill('cook@example.com')
  await pressButton(page, 'Email me a code')
  await expect(getField(page, 'Code')).toBeVisible()
  await getField(page, 'Code').fill(await fakeServer.getLatestCode('cook@example.com'))
  await pressButton(page, 'Sign in')

  await expect(getHeading(page, 'Before you save')).toBeVisible()
  await pressButton(page, 'Save')
  await expect(getButton(page, 'Cook')).toBeVisible()

  await page.reload()
  await getRecipeRow(page, 'Lemon Chickpea Orzo').click()
  await doubleServings(page)
  await expect(getText(page, '3 cups orzo')).toBeVisible()

  await pressButton(page, 'Cook')
  await pressButton(page, 'Next step')
  await expect(getText(page, /^Step 2 of/)).toBeVisible()
})
