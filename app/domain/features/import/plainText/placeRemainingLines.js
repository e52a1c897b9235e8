import { findFoods } from '../../../foods/findFoods'
import { getFoodLineage } from '../../../foods/foodTable'
import { tokenizeText } from '../../../text/tokenizeText'
import { hasNumberWithUnit, isAmountAt } from './amounts'
import { listSections } from './findBlocks'
import { hasInstruction, hasTimeOrTemperature } from './instructions'
import { CONVERSATION_WORDS } from './sectionWords'

const NOTES_LABEL = /^(?:recipe )?notes?:?$/i

/** Whether `details` say everything that `line` does. */
function isCoveredByDetails({ text, times, sourceName }, details) {
  if (sourceName !== null) return sourceName === details.sourceName
  const usedTexts = [
    details.yieldText ?? '',
    ...times.flatMap(time => (details[time.field] === time.minutes ? time.text : [])),
  ]
  return !/[\p{L}\p{N}]/u.test(usedTexts.reduce((remainder, usedText) => remainder.replace(usedText, ''), text))
}

/** Beside the title, preamble has no measure, step or timing, and no food that the recipe lacks. */
function isPreamble(line, title, recipeFoods) {
  const text = line.text
    .toLowerCase()
    .replace(title.toLowerCase(), '')
    .replace(line.yieldText?.toLowerCase() ?? '', '')
  const tokens = tokenizeText(text)
  const foodMatches = findFoods(tokens)
  const hasMeasure = hasNumberWithUnit(tokens) || (foodMatches.length > 0 && isAmountAt(tokens, 0))
  const isStep = hasInstruction(tokens, foodMatches) || (hasTimeOrTemperature(text) && !line.isConversational)
  return !hasMeasure && !isStep && line.marker !== 'number' && foodMatches.every(match => recipeFoods.has(match.food))
}

function isDescription({ text, type }) {
  const addressesReader = tokenizeText(text).some(token => CONVERSATION_WORDS.has(token.normalized))
  return !addressesReader && !['label', 'heading', 'note', 'instruction'].includes(type)
}

/**
 * Places every line that is in none of `blocks`. The author's notes are the default, so a line is dropped only by one
 * of the explicit cases of `getDestination`.
 * @param {import('./classifyLine').Line[]} lines
 * @param {import('./findBlocks').Block[]} blocks At least one.
 * @param {{ title: string, details: object, isPage: boolean }} recipe `details` is the result of readDetails. Of a
 *   page, only labelled notes are kept, since the rest is the site around the recipe.
 * @returns {{ description: string, authorNotes: string, unplacedLineCount: number }} `unplacedLineCount` counts the
 *   lines of `authorNotes` that the author did not mark as notes.
 */
export function placeRemainingLines(lines, blocks, { title, details, isPage }) {
  const placedLines = new Set(blocks.flatMap(block => block.lines))
  const recipeText = [title, ...Array.from(placedLines, line => line.text)].join('\n')
  const recipeFoods = new Set(findFoods(tokenizeText(recipeText)).flatMap(match => getFoodLineage(match.food)))
  const sections = listSections(lines)
  const recipeIndex = blocks[0].startIndex
  const preambleEndIndex = lines.findIndex(
    (line, index) => index === recipeIndex || (line.type === 'measured' && lines[index + 1].type === 'measured'),
  )
  const titleIndex = lines
    .slice(0, recipeIndex)
    .findLastIndex(line => title !== '' && line.text.toLowerCase().includes(title.toLowerCase()))

  function getDestination(line, index) {
    if (placedLines.has(line) || NOTES_LABEL.test(line.text) || isCoveredByDetails(line, details)) return null
    if (isPage) return sections[index] === 'notes' && index > recipeIndex ? 'notes' : null
    if (['notes', 'other'].includes(sections[index]) || line.type === 'metadata') return 'notes'
    if (line.type === 'note' && !line.text.endsWith('?') && index > titleIndex && titleIndex >= 0) return 'notes'
    if (index >= preambleEndIndex) return 'unplaced'

    if (!isPreamble(line, title, recipeFoods)) return 'unplaced'
    return titleIndex >= 0 && index > titleIndex && isDescription(line) ? 'description' : null
  }

  const destinations = lines.map(getDestination)
  const listTexts = (...names) => lines.filter((_, index) => names.includes(destinations[index])).map(line => line.text)
  return {
    description: listTexts('description').join('\n'),
    authorNotes: listTexts('notes', 'unplaced').join('\n'),
    unplacedLineCount: listTexts('unplaced').length,
  }
}
