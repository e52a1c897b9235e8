import { formatHeading, normalizeWhitespace, splitLines } from './textLines.js'

const createTagSet = tagNames => new Set(tagNames.split(' '))

const HEADING_TAGS = createTagSet('h1 h2 h3 h4 h5 h6')
const BLOCK_TAGS = createTagSet(
  'address article aside blockquote br caption center details div dl dt fieldset figcaption figure footer form ' +
    'h1 h2 h3 h4 h5 h6 header hr legend li main nav ol p pre section summary table tr ul',
)
const CELL_TAGS = createTagSet('dd label td th')
const NON_TEXT_TAGS = createTagSet(
  'audio button canvas iframe noscript object rt script select style svg template textarea title video',
)
// A list item or table row up to this long is one entry laid out in columns: amount, unit, food.
const MAX_ROW_LENGTH = 100
const ROW_TAGS = createTagSet('li tr')
const ROW_SEPARATOR_TAGS = new Set(['br', ...ROW_TAGS, ...HEADING_TAGS])
const HIDDEN_CLASS = /(?<!\S)(?:sr-only|screen-reader-text|visually-?hidden|material-icons)(?!\S)/
// Longer hidden text is content behind a "read more" control.
const MAX_HIDDEN_LABEL_LENGTH = 30

// Markers in the rendered text. Within a short row, a soft break becomes a space.
const HARD_BREAK = '\n'
const SOFT_BREAK = '\v'

/** Style sheets, not whitespace, often separate <span class="amount"> from <span class="unit">. */
function isStyledSeparately({ prev, attribs }) {
  return Boolean(attribs.class && prev?.attribs?.class && attribs.class !== prev.attribs.class)
}

/** Without a space, 1<sup>1</sup>/<sub>2</sub> would read as 11/2. */
function isNumerator(element, text) {
  return element.name === 'sup' && /^\d/.test(text) && /\d$/.test(element.prev?.data ?? '')
}

/** A label for screen readers, an icon's name, or the amount in the other unit system. Hidden blocks are tabs. */
function isHiddenLabel({ name, attribs }, text) {
  if (!['span', 'i'].includes(name) || attribs.itemprop || text.length > MAX_HIDDEN_LABEL_LENGTH) return false
  return 'hidden' in attribs || /display: ?none/.test(attribs.style) || HIDDEN_CLASS.test(attribs.class)
}

function getSeparator(tagName) {
  if (ROW_SEPARATOR_TAGS.has(tagName)) return HARD_BREAK
  if (BLOCK_TAGS.has(tagName)) return SOFT_BREAK
  return CELL_TAGS.has(tagName) ? ' ' : ''
}

function formatContent(tagName, text) {
  if (!HEADING_TAGS.has(tagName) && !ROW_TAGS.has(tagName)) return text
  const line = normalizeWhitespace(text)
  if (line === '' || text.trim().includes(HARD_BREAK)) return text
  if (HEADING_TAGS.has(tagName)) return formatHeading(line)
  return line.length <= MAX_ROW_LENGTH ? line : text
}

function renderNode(node, keepsNewlines) {
  if (node.type === 'text') return keepsNewlines ? node.data : node.data.replace(/\s+/g, ' ')
  if (!node.children || NON_TEXT_TAGS.has(node.name)) return ''
  // Unlike join(), concatenation does not copy the text again at every level of nesting.
  let text = ''
  for (const child of node.children) text += renderNode(child, keepsNewlines || node.name === 'pre')
  if (!node.attribs) return text
  if (isHiddenLabel(node, text)) return ''
  const separator = getSeparator(node.name)
  const gap = isStyledSeparately(node) || isNumerator(node, text) ? ' ' : ''
  return gap + separator + formatContent(node.name, text) + separator
}

/** Returns the text of a DOM node as a browser would break it into lines. Headings start with "# ". */
export function renderLines(node, { keepsNewlines = false } = {}) {
  return splitLines(renderNode(node, keepsNewlines))
}
