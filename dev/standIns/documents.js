import { getDocumentAsync } from 'expo-document-picker'

import { downloadFile } from './downloadFile'

export async function pickDocument() {
  const { canceled, assets } = await getDocumentAsync({ base64: false })
  if (canceled) return null
  const [{ file }] = assets
  return {
    name: file.name,
    size: file.size,
    readBytes: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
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
