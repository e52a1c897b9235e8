import { strFromU8 } from 'fflate'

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

export function parseJsonBytes(bytes) {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes))
  } catch {
    throw new DamagedFileError()
  }
}
