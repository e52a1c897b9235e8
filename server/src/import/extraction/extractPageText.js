import { createDocumentLoader } from '../html/parseHtml.js'
import { readOpenGraph } from '../html/readOpenGraph.js'
import { renderLines } from '../html/renderLines.js'
import { hasWords } from '../html/textLines.js'
import { readPageTitle } from './pageTitle.js'
import { selectContent } from './selectContent.js'

/**
 * Returns the readable text of a page: one paragraph, list item or table row per line, headings starting with "# ".
 * @returns {{ title: string | null, text: string, imageUrl: string | null }}
 */
export function extractPageText(html, loadDocument = createDocumentLoader(html)) {
  const $ = loadDocument()
  return {
    title: readPageTitle($),
    text: renderLines(selectContent($)).filter(hasWords).join('\n'),
    imageUrl: readOpenGraph($, 'image') || null,
  }
}
