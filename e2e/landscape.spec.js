import { getButton, getChip, getField, getRadio, pressButton } from './support/actions'
import { expect, test } from './support/fixtures'

const LANDSCAPE = { width: 844, height: 390 }

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: new Date('2030-06-10T12:00:00-04:00') })
  await page.goto('/')
  await pressButton(page, 'Add an allergy or diet')
})

test('an open sheet stays on screen and keeps its choice when the phone rotates', async ({ page }) => {
  await getChip(page, 'Sesame').click()
  await getField(page, 'Who is it for?').fill('Maya')
  await pressButton(page, 'Continue')
  await getRadio(page, 'Guest').click()

  await page.setViewportSize(LANDSCAPE)

  await expect(getRadio(page, 'Guest')).toBeInViewport({ ratio: 1 })
  await expect(getRadio(page, 'Guest')).toBeChecked()
})

test("the date picker scrolls to a month's last day in landscape", async ({ page }) => {
  const lastDay = page.getByTestId('react-native-paper-dates-day-2030-5-30')
  await page.setViewportSize(LANDSCAPE)
  await pressButton(page, /^No end date/)
  // Hovering waits for the end of the slide-in.
  await getButton(page, 'Done').hover()

  await page.mouse.move(LANDSCAPE.width / 2, LANDSCAPE.height / 2)
  await page.mouse.wheel(0, LANDSCAPE.height / 2)

  await expect(lastDay).toBeInViewport({ ratio: 1 })
})
