import { getField, getHeading, getRecipeRow, launchApp, pressButton, signInAs } from './support/actions'
import { expect, test } from './support/fixtures'

test('a shared link launches the app and prefills the editor for a free user', async ({ page, fakeServer }) => {
  await launchApp(page)
  await signInAs(page, 'Free')

  await page.goto(`/?${new URLSearchParams({ share: `You have to try this ${fakeServer.getPageUrl('with-markup')}` })}`)

  await expect(getField(page, 'Title')).toHaveValue('Lemon Chickpea Orzo')
  await pressButton(page, 'Save')
  await expect(getHeading(page, 'Before you save')).toBeVisible()
  await pressButton(page, 'Save')
  await expect(getRecipeRow(page, 'Lemon Chickpea Orzo')).toBeVisible()
})
