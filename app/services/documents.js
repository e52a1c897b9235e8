import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, FileMode, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import { StorageError } from '../database/Database'

/** @import { InputDocument, OutputDocument } from '../lib/files/types' */

/** Also removes the previous document, which a killed app or a finished share leaves behind. */
function recreateCacheDirectory(name) {
  const directory = new Directory(Paths.cache, name)
  if (directory.exists) directory.delete()
  directory.create()
  return directory
}

function deleteOpenFile(file, handle) {
  handle.close()
  if (file.exists) file.delete()
}

/**
 * @param {{ uri: string, name: string }} source A picked file, or one from the share sheet, Files or Mail.
 * @returns {Promise<InputDocument>}
 */
export async function openDocument({ uri, name }) {
  // A cloud provider's content URI may not be seekable.
  const file = new File(recreateCacheDirectory('input-document'), 'copy')
  try {
    await new File(uri).copy(file)
  } catch (error) {
    if (file.exists) file.delete()
    throw new StorageError(error)
  }

  const handle = file.open(FileMode.ReadOnly)
  return {
    name,
    size: handle.size,
    async readBytes(offset, length) {
      handle.offset = offset
      return handle.readBytes(length)
    },
    close: () => deleteOpenFile(file, handle),
  }
}

/** @returns {Promise<InputDocument | null>} Null if the cook cancels. */
export async function pickDocument() {
  // Other apps' files have no MIME type to filter by. The picker would copy on the main thread, which freezes the app
  // for a large file; File.copy does not.
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false })
  return canceled ? null : openDocument(assets[0])
}

/**
 * The file outlives its share sheet, since on Android the receiving app may read it later.
 * @returns {OutputDocument}
 */
export function createDocument({ name, mimeType }) {
  const file = new File(recreateCacheDirectory('output-document'), name)
  file.create()

  const handle = file.open(FileMode.WriteOnly)
  return {
    appendBytes(bytes) {
      try {
        handle.writeBytes(bytes)
      } catch (error) {
        throw new StorageError(error)
      }
    },
    async share() {
      handle.close()
      await shareAsync(file.uri, { mimeType, dialogTitle: name })
    },
    discard: () => deleteOpenFile(file, handle),
  }
}
