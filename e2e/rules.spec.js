import {
  addAllergy,
  createRecipe,
  getChip,
  getField,
  getHeading,
  getRadio,
  getRecipeRow,
  getSheet,
  getText,
  launchApp,
  pressButton,
  typeRecipe,
} from './support/actions'
import { expect, test } from './support/fixtures'

const HUMMUS = {
  title: 'Hummus',
  ingredients: ['1 can chickpeas', '3 tbsp tahini'],
  steps: ['Blend the chickpeas and tahini.'],
}
const WARNING = 'Contains sesame · Sesame allergy (Maya)'

async function startRule(page, subject) {
  await pressButton(page, 'Preferences')
  await pressButton(page, 'Add an allergy or diet')
  await getField(page, 'Allergic to').fill(subject)
}

test('a rule added during onboarding is in Preferences', async ({ page }) => {
  await page.goto('/')
  await pressButton(page, 'Add an allergy or diet')
  await getChip(page, 'Peanut').click()
  await pressButton(page, 'Continue')
  await pressButton(page, 'Add rule')
  await pressButton(page, 'Get started')

  await pressButton(page, 'Preferences')

  await expect(getText(page, 'Peanut allergy')).toBeVisible()
})

test('cancelling the confirmation adds no rule', async ({ page }) => {
  await launchApp(page)
  await startRule(page, 'Peanuts')
  await pressButton(page, 'Continue')

  await pressButton(page, 'Cancel')
  await pressButton(page, 'Close')
  await pressButton(page, 'Leave')

  await expect(getHeading(page, 'No rules yet')).toBeVisible()
})

test('a typed recipe that breaks a rule saves only after a confirmation', async ({ page }) => {
  await launchApp(page)
  await addAllergy(page, 'Sesame', { member: 'Maya' })
  await typeRecipe(page, HUMMUS)
  await pressButton(page, 'Save')
  await expect(getText(page, WARNING)).toBeVisible()

  await pressButton(page, 'Save')
  await pressButton(page, 'Cancel')
  await expect(getHeading(page, 'Before you save')).toBeVisible()
  await pressButton(page, 'Save')
  await pressButton(getSheet(page, 'Save a recipe that breaks a rule?'), 'Save with warning')

  await expect(getHeading(page, 'Hummus')).toBeVisible()
})

test.describe('with a saved recipe that has tahini', () => {
  test.beforeEach(async ({ page }) => {
    await page.clock.install({ time: new Date('2030-06-10T12:00:00-04:00') })
    await launchApp(page)
    await createRecipe(page, HUMMUS)
    await pressButton(page, 'Back')
  })

  test('a new sesame rule warns in the Library, on Detail and in Cook mode', async ({ page }) => {
    await addAllergy(page, 'Sesame', { member: 'Maya' })

    await expect(getRecipeRow(page, 'Hummus')).toContainText('Contains sesame: 3 tbsp tahini · Sesame allergy (Maya)')
    await getRecipeRow(page, 'Hummus').click()
    await expect(getText(page, WARNING)).toBeVisible()
    await pressButton(page, 'Cook')
    await expect(getText(page, /^Step 1 of/)).toBeVisible()
    await expect(getText(page, WARNING)).toBeVisible()
  })

  test('the Library filter hides it', async ({ page }) => {
    await addAllergy(page, 'Sesame')

    await getChip(page, 'Hide rule breakers').click()

    await expect(getHeading(page, 'Nothing matches')).toBeVisible()
  })

  test('removing the rule ends the warning', async ({ page }) => {
    await addAllergy(page, 'Sesame')
    await pressButton(page, 'Preferences')

    await pressButton(page, 'Remove Sesame allergy')
    await pressButton(page, 'Remove rule')

    await pressButton(page, 'Back')
    await expect(getRecipeRow(page, 'Hummus')).not.toContainText('Contains sesame')
  })

  test("a guest's allergy warns only while cooking for them", async ({ page }) => {
    await startRule(page, 'sesame')
    await getField(page, 'Who is it for?').fill('Sam')
    await pressButton(page, 'Continue')
    await getRadio(page, 'Guest').click()
    await pressButton(page, 'Add rule')
    await pressButton(page, 'Back')
    await expect(getRecipeRow(page, 'Hummus')).not.toContainText('Contains sesame')

    await pressButton(page, 'Cooking for household')
    await page.getByRole('switch', { name: /^Sam/ }).click()
    await pressButton(page, 'Done')

    await expect(getRecipeRow(page, 'Hummus')).toContainText('Sesame allergy (Sam)')
  })

  test('a rule expires after its last day', async ({ page }) => {
    await startRule(page, 'sesame')
    await pressButton(page, /^No end date/)
    await page.getByTestId('react-native-paper-dates-day-2030-5-11').click()
    await pressButton(page, 'Done')
    await pressButton(page, 'Continue')
    await pressButton(page, 'Add rule')
    await pressButton(page, 'Back')

    await page.clock.fastForward('24:00:00')
    await expect(getRecipeRow(page, 'Hummus')).toContainText('Contains sesame')
    await page.clock.fastForward('24:00:00')
    await expect(getRecipeRow(page, 'Hummus')).not.toContainText('Contains sesame')
  })
})
