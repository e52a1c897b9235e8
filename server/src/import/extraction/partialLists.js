import { countMeasuredItems } from './scanSource.js'

const MIN_MISSING_INGREDIENT_COUNT = 2
const MIN_SHARED_WORD_RATIO = 0.9
const MAX_STEP_TITLE_LENGTH = 60
const MIN_STEP_LENGTH_RATIO = 2

function listWords(text) {
  return text.toLowerCase().match(/\p{L}{3,}/gu) ?? []
}

function hasWordsOf(lines, markupLines) {
  const words = new Set(listWords(lines.join(' ')))
  const markupWords = listWords(markupLines.join(' '))
  return markupWords.filter(word => words.has(word)).length >= markupWords.length * MIN_SHARED_WORD_RATIO
}

/** Whether `steps` are only titles ("Cook the noodles"), or are cut short. */
function areStepsAbridged(steps) {
  const isTitle = step => step.length <= MAX_STEP_TITLE_LENGTH && !/[.!。]/.test(step)
  return steps.every(isTitle) || steps.every(step => /(?:\.{3}|…)$/.test(step))
}

/** A cheap test, with no DOM, of whether the page may display more than its markup holds. */
export function mayHavePartialList(html, { ingredients, steps }) {
  return areStepsAbridged(steps) || countMeasuredItems(html) >= ingredients.length + MIN_MISSING_INGREDIENT_COUNT
}

/** Returns each displayed list that holds the markup's list and plainly more. */
export function selectFullerLists(markupFields, { ingredients, steps }) {
  const markupWords = new Set(listWords(markupFields.ingredients.join(' ')))
  const isMissing = line => /^\p{N}/u.test(line) && !markupWords.has(listWords(line.split(/[,(]/)[0]).at(-1))
  const hasMoreIngredients = ingredients.filter(isMissing).length >= MIN_MISSING_INGREDIENT_COUNT
  const hasLongerSteps =
    areStepsAbridged(markupFields.steps) &&
    steps.join('').length >= markupFields.steps.join('').length * MIN_STEP_LENGTH_RATIO
  return {
    ...(hasMoreIngredients && hasWordsOf(ingredients, markupFields.ingredients) && { ingredients }),
    ...(hasLongerSteps && hasWordsOf(steps, markupFields.steps) && { steps }),
  }
}
