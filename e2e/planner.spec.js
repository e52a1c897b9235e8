import {
  addAllergy,
  getHeading,
  getText,
  launchApp,
  loadSampleRecipes,
  openTab,
  pressButton,
  signInAs,
} from './support/actions'
import { expect, test } from './support/fixtures'
import { chooseFromDayMenu, getDay, openMeal, openNextWeek, planRecipe } from './support/mealActions'

test.beforeEach(({ page }) => launchApp(page))

test('a subscriber plans one day, fills the rest within the rules, and swaps a dinner', async ({
  page,
  fakeServer,
}) => {
  await signInAs(page, 'Premium')
  await loadSampleRecipes(page)
  await addAllergy(page, 'Sesame')
  await openNextWeek(page)
  await planRecipe(page, 'Tuesday', 'Patty Melt')

  await pressButton(page, 'Fill week')
  await pressButton(page, 'Allow')

  await expect(getText(page, 'Add dinner')).toHaveCount(0)
  await expect(getDay(page, 'Tuesday')).toContainText('Patty Melt')
  await expect(page.getByRole('group').filter({ hasText: 'Tahini' })).toHaveCount(0)
  expect(JSON.stringify(await fakeServer.getModelRequests())).toMatch(/subject\W+sesame/i)

  await chooseFromDayMenu(page, 'Tuesday', /^Swap dinner/)

  await expect(getText(page, /^Swapped for/)).toBeVisible()
  await expect(getDay(page, 'Tuesday')).not.toContainText('Patty Melt')
})

test('a suggested title becomes a recipe through Audit and stays in its slot', async ({ page }) => {
  await signInAs(page, 'Premium')
  await openNextWeek(page)
  await pressButton(page, 'Fill week')
  await pressButton(page, 'Allow')
  await expect(getDay(page, 'Monday')).toContainText('Ingredients not checked')

  await openMeal(page, 'Monday')
  await pressButton(page, 'Write the recipe')
  await expect(getHeading(page, 'Before you save')).toBeVisible()
  await pressButton(page, 'Save')
  await expect(getHeading(page, 'Before you save')).toBeHidden()
  await expect(getHeading(page, 'Ingredients')).toBeVisible()
  await pressButton(page, 'Back')

  await expect(getHeading(page, 'Dinner on Monday')).toBeVisible()
  await expect(getText(page, /^\d+ servings$/)).toBeVisible()
})

test('a free user gets the Paywall in the Planner', async ({ page }) => {
  await openTab(page, 'Planner')

  await pressButton(page, 'Add dinner on Monday')
  await pressButton(page, 'Decline')

  await expect(getHeading(page, 'Saltbox Premium')).toBeVisible()
})
