import { AxeBuilder } from '@axe-core/playwright'

import {
  addAllergy,
  getButton,
  getField,
  getRecipeRow,
  launchApp,
  loadSampleRecipes,
  openTab,
  pressButton,
  signInAs,
} from './support/actions'
import { expect, test } from './support/fixtures'
import { openMeal, openNextWeek, planRecipe } from './support/mealActions'

const SESAME_RECIPE = 'Roasted Cauliflower and Chickpeas with Tahini'

async function listViolations(page, disabledRuleIds) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .disableRules(disabledRuleIds)
    .analyze()
  return violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`))
}

/** Checks the screen that has the button `buttonName` in both themes. It polls because colors fade between them. */
async function expectAccessibleScreen(page, buttonName, disabledRuleIds = []) {
  await expect(getButton(page, buttonName)).toBeVisible()
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme })
    await expect.poll(() => listViolations(page, disabledRuleIds), `${buttonName} (${colorScheme})`).toEqual([])
  }
}

test('onboarding, rules, Settings and the Paywall have no axe violation', async ({ page }) => {
  await page.goto('/')
  await expectAccessibleScreen(page, 'Get started')

  await pressButton(page, 'Add an allergy or diet')
  await expectAccessibleScreen(page, 'Continue')

  for (const name of ['Close', 'Get started', 'Preferences', 'Settings']) await pressButton(page, name)
  // Only in a browser, the hidden Switch of a SwitchRow is a focusable input.
  await expectAccessibleScreen(page, 'Get Premium', ['nested-interactive'])

  for (const name of ['Get Premium', 'Decline']) await pressButton(page, name)
  await expectAccessibleScreen(page, 'Restore purchase')
})

test('the tabs and a recipe that breaks a rule have no axe violation', async ({ page }) => {
  await launchApp(page)
  await signInAs(page, 'Premium')
  await loadSampleRecipes(page)
  await addAllergy(page, 'Sesame')
  await expectAccessibleScreen(page, 'Select recipes')

  await openTab(page, 'Ask')
  await expectAccessibleScreen(page, 'Send')

  await openNextWeek(page)
  await planRecipe(page, 'Monday', SESAME_RECIPE)
  await expectAccessibleScreen(page, 'Shop week')

  await openMeal(page, 'Monday')
  await expectAccessibleScreen(page, 'Timeline')

  for (const name of ['Back', 'Shop week', /^Shop for \d/]) await pressButton(page, name)
  await expectAccessibleScreen(page, 'Share list')

  await openTab(page, 'Library')
  await getField(page, 'Search recipes').fill(SESAME_RECIPE)
  await getRecipeRow(page, SESAME_RECIPE).click()
  await expectAccessibleScreen(page, 'Cook')

  await pressButton(page, 'Cook')
  await expectAccessibleScreen(page, 'Next step')

  for (const name of ['Close', 'Edit']) await pressButton(page, name)
  await expectAccessibleScreen(page, 'Save')
})
