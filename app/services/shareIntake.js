import { addEventListener as addLinkingListener, getLinkingURL } from 'expo-linking'
import { getScheme, getShareExtensionKey, parseShareIntent, ShareIntentModule } from 'expo-share-intent'
import { AppState, Platform } from 'react-native'

const SHARE_TYPE_FRAGMENT = /#(text|weburl|file|media)$/

/** The iOS module crashes on a URL without a fragment, so it must get only those that the share extension opens. */
function isShareExtensionUrl(url) {
  return Boolean(url?.startsWith(`${getScheme()}://dataUrl=`)) && SHARE_TYPE_FRAGMENT.test(url)
}

/** The iOS share extension stores a share in the app group, then opens the app with a URL that names it. */
function watchShareExtension() {
  function requestShare({ url }) {
    if (isShareExtensionUrl(url)) ShareIntentModule.getShareIntent(url)
  }
  requestShare({ url: getLinkingURL() })
  return addLinkingListener('url', requestShare)
}

/**
 * Android emits a share to a running activity unasked, but holds one that creates the activity. That also happens
 * while JavaScript is still running, after the system has destroyed the previous activity.
 */
function watchLaunchIntents() {
  ShareIntentModule.getShareIntent('')
  return AppState.addEventListener('change', state => {
    if (state === 'active') ShareIntentModule.getShareIntent('')
  })
}

/**
 * Calls `listener` once for each share, including the one that launched the app.
 * @param {(share: { text: string | null, title: string | null }) => void} listener `text` is null for a file, and for
 *   a share that the module could not read.
 * @returns {{ remove: () => void }}
 */
export function addShareListener(listener) {
  const subscriptions = [
    ShareIntentModule.addListener('onChange', ({ value }) => {
      const { text, meta } = parseShareIntent(value, {})
      listener({ text, title: meta?.title ?? null })
      ShareIntentModule.clearShareIntent(getShareExtensionKey())
    }),
    ShareIntentModule.addListener('onError', () => listener({ text: null, title: null })),
    Platform.OS === 'ios' ? watchShareExtension() : watchLaunchIntents(),
  ]
  return { remove: () => subscriptions.forEach(subscription => subscription.remove()) }
}
