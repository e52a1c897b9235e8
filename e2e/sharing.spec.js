import { readFile } from 'node:fs/promises'

import {
  chooseUnits,
  createRecipe,
  getRadio,
  getRecipeRow,
  getText,
  launchApp,
  loadSampleRecipes,
  pressButton,
} from './support/actions'
import { expect, test } from './support/fixtures'

async function shareRecipe(page, optionName) {
  await pressButton(page, 'Share')
  const downloadEvent = page.waitForEvent('download')
  await pressButton(page, optionName)
  const download = await downloadEvent
  return { fileName: download.suggestedFilename(), content: await readFile(await download.path(), 'utf8') }
}

test("the printed page has the current servings and units, the app's fonts and literal recipe text", async ({
  page,
}) => {
  const title = 'Flatbread <i>&amp;</i> more'
  await launchApp(page)
  await createRecipe(page, { title, ingredients: ['1 1/2 cups flour'], steps: ['Knead the flour with water.'] })
  await pressButton(page, /^4 servings/)
  await getRadio(page, '2×').click()
  await chooseUnits(page, 'Metric')
  await expect(getText(page, '720 ml flour')).toBeVisible()

  await pressButton(page, 'Print')

  const printedBody = page.frameLocator('#printed-page').locator('body')
  await expect(printedBody.locator('h1')).toHaveText(title)
  await expect(printedBody).toContainText('720 ml flour')
  const getFontStatuses = () => printedBody.evaluate(() => [...document.fonts].map(font => font.status))
  await expect.poll(getFontStatuses).toEqual(['loaded', 'loaded', 'loaded'])
})

test('offline, eight Negronis take 145 ml of water on Detail, as a PDF and as text', async ({ page, context }) => {
  const batchTitle = 'Batching ahead? Add 145 ml water'
  await launchApp(page)
  await loadSampleRecipes(page)
  await context.setOffline(true)
  await getRecipeRow(page, 'Negroni').click()
  await pressButton(page, /^1 serving/)
  await getRadio(page, '8×').click()
  await chooseUnits(page, 'Metric')

  await expect(getText(page, batchTitle)).toBeVisible()
  const pdf = await shareRecipe(page, /^As a PDF/)
  expect(pdf.fileName).toBe('Negroni.pdf.html')
  expect(pdf.content).toContain(batchTitle)
  expect((await shareRecipe(page, /^As text/)).content).toContain(batchTitle)
})
