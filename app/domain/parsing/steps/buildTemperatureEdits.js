import { findClosingBracket, getTerm } from '../../text/tokenQueries'
import { convertTemperature, getTemperatureScale, roundTemperature } from '../units/temperature'
import { getViewSystem } from '../units/unitViews'
import { SETTING_CONNECTORS } from './stepWords'

const PAIR_SEPARATORS = ['/', '|', 'or']

function isSameSetting(tokens, previous, next) {
  const tokensBetween = tokens.slice(previous.endIndex, next.startIndex)
  return tokensBetween.every(token => token.type === 'number' || SETTING_CONNECTORS.has(token.normalized))
}

/** Groups the temperatures that state one setting: "350°F (180°C)", "200C/180C fan". */
function groupTemperatures({ tokens, temperatures }) {
  const groups = []
  for (const temperature of temperatures) {
    const group = groups.at(-1)
    if (group && isSameSetting(tokens, group.at(-1), temperature)) group.push(temperature)
    else groups.push([temperature])
  }
  return groups
}

function createConversionEdit({ degrees, maxDegrees, rangeSeparator, scale, isOven, start, end }, targetScale) {
  const convertDegrees = value => roundTemperature(convertTemperature(value, scale, targetScale), isOven)
  const upperBound = maxDegrees === null ? '' : `${rangeSeparator}${convertDegrees(maxDegrees)}`
  return { start, end, text: `${convertDegrees(degrees)}${upperBound}°${targetScale}`, type: 'text' }
}

/** Returns the end offset of "350°F/180°C" or "350°F (180°C)", or null if the pair has any other form. */
function findPairEnd(tokens, first, second) {
  if (second.startIndex !== first.endIndex + 1) return null
  if (PAIR_SEPARATORS.includes(getTerm(tokens, first.endIndex))) return second.end
  return findClosingBracket(tokens, first.endIndex) === second.endIndex ? tokens[second.endIndex].end : null
}

function buildGroupEdits({ text, tokens }, group, targetScale) {
  if (!group.some(temperature => temperature.scale === targetScale)) {
    return group
      .filter(({ scale }) => scale !== null)
      .map(temperature => createConversionEdit(temperature, targetScale))
  }
  const [first, second] = group
  const end = group.length === 2 && first.scale !== targetScale ? findPairEnd(tokens, first, second) : null
  return end === null ? [] : [{ start: first.start, end, text: text.slice(second.start, second.end), type: 'text' }]
}

/**
 * Returns the edits that show the temperatures of a parsed line in the view `units`.
 * @returns {import('../amounts/buildAmountEdits').TextEdit[]}
 */
export function buildTemperatureEdits(line, units) {
  const system = getViewSystem(units)
  if (!system || line.temperatures.length === 0) return []
  return groupTemperatures(line).flatMap(group => buildGroupEdits(line, group, getTemperatureScale(system)))
}
