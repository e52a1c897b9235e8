import { findFoods } from '../../../foods/findFoods'
import { buildPhraseIndex, findPhraseStart, hasPhrase } from '../../../text/findPhrases'
import { splitSentences } from '../../../text/sentences'
import { tokenizeText } from '../../../text/tokenizeText'
import { hasNumberWithUnit } from './amounts'
import { hasInstruction, hasTimeOrTemperature } from './instructions'
import { CONTROL_LINES, PROMOTION_PHRASES } from './sectionWords'

/** Beside an instruction, "Save this for later." refers to a food and not to the post. */
const RESERVING_INSTRUCTION = /^\W*save (?:this )?for\b.*[.)]$/i
const PARENTHESIS = / ?\([^()]*\)/g
const GREETING = /^(?:hi|hiya|hey|hello|dear|(?:good )?(?:morning|evening)(?= \p{L}))(?: \p{L}+){0,2}[,!.]*$/iu
const CLOSING =
  /^(?:(?:(?:with )?(?:much |lots of |all my )?love(?: you)?|your loving|(?:kind|best|warm) (?:regards|wishes)|regards|cheers|thanks|thank you)(?:,? \p{L}+){0,2}|see (?:you|u)\b.{0,20}|best|enjoy(?: your meal)?|x+)[,!. ]*$/iu
/** "1:12 Choosing the pork", but not the schedule entry "9:30 am feed the starter". */
const CHAPTER = /^\d{1,2}:\d\d(?::\d\d)? (?![ap]\.?m\b)/i
const SENTENCE_PUNCTUATION = /[,.;](?: |$)/
const FIRST_CHAPTER = /^0?0:00\b/

const promotionIndex = buildPhraseIndex([[PROMOTION_PHRASES]])

/** Whether `text` names a food, a measure, a duration or a temperature. Such text is never dropped as a sign-off. */
function hasRecipeContent(text, tokens = tokenizeText(text)) {
  return findFoods(tokens).length > 0 || hasNumberWithUnit(tokens) || hasTimeOrTemperature(text)
}

function isPromotion(sentence) {
  const tokens = tokenizeText(sentence)
  const startIndex = findPhraseStart(promotionIndex, tokens)
  if (startIndex === -1 || hasInstruction(tokens.slice(0, startIndex), [])) return false
  const isOffer = startIndex === 0 && sentence.endsWith('?')
  return isOffer || !hasRecipeContent(sentence, tokens)
}

/** Removes the sentences and brackets of `text` that only promote or sign off. */
export function removePromotions(text, tokens) {
  if (!hasPhrase(promotionIndex, tokens)) return text
  const isStep = hasInstruction(tokens, [])
  const isKept = sentence => !isPromotion(sentence) || (isStep && RESERVING_INSTRUCTION.test(sentence))
  return splitSentences(text.replace(PARENTHESIS, aside => (isKept(aside) ? aside : '')))
    .filter(isKept)
    .join(' ')
}

/** A timed method starts at 0:00 too: "0:00 Pour 50 g water". */
function isFirstChapter({ text }) {
  if (!FIRST_CHAPTER.test(text)) return false
  const [title] = text.replace(FIRST_CHAPTER, '').split('|')
  return !hasRecipeContent(title) && !hasInstruction(tokenizeText(title), [])
}

function isControl({ text }) {
  const words = text.toLowerCase().match(/\p{L}+/gu) ?? []
  return CONTROL_LINES.has(words.join(' '))
}

/**
 * Drops the lines that are provably no part of a recipe: greetings, closings with their signature, labelled links, a
 * video's chapters and a page's controls. The line after a dropped one starts a group.
 * @param {import('./classifyLine').Line[]} lines
 */
export function removeSignOffs(lines) {
  const hasChapters = lines.some(isFirstChapter)
  let expectsSignature = false
  let followsSignOff = false

  function isSignOff(line) {
    const { text, contentType } = line
    if (text === '' || (hasChapters && CHAPTER.test(text))) return true
    const isClosing = CLOSING.test(text)
    const isSignature = expectsSignature && ['fragment', 'amount'].includes(line.type) && !line.startsGroup
    expectsSignature = isSignature || (isClosing && /,$|^\S+$/.test(text))
    const isLinkLabel =
      line.hasLink && !SENTENCE_PUNCTUATION.test(text) && contentType !== 'instruction' && line.marker !== 'number'
    return (
      (isClosing || isSignature || isLinkLabel || GREETING.test(text) || isControl(line)) && !hasRecipeContent(text)
    )
  }

  return lines.flatMap(line => {
    const startsGroup = line.startsGroup || followsSignOff
    followsSignOff = isSignOff(line)
    return followsSignOff ? [] : { ...line, startsGroup }
  })
}
