const SHARE_PARAMETER = 'share'
const SHARE_EVENT = 'share'

/**
 * Opening `/?share=TEXT` is a share that launches the app.
 * `dispatchEvent(new CustomEvent('share', { detail: TEXT }))` is a share to the running app.
 */
export function addShareListener(listener) {
  const launchText = new URLSearchParams(location.search).get(SHARE_PARAMETER)
  if (launchText !== null) {
    // A reload must not repeat the share.
    history.replaceState(null, '', location.pathname)
    listener({ text: launchText, title: null })
  }

  const handleEvent = event => listener({ text: event.detail, title: null })
  addEventListener(SHARE_EVENT, handleEvent)
  return { remove: () => removeEventListener(SHARE_EVENT, handleEvent) }
}
