import { PARTITIVE_TERMS } from '../../parsing/steps/stepWords'
import { getDisplayOffset } from '../../recipe/buildDisplayLine'
import { formatSegment } from '../../recipe/formatDisplayLine'
import { getPreviousTerm } from '../../text/tokenQueries'

/** @import { DisplayLine, DisplayRecipe, LineLocation, ParsedRecipe } from '../../recipe/types' */

/**
 * @typedef {object} StepView
 * @property {{ text: string, isIngredient: boolean }[]} spans The scaled text, split at each ingredient's name.
 * @property {{ location: LineLocation, line: DisplayLine, isAlternative: boolean }[]} ingredients In order of first
 *   mention. `isAlternative` marks a line that the step may mean instead of the one before it.
 * @property {{ name: string, seconds: number, minSeconds: number | null }[]} timers
 */

const TOTAL_SUFFIX = ' in all'

/** Lists the references of a step with their display offsets. Consecutive words for one line become one reference. */
function listReferences(sentences, stepLine) {
  const references = []
  for (const { tokens, phrases } of sentences) {
    phrases.forEach((phrase, index) => {
      if (phrase.role !== 'reference') return
      const start = getDisplayOffset(stepLine, tokens[phrase.startIndex].start)
      const end = getDisplayOffset(stepLine, tokens[phrase.endIndex - 1].end)
      const previous = phrases[index - 1]
      if (previous?.endIndex === phrase.startIndex && previous.lines[0] === phrase.lines[0]) references.at(-1).end = end
      else references.push({ ...phrase, start, end, verb: getPreviousTerm(tokens, phrase.startIndex, PARTITIVE_TERMS) })
    })
  }
  return references
}

/** Returns a range of the line's text, with the mark of each approximate amount in it. */
function formatRange({ segments }, start, end = Infinity) {
  let offset = 0
  return segments
    .map(segment => {
      const text = segment.text.slice(Math.max(0, start - offset), Math.max(0, end - offset))
      offset += segment.text.length
      return text === segment.text ? formatSegment(segment) : text
    })
    .join('')
}

function splitAtReferences(stepLine, references) {
  const offsets = [0, ...references.flatMap(({ start, end }) => [start, end])]
  return offsets
    .map((offset, index) => ({
      text: formatRange(stepLine, offset, offsets[index + 1]),
      isIngredient: index % 2 === 1,
    }))
    .filter(span => span.text !== '')
}

/** Marks the amount of `line` as the recipe's total, so that it is not mistaken for the step's share. */
function markAsTotal(line) {
  if (!line.segments.some(segment => segment.type === 'amount')) return line
  const suffix = line.segments.at(-1).type === 'note' ? `,${TOTAL_SUFFIX}` : TOTAL_SUFFIX
  return { ...line, text: line.text + suffix, segments: [...line.segments, { type: 'note', text: suffix }] }
}

function listStepIngredients(displayRecipe, references) {
  const ingredientsByLocation = new Map()
  for (const { lines, isChoice, isPortion } of references) {
    const newLines = lines.filter(({ location }) => !ingredientsByLocation.has(location))
    if (isChoice && newLines.length < lines.length) continue
    newLines.forEach(({ location }, index) => {
      const line = displayRecipe.parts[location.partIndex].ingredients[location.lineIndex]
      const isAlternative = isChoice && index > 0
      ingredientsByLocation.set(location, { location, line: isPortion ? markAsTotal(line) : line, isAlternative })
    })
  }
  return [...ingredientsByLocation.values()]
}

/** Adds the verb's object to `label` ("Cook onions"), unless the verb occurs twice and could belong to either food. */
function getTimerName(label, { step, stepLine, references }) {
  const verb = label.toLowerCase()
  const isUniqueVerb = step.tokens.filter(token => token.normalized === verb).length === 1
  const object = isUniqueVerb && references.find(reference => reference.verb === verb)
  return object ? `${label} ${stepLine.text.slice(object.start, object.end)}` : label
}

/**
 * Builds what Cook mode shows for one step.
 * @param {ParsedRecipe} parsedRecipe
 * @param {DisplayRecipe} displayRecipe
 * @param {import('./listCookSteps').CookStep} cookStep
 * @returns {StepView}
 */
export function buildStepView(parsedRecipe, displayRecipe, { partIndex, lineIndex }) {
  const step = parsedRecipe.parts[partIndex].steps[lineIndex]
  const stepLine = displayRecipe.parts[partIndex].steps[lineIndex]
  const sentences = parsedRecipe.sentences.filter(sentence => sentence.step === step)
  const references = listReferences(sentences, stepLine)
  return {
    spans: splitAtReferences(stepLine, references),
    ingredients: listStepIngredients(displayRecipe, references),
    timers: step.timers.map(({ label, seconds, minSeconds }) => ({
      name: getTimerName(label, { step, stepLine, references }),
      seconds,
      minSeconds,
    })),
  }
}

/** Returns a StepView as it is read aloud: the step, and then its amounts. */
export function formatSpokenStep({ spans, ingredients }) {
  const stepText = spans.map(span => span.text).join('')
  const lineTexts = ingredients.map(({ line, isAlternative }) => (isAlternative ? `or ${line.text}` : line.text))
  return lineTexts.length > 0 ? `${stepText}\nYou need: ${lineTexts.join('; ')}.` : stepText
}
