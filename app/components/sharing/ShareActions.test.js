import { screen, waitFor } from '@testing-library/react-native'

import { renderApp } from '../../../test/renderApp'
import { createTestStores, saveRecipe } from '../../../test/testStores'

/** Presses `buttonNames` on a recipe that has a photo and breaks Maya's rule. Resolves to the exported HTML or text. */
async function exportRecipe(buttonNames) {
  const exportContent = jest.fn()
  const stores = await createTestStores({
    printing: { loadFontUri: async () => 'data:font/ttf;base64,', printHtml: exportContent, createPdf: exportContent },
    sharing: { sharePdf: jest.fn(), shareText: ({ text }) => exportContent(text) },
  })
  const { id } = await saveRecipe(stores, { ingredients: ['3 tbsp tahini'] })
  await stores.photoStore.addPhotos(id, [stores.services.photoFiles.addSourceFile(Uint8Array.of(0xff))])
  await stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'sesame', member: 'Maya', endsOn: null }])
  const user = await renderApp(stores)
  for (const name of [/^Pancakes/, ...buttonNames]) await user.press(await screen.findByRole('button', { name }))
  await waitFor(() => expect(exportContent).toHaveBeenCalled())
  return exportContent.mock.lastCall[0]
}

test('the printed page inlines the photo and names the household member', async () => {
  const html = await exportRecipe(['Print'])

  expect(html).toContain('<img src="data:image/jpeg;base64,/w=="')
  expect(html).toContain('Sesame allergy (Maya)')
})

test.each([/^As a PDF/, /^As text/])('sharing %s keeps the warning but omits the member', async optionName => {
  const content = await exportRecipe(['Share', optionName])

  expect(content).toContain('Sesame allergy')
  expect(content).not.toContain('Maya')
})
