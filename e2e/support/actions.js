// What a cook does on screens that many specs pass through. Role queries skip the screens beneath the top one.
import { expect } from '@playwright/test'

function createRoleQuery(role) {
  return (scope, name) => scope.getByRole(role, { name, exact: true })
}

export const getButton = createRoleQuery('button')
export const getChip = createRoleQuery('checkbox')
export const getField = createRoleQuery('textbox')
export const getHeading = createRoleQuery('heading')
export const getRadio = createRoleQuery('radio')
export const getSheet = createRoleQuery('dialog')

/** A string must equal the element's whole text. */
export function getText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true })
}

export function getRecipeRow(page, title) {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) })
}

export function pressButton(scope, name) {
  return getButton(scope, name).click()
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click()
}

/** Opens a fresh install and finishes onboarding. */
export async function launchApp(page) {
  await page.goto('/')
  await pressButton(page, 'Get started')
  await expect(getHeading(page, 'No recipes yet')).toBeVisible()
}

async function runDevMenuAction(page, name) {
  await pressButton(page, 'Dev menu')
  await expect(getChip(page, 'normal')).toBeVisible()
  await pressButton(page, name)
  await expect(getSheet(page, 'Dev menu')).toBeHidden()
}

/** @param {'Free' | 'Premium' | 'Lapsed'} loginName */
export function signInAs(page, loginName) {
  return runDevMenuAction(page, loginName)
}

export function loadSampleRecipes(page) {
  return runDevMenuAction(page, 'Load sample recipes')
}

/** Opens the editor from a tab and fills it in, without saving. */
export async function typeRecipe(page, { title, servings = 4, register, ingredients = [], steps = [] }) {
  await pressButton(page, 'Add a recipe')
  await pressButton(page, /^New recipe/)
  await getField(page, 'Title').fill(title)
  await getField(page, 'Servings').fill(String(servings))
  await getField(page, 'Ingredients').fill(ingredients.join('\n'))
  await getField(page, 'Steps').fill(steps.join('\n'))
  if (register) await getChip(page, register).click()
}

/** Saves a recipe that has no audit finding, and ends on its Detail screen. */
export async function createRecipe(page, recipe) {
  await typeRecipe(page, recipe)
  await pressButton(page, 'Save')
  await expect(getHeading(page, recipe.title)).toBeVisible()
}

/** Chooses a view on Detail, such as "Metric". */
export async function chooseUnits(page, label) {
  await pressButton(page, /^Units:/)
  await getRadio(page, new RegExp(`^${label}`)).click()
}

/** Adds one of the common allergies from a tab, and ends on the Library. */
export async function addAllergy(page, label, { member = '' } = {}) {
  await pressButton(page, 'Preferences')
  await pressButton(page, 'Add an allergy or diet')
  await getChip(page, label).click()
  await getField(page, 'Who is it for?').fill(member)
  await pressButton(page, 'Continue')
  await pressButton(page, 'Add rule')
  await pressButton(page, 'Back')
  await openTab(page, 'Library')
}
