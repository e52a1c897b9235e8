import { strFromU8, strToU8 } from 'fflate'

import { UserFacingError } from '../errors'

export class DamagedFileError extends UserFacingError {
  name = 'DamagedFileError'

  constructor(detail) {
    super(detail ? `The file is damaged: ${detail}.` : 'The file is damaged or incomplete.')
  }
}

export function createDataView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
}

/** Whether `bytes` has the Latin-1 string `signature` at `offset`. */
export function hasSignature(bytes, signature, offset = 0) {
  return strFromU8(bytes.subarray(offset, offset + signature.length), true) === signature
}

export function decodeBase64(text) {
  try {
    return strToU8(atob(text), true)
  } catch {
    throw new DamagedFileError()
  }
}

export function encodeBase64(bytes) {
  return btoa(strFromU8(bytes, true))
}

/** @returns {import('./types').InputDocument} */
export function createMemoryDocument({ name, bytes }) {
  return {
    name,
    size: bytes.length,
    readBytes: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
    close() {},
  }
}

export function parseJsonBytes(bytes) {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes))
  } catch {
    throw new DamagedFileError()
  }
}
