import { findIngredientMentions } from '../../recipe/analysis/findIngredientMentions'
import { tokenizeText } from '../../text/tokenizeText'
import { createWordSet } from '../../text/wordLists'

/** @import { DisplayLine, DisplayRecipe, LineLocation, ParsedRecipe } from '../../recipe/types' */

/**
 * @typedef {object} StepView
 * @property {{ text: string, isIngredient: boolean }[]} spans The scaled text, split at each ingredient's name.
 * @property {{ location: LineLocation, line: DisplayLine }[]} ingredients In order of first mention.
 * @property {{ name: string, seconds: number, minSeconds: number | null }[]} timers
 */

const LINKING_WORDS = createWordSet('of the your')
const PORTION_WORDS = createWordSet('half little more quarter remainder remaining reserved rest some third thirds')
const TOTAL_SUFFIX = ' in all'

function splitAtMentions(text, mentions) {
  const offsets = [0, ...mentions.flatMap(({ start, end }) => [start, end])]
  return offsets
    .map((offset, index) => ({ text: text.slice(offset, offsets[index + 1]), isIngredient: index % 2 === 1 }))
    .filter(span => span.text !== '')
}

/** Returns the token that leads into `mention`: "Cook" in "Cook the onions", "tbsp" in "1 tbsp of the butter". */
function findLeadingToken(tokens, mention) {
  return tokens.findLast(token => token.end <= mention.start && !LINKING_WORDS.has(token.normalized))
}

function findSegmentAt({ segments }, offset) {
  let segmentEnd = 0
  return segments.find(segment => {
    segmentEnd += segment.text.length
    return offset < segmentEnd
  })
}

function isPortionMention(stepLine, { leadingToken }) {
  if (!leadingToken) return false
  return PORTION_WORDS.has(leadingToken.normalized) || findSegmentAt(stepLine, leadingToken.start).type === 'amount'
}

/** Marks the amount of `line` as the recipe's total, so that it is not mistaken for the step's share. */
function markAsTotal(line) {
  if (!line.segments.some(segment => segment.type === 'amount')) return line
  const suffix = line.segments.at(-1).type === 'note' ? `,${TOTAL_SUFFIX}` : TOTAL_SUFFIX
  return { ...line, text: line.text + suffix, segments: [...line.segments, { type: 'note', text: suffix }] }
}

function listMentionedIngredients(displayRecipe, stepLine, mentions) {
  const ingredientsByLine = new Map()
  for (const mention of mentions) {
    for (const location of mention.locations) {
      const line = displayRecipe.parts[location.partIndex].ingredients[location.lineIndex]
      if (isPortionMention(stepLine, mention)) ingredientsByLine.set(line, { location, line: markAsTotal(line) })
      else if (!ingredientsByLine.has(line)) ingredientsByLine.set(line, { location, line })
    }
  }
  return [...ingredientsByLine.values()]
}

/** Adds the verb's object to `label` ("Cook onions"), unless the verb occurs twice and could belong to either food. */
function getTimerName(label, { text, tokens, mentions }) {
  const verbTokens = tokens.filter(token => token.text.toLowerCase() === label.toLowerCase())
  const object = verbTokens.length === 1 && mentions.find(mention => mention.leadingToken === verbTokens[0])
  return object ? `${label} ${text.slice(object.start, object.end)}` : label
}

/**
 * Builds what Cook mode shows for one step.
 * @param {ParsedRecipe} parsedRecipe
 * @param {DisplayRecipe} displayRecipe
 * @param {import('./listCookSteps').CookStep} cookStep
 * @returns {StepView}
 */
export function buildStepView(parsedRecipe, displayRecipe, { partIndex, lineIndex }) {
  const stepLine = displayRecipe.parts[partIndex].steps[lineIndex]
  const { text } = stepLine
  const tokens = tokenizeText(text)
  const mentions = findIngredientMentions(parsedRecipe, partIndex, text, lineIndex).map(mention => ({
    ...mention,
    leadingToken: findLeadingToken(tokens, mention),
  }))
  return {
    spans: splitAtMentions(text, mentions),
    ingredients: listMentionedIngredients(displayRecipe, stepLine, mentions),
    timers: parsedRecipe.parts[partIndex].steps[lineIndex].timers.map(({ label, seconds, minSeconds }) => ({
      name: getTimerName(label, { text, tokens, mentions }),
      seconds,
      minSeconds,
    })),
  }
}
