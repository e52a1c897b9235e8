import { chooseUnits, createRecipe, getField, getRadio, getText, launchApp, pressButton } from './support/actions'
import { expect, test } from './support/fixtures'

const BARS = {
  title: 'Butter bars',
  servings: 12,
  ingredients: ['2 cups flour', '1 cup butter', '3 eggs', 'salt, to taste'],
  steps: ['Beat the flour, butter, eggs and salt.', 'Bake in a 9x13 pan at 350°F for 30 minutes.'],
}

test.beforeEach(async ({ page }) => {
  await launchApp(page)
  await createRecipe(page, BARS)
})

test('Cook mode shows the scale and view that were chosen by an ingredient on Detail', async ({ page }) => {
  await chooseUnits(page, 'Weight')
  await pressButton(page, '≈250 g flour')
  await getField(page, 'How much do you want to use?').fill('340 g')
  await pressButton(page, 'Scale recipe')

  await pressButton(page, 'Cook')

  await expect(getText(page, 'Scaled 1.36× for 340 g flour')).toBeVisible()
  await expect(getText(page, '≈310 g butter')).toBeVisible()
})

test('a recipe that is scaled to another pan says so, and one tap undoes it', async ({ page }) => {
  await pressButton(page, '12 servings')
  await pressButton(page, /^By pan/)
  await getRadio(page.getByRole('radiogroup', { name: 'Your pan: shape' }), 'Square').click()
  await getField(page, 'Your pan: Width').fill('8')
  await pressButton(page, 'Scale recipe')
  await expect(getText(page, 'Scaled 0.55× for one 8 inch square pan')).toBeVisible()

  await pressButton(page, 'Reset scale')

  await expect(getText(page, '2 cups flour')).toBeVisible()
})

test('nutrition is collapsed, and lists what it could not count', async ({ page }) => {
  await expect(getText(page, 'Calories')).toBeHidden()

  await pressButton(page, 'Nutrition estimate')

  await expect(getText(page, '230 kcal')).toBeVisible()
  await expect(getText(page, 'salt, to taste')).toHaveCount(2)
})
