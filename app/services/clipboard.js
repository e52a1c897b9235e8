import { getStringAsync, getUrlAsync, hasStringAsync, hasUrlAsync } from 'expo-clipboard'
import { Platform } from 'react-native'

/** Never reads the content, so it shows no system prompt. Android cannot tell without reading, and reports false. */
export async function hasLink() {
  return Platform.OS === 'ios' && hasUrlAsync()
}

/** Shows a system prompt on iOS, so call it only from a press. Resolves to '' if there is no text or access is denied. */
export async function readText() {
  const isLinkOnly = (await hasLink()) && !(await hasStringAsync())
  return isLinkOnly ? ((await getUrlAsync()) ?? '') : getStringAsync()
}
