import { getDocumentAsync } from 'expo-document-picker'

import { createMemoryDocument } from '../../app/lib/files/bytes'
import { downloadFile } from './downloadFile'

/** Reads all of `blob` at once, since each read is a round trip to another process. */
async function readBlob(name, blob) {
  return createMemoryDocument({ name, bytes: new Uint8Array(await blob.arrayBuffer()) })
}

export async function openDocument({ uri, name }) {
  return readBlob(name, await (await fetch(uri)).blob())
}

export async function pickDocument() {
  const { canceled, assets } = await getDocumentAsync({ base64: false })
  return canceled ? null : readBlob(assets[0].name, assets[0].file)
}

export function createDocument({ name, mimeType }) {
  const chunks = []
  return {
    appendBytes: bytes => chunks.push(bytes),
    share: async () => downloadFile(name, new Blob(chunks, { type: mimeType })),
    discard() {},
  }
}
