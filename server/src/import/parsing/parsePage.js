// The entry point of ParserPool's worker threads. Node loads it uncompiled in tests, so it imports no decorators.

import { decodeBuffer } from 'encoding-sniffer'

import { findPlatform } from '../captions/platforms.js'
import { findRecipeLink } from '../captions/recipeLink.js'
import { extractPageText } from '../extraction/extractPageText.js'
import { extractRecipe } from '../extraction/extractRecipe.js'
import { normalizeTitle } from '../extraction/pageTitle.js'
import { createDocumentLoader } from '../html/parseHtml.js'

// The standard's 1,024 bytes miss a <meta charset> that follows inline scripts.
const CHARSET_SCAN_BYTES = 65_536
// Bot protection may answer with status 200 and a page that only asks for proof of a browser.
const CHALLENGE_MARKER =
  /<title>\s*(?:just a moment|attention required|access denied|client challenge)|(?:verify|confirm) (?:that )?you(?:'re| are) (?:a )?human|checking your browser|are you a robot|cf_chl_|px-captcha|captcha-delivery|sgcaptcha|awsWafCookie|_Incapsula_Resource/i
const MAX_CHALLENGE_TEXT_LENGTH = 500

function formatRecipeText({ title, yieldText, authorNotes, parts: [{ ingredients, steps }] }) {
  const lines = [title, yieldText && `Yield: ${yieldText}`, 'Ingredients', ...ingredients, 'Steps', ...steps]
  return [...lines, authorNotes && `Notes\n${authorNotes}`].filter(Boolean).join('\n')
}

function parseHtmlPage(html) {
  const loadDocument = createDocumentLoader(html)
  const extractedRecipe = extractRecipe(html, loadDocument)
  if (!extractedRecipe) {
    const page = extractPageText(html, loadDocument)
    const isChallenge = page.text.length <= MAX_CHALLENGE_TEXT_LENGTH && CHALLENGE_MARKER.test(html)
    return { method: 'page_text', ...page, isChallenge }
  }

  const { imageUrl, hasCompleteMarkup, ...recipe } = extractedRecipe
  // Whatever the markup omits may be in the page text, where the model or the cook can find it.
  const pageText = hasCompleteMarkup ? '' : extractPageText(html, loadDocument).text
  const text = `${formatRecipeText(recipe)}\n\n${pageText}`.trim()
  return { method: 'markup', recipe, title: recipe.title || null, text, imageUrl, hasCompleteMarkup }
}

function readString(value) {
  return typeof value === 'string' ? value.trim() : ''
}

function parseCaption(body, platform) {
  const caption = platform.readCaption(body)
  const text = readString(caption.text)
  return {
    method: 'caption',
    title: normalizeTitle(readString(caption.title)),
    text,
    imageUrl: readString(caption.imageUrl),
    recipeLink: (URL.parse(readString(caption.link)) ?? findRecipeLink(text))?.href,
  }
}

/**
 * @param {{ url: string, body: Uint8Array, mediaType?: string, charset?: string }} page
 * @returns {import('../sourceReader.js').Source} Without `sourceUrl`; `text` may be empty and `imageUrl` relative.
 */
export default function parsePage({ url, body, mediaType, charset }) {
  const decodingOptions = {
    transportLayerEncodingLabel: charset,
    defaultEncoding: 'utf-8',
    maxBytes: CHARSET_SCAN_BYTES,
  }
  const content = decodeBuffer(Buffer.from(body), decodingOptions)
  const platform = findPlatform(new URL(url))
  if (platform) return parseCaption(content, platform)
  return mediaType === 'text/plain' ? { method: 'page_text', text: content.trim() } : parseHtmlPage(content)
}
