import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import { createDocument, openDocument, pickDocument } from './documents'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  File: jest.fn(),
  FileMode: { ReadOnly: 'r', WriteOnly: 'w' },
  Paths: { cache: 'file:///cache' },
}))

const PICKED_URI = 'content://drive/document/1'
const OUTPUT_OPTIONS = { name: 'Backup.zip', mimeType: 'application/zip' }
const FULL_DISK_ERROR = new Error('ENOSPC (No space left on device)')

let handle, pickedFile, cacheFile, directory
beforeEach(() => {
  jest.clearAllMocks()
  handle = { size: 100, offset: 0, readBytes: jest.fn(), writeBytes: jest.fn(), close: jest.fn() }
  pickedFile = { copy: jest.fn() }
  cacheFile = {
    uri: 'file:///cache/a',
    exists: true,
    open: jest.fn(() => handle),
    create: jest.fn(),
    delete: jest.fn(),
  }
  directory = { exists: true, create: jest.fn(), delete: jest.fn() }
  File.mockImplementation(location => (location === PICKED_URI ? pickedFile : cacheFile))
  Directory.mockImplementation(() => directory)
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: PICKED_URI, name: 'All.melarecipes' }] })
})

describe('pickDocument', () => {
  test('resolves to null if the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null })

    expect(await pickDocument()).toBeNull()
  })

  test('opens a cached copy of any type of file', async () => {
    expect(await pickDocument()).toMatchObject({ name: 'All.melarecipes', size: 100 })
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false })
    expect(pickedFile.copy).toHaveBeenCalledWith(cacheFile)
    expect(cacheFile.open).toHaveBeenCalledWith('r')
  })

  test('reads a range', async () => {
    handle.readBytes.mockImplementation(length => [handle.offset, length])

    expect(await (await pickDocument()).readBytes(40, 8)).toEqual([40, 8])
  })

  test('deletes the copy on close', async () => {
    const document = await pickDocument()

    document.close()

    expect(handle.close).toHaveBeenCalled()
    expect(cacheFile.delete).toHaveBeenCalled()
  })

  test('deletes a partial copy and names the cause', async () => {
    pickedFile.copy.mockRejectedValue(FULL_DISK_ERROR)

    await expect(pickDocument()).rejects.toThrow(/out of storage/)
    expect(cacheFile.delete).toHaveBeenCalled()
  })
})

test('openDocument opens an incoming file without the picker', async () => {
  expect(await openDocument({ uri: PICKED_URI, name: 'Soup.saltbox' })).toMatchObject({
    name: 'Soup.saltbox',
    size: 100,
  })
  expect(getDocumentAsync).not.toHaveBeenCalled()
})

describe('createDocument', () => {
  test('replaces the previous document', () => {
    createDocument(OUTPUT_OPTIONS)

    expect(Directory).toHaveBeenCalledWith('file:///cache', 'output-document')
    expect(directory.delete).toHaveBeenCalled()
    expect(File).toHaveBeenCalledWith(directory, 'Backup.zip')
    expect(cacheFile.open).toHaveBeenCalledWith('w')
  })

  test('shares what was written, and keeps the file for the receiving app', async () => {
    const document = createDocument(OUTPUT_OPTIONS)
    document.appendBytes(Uint8Array.of(1))

    await document.share()

    expect(handle.writeBytes).toHaveBeenCalledWith(Uint8Array.of(1))
    expect(handle.close).toHaveBeenCalled()
    expect(shareAsync).toHaveBeenCalledWith(cacheFile.uri, { mimeType: 'application/zip', dialogTitle: 'Backup.zip' })
    expect(cacheFile.delete).not.toHaveBeenCalled()
  })

  test('names a full disk as the cause of a failed write', () => {
    handle.writeBytes.mockImplementation(() => {
      throw FULL_DISK_ERROR
    })

    expect(() => createDocument(OUTPUT_OPTIONS).appendBytes(Uint8Array.of(1))).toThrow(/out of storage/)
  })

  test('deletes a discarded file', () => {
    createDocument(OUTPUT_OPTIONS).discard()

    expect(cacheFile.delete).toHaveBeenCalled()
  })
})
