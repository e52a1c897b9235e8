import { createMemoryDocument } from '../../app/lib/files/bytes'

/** The picker returns `pickedFile`, a `{ name, bytes }`, and is cancelled while that is null. */
export function createFakeDocuments() {
  function openFile(file) {
    documents.openDocumentCount++
    return { ...createMemoryDocument(file), close: () => documents.openDocumentCount-- }
  }

  const documents = {
    pickedFile: null,
    /** The contents of incoming files. */
    bytesByUri: new Map(),
    sharedFiles: [],
    openDocumentCount: 0,

    pickDocument: async () => documents.pickedFile && openFile(documents.pickedFile),
    openDocument: async ({ uri, name }) => openFile({ name, bytes: documents.bytesByUri.get(uri) }),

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
