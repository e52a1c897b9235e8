/** An InputDocument on `bytes`. */
export function createInputDocument({ name = 'file', bytes }) {
  return {
    name,
    size: bytes.length,
    readBytes: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
    close() {},
  }
}

/** The picker returns `pickedFile`, a `{ name, bytes }`, and is cancelled while that is null. */
export function createFakeDocuments() {
  const documents = {
    pickedFile: null,
    sharedFiles: [],
    openDocumentCount: 0,

    async pickDocument() {
      if (!documents.pickedFile) return null
      documents.openDocumentCount++
      return { ...createInputDocument(documents.pickedFile), close: () => documents.openDocumentCount-- }
    },

    createDocument({ name }) {
      const chunks = []
      documents.openDocumentCount++
      return {
        appendBytes: bytes => chunks.push(bytes),
        async share() {
          documents.openDocumentCount--
          documents.sharedFiles.push({ name, bytes: Buffer.concat(chunks) })
        },
        discard: () => documents.openDocumentCount--,
      }
    },
  }
  return documents
}
