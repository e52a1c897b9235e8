import { createImportError, createImportResult, INGREDIENT_LIST, PAGE_URL, PLAIN_RECIPE } from '../../test/imports'
import { failInserts } from '../../test/sqliteConnection'
import { createTestStores, enableAssistant, relaunchStores, saveRecipe, signIn } from '../../test/testStores'
import { RecipeNotFoundError } from '../domain/features/import/importResult'
import { MAX_PHOTO_COUNT, selectImportSource } from '../domain/features/import/pendingImport'

// The site refuses the phone too.
jest.mock('../api/fetchPage', () => ({ fetchPage: async () => null }))

const IMPORT_ID = 'import-1'

let stores
let importStore
let sendRequest
let sendShare

beforeEach(async () => {
  stores = await createTestStores()
  importStore = stores.importStore
  sendRequest = jest.spyOn(stores.apiClient, 'sendRequest')
  sendShare = stores.services.shareIntake.sendShare
})

async function runImport(importId) {
  const options = { useModel: importStore.canUseModel, signal: new AbortController().signal }
  const source = selectImportSource(importStore.getImport(importId))
  const draftId = await importStore.convertToDraft(importId, await importStore.extractRecipe(importId, source, options))
  return stores.draftStore.getDraft(draftId)
}

async function importInput(input) {
  await importStore.setInput(IMPORT_ID, input)
  return runImport(IMPORT_ID)
}

async function listStoredImports() {
  return (await relaunchStores(stores)).importStore.pendingImports
}

describe('typed input', () => {
  test('survives a relaunch exactly as typed', async () => {
    await importStore.setInput(IMPORT_ID, '007\r\n"Crème" 🥞 ')

    expect(await listStoredImports()).toMatchObject([{ input: '007\r\n"Crème" 🥞 ' }])
  })

  test('is deleted once the field is blank', async () => {
    await importStore.setInput(IMPORT_ID, PAGE_URL)

    await importStore.setInput(IMPORT_ID, ' ')

    expect(await listStoredImports()).toEqual([])
  })

  test('is replaced by a stored draft', async () => {
    await importInput(PLAIN_RECIPE)

    const relaunched = await relaunchStores(stores)
    expect(relaunched.importStore.pendingImports).toEqual([])
    expect(relaunched.draftStore.storedDrafts).toMatchObject([{ origin: 'import', source: { text: PLAIN_RECIPE } }])
  })

  test('stays stored when its draft cannot be written', async () => {
    await failInserts(stores.database, 'drafts')

    await expect(importInput(PLAIN_RECIPE)).rejects.toThrow('out of storage')

    expect(await listStoredImports()).toMatchObject([{ input: PLAIN_RECIPE }])
  })
})

describe('shares', () => {
  test('that arrive together are all stored, and the last is the one to open', async () => {
    await Promise.all([sendShare(PAGE_URL), sendShare(PLAIN_RECIPE)])

    expect(importStore.getImport(importStore.unopenedShare.importId).input).toBe(PLAIN_RECIPE)
    expect(await listStoredImports()).toMatchObject([{ input: PAGE_URL }, { input: PLAIN_RECIPE }])
  })

  test('of the same text are stored once', async () => {
    await Promise.all([sendShare(PAGE_URL), sendShare(PAGE_URL)])

    expect(await listStoredImports()).toHaveLength(1)
  })

  test.each([null, ' \n'])('with the text %j store nothing', async text => {
    await sendShare(text)

    expect(importStore.unopenedShare).toEqual({ importId: null })
    expect(await listStoredImports()).toEqual([])
  })

  test('still open when storage is full', async () => {
    await failInserts(stores.database, 'pendingImports')

    await sendShare(PAGE_URL)

    expect(importStore.getImport(importStore.unopenedShare.importId).input).toBe(PAGE_URL)
    expect(stores.shareStore.unopenedItem.error.message).toContain('out of storage')
  })
})

describe('without the model', () => {
  test('text is split offline and signed out, with no request', async () => {
    const { form } = await importInput(PLAIN_RECIPE)

    expect(form).toMatchObject({ title: 'Pancakes', servings: '4', parts: [{ ingredients: INGREDIENT_LIST }] })
    expect(sendRequest).not.toHaveBeenCalled()
  })

  test.each(['markup', 'page_text', 'caption'])('a %s result prefills the draft', async method => {
    sendRequest.mockResolvedValue(createImportResult(method, { imageUrl: `${PAGE_URL}.jpg` }))

    expect(await importInput(PAGE_URL)).toMatchObject({
      form: { title: 'Pancakes', servings: '4', sourceUrl: PAGE_URL, parts: [{ ingredients: INGREDIENT_LIST }] },
      source: { text: PLAIN_RECIPE, imageUrl: `${PAGE_URL}.jpg`, isExtractedByModel: false },
    })
  })

  test('the text beside a link stays in the original text', async () => {
    sendRequest.mockResolvedValue(createImportResult('markup'))

    const { source } = await importInput(`Halve the sugar! ${PAGE_URL}`)

    expect(source.text).toBe(`Halve the sugar!\n\n${PLAIN_RECIPE}`)
  })

  test.each([
    ['a free account that consented', 'free', true],
    ['a Premium account that declined', 'premium', false],
  ])('%s sends only the link', async (_, plan, hasConsent) => {
    await signIn(stores, { plan, expiresAt: null })
    await stores.settingsStore.setAiConsent(hasConsent)
    await stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'peanut' }])
    sendRequest.mockResolvedValue(createImportResult('markup'))

    await importInput(`For Maya ${PAGE_URL}`)

    expect(sendRequest.mock.calls[0][0].data).toEqual({ url: PAGE_URL, useModel: false, rules: [] })
  })
})

