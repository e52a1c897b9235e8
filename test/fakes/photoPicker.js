import { createFakePermission } from './permission'

/** Each picker returns `pickedUris`, and is cancelled while that is empty. `pendingUris` can be taken once. */
export function createFakePhotoPicker() {
  return {
    ...createFakePermission(),
    pickedUris: [],
    pendingUris: [],
    async takePhoto() {
      if (this.permission !== 'granted') throw new Error('Missing camera permission')
      return this.pickedUris.slice(0, 1)
    },
    async chooseImages(limit) {
      return this.pickedUris.slice(0, limit)
    },
    async takePendingImages() {
      return this.pendingUris.splice(0)
    },
  }
}
