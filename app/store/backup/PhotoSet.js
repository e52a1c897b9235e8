import CRC32 from 'crc-32'

function getContentKey(bytes) {
  return `${bytes.length}:${CRC32.buf(bytes)}`
}

/** The photos of one recipe, by content, since two copies of a recipe have the same photo under different ids. */
export class PhotoSet {
  #contentKeys = new Set()

  /** Leaves out a photo whose file is missing. */
  static async loadPhotos(photoFiles, photoIds) {
    const photoSet = new PhotoSet()
    for (const photoId of photoIds) {
      const bytes = await photoFiles.readPhoto(photoId)
      if (bytes) photoSet.addPhoto(bytes)
    }
    return photoSet
  }

  get isEmpty() {
    return this.#contentKeys.size === 0
  }

  hasPhoto(bytes) {
    return this.#contentKeys.has(getContentKey(bytes))
  }

  /** Returns whether the photo is new. */
  addPhoto(bytes) {
    const previousSize = this.#contentKeys.size
    return this.#contentKeys.add(getContentKey(bytes)).size > previousSize
  }
}
