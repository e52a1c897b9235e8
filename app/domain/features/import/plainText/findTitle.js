import { findFoods } from '../../../foods/findFoods'
import { splitSentences } from '../../../text/sentences'
import { capitalizeText } from '../../../text/strings'
import { tokenizeText } from '../../../text/tokenizeText'
import { isAmountAt } from './amounts'
import { cleanLine, PICTOGRAPHS } from './cleanText'
import { CONVERSATION_WORDS } from './sectionWords'

const MAX_NAME_LENGTH = 90
const MAX_PROMINENT_WORD_COUNT = 6
const MAX_TITLE_LINE_COUNT = 2
const NAME_OPENERS = "here['’]?s|here is|this is|these are|this|these|my|our|make|making|made|recipe for"
const DETERMINERS = 'this|these|my|our|a|an|the|some'
const NAME_CLOSERS = 'is|are|was|were|will|has|have|that|which|for|i|you|because|since|today|tonight|every'
/** "This lemon pasta is…", "you have to try my lemon pasta". */
const NAME_IN_SENTENCE = new RegExp(
  `\\b(?:${NAME_OPENERS}) (?:(?:${DETERMINERS}) )?(.{3,60}?)(?= (?:${NAME_CLOSERS})\\b|[.!?,:…]|$)`,
  'gi',
)
/** "Turkish eggs are the only brunch I make". */
const NAME_AS_SUBJECT = /^(?:the )?(.{3,40}?) (?:is|are|was|were)\b/gi
const NAME_DECORATION = /^(?:recipe|title) ?: ?|^how to (?:make|cook) |(?: recipe)?[ .!:…-]*$/gi

function hasFood(text) {
  return findFoods(tokenizeText(text)).length > 0
}

function isName(text) {
  if (text.length > MAX_NAME_LENGTH || text.endsWith('?')) return false
  return !tokenizeText(text).some(token => CONVERSATION_WORDS.has(token.normalized))
}

/** "Roast chicken" reads as an instruction and "How to make dal" as a label, but both name a dish. */
function canHoldName({ type, text }) {
  if (type === 'label') return /^how to (make|cook) (?!it\b)/i.test(text)
  return type === 'instruction' ? !text.endsWith('.') : !['metadata', 'note', 'amount'].includes(type)
}

function findNameInSentences(sentences) {
  return sentences
    .flatMap(sentence => [...sentence.matchAll(NAME_IN_SENTENCE), ...sentence.matchAll(NAME_AS_SUBJECT)])
    .map(match => match[1])
    .find(name => isName(name) && hasFood(name))
}

/** An emoji or a bar separates a hook from the name: "Day 9 🍂 Tomato soup". */
function listSegments({ text, writtenText, yieldText }) {
  const pieces = writtenText.replace(PICTOGRAPHS, '|').split('|')
  const segments = pieces.length === 1 ? [text] : pieces.map(piece => cleanLine(piece.trim()).text)
  return segments
    .filter(segment => segment !== '' && text.includes(segment))
    .map(segment => (yieldText ? segment.replace(yieldText, '').replace(/ ?\(\)/, '') : segment))
}

/** A name that is marked as a heading, or that is nothing but a few words with a food among them. */
function isProminentName(text, { marker }) {
  if (!isName(text) || splitSentences(text).length !== 1) return false
  const isShort = text.split(' ').length <= MAX_PROMINENT_WORD_COUNT && !/[.!:]$| \d/.test(text)
  return marker === 'heading' || marker === 'emphasis' || (isShort && hasFood(text))
}

/**
 * Finds the name of the dish in the lines before a recipe.
 * @param {import('./classifyLine').Line[]} lines
 * @returns {string} Empty when there is none.
 */
export function findTitle(lines) {
  const segments = lines.filter(canHoldName).flatMap(line => listSegments(line).map(text => ({ text, line })))
  const findLooseName = () => {
    const sentences = segments.flatMap(({ text }) => splitSentences(text))
    const names = sentences.filter(isName)
    const unpunctuatedName = names.find(name => !/[.!,]$/.test(name))
    if (unpunctuatedName === sentences[0]) return unpunctuatedName
    return names.find(hasFood) ?? findNameInSentences(sentences) ?? unpunctuatedName
  }
  const title = segments.find(({ text, line }) => isProminentName(text, line))?.text ?? findLooseName() ?? ''
  return capitalizeText(title.replace(NAME_DECORATION, ''))
}

function isBasicFood(text) {
  const tokens = tokenizeText(text)
  const [match] = findFoods(tokens)
  return (
    match?.startIndex === 0 &&
    match.endIndex === tokens.length &&
    !match.food.isDish &&
    match.food.containsIds.length === 0
  )
}

function isTitleLine(lines, lineIndex, knownTitle) {
  const { text } = lines[lineIndex]
  if (knownTitle) return knownTitle.toLowerCase().includes(text.toLowerCase())
  return findTitle(lines.slice(0, lineIndex + 1)) !== findTitle(lines.slice(0, lineIndex))
}

function canBeTitle({ type, text, marker, hasUnit, yieldText }) {
  if (type === 'heading') return !/^for |:$/i.test(text)
  if (type === 'measured') return (!hasUnit || yieldText !== null) && !isAmountAt(tokenizeText(text), 0)
  return marker !== 'number' && canHoldName({ type, text }) && !isBasicFood(text)
}

function isSeparated(line, nextLine) {
  return (
    nextLine !== undefined && (nextLine.startsGroup || nextLine.marker !== line.marker || nextLine.type === 'metadata')
  )
}

/**
 * Counts the lines at the start of the recipe's first block that are really its title and hook. Like an ingredient,
 * they may just name a food.
 * @param {import('./findBlocks').Block} block
 * @param {string} knownTitle The page's own title, or empty.
 */
export function countTitleLines(lines, block, knownTitle) {
  const { startIndex } = block
  const firstLine = lines[startIndex]
  if (block.isLabelled || !canBeTitle(firstLine)) return 0
  for (let lineCount = Math.min(MAX_TITLE_LINE_COUNT, block.lines.length); lineCount > 0; lineCount--) {
    const lastIndex = startIndex + lineCount - 1
    const isGroup =
      isSeparated(lines[lastIndex], lines[lastIndex + 1]) && block.lines.slice(0, lineCount).every(canBeTitle)
    const isHook = lineCount === 1 && startIndex === 0
    if (isGroup && (isHook || isTitleLine(lines, lastIndex, knownTitle))) return lineCount
  }
  if (firstLine.type === 'measured' && firstLine.yieldText === null) return 0
  return block.lines.length > 1 && isTitleLine(lines, startIndex, knownTitle) ? 1 : 0
}
