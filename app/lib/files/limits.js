import { UserFacingError } from '../errors'

const MEGABYTE = 1_000_000
const MAX_FILE_GIGABYTES = 4
const MAX_ENTRY_MEGABYTES = 50
const MAX_ENTRY_COUNT = 60_000
/** Applies to entries of over 1 MB. Recipes compress about 5 to 1, and photos hardly at all. */
const MAX_COMPRESSION_RATIO = 100

export function assertFileSize(byteCount) {
  if (byteCount > MAX_FILE_GIGABYTES * 1000 * MEGABYTE) {
    throw new UserFacingError(`The file is over ${MAX_FILE_GIGABYTES} GB, the most that Saltbox can open.`)
  }
}

export function assertEntryCount(entryCount) {
  if (entryCount > MAX_ENTRY_COUNT) {
    const limit = MAX_ENTRY_COUNT.toLocaleString()
    throw new UserFacingError(`The file holds over ${limit} items, the most that Saltbox can open.`)
  }
}

export function assertEntrySize({ size, compressedSize = size }) {
  if (Math.max(size, compressedSize) > MAX_ENTRY_MEGABYTES * MEGABYTE) {
    throw new UserFacingError(`One item is over ${MAX_ENTRY_MEGABYTES} MB, the most that Saltbox can open.`)
  }
  if (size > Math.max(MEGABYTE, compressedSize * MAX_COMPRESSION_RATIO)) {
    throw new UserFacingError(`One item unpacks to over ${MAX_COMPRESSION_RATIO} times its size, which no recipe does.`)
  }
}
