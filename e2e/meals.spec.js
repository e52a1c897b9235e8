import { readFile } from 'node:fs/promises'

import {
  createRecipe,
  getButton,
  getChip,
  getField,
  getRadio,
  getText,
  launchApp,
  openTab,
  pressButton,
  signInAs,
} from './support/actions'
import { expect, test } from './support/fixtures'
import { chooseFromDayMenu, chooseRecipe, getDay, openMeal, openNextWeek, planRecipe } from './support/mealActions'

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']
const TOAST = {
  title: 'Onion toast',
  ingredients: ['1 onion, sliced', '4 slices bread', 'Salt'],
  steps: ['Soften the onion with the salt and pile it on the bread.'],
}
const STEW = {
  title: 'Beef stew',
  ingredients: ['1 1/2 lb beef', '2 onions', '2 tbsp tahini'],
  steps: ['Brown the beef and onions, add the tahini and simmer.'],
}
const CHICKEN = {
  title: 'Roast chicken',
  ingredients: ['1 whole chicken'],
  steps: ['Preheat the oven to 425°F.', 'Roast the chicken for 50 minutes.'],
}
const CRUMBLE = {
  title: 'Apple crumble',
  ingredients: ['4 apples', '1 cup flour'],
  steps: ['Slice the apples and top with the flour.', 'Bake at 350°F for 40 minutes.'],
}

async function createRecipes(page, recipes) {
  for (const recipe of recipes) {
    await createRecipe(page, recipe)
    await pressButton(page, 'Back')
  }
}

async function addText(page, text, buttonName) {
  await getRadio(page, 'Other').click()
  await getField(page, 'Dish or note').fill(text)
  await pressButton(page, buttonName)
}

async function shopForWeek(page) {
  await pressButton(page, 'Shop week')
  await pressButton(page, /^Shop for \d/)
}

async function readSharedList(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share list')])
  return readFile(await download.path(), 'utf8')
}

test.beforeEach(({ page }) => launchApp(page))

test('a recipe is planned from Detail in two taps', async ({ page }) => {
  await signInAs(page, 'Premium')
  await createRecipe(page, STEW)

  await pressButton(page, 'Plan')
  await pressButton(page, 'Today')

  await pressButton(page, 'View')
  await expect(page.getByRole('group', { name: STEW.title })).toContainText('4 servings')
})

test.describe('with a stew planned for Monday', () => {
  test.beforeEach(async ({ page }) => {
    await signInAs(page, 'Premium')
    await createRecipes(page, [TOAST, STEW])
    await openNextWeek(page)
    await planRecipe(page, 'Monday', STEW.title)
  })

  test('a week with a side, leftovers, a lunch and a note shows five days', async ({ page }) => {
    await openMeal(page, 'Monday')
    await pressButton(page, 'Add a dish')
    await chooseRecipe(page, TOAST.title)
    await pressButton(page, 'Back')
    await chooseFromDayMenu(page, 'Tuesday', 'Add lunch')
    await getRadio(page, 'Leftovers').click()
    await pressButton(page, /^Beef stew/)
    await pressButton(page, 'Add dinner on Tuesday')
    await addText(page, 'Eating out', 'Add as a note')
    for (const weekday of ['Wednesday', 'Thursday', 'Friday']) await planRecipe(page, weekday, TOAST.title)

    await expect(getDay(page, 'Monday')).toContainText('+ Onion toast')
    await expect(getDay(page, 'Tuesday')).toContainText(/Leftovers: Beef stew.*Lunch.*Eating out/)
    for (const weekday of WEEKDAYS) await expect(getDay(page, weekday)).toBeInViewport({ ratio: 1 })
  })

  test('a guest without a main gets a variant that keeps her rule', async ({ page }) => {
    await openMeal(page, 'Monday')
    await pressButton(page, 'Add a guest')
    await getField(page, 'Name').fill('Priya')
    await pressButton(page, 'Add an allergy or diet')
    await getChip(page, 'Sesame').click()
    await pressButton(page, 'Continue')
    await pressButton(page, 'Add rule')
    await pressButton(page, 'Save')
    await expect(getText(page, 'Without a main: Priya')).toBeVisible()

    await pressButton(page, 'Ask for a variant')
    await pressButton(page, 'Allow')
    await pressButton(page, 'Save')
    await expect(getButton(page, 'Plan')).toBeVisible()
    await pressButton(page, 'Back')

    await expect(getChip(page, 'Priya')).toBeChecked()
    await expect(getText(page, 'Without a main: Priya')).toBeHidden()
  })

  test('after a change of plan, the list has only the shortfall', async ({ page }) => {
    await planRecipe(page, 'Tuesday', TOAST.title)
    await shopForWeek(page)
    await getChip(page, 'Beef, 1 1/2 lb').click()
    await pressButton(page, 'Clear ticked')

    await openTab(page, 'Planner')
    await chooseFromDayMenu(page, 'Tuesday', 'Clear dinner')
    await openMeal(page, 'Monday')
    await getButton(page, 'More servings').dblclick()
    await pressButton(page, 'Back')
    await shopForWeek(page)

    expect((await readSharedList(page)).match(/^- .*/gm)).toEqual([
      '- Onions: 3',
      '- Beef: 12 oz more',
      '- Tahini: 3 tbsp',
    ])
  })
})

