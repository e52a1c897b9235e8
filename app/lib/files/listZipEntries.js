// fflate reads a ZIP either whole, which a library with photos is too large for, or by scanning for record signatures,
// which also occur in photos. This module reads the central directory instead. Offsets: PKWARE APPNOTE, section 4.3.
import { strFromU8 } from 'fflate'

import { UserFacingError } from '../errors'
import { createDataView, DamagedFileError, hasSignature } from './bytes'
import { assertChecksum, inflateBytes } from './decompression'
import { assertEntryCount, assertEntrySize, assertFileSize } from './limits'

const END_RECORD = { signature: 0x06054b50, size: 22 }
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 }
const ZIP64_END_RECORD = { signature: 0x06064b50, size: 56 }
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 }
const LOCAL_HEADER = { signature: 0x04034b50, size: 30 }

const MAX_COMMENT_SIZE = 0xffff
const ZIP64_EXTRA_FIELD_ID = 1
const ZIP64_PLACEHOLDER = 0xffffffff
const ENCRYPTION_FLAG = 1
const STORED_METHOD = 0
const DEFLATE_METHOD = 8

function hasRecord(view, offset, { signature, size }) {
  return offset >= 0 && offset + size <= view.byteLength && view.getUint32(offset, true) === signature
}

function getUint64(view, offset) {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32
}

async function readRange(document, offset, length) {
  if (offset + length > document.size) throw new DamagedFileError()
  return document.readBytes(offset, length)
}

async function readRecord(document, offset, recordType) {
  const view = createDataView(await readRange(document, offset, recordType.size))
  if (!hasRecord(view, 0, recordType)) throw new DamagedFileError()
  return view
}

async function locateDirectory(document) {
  const tailSize = Math.min(document.size, ZIP64_LOCATOR.size + END_RECORD.size + MAX_COMMENT_SIZE)
  const tail = createDataView(await readRange(document, document.size - tailSize, tailSize))
  let endOffset = tailSize - END_RECORD.size
  while (endOffset >= 0 && !hasRecord(tail, endOffset, END_RECORD)) endOffset--
  if (endOffset < 0) throw new DamagedFileError()

  const locatorOffset = endOffset - ZIP64_LOCATOR.size
  if (hasRecord(tail, locatorOffset, ZIP64_LOCATOR)) {
    const record = await readRecord(document, getUint64(tail, locatorOffset + 8), ZIP64_END_RECORD)
    return { entryCount: getUint64(record, 32), size: getUint64(record, 40), offset: getUint64(record, 48) }
  }
  return {
    entryCount: tail.getUint16(endOffset + 10, true),
    size: tail.getUint32(endOffset + 12, true),
    offset: tail.getUint32(endOffset + 16, true),
  }
}

/** Replaces each placeholder in `values` with the next value of the ZIP64 extra field. Mela always writes these. */
function resolveZip64Values(values, extraFields) {
  if (!values.includes(ZIP64_PLACEHOLDER)) return values
  const view = createDataView(extraFields)
  let fieldOffset = 0
  while (view.getUint16(fieldOffset, true) !== ZIP64_EXTRA_FIELD_ID) {
    fieldOffset += 4 + view.getUint16(fieldOffset + 2, true)
  }
  let valueIndex = 0
  return values.map(value =>
    value === ZIP64_PLACEHOLDER ? getUint64(view, fieldOffset + 4 + 8 * valueIndex++) : value,
  )
}

/** Parses the directory header at the start of `bytes`. */
function parseHeader(bytes) {
  const view = createDataView(bytes)
  if (!hasRecord(view, 0, DIRECTORY_HEADER)) throw new DamagedFileError()
  const pathEnd = DIRECTORY_HEADER.size + view.getUint16(28, true)
  const extraFieldsEnd = pathEnd + view.getUint16(30, true)
  const [size, compressedSize, localHeaderOffset] = resolveZip64Values(
    [view.getUint32(24, true), view.getUint32(20, true), view.getUint32(42, true)],
    bytes.subarray(pathEnd, extraFieldsEnd),
  )
  return {
    path: strFromU8(bytes.subarray(DIRECTORY_HEADER.size, pathEnd)).replaceAll('\\', '/'),
    isEncrypted: (view.getUint16(8, true) & ENCRYPTION_FLAG) !== 0,
    method: view.getUint16(10, true),
    crc: view.getUint32(16, true),
    size,
    compressedSize,
    localHeaderOffset,
    headerSize: extraFieldsEnd + view.getUint16(32, true),
  }
}

function parseDirectory(bytes, entryCount) {
  const headers = []
  try {
    for (let offset = 0; offset < bytes.length; offset += headers.at(-1).headerSize) {
      headers.push(parseHeader(bytes.subarray(offset)))
      if (headers.length > entryCount) break
    }
  } catch (error) {
    throw error instanceof RangeError ? new DamagedFileError() : error
  }
  if (headers.length !== entryCount) throw new DamagedFileError()
  return headers
}

function assertReadable({ isEncrypted, method }) {
  if (isEncrypted) throw new UserFacingError('The file has a password. Save it again without one.')
  if (method !== STORED_METHOD && method !== DEFLATE_METHOD) {
    throw new UserFacingError("The file is compressed in a way that Saltbox can't open. Choose the original file.")
  }
}

async function readEntry(document, header, yieldControl) {
  assertEntrySize(header)
  const localHeader = await readRecord(document, header.localHeaderOffset, LOCAL_HEADER)
  const localHeaderSize = LOCAL_HEADER.size + localHeader.getUint16(26, true) + localHeader.getUint16(28, true)
  const bytes = await readRange(document, header.localHeaderOffset + localHeaderSize, header.compressedSize)
  if (header.method === DEFLATE_METHOD) return inflateBytes(bytes, header, yieldControl)
  assertChecksum(bytes, header.crc)
  return bytes
}

export async function isZip(document) {
  return hasSignature(await document.readBytes(0, 2), 'PK')
}

/**
 * Lists the files of a ZIP without reading them. Directories and hidden files, which macOS adds, are left out.
 * @param {import('./types').InputDocument} document
 * @returns {Promise<import('./types').FileEntry[]>}
 */
export async function listZipEntries(document) {
  assertFileSize(document.size)
  const directory = await locateDirectory(document)
  assertEntryCount(directory.entryCount)
  assertEntrySize(directory)
  const headers = parseDirectory(await readRange(document, directory.offset, directory.size), directory.entryCount)
  headers.forEach(assertReadable)
  return headers
    .map(header => ({
      path: header.path,
      name: header.path.split('/').at(-1),
      readBytes: yieldControl => readEntry(document, header, yieldControl),
    }))
    .filter(({ name }) => name !== '' && !name.startsWith('._') && name !== '.DS_Store')
}
