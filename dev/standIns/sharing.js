import { downloadFile } from './downloadFile'

export async function shareText({ title, text }) {
  downloadFile(`${title}.txt`, new Blob([text], { type: 'text/plain' }))
}

/** The printing stand-in's `uri` holds HTML, so the download gets that extension too. */
export async function sharePdf({ uri, fileName }) {
  const response = await fetch(uri)
  downloadFile(`${fileName}.html`, await response.blob())
}
