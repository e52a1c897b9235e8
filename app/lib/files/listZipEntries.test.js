import * as fc from 'fast-check'
import { strFromU8, strToU8, zipSync } from 'fflate'

import { createMemoryDocument } from './bytes'
import { UserFacingError } from '../errors'
import { listZipEntries } from './listZipEntries'
import { ZipWriter } from './ZipWriter'

const DIRECTORY_SIGNATURE = 'PK\x01\x02'
const END_RECORD_SIZE = 22
const TEXT = 'Whisk the flour and milk. '.repeat(4)

async function readTexts(bytes) {
  const texts = {}
  for (const entry of await listZipEntries(createMemoryDocument({ bytes }))) {
    texts[entry.name] = strFromU8(await entry.readBytes(async () => {}))
  }
  return texts
}

function createZip(content = strToU8(TEXT), options = {}) {
  return Buffer.from(zipSync({ 'a.txt': content }, options))
}

/** Returns the part of `zip` that starts at its first directory header. Writing to it changes `zip`. */
function getDirectory(zip) {
  return zip.subarray(zip.lastIndexOf(DIRECTORY_SIGNATURE))
}

test.each([
  ['stored', 0],
  ['deflated', 6],
])('reads a %s entry', async (_, level) => {
  expect(await readTexts(createZip(strToU8(TEXT), { level }))).toEqual({ 'a.txt': TEXT })
})

test('leaves out directories and the hidden files of macOS', async () => {
  const paths = ['Box/', 'Box/.DS_Store', '__MACOSX/Box/._Crêpes', 'Box/Crêpes', 'Box\\...and chips']
  const zip = zipSync(Object.fromEntries(paths.map(path => [path, strToU8('x')])))

  expect(Object.keys(await readTexts(zip))).toEqual(['Crêpes', '...and chips'])
})

test('reads sizes from a ZIP64 extra field', async () => {
  const sizes = Buffer.alloc(16)
  sizes.writeUInt32LE(TEXT.length, 0)
  sizes.writeUInt32LE(TEXT.length, 8)
  // fflate refuses to write field 1, so field 3 is renumbered.
  const zip = createZip(strToU8(TEXT), { level: 0, extra: { 2: strToU8('other'), 3: sizes } })
  zip.writeUInt16LE(1, zip.lastIndexOf(sizes) - 4)
  getDirectory(zip).fill(0xff, 20, 28)

  expect(await readTexts(zip)).toEqual({ 'a.txt': TEXT })
})

test('finds the directory through a ZIP64 end record', async () => {
  const body = createZip().subarray(0, -END_RECORD_SIZE)
  const directorySize = getDirectory(body).length
  const tail = Buffer.alloc(56 + 20 + END_RECORD_SIZE)
  tail.write('PK\x06\x06', 0)
  tail.writeUInt32LE(1, 32)
  tail.writeUInt32LE(directorySize, 40)
  tail.writeUInt32LE(body.length - directorySize, 48)
  tail.write('PK\x06\x07', 56)
  tail.writeUInt32LE(body.length, 64)
  tail.write('PK\x05\x06', 76)
  tail.fill(0xff, 80, 96)

  expect(await readTexts(Buffer.concat([body, tail]))).toEqual({ 'a.txt': TEXT })
})

test('reads what ZipWriter wrote, even if an entry contains ZIP signatures', async () => {
  const chunks = []
  const text = 'PK\x03\x04 PK\x07\x08 PK\x01\x02 PK\x05\x06'.padEnd(100)
  const writer = new ZipWriter({ appendBytes: bytes => chunks.push(bytes) })
  writer.addFile('photos/a.jpg', strToU8(text))
  writer.addJsonFile('b.json', ['é'])
  writer.writeDirectory()

  expect(await readTexts(Buffer.concat(chunks))).toEqual({ 'a.jpg': text, 'b.json': '["é"]' })
})

test.each([
  ['an encrypted entry', zip => getDirectory(zip).writeUInt16LE(1, 8), /has a password/],
  ['an unknown compression method', zip => getDirectory(zip).writeUInt16LE(14, 10), /compressed in a way/],
  ['an entry over the size limit', zip => getDirectory(zip).writeUInt32LE(50_000_001, 24), /over 50 MB/],
  ['an entry that understates its size', zip => getDirectory(zip).writeUInt32LE(10, 24), /damaged/],
  ['an entry that overstates its size', zip => getDirectory(zip).writeUInt32LE(1000, 24), /damaged/],
  ['an offset past the end', zip => getDirectory(zip).writeUInt32LE(1_000_000, 42), /damaged/],
  ['too many entries', zip => zip.writeUInt16LE(60_001, zip.length - 12), /over 60,000 items/],
])('refuses %s', async (_, editZip, expectedMessage) => {
  const zip = createZip()
  editZip(zip)

  await expect(readTexts(zip)).rejects.toThrow(expectedMessage)
})

test('refuses an over-compressed entry without reading it', async () => {
  const document = createMemoryDocument({ bytes: createZip(new Uint8Array(5_000_000)) })
  const [entry] = await listZipEntries(document)
  const readBytes = jest.spyOn(document, 'readBytes')

  await expect(entry.readBytes()).rejects.toThrow(/over 100 times its size/)
  expect(readBytes).not.toHaveBeenCalled()
})

test('refuses a file over 4 GB without reading it', async () => {
  await expect(listZipEntries({ size: 4_000_000_001 })).rejects.toThrow(/over 4 GB/)
})

test('reports a file that is cut off at any length as damaged', async () => {
  const zip = createZip()
  for (let length = 0; length < zip.length; length++) {
    await expect(readTexts(zip.subarray(0, length))).rejects.toThrow(/damaged or incomplete/)
  }
})

test('a changed byte gives the original content or an error for the cook, never other content', async () => {
  const property = fc.asyncProperty(fc.constantFrom(0, 6), fc.nat(), fc.nat(255), async (level, offset, byte) => {
    const zip = createZip(strToU8(TEXT), { level })
    zip[offset % zip.length] = byte
    const texts = await readTexts(zip).catch(error => (error instanceof UserFacingError ? {} : Promise.reject(error)))

    expect(Object.values(texts).filter(text => text !== TEXT)).toEqual([])
  })
  await fc.assert(property, { numRuns: 2000 })
})
