const SHARE_PARAMETER = 'share'
const SHARE_EVENT = 'share'

/**
 * Opening `/?share=TEXT` is a share that launches the app.
 * `dispatchEvent(new CustomEvent('share', { detail: TEXT }))` is a share to the running app. For files, `detail` is
 * `{ files: [{ uri, name, mimeType }] }`.
 */
export function addShareListener(listener) {
  const launchText = new URLSearchParams(location.search).get(SHARE_PARAMETER)
  if (launchText !== null) {
    // A reload must not repeat the share.
    history.replaceState(null, '', location.pathname)
    listener({ text: launchText, files: [] })
  }

  addEventListener(SHARE_EVENT, ({ detail }) =>
    listener(detail?.files ? { text: null, ...detail } : { text: detail, files: [] }),
  )
}
