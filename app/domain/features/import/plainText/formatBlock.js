import { formatHeading, getHeadingTitle } from '../../../text/headings'

const COMPONENT_LABEL =
  /^(?:ingredients|instructions|directions|method) (for \D+)$|^(\D+) ingredients:?$|^(to make the .+)$/i
const SENTENCE_END = /[.!?…:)]$/
/** Text copied from an email or a PDF is wrapped at a width in this range. */
const WRAP_WIDTH = { min: 50, max: 100 }
const NAME_TYPES = ['food', 'fragment']
const MIN_REPEATED_LINE_COUNT = 3

function formatLine({ type, text }) {
  const title = type === 'label' ? COMPONENT_LABEL.exec(text)?.slice(1).find(Boolean) : text
  if (type === 'noise' || !title) return []
  return type === 'heading' || type === 'label' ? formatHeading(title.replace(/ ?:$/, '')) : text
}

/** A table yields one cell per line. Its amounts join the name after them, or before them if names come first. */
function joinAmounts(lines) {
  const isAmountLast = lines.at(-1).type === 'amount'
  const joinedLines = []
  for (const line of lines) {
    const previous = joinedLines.at(-1)
    const isSameRow = isAmountLast
      ? line.type === 'amount' && NAME_TYPES.includes(previous?.type)
      : previous?.type === 'amount'
    if (!isSameRow) joinedLines.push({ ...line })
    else
      Object.assign(previous, { type: isAmountLast ? previous.type : line.type, text: `${previous.text} ${line.text}` })
  }
  return joinedLines
}

function getLastWord(text) {
  return text.slice(text.lastIndexOf(' ') + 1).toLowerCase()
}

/** A page with a unit switch holds its list twice, once in each system. */
function removeSecondUnitSystem(texts) {
  const half = texts.length / 2
  if (!Number.isInteger(half) || half < MIN_REPEATED_LINE_COUNT) return texts
  const firstHalf = texts.slice(0, half)
  return firstHalf.every((text, index) => getLastWord(text) === getLastWord(texts[half + index])) ? firstHalf : texts
}

/** Joins a line to the next when it ends mid-sentence and the next word would not have fitted on it. */
function joinWrappedLines(texts) {
  const width = texts.reduce((maxLength, text) => Math.max(maxLength, text.length), 0)
  if (width < WRAP_WIDTH.min || width > WRAP_WIDTH.max || !texts.at(-1).endsWith('.')) return texts
  const joinedTexts = []
  texts.forEach((text, index) => {
    const previous = texts[index - 1] ?? ''
    const isWrapped = !SENTENCE_END.test(previous) && previous.length + text.split(' ')[0].length >= width * 0.9
    joinedTexts.push(isWrapped && index > 0 ? `${joinedTexts.pop()} ${text}` : text)
  })
  return joinedTexts
}

function removeEmptyHeadings(texts) {
  const isContent = text => text !== undefined && getHeadingTitle(text) === null
  return texts.filter((text, index) => isContent(text) || isContent(texts[index + 1]))
}

function formatSteps(lines) {
  const texts = lines
    .filter(line => line.type !== 'amount')
    .map(line => (line.type === 'instruction' ? { ...line, text: line.text.replace(/^\d{1,2} /, '') } : line))
    .flatMap(formatLine)
  return joinWrappedLines(texts)
}

/**
 * @param {import('./findBlocks').Block} block
 * @returns {string[]} The block as RecipeText lines.
 */
export function formatBlock({ field, lines }) {
  return removeEmptyHeadings(
    field === 'steps' ? formatSteps(lines) : removeSecondUnitSystem(joinAmounts(lines).flatMap(formatLine)),
  )
}