describe('with the model', () => {
  beforeEach(() => enableAssistant(stores))

  test('the request carries every rule in force, and a match causes no retry', async () => {
    await stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'milk', member: 'Maya' }])
    sendRequest.mockResolvedValue(createImportResult('model'))

    await importInput(PLAIN_RECIPE)

    expect(sendRequest.mock.calls.map(([config]) => config.data)).toEqual([
      { text: PLAIN_RECIPE, useModel: true, rules: [expect.objectContaining({ subject: 'milk', member: 'Maya' })] },
    ])
  })

  test.each([
    ['model', true],
    ['markup', false],
    ['text', false],
  ])('a %s result has isExtractedByModel %s', async (method, isExtractedByModel) => {
    sendRequest.mockResolvedValue(createImportResult(method))

    expect(await importInput(PLAIN_RECIPE)).toMatchObject({ form: { servings: '4' }, source: { isExtractedByModel } })
  })
})

describe('shared photos', () => {
  const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff)

  async function sharePhotos(count, text = null) {
    const createFile = () => ({ uri: stores.services.photoFiles.addSourceFile(JPEG_BYTES), mimeType: 'image/jpeg' })
    await sendShare(text, Array.from({ length: count }, createFile))
    return importStore.getImport(importStore.unopenedShare.importId)
  }

  test('survive a relaunch', async () => {
    const { photoIds } = await sharePhotos(2)

    expect(await listStoredImports()).toMatchObject([{ photoIds }])
    expect(await stores.services.photoFiles.listPhotoIds()).toEqual(photoIds)
  })

  test('go to an empty draft without the model, with their text as notes', async () => {
    const { id, photoIds } = await sharePhotos(1, 'From Nan')

    expect(await runImport(id)).toMatchObject({ photoIds, source: null, form: { authorNotes: 'From Nan' } })
    expect(sendRequest).not.toHaveBeenCalled()
  })

  test('are transcribed by the model, and stay on the draft', async () => {
    await enableAssistant(stores)
    sendRequest.mockResolvedValue(createImportResult('model', { text: '' }))
    const { id, photoIds } = await sharePhotos(2)

    const draft = await runImport(id)

    expect(sendRequest.mock.lastCall[0].data.images).toEqual([{ base64: '/9j/' }, { base64: '/9j/' }])
    expect(draft).toMatchObject({ photoIds, form: { title: 'Pancakes' }, source: { isExtractedByModel: true } })
    expect(await stores.services.photoFiles.listPhotoIds()).toEqual(photoIds)
  })

  test('past the limit are all kept, and the model is not asked', async () => {
    await enableAssistant(stores)
    const { id } = await sharePhotos(MAX_PHOTO_COUNT + 1)

    await expect(runImport(id)).rejects.toThrow('up to 6 photos')

    expect(importStore.getImport(id).photoIds).toHaveLength(MAX_PHOTO_COUNT + 1)
  })
})

describe('a link that fails', () => {
  test.each([
    ['caption_unavailable', ''],
    ['page_empty', ''],
    ['address_blocked', ''],
    ['offline', null],
    ['model_unavailable', null],
  ])('with %s stays stored, with the fallbackText %j', async (code, fallbackText) => {
    sendRequest.mockRejectedValue(createImportError(code))

    await expect(importInput(PAGE_URL)).rejects.toMatchObject({ code })

    expect(await listStoredImports()).toMatchObject([{ input: PAGE_URL, fallbackText }])
  })

  describe('at a login wall', () => {
    let error

    beforeEach(async () => {
      sendRequest.mockResolvedValue(createImportResult('page_text', { text: 'Log in to continue' }))
      error = await importInput(PAGE_URL).catch(importError => importError)
    })

    test("gives the page's text in the error", () => {
      expect(error).toBeInstanceOf(RecipeNotFoundError)
      expect(error.extraction.source.text).toBe('Log in to continue')
    })

    test('is the source of the text that replaces it', async () => {
      await importStore.updateImport(IMPORT_ID, { fallbackText: PLAIN_RECIPE })

      expect((await runImport(IMPORT_ID)).form).toMatchObject({ title: 'Pancakes', sourceUrl: PAGE_URL })
    })

    test('does not replace a new link with the text typed for it', async () => {
      await importStore.updateImport(IMPORT_ID, { fallbackText: 'Toast\n2 slices bread\n1 tbsp butter' })
      sendRequest.mockResolvedValue(createImportResult('markup'))

      expect((await importInput(`${PAGE_URL}/print`)).form.title).toBe('Pancakes')
    })
  })
})

test('findSavedRecipe finds a recipe by its link until it is deleted', async () => {
  const { id } = await saveRecipe(stores, { sourceUrl: PAGE_URL })
  expect(await importStore.findSavedRecipe(`${PAGE_URL}/?utm_source=mail#recipe`)).toMatchObject({
    id,
    title: 'Pancakes',
  })

  await stores.database.runStatement("UPDATE recipes SET deletedAt = '2030-01-01'")

  expect(await importStore.findSavedRecipe(PAGE_URL)).toBeNull()
})