test.describe('for a free user who is offline', () => {
  test.beforeEach(async ({ page, context }) => {
    await context.setOffline(true)
    await createRecipe(page, TOAST)
    await pressButton(page, 'Add to list')
    await pressButton(page, 'View')
  })

  test('a double tap checks one item', async ({ page }) => {
    await getChip(page, 'Onion, 1').dblclick()

    await expect(getChip(page, 'Onion, 1')).toBeChecked()
    await expect(getChip(page, 'Bread, 4 slices')).not.toBeChecked()
  })

  test('a staple moves to the collapsed group', async ({ page }) => {
    await pressButton(page, 'Details of Onion')
    await pressButton(page, /^I always have this/)
    await expect(getChip(page, 'Onion, 1')).toBeHidden()

    await pressButton(page, 'Check you have, 2')

    await expect(getChip(page, 'Onion, 1')).toBeVisible()
  })

  test('an edited item goes to its new aisle, in the chosen order', async ({ page }) => {
    await pressButton(page, 'Details of Bread')
    await pressButton(page, /^Edit/)
    await getField(page, 'Name').fill('Sourdough')
    await getChip(page, 'Meat and fish').click()
    await pressButton(page, 'Save')
    await pressButton(page, 'More for the list')
    await pressButton(page, 'Edit aisles')
    await getField(page, 'Aisle 3').fill('Deli')
    await pressButton(page, 'Move Deli up')
    await pressButton(page, 'Move Deli up')
    await pressButton(page, 'Save')

    expect(await readSharedList(page)).toBe(
      'Deli\n- Sourdough: 4 slices\n\nFruit and vegetables\n- Onion: 1\n\nCheck you have\n- Salt',
    )
  })

  test('typed and pasted items keep their words', async ({ page }) => {
    await getField(page, 'Add an item').fill('2 l milk')
    await getField(page, 'Add an item').press('Enter')
    await getField(page, 'Add an item').fill('Fruit and vegetables\n- Lemons: 2\n\nDrinks\n- 6 pack beer')

    for (const name of ['2 l milk', 'Lemons, 2', '6 pack beer']) await expect(getChip(page, name)).toBeVisible()
    await expect(getText(page, '5 to buy')).toBeVisible()
  })
})

test.describe('a dinner of two oven dishes', () => {
  test.beforeEach(async ({ page }) => {
    await page.evaluate(() => localStorage.setItem('permission.notifications', 'granted'))
    await page.reload()
    await signInAs(page, 'Premium')
    await createRecipes(page, [CHICKEN, CRUMBLE])
    await openNextWeek(page)
    await planRecipe(page, 'Friday', CHICKEN.title)
    await openMeal(page, 'Friday')
    await pressButton(page, 'Add a dish')
    await chooseRecipe(page, CRUMBLE.title)
  })

  test('bakes the dish that keeps better first, unless there is a second oven', async ({ page }) => {
    const reason = page.getByText(/^Apple crumble goes in the oven before Roast chicken, because it keeps better/)

    await pressButton(page, 'Timeline')
    await expect(reason).toBeVisible()
    await expect(page.getByRole('listitem').last()).toContainText('18:09 Roast chicken')

    await getRadio(page, '2 ovens').click()
    await expect(reason).toBeHidden()
  })

  test("uses the cook's own estimate for a step", async ({ page }) => {
    await pressButton(page, 'Timeline')

    for (const name of [/step 1 of Apple crumble$/, '3', '0', 'Save']) await pressButton(page, name)

    await expect(page.getByRole('listitem').filter({ hasText: 'Slice the apples' })).toContainText('30 min hands-on')
  })

  test('shows the new serve time when the cook runs late, also after a reload', async ({ page }) => {
    await pressButton(page, 'Cook this meal')

    await pressButton(page, /Running late/)
    await pressButton(page, /^15 minutes later/)
    await pressButton(page, 'Close')
    await expect(getButton(page, 'Resume cooking')).toBeVisible()
    await page.reload()
    await pressButton(page, /^Cooking /)

    await expect(getButton(page, /^Serve Friday 19:15/)).toContainText('Running 15 min late')
  })

  test('walks the merged steps, and then offers a review of each dish', async ({ page }) => {
    await pressButton(page, 'Cook this meal')
    for (let stepNumber = 1; stepNumber < 5; stepNumber++) await pressButton(page, 'Next step')
    await expect(page.getByRole('heading', { name: CHICKEN.title })).toBeVisible()

    await pressButton(page, 'Finish')

    await expect(getField(page, /^Note on/)).toHaveCount(2)
  })
})
