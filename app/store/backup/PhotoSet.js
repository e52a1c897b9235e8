import CRC32 from 'crc-32'

/** @import { Photo } from '../../domain/features/archives/types' */

function getChecksum(bytes) {
  return `${bytes.length}:${CRC32.buf(bytes)}`
}

/**
 * The photos of one recipe. Two imports of a photo have the same bytes under different ids, and a shared photo has the
 * same id with re-encoded bytes, so either identifies it.
 */
export class PhotoSet {
  #checksums = new Set()
  #ids = new Set()

  /** Leaves out a photo whose file is missing. */
  static async loadPhotos(photoFiles, photoIds) {
    const photoSet = new PhotoSet()
    for (const id of photoIds) {
      const bytes = await photoFiles.readPhoto(id)
      if (bytes) photoSet.addPhoto({ id, bytes })
    }
    return photoSet
  }

  get isEmpty() {
    return this.#checksums.size === 0
  }

  /** @param {Photo} photo */
  hasPhoto({ id, bytes }) {
    return this.#ids.has(id) || this.#checksums.has(getChecksum(bytes))
  }

  /**
   * Returns whether the photo is new.
   * @param {Photo} photo
   */
  addPhoto({ id, bytes }) {
    const checksum = getChecksum(bytes)
    if (this.#ids.has(id) || this.#checksums.has(checksum)) return false
    if (id) this.#ids.add(id)
    this.#checksums.add(checksum)
    return true
  }
}
