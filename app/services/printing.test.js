import { Asset } from 'expo-asset'
import { File, Paths } from 'expo-file-system'
import { getLocales } from 'expo-localization'
import { printAsync, printToFileAsync } from 'expo-print'

import { createPdf, loadFontUri, printHtml } from './printing'

jest.mock('expo-localization')
jest.mock('expo-print')

const PAGE_OPTIONS = { html: '<p>', margins: { top: 44, right: 44, bottom: 44, left: 44 }, textZoom: 100 }

beforeEach(() => getLocales.mockReturnValue([{ regionCode: 'US' }]))

test('printHtml passes the page with its size and margins', async () => {
  await printHtml('<p>')

  expect(printAsync).toHaveBeenCalledWith({ ...PAGE_OPTIONS, width: 612, height: 792 })
})

test('printHtml resolves when the iOS dialog is cancelled', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' })

  await expect(printHtml('<p>')).resolves.toBeUndefined()
})

test('printHtml rejects when the job fails', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' })

  await expect(printHtml('<p>')).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' })
})

test('createPdf uses A4 outside the Letter regions', async () => {
  getLocales.mockReturnValue([{ regionCode: 'GB' }])
  printToFileAsync.mockResolvedValue({ uri: 'file:///page.pdf' })

  expect(await createPdf('<p>')).toBe('file:///page.pdf')
  expect(printToFileAsync).toHaveBeenCalledWith({ ...PAGE_OPTIONS, width: 595, height: 842 })
})

test('loadFontUri inlines the bundled file', async () => {
  const file = new File(Paths.cache, 'font.ttf')
  file.write('ABC')
  jest.spyOn(Asset, 'loadAsync').mockResolvedValue([{ localUri: file.uri }])

  expect(await loadFontUri(7)).toBe('data:font/ttf;base64,QUJD')
  expect(Asset.loadAsync).toHaveBeenCalledWith(7)
})
