export function createFakeDocuments() {
  return {}
}
