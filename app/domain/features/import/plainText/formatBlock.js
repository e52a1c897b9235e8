import { readUnit } from '../../../parsing/units/units'
import { formatHeading } from '../../../text/headings'
import { tokenizeText } from '../../../text/tokenizeText'

const COMPONENT_LABEL =
  /^(?:ingredients|instructions|directions|method) (for \D+)$|^(\D+) ingredients:?$|^(to make the .+)$/i
const SENTENCE_END = /[.!?…:)]$/
/** Text copied from an email or a PDF is wrapped at a width in this range. */
const WRAP_WIDTH = { min: 50, max: 100 }
const NAME_TYPES = ['food', 'fragment']
const MIN_REPEATED_LINE_COUNT = 3

/** Returns what a label says beyond naming its section, the yield or the dish, or null. */
function getLabelTitle({ text, label, yieldText }) {
  const componentName = COMPONENT_LABEL.exec(text)?.slice(1).find(Boolean)
  return componentName ?? (label.isBare || yieldText !== null || /^how /i.test(text) ? null : text)
}

function formatLine(line) {
  if (line.type !== 'heading' && line.type !== 'label') return line.text
  const title = line.type === 'label' ? getLabelTitle(line) : line.text
  return title === null ? [] : formatHeading(title.replace(/ ?:$/, ''))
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

function describeIngredient(text) {
  const words = tokenizeText(text).filter(token => token.type === 'word')
  const units = words.map((_, index) => readUnit(words, index)?.unit)
  const name = words.flatMap((word, index) => (units[index] ? [] : word.lemma)).join(' ')
  return { text, name, isMetric: units.some(unit => unit?.system === 'metric') }
}

/** A page with a unit switch holds its list twice: each line is equal in both halves, or metric in only one. */
function removeSecondUnitSystem(texts) {
  const half = texts.length / 2
  if (!Number.isInteger(half) || half < MIN_REPEATED_LINE_COUNT) return texts
  const pairs = texts.slice(0, half).map((text, index) => [text, texts[half + index]].map(describeIngredient))
  const changedPairs = pairs.filter(([first, second]) => first.text !== second.text)
  const isConverted =
    changedPairs.length > 0 &&
    changedPairs.every(([first, second]) => first.name === second.name && first.isMetric !== second.isMetric)
  return isConverted ? texts.slice(0, half) : texts
}

/** Joins a line to the next when it ends mid-sentence and the next word would not have fitted on it. */
function joinWrappedLines(lines) {
  const width = lines.reduce((maxLength, { text }) => Math.max(maxLength, text.length), 0)
  if (width < WRAP_WIDTH.min || width > WRAP_WIDTH.max || !lines.at(-1).text.endsWith('.')) return lines
  const joinedLines = []
  lines.forEach((line, index) => {
    const previousText = lines[index - 1]?.text ?? '.'
    const isFull =
      !SENTENCE_END.test(previousText) && previousText.length + line.text.split(' ')[0].length >= width * 0.9
    const isWrapped = isFull && line.marker === null && line.type !== 'heading' && !lines[index - 1].label
    joinedLines.push(isWrapped ? { ...line, text: `${joinedLines.pop().text} ${line.text}` } : line)
  })
  return joinedLines
}

/** Removes step numbers that have no punctuation. They count up from 1, unlike the figure in "10 minutes before". */
function removeBareNumbers(lines) {
  let nextNumber = 1
  return lines.flatMap(line => {
    const [, number, text = ''] = /^(\d{1,2})(?!\d) ?(.*)$/.exec(line.text) ?? []
    const isStepNumber = Number(number) === nextNumber && (text === '' || line.hasBareNumber)
    if (!isStepNumber) return line
    nextNumber++
    return text === '' ? [] : { ...line, text }
  })
}

/** An old card has an instruction above the lines that it applies to: "Cream together:", "1 c. butter", "1 c. sugar". */
function formatHeadingSteps(lines) {
  return lines.flatMap((line, index) => {
    if (line.type !== 'heading' || line.contentType !== 'instruction' || !line.text.endsWith(':')) return []
    const endIndex = lines.findIndex(({ type }, nextIndex) => nextIndex > index && type === 'heading')
    const items = lines.slice(index + 1, endIndex === -1 ? undefined : endIndex).map(item => item.text)
    return `${line.text} ${items.join(', ')}`
  })
}

/**
 * @param {import('./findBlocks').Block} block
 * @returns {{ ingredients: string[], steps: string[] }} The RecipeText lines that the block contributes.
 */
export function formatBlock({ field, lines }) {
  if (field === 'steps')
    return { ingredients: [], steps: joinWrappedLines(removeBareNumbers(lines)).flatMap(formatLine) }
  return {
    ingredients: removeSecondUnitSystem(joinAmounts(lines).flatMap(formatLine)),
    steps: formatHeadingSteps(lines),
  }
}
