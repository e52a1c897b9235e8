import { createTestStores } from '../../test/testStores'

const IMAGE = { uri: 'file:///cache/1', name: 'card.png', mimeType: 'image/png' }
const ARCHIVE = { uri: 'file:///cache/2', name: 'Export.paprikarecipes', mimeType: null }

let shareStore, sendShare, receiveImport

beforeEach(async () => {
  const stores = await createTestStores()
  shareStore = stores.shareStore
  sendShare = stores.services.shareIntake.sendShare
  receiveImport = jest.fn()
  shareStore.importStore = { receiveShare: receiveImport }
})

test('text and images go to ImportStore', async () => {
  await sendShare('Pancakes', [IMAGE])

  expect(receiveImport.mock.calls).toEqual([[{ text: 'Pancakes', files: [IMAGE] }]])
  expect(shareStore.unopenedItem).toBeNull()
})

test('any other file waits for its screen', async () => {
  await sendShare(null, [ARCHIVE])

  expect(shareStore.unopenedItem).toEqual({ file: ARCHIVE })
  expect(receiveImport).not.toHaveBeenCalled()
})

test('a failure is kept until it can be shown', async () => {
  const error = new Error('failed')
  receiveImport.mockRejectedValue(error)

  await sendShare(null, [IMAGE])

  expect(shareStore.unopenedItem).toEqual({ error })
})
