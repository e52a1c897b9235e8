import { Asset } from 'expo-asset'

const FRAME_ID = 'printed-page'

export async function loadFontUri(fontSource) {
  // The app has already loaded the font, so the HTTP cache has it while offline.
  const response = await fetch(Asset.fromModule(fontSource).uri, { cache: 'force-cache' })
  const bytes = new Uint8Array(await response.arrayBuffer())
  return `data:font/ttf;base64,${btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''))}`
}

/** Prints from a hidden frame, which stays in the document until the next call. */
export async function printHtml(html) {
  document.getElementById(FRAME_ID)?.remove()
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html })
  frame.style.cssText = 'position: fixed; visibility: hidden'
  frame.onload = () => frame.contentWindow.print()
  document.body.append(frame)
}

/** A script cannot make a PDF in a browser, so the result holds `html` itself. */
export async function createPdf(html) {
  return URL.createObjectURL(new Blob([html], { type: 'text/html' }))
}
