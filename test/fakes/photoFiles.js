export function createFakePhotoFiles() {
  return {}
}
