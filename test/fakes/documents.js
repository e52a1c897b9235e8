import { createMemoryDocument } from '../../app/lib/files/bytes'

/** The picker returns `pickedFile`, a `{ name, bytes }`, and is cancelled while that is null. */
export function createFakeDocuments() {
  const documents = {
    pickedFile: null,
    sharedFiles: [],
    openDocumentCount: 0,

    pickDocument: async () => documents.pickedFile && documents.openDocument(documents.pickedFile),

    /** An incoming file carries its `bytes` in place of a URI. */
    async openDocument(file) {
      documents.openDocumentCount++
      const document = createMemoryDocument(file)
      let isOpen = true
      return {
        ...document,
        async readBytes(offset, length) {
          if (!isOpen) throw new Error('File handle is closed')
          return document.readBytes(offset, length)
        },
        close() {
          isOpen = false
          documents.openDocumentCount--
        },
      }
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
