import { getDocumentAsync } from 'expo-document-picker'

import { downloadFile } from './downloadFile'

export async function pickDocument() {
  const { canceled, assets } = await getDocumentAsync({ base64: false })
  if (canceled) return null
  const [{ file }] = assets
  // Each read of a Blob is a round trip to another process.
  const bytes = new Uint8Array(await file.arrayBuffer())
  return {
    name: file.name,
    size: file.size,
    readBytes: async (offset, length) => bytes.slice(offset, offset + length),
    close() {},
  }
}

export function createDocument({ name, mimeType }) {
  const chunks = []
  return {
    appendBytes: bytes => chunks.push(bytes),
    share: async () => downloadFile(name, new Blob(chunks, { type: mimeType })),
    discard() {},
  }
}
