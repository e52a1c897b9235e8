import CRC32 from 'crc-32'
import { Gunzip, Inflate } from 'fflate'

import { createDataView, DamagedFileError, hasSignature } from './bytes'
import { assertEntrySize } from './limits'

// DEFLATE expands at most 1,032 times, so an entry that understates its size is stopped within 17 MB.
const INPUT_CHUNK_SIZE = 16_384
const GZIP_TRAILER_SIZE = 8

/** fflate verifies no checksum. */
export function assertChecksum(bytes, expectedCrc) {
  if (CRC32.buf(bytes) >>> 0 !== expectedCrc) throw new DamagedFileError()
}

async function decompressBytes(Decompressor, input, { size, crc }, yieldControl) {
  const output = new Uint8Array(size)
  let outputLength = 0
  const stream = new Decompressor(chunk => {
    // Throws once the output exceeds the declared size.
    output.set(chunk, outputLength)
    outputLength += chunk.length
  })
  for (let offset = 0; offset < input.length; offset += INPUT_CHUNK_SIZE) {
    const endOffset = offset + INPUT_CHUNK_SIZE
    try {
      stream.push(input.subarray(offset, endOffset), endOffset >= input.length)
    } catch {
      throw new DamagedFileError()
    }
    await yieldControl()
  }
  assertChecksum(output, crc)
  return output
}

/** @param {{ size: number, crc: number }} expected The length and CRC-32 of the output. */
export function inflateBytes(input, expected, yieldControl) {
  return decompressBytes(Inflate, input, expected, yieldControl)
}

export function isGzip(bytes) {
  return bytes.length > GZIP_TRAILER_SIZE && hasSignature(bytes, '\x1f\x8b')
}

export function gunzipBytes(input, yieldControl) {
  const trailer = createDataView(input.subarray(-GZIP_TRAILER_SIZE))
  const expected = { crc: trailer.getUint32(0, true), size: trailer.getUint32(4, true) }
  assertEntrySize({ size: expected.size, compressedSize: input.length })
  return decompressBytes(Gunzip, input, expected, yieldControl)
}
