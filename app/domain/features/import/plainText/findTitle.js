import { findFoods } from '../../../foods/findFoods'
import { splitSentences } from '../../../text/sentences'
import { capitalizeText } from '../../../text/strings'
import { tokenizeText } from '../../../text/tokenizeText'
import { CONVERSATION_WORDS } from './sectionWords'

const MAX_NAME_LENGTH = 90
const NAME_OPENERS = 'this is|these are|this|these|my|our|make|making|made|recipe for'
const DETERMINERS = 'this|these|my|our|a|an|the|some'
const NAME_CLOSERS = 'is|are|was|were|will|has|have|that|which|for|i|you|because|today|tonight|every'
/** "This lemon pasta is…", "you have to try my lemon pasta". */
const NAME_IN_SENTENCE = new RegExp(
  `\\b(?:${NAME_OPENERS}) (?:(?:${DETERMINERS}) )?(.{3,60}?)(?= (?:${NAME_CLOSERS})\\b|[.!?,:…]|$)`,
  'gi',
)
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
  return type === 'instruction' ? !text.endsWith('.') : type !== 'noise' && type !== 'amount'
}

function findNameInSentences(sentences) {
  return sentences
    .flatMap(sentence => Array.from(sentence.matchAll(NAME_IN_SENTENCE), match => match[1]))
    .find(name => isName(name) && hasFood(name))
}

/**
 * Finds the name of the dish in the lines before a recipe.
 * @param {import('./classifyLine').Line[]} lines
 * @returns {string} Empty when there is none.
 */
export function findTitle(lines) {
  const sentences = lines
    .filter(canHoldName)
    .flatMap(line =>
      splitSentences(line.yieldText ? line.text.replace(line.yieldText, '').replace(/ ?\(\)/, '') : line.text),
    )
  const names = sentences.filter(isName)
  const startsWithName = names[0] === sentences[0] && !/[.!]$/.test(names[0])
  const title = (startsWithName ? names[0] : (names.find(hasFood) ?? findNameInSentences(sentences) ?? names[0])) ?? ''
  const name = title.replace(NAME_DECORATION, '')
  return capitalizeText(name)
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

/**
 * Whether the first line of an ingredient list is really the title above it. Both may just name a food.
 * @param {string} knownTitle The page's own title, or empty.
 */
export function isTitleLine(lines, lineIndex, knownTitle) {
  const { type, text } = lines[lineIndex]
  if (type !== 'food' || isBasicFood(text)) return false
  if (knownTitle) return knownTitle.toLowerCase().includes(text.toLowerCase())
  return findTitle(lines.slice(0, lineIndex + 1)) !== findTitle(lines.slice(0, lineIndex))
}
