import { act, renderHook, screen, userEvent } from '@testing-library/react-native'
import { PaperProvider } from 'react-native-paper'

import { createTestStores, saveRecipe } from '../../../test/testStores'
import { ServicesContext } from '../../context/ServicesContext'
import { SheetProvider } from '../../context/SheetContext'
import { StoresContext } from '../../context/StoresContext'
import { lightTheme } from '../../style/themes'
import { useShareRecipeFile } from './useShareRecipeFile'

/** Starts to share two recipes while the database is busy. `completeShare` frees it and awaits the end. */
async function startShare() {
  const stores = await createTestStores()
  const recipes = [await saveRecipe(stores), await saveRecipe(stores, { title: 'Waffles' })]
  const wrapper = ({ children }) => (
    <PaperProvider theme={lightTheme.paperTheme}>
      <ServicesContext value={stores.services}>
        <StoresContext value={stores}>
          <SheetProvider>{children}</SheetProvider>
        </StoresContext>
      </ServicesContext>
    </PaperProvider>
  )
  const { result } = renderHook(useShareRecipeFile, { wrapper })

  let endTransaction, completion
  stores.database.runTransaction(() => new Promise(resolve => (endTransaction = resolve)))
  await act(async () => {
    completion = result.current({ recipeIds: recipes.map(recipe => recipe.id), name: 'Brunch' })
  })
  const completeShare = () =>
    act(async () => {
      endTransaction()
      await completion
    })
  return { completeShare, documents: stores.services.documents }
}

test('sharing several recipes shows progress until the file is shared', async () => {
  const { completeShare, documents } = await startShare()
  expect(screen.getByText('Making the file')).toBeOnTheScreen()

  await completeShare()

  expect(screen.queryByText('Making the file')).toBeNull()
  expect(documents.sharedFiles).toMatchObject([{ name: 'Brunch.saltbox' }])
})

test('closing the progress sheet shares nothing', async () => {
  const { completeShare, documents } = await startShare()

  await userEvent.press(screen.getByRole('button', { name: 'Close' }))
  await completeShare()

  expect(documents).toMatchObject({ sharedFiles: [], openDocumentCount: 0 })
})
