import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { createImportResult, INGREDIENT_LIST, PAGE_URL, PLAIN_RECIPE } from '../../../test/imports'
import { pressButton } from '../../../test/pressButton'
import { renderApp } from '../../../test/renderApp'
import { completeSignInScreen } from '../../../test/signInScreen'
import { createTestStores, enableAssistant, saveRecipe, signIn } from '../../../test/testStores'
import { ApiError } from '../../api/ApiError'
import { MAX_TEXT_LENGTH } from '../../domain/features/import/splitRecipeText'

let stores
let postImport

beforeEach(async () => {
  stores = await createTestStores()
  await renderApp(stores)
  postImport = jest.fn(async () => createImportResult('markup'))
  jest.spyOn(stores.apiClient, 'sendRequest').mockImplementation(async config => {
    if (config.url !== '/import') throw new ApiError('offline')
    return postImport(config)
  })
  await act(() => signIn(stores))
})

const getInputField = () => screen.getByLabelText('Link or recipe text')
const findHeading = name => screen.findByRole('heading', { name })
const sendShare = text => act(() => stores.services.shareIntake.sendShare(text))

test('a copied link is offered without reading the clipboard, and imported on a press', async () => {
  const { clipboard } = stores.services
  clipboard.text = PAGE_URL
  await pressButton('Import')
  expect(clipboard.readCount).toBe(0)

  await pressButton('Paste the link you copied')

  expect(await findHeading('Pancakes')).toBeOnTheScreen()
})

test('copied text that is no recipe is only pasted', async () => {
  await act(() => enableAssistant(stores))
  stores.services.clipboard.text = 'Door code 4711'
  await pressButton('Import')

  await pressButton('Paste what you copied')

  expect(getInputField()).toHaveDisplayValue('Door code 4711')
  expect(postImport).not.toHaveBeenCalled()
})

test('ingredients beside a link wait for a choice, and the link can be imported instead', async () => {
  await sendShare(`${INGREDIENT_LIST}\n${PAGE_URL}`)

  await pressButton(/Import the linked page instead/)

  expect(await findHeading('Pancakes')).toBeOnTheScreen()
})

test('a short link to a saved recipe offers to open it', async () => {
  await act(() => saveRecipe(stores, { title: 'Saved pancakes', sourceUrl: PAGE_URL }))
  await sendShare('https://short.test/a')

  await pressButton('Open it')

  expect(await findHeading('Saved pancakes')).toBeOnTheScreen()
  expect(stores.draftStore.storedDrafts).toEqual([])
})

test('overlong text names the limit and cannot be imported', async () => {
  await sendShare('a'.repeat(MAX_TEXT_LENGTH + 1))

  expect(screen.getByText(/over 100,000 characters/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Import recipe' })).toBeDisabled()
})

test('a share without text says so', async () => {
  await sendShare(null)

  expect(await screen.findByText(/That share had no link or text/)).toBeOnTheScreen()
})

test('Cancel aborts the request and keeps the link', async () => {
  postImport.mockImplementation(
    ({ signal }) =>
      new Promise((_, reject) => signal.addEventListener('abort', () => reject(new ApiError('cancelled')))),
  )
  await sendShare(PAGE_URL)

  await pressButton('Cancel')

  expect(await screen.findByRole('button', { name: 'Import recipe' })).toBeEnabled()
  expect(getInputField()).toHaveDisplayValue(PAGE_URL)
})

test('an import that ends beneath a later share becomes a draft without taking the screen', async () => {
  let resolveImport
  postImport.mockReturnValue(new Promise(resolve => (resolveImport = resolve)))
  await sendShare(PAGE_URL)
  await screen.findByText('Fetching the recipe…')
  await sendShare(PLAIN_RECIPE.replace('Pancakes', 'Crepes'))
  await findHeading('Crepes')

  await act(async () => resolveImport(createImportResult('markup')))

  expect(await findHeading('Crepes')).toBeOnTheScreen()
  await pressButton('Back')
  expect(screen.getByText('2 unfinished drafts')).toBeOnTheScreen()
})

describe('a refused import', () => {
  test('resumes after signing in again', async () => {
    postImport.mockRejectedValueOnce(new ApiError('unauthorized', { status: 401, message: 'Refused.' }))
    await sendShare(PAGE_URL)
    await act(() => stores.accountStore.expireSession(stores.accountStore.token))

    await pressButton('Sign in again')
    await completeSignInScreen(stores)

    expect(await findHeading('Pancakes')).toBeOnTheScreen()
  })

  test('loses its error after a purchase', async () => {
    postImport.mockRejectedValueOnce(new ApiError('premium_required', { status: 403, message: 'Refused.' }))
    await sendShare(PAGE_URL)
    await screen.findByRole('button', { name: /^Restore/ })
    await pressButton('Close')
    await screen.findByText('Refused.')

    await act(() => stores.accountStore.setEntitlement({ plan: 'premium', expiresAt: null }))

    await waitFor(() => expect(screen.queryByText('Refused.')).toBeNull())
  })
})

test('a page without a recipe can still become a draft', async () => {
  postImport.mockResolvedValue(createImportResult('page_text', { text: 'Alles gut verrühren.' }))
  await sendShare(PAGE_URL)

  await pressButton('Use it anyway')

  expect(await screen.findByText('Alles gut verrühren.')).toBeOnTheScreen()
  expect(postImport).toHaveBeenCalledTimes(1)
})

test('a confirmed discard removes the input', async () => {
  await pressButton('Import')
  fireEvent.changeText(getInputField(), PAGE_URL)

  await pressButton('Discard import')
  await pressButton('Discard')

  expect(await screen.findByText('No recipes yet')).toBeOnTheScreen()
  expect(screen.queryByText('Waiting to import')).toBeNull()
})

test.each([
  ['Open it', 'Saved pancakes', 0],
  ['Import again', 'Before you save', 1],
])('for a link that is already saved, "%s" leads to "%s"', async (choice, heading, requestCount) => {
  await act(() => saveRecipe(stores, { title: 'Saved pancakes', sourceUrl: PAGE_URL }))
  await sendShare(PAGE_URL)

  await pressButton(choice)

  expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen()
  expect(postImport).toHaveBeenCalledTimes(requestCount)
  expect(stores.importStore.pendingImports).toEqual([])
})

test('declining consent splits the text on the device and sends nothing', async () => {
  await act(() => signIn(stores, { plan: 'premium', expiresAt: null }))
  await sendShare(PLAIN_RECIPE)

  await pressButton('Decline')

  expect(await findHeading('Pancakes')).toBeOnTheScreen()
  expect(postImport).not.toHaveBeenCalled()
})

test('editing a shared recipe leaves the editor that the share interrupted beneath it', async () => {
  await act(() => enableAssistant(stores))
  await pressButton('New')
  fireEvent.changeText(screen.getByLabelText('Title'), 'Toast')
  await sendShare(PAGE_URL)

  await pressButton('Edit recipe')
  await pressButton('Close')

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Toast')
})
