import { strToU8, Zip, ZipPassThrough } from 'fflate'

import { assertEntryCount, assertEntrySize, assertFileSize } from './limits'

/**
 * Writes a ZIP entry by entry, within the limits that listZipEntries enforces. Nothing is compressed: most of the
 * bytes are photos, and DEFLATE in JavaScript is slow on a phone.
 */
export class ZipWriter {
  #document
  #chunks = []
  #byteCount = 0
  #entryCount = 0
  // Chunks are written outside this callback, since fflate catches what it throws.
  #zip = new Zip((error, chunk) => {
    if (error) throw error
    this.#chunks.push(chunk)
  })

  /** @param {import('./types').OutputDocument} document */
  constructor(document) {
    this.#document = document
  }

  addFile(path, bytes) {
    assertEntrySize({ size: bytes.length })
    assertEntryCount(++this.#entryCount)
    const stream = new ZipPassThrough(path)
    this.#zip.add(stream)
    stream.push(bytes, true)
    this.#flushChunks()
  }

  addJsonFile(path, value) {
    this.addFile(path, strToU8(JSON.stringify(value)))
  }

  writeDirectory() {
    this.#zip.end()
    this.#flushChunks()
  }

  #flushChunks() {
    for (const chunk of this.#chunks.splice(0)) {
      this.#byteCount += chunk.length
      assertFileSize(this.#byteCount)
      this.#document.appendBytes(chunk)
    }
  }
}
