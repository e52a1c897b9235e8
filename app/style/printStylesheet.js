import { fonts, lightPalette } from './tokens'

const { colors } = lightPalette

export const PAGE_MARGIN_PT = 44

// Columns are table cells, which both WebKit and Chromium split across pages. Nothing relies on a background color,
// which printers drop.
const PAGE_RULES = `
  @page { margin: ${PAGE_MARGIN_PT}pt }
  * { box-sizing: border-box; margin: 0; padding: 0 }
  body {
    font: 10.5pt/1.42 Body, sans-serif; color: ${colors.text};
    overflow-wrap: anywhere; -webkit-text-size-adjust: 100%
  }
  h1, h2, .logo { font-family: Title, serif; font-weight: 500; line-height: 1.1 }
  h2, h3, h4 { break-after: avoid }
  h1 { font-size: 30pt; text-wrap: balance }
  h2 { margin-bottom: 8pt; padding-bottom: 4pt; border-bottom: 1pt solid ${colors.accentInverse}; font-size: 18pt }
  h3 { font-size: 8pt; letter-spacing: 0.08em; text-transform: uppercase; color: ${colors.accent} }
  h4 { margin-top: 8pt; font: 500 13pt/1.3 Title, serif }
  small { font: 9pt/1.4 Body, sans-serif }
  h2 small { float: right; margin: 7pt 0 0 12pt }
  small, footer, .muted, li::marker { color: ${colors.textMuted} }
  section { margin-top: 18pt }
  .prose p + p { margin-top: 4pt }

  header, footer { display: flex; align-items: center; gap: 20pt }
  header div, footer div { flex: 1 }
  header p { margin-top: 6pt }
  header img { width: 176pt; height: 132pt; border-radius: 8pt; object-fit: cover }
  footer { margin-top: 18pt; padding-top: 6pt; border-top: 0.5pt solid ${colors.divider}; font-size: 8.5pt }
  .logo { font-size: 14pt; color: ${colors.text} }
  .logo span { color: ${colors.accent} }

  .card { margin-top: 12pt; padding: 8pt 12pt; border: 1pt solid ${colors.divider}; border-radius: 8pt }
  .warning { border-color: ${colors.error} }
  .warning b { color: ${colors.error} }
  .attributes { display: flex; gap: 20pt }
  .attributes div { flex: 1 }
  .batch-advice { margin-top: 8pt; padding-top: 8pt; border-top: 0.5pt solid ${colors.divider} }

  .columns { display: table; table-layout: fixed; width: 100% }
  .column { display: table-cell; vertical-align: top }
  .column + .column { width: 64%; padding-left: 22pt }
  .ingredient { padding: 3.5pt 0 }
  .ingredient + .ingredient { border-top: 0.5pt solid ${colors.divider} }
  .step { padding: 3.5pt 0 3.5pt 20pt }
  .step-number { float: left; margin-left: -20pt; color: ${colors.accent} }
  .substitution { margin-top: 6pt }
  ol { padding-left: 20pt }

  .ingredient, .step, .substitution, .supplement, .part + .part, footer { break-inside: avoid }
  footer { break-before: avoid }
`

function buildFontFace(family, weight, uri) {
  return `@font-face { font-family: ${family}; font-weight: ${weight}; font-display: swap; src: url("${uri}") }`
}

/** @param {Record<string, string>} fontUris The URI of each font token's file, by font name. */
export function buildPrintStylesheet(fontUris) {
  return [
    buildFontFace('Title', 500, fontUris[fonts.title]),
    buildFontFace('Body', 400, fontUris[fonts.regular]),
    buildFontFace('Body', 700, fontUris[fonts.bold]),
    PAGE_RULES,
  ].join('\n')
}
