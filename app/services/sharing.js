import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

export async function shareText({ title, text }) {
  await Share.share({ title, message: text }, { subject: title })
}

/** Shares the PDF at `uri` as `fileName`. It stays in the cache, since the receiving app may read it later. */
export async function sharePdf({ uri, fileName }) {
  const file = new File(Paths.cache, fileName)
  await new File(uri).move(file, { overwrite: true })
  await shareAsync(file.uri, { mimeType: 'application/pdf', dialogTitle: fileName })
}
