import { getHeadingTitle } from '../../text/headings'
import { tokenizeText } from '../../text/tokenizeText'
import { findAmounts } from '../amounts/findAmounts'
import { findTimers } from '../durations/findTimers'
import { findOvenTemperature } from './findOvenTemperature'
import { findStepAmounts } from './findStepAmounts'
import { findOvenScale, findTemperatures } from './findTemperatures'
import { findYieldAmounts } from './findYieldAmounts'

/**
 * Parses one step. The steps of a recipe share one `context` and are parsed in order.
 * @param {string} text
 * @param {import('./createStepContext').StepContext} context
 * @returns {import('../../recipe/types').Step}
 */
export function parseStep(text, context) {
  const tokens = tokenizeText(text)
  if (getHeadingTitle(text) !== null) {
    return {
      text,
      tokens,
      isHeading: true,
      ovenTempC: null,
      timers: [],
      temperatures: [],
      amounts: [],
      yieldAmounts: [],
    }
  }
  const temperatures = findTemperatures(tokens, context.defaultScale, context.ovenScale)
  context.ovenScale ??= findOvenScale(temperatures)
  const line = { text, tokens, isDrink: context.isDrink, ingredientTerms: context.ingredientTerms }
  const allAmounts = findAmounts(line)
  const amounts = findStepAmounts(line, context.ingredientsByNoun, allAmounts)
  const otherAmounts = allAmounts.filter(amount => !amounts.includes(amount))
  return {
    text,
    tokens,
    isHeading: false,
    ovenTempC: findOvenTemperature(tokens, temperatures),
    timers: findTimers(tokens),
    temperatures,
    amounts,
    yieldAmounts: findYieldAmounts(line, otherAmounts, context),
  }
}
