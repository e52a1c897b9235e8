import { Asset } from 'expo-asset'
import { File } from 'expo-file-system'
import { getLocales } from 'expo-localization'
import { printAsync, printToFileAsync } from 'expo-print'

import { PAGE_MARGIN_PT } from '../style/printStylesheet'

const LETTER_REGION_CODES = ['US', 'CA', 'MX', 'PH', 'CL', 'CO']
const LETTER_SIZE_PT = { width: 612, height: 792 }
const A4_SIZE_PT = { width: 595, height: 842 }
const IOS_CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE'

function buildPrintOptions(html) {
  const [{ regionCode }] = getLocales()
  return {
    html,
    ...(LETTER_REGION_CODES.includes(regionCode) ? LETTER_SIZE_PT : A4_SIZE_PT),
    // For iOS. Android reads the margins from the page's @page rule.
    margins: { top: PAGE_MARGIN_PT, right: PAGE_MARGIN_PT, bottom: PAGE_MARGIN_PT, left: PAGE_MARGIN_PT },
    // Android's WebView would otherwise apply the system text size to the page.
    textZoom: 100,
  }
}

/** Resolves to a data URI for the bundled font `fontSource`, since the print WebView cannot read the app's files. */
export async function loadFontUri(fontSource) {
  const [{ localUri }] = await Asset.loadAsync(fontSource)
  return `data:font/ttf;base64,${await new File(localUri).base64()}`
}

/** Opens the system print dialog. Also resolves if the dialog is cancelled. */
export async function printHtml(html) {
  try {
    await printAsync(buildPrintOptions(html))
  } catch (error) {
    if (error.code !== IOS_CANCELLATION_CODE) throw error
  }
}

/** Resolves to the URI of a cache file. */
export async function createPdf(html) {
  const { uri } = await printToFileAsync(buildPrintOptions(html))
  return uri
}
