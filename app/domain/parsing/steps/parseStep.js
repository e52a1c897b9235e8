import { getHeadingTitle } from '../../text/headings'
import { tokenizeText } from '../../text/tokenizeText'
import { findTimers } from '../durations/findTimers'
import { findOvenTemperature } from './findOvenTemperature'
import { findStepAmounts } from './findStepAmounts'
import { findTemperatures } from './findTemperatures'

/**
 * @param {string} text
 * @param {import('./createStepContext').StepContext} context
 * @returns {import('../../recipe/types').Step}
 */
export function parseStep(text, { isDrink, ingredientTerms, ingredientsByNoun, defaultScale }) {
  const tokens = tokenizeText(text)
  if (getHeadingTitle(text) !== null) {
    return { text, tokens, isHeading: true, ovenTempC: null, timers: [], temperatures: [], amounts: [] }
  }
  const temperatures = findTemperatures(tokens, defaultScale)
  return {
    text,
    tokens,
    isHeading: false,
    ovenTempC: findOvenTemperature(tokens, temperatures),
    timers: findTimers(tokens),
    temperatures,
    amounts: findStepAmounts({ text, tokens, isDrink, ingredientTerms }, ingredientsByNoun),
  }
}
