import {
  createRecipe,
  getField,
  getHeading,
  getRadio,
  getText,
  launchApp,
  pressButton,
  typeRecipe,
} from './support/actions'
import { expect, test } from './support/fixtures'

const CAKE = {
  title: 'Brown butter cake for a long Sunday afternoon',
  ingredients: ['200 g sugar', '200 g butter', '4 eggs', '200 g flour', '1 tsp salt'],
  steps: ['Beat the sugar, butter, eggs, flour and salt.', 'Bake at 180°C for 25 minutes.'],
}

test.beforeEach(({ page }) => launchApp(page))

test('a refused save brings the invalid field into view', async ({ page }) => {
  await typeRecipe(page, CAKE)
  await getField(page, 'Source link').fill('not a link')
  await getField(page, 'Title').scrollIntoViewIfNeeded()
  await expect(getField(page, 'Source link')).not.toBeInViewport()

  await pressButton(page, 'Save')

  await expect(getText(page, /^Enter a link like/)).toBeInViewport()
})

test('a phone shows four ingredients under the photo', async ({ page }) => {
  await createRecipe(page, CAKE)

  await pressButton(page, 'Add a photo')
  const fileChooser = page.waitForEvent('filechooser')
  await pressButton(page, 'Choose from library')
  await (await fileChooser).setFiles('dev/fakeServer/pages/orzo.jpg')

  await expect(page.getByRole('img', { name: `Photo of ${CAKE.title}` })).toBeInViewport({ ratio: 1 })
  await expect(page.getByText(/ flour$/).filter({ visible: true })).toBeInViewport({ ratio: 1 })
})

test('a tablet shows the ingredients beside the steps', async ({ page }) => {
  await createRecipe(page, CAKE)

  await page.setViewportSize({ width: 820, height: 1180 })

  const getTop = async name => (await getHeading(page, name).boundingBox()).y
  await expect.poll(async () => (await getTop('Steps')) - (await getTop('Ingredients'))).toBe(0)
})

test('the list of variants summarizes an edit', async ({ page }) => {
  await createRecipe(page, CAKE)
  await pressButton(page, 'Edit')
  await getField(page, 'Ingredients').fill(CAKE.ingredients.join('\n').replace('200', '150'))
  await getField(page, 'Steps').fill(CAKE.steps.join('\n').replace('25', '30'))
  await pressButton(page, 'Save')

  await pressButton(page, /^Variant:/)

  await expect(getRadio(page, /Sugar 200 g → 150 g; bake 5 min longer/)).toBeVisible()
})
