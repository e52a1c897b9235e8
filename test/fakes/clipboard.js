export function createFakeClipboard() {
  return {}
}
