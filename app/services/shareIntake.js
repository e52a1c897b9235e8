import { randomUUID } from 'expo-crypto'
import { Directory, File, Paths } from 'expo-file-system'
import { addEventListener as addLinkingListener, clearInitialURL, getLinkingURL } from 'expo-linking'
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing'
import { AppState, Platform } from 'react-native'

import { coalesceCalls } from '../lib/coalesceCalls'
import { UserFacingError } from '../lib/errors'

/**
 * What another app sent. Each `uri` is a cache file that lasts until the next launch.
 * @typedef {{ text: string | null, files: { uri: string, name: string, mimeType: string | null }[] }} Share
 */

const DIRECTORY_NAME = 'shares'
const SHARE_URL_SUFFIX = '://expo-sharing'

/** The sender's file is readable only until the payloads are cleared (iOS) or the activity ends (Android). */
async function copyFile({ value: uri, mimeType }) {
  try {
    const source = new File(uri)
    const copy = new File(Paths.cache, DIRECTORY_NAME, randomUUID())
    copy.parentDirectory.create({ idempotent: true })
    await source.copy(copy)
    return { uri: copy.uri, name: source.name, mimeType: mimeType ?? source.type }
  } catch (error) {
    throw new UserFacingError("Saltbox couldn't read that file. Save it to your phone, then try again.", {
      cause: error,
    })
  }
}

/** Android also gives a text file the type `text`, with its URI as the value. */
function isText({ shareType, value }) {
  return shareType === 'url' || (shareType === 'text' && !value.startsWith('content://'))
}

/** iOS apps often send a link twice: on its own, and inside the text. */
function joinTexts(texts) {
  const isRepeated = text => texts.some(other => other !== text && other.includes(text))
  return [...new Set(texts)].filter(text => !isRepeated(text)).join('\n') || null
}

async function takeSheetShare() {
  const payloads = getSharedPayloads()
  if (payloads.length === 0) return null
  try {
    const files = await Promise.all(payloads.filter(payload => !isText(payload)).map(copyFile))
    return { text: joinTexts(payloads.filter(isText).map(payload => payload.value)), files }
  } finally {
    // The module holds one share, which another may have replaced during the copy.
    if (getSharedPayloads()[0]?.value === payloads[0].value) clearSharedPayloads()
  }
}

/** A file that is opened from Files or Mail arrives as the app's URL. */
async function takeOpenedFile() {
  const url = getLinkingURL()
  if (!url?.startsWith(Platform.OS === 'ios' ? 'file:' : 'content:')) return null
  clearInitialURL()
  const file = await copyFile({ value: url })
  // iOS has made its own copy in the app's Inbox directory, and never removes it.
  if (url.startsWith('file:') && url.includes('Inbox/')) new File(url).delete()
  return { text: null, files: [file] }
}

/**
 * Calls `listener` once for each share or opened file, including the one that launched the app. Call it once per process.
 * @param {(share: Share) => Promise<void>} listener
 * @param {(error: Error) => void} onError Called in its place for a share that cannot be read.
 */
export function addShareListener(listener, onError) {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME)
  if (directory.exists) directory.delete()

  const deliverShares = coalesceCalls(async () => {
    for (const takeShare of [takeSheetShare, takeOpenedFile]) {
      const share = await takeShare().catch(error => void onError(error))
      if (share) await listener(share)
    }
  })

  addLinkingListener('url', ({ url }) => {
    // Android announces a shared plain text file, but the module gives no payload for it.
    const isEmpty = Platform.OS === 'android' && url.endsWith(SHARE_URL_SUFFIX) && getSharedPayloads().length === 0
    return isEmpty ? listener({ text: null, files: [] }) : deliverShares()
  })
  // A share that recreates Android's activity emits no URL to JavaScript that is already running.
  AppState.addEventListener('change', state => state === 'active' && deliverShares())
  deliverShares()
}
