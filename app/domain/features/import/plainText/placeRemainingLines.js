import { findFoods } from '../../../foods/findFoods'
import { getFoodLineage } from '../../../foods/foodTable'
import { tokenizeText } from '../../../text/tokenizeText'
import { listSections } from './findBlocks'
import { hasTimeOrTemperature } from './instructions'
import { CONVERSATION_WORDS } from './sectionWords'

const MAX_DESCRIPTION_LINE_COUNT = 3
const NOTES_LABEL = /^(?:recipe )?notes?:?$/i

function listFoods(text) {
  return findFoods(tokenizeText(text)).map(match => match.food)
}

/** Whether `details` say everything that `line` does. */
function isCoveredByDetails({ text, times, sourceName }, details) {
  if (sourceName !== null) return sourceName === details.sourceName
  const usedTexts = [
    details.yieldText ?? '',
    ...times.flatMap(time => (details[time.field] === time.minutes ? time.text : [])),
  ]
  return !/[\p{L}\p{N}]/u.test(usedTexts.reduce((remainder, usedText) => remainder.replace(usedText, ''), text))
}

/** A line above the recipe is preamble unless it has a measure, a cooking instruction or a food that the recipe lacks. */
function isPreamble({ text, contentType, hasUnit, marker, isConversational }, isTitle, recipeFoods) {
  const isStep = contentType === 'instruction' ? !isConversational || hasTimeOrTemperature(text) : marker === 'number'
  return (isTitle || !(hasUnit || isStep)) && listFoods(text).every(food => recipeFoods.has(food))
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
  const recipeFoods = new Set(listFoods(recipeText).flatMap(food => getFoodLineage(food)))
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

    const followsTitle = titleIndex >= 0 && index > titleIndex && index <= titleIndex + MAX_DESCRIPTION_LINE_COUNT
    if (!isPreamble(line, index === titleIndex, recipeFoods)) return 'unplaced'
    return followsTitle && isDescription(line) ? 'description' : null
  }

  const destinations = lines.map(getDestination)
  const listTexts = (...names) => lines.filter((_, index) => names.includes(destinations[index])).map(line => line.text)
  return {
    description: listTexts('description').join('\n'),
    authorNotes: listTexts('notes', 'unplaced').join('\n'),
    unplacedLineCount: listTexts('unplaced').length,
  }
}
