import { expect } from '@playwright/test'

import { getField, getRecipeRow, openTab, pressButton } from './actions'

export function getDay(page, weekday) {
  return page.getByRole('group', { name: weekday })
}

/** Every day of next week can be filled, whichever day the test runs on. */
export async function openNextWeek(page) {
  await openTab(page, 'Planner')
  await pressButton(page, 'Next week')
}

export async function chooseRecipe(page, title) {
  await getField(page, 'Search recipes').fill(title)
  await getRecipeRow(page, title).click()
}

export async function planRecipe(page, weekday, title) {
  await pressButton(page, `Add dinner on ${weekday}`)
  await chooseRecipe(page, title)
  await expect(getDay(page, weekday)).toContainText(title)
}

export function openMeal(page, weekday) {
  return getDay(page, weekday).getByRole('button').first().click()
}

export async function chooseFromDayMenu(page, weekday, name) {
  await pressButton(page, `More for ${weekday}`)
  await pressButton(page, name)
}
