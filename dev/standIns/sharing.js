import { downloadFile } from './downloadFile'

export async function shareText({ title, text }) {
  downloadFile(`${title}.txt`, new Blob([text], { type: 'text/plain' }))
}
