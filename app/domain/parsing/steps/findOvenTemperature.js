import { skipTerm } from '../../text/tokenQueries'
import { readNumber } from '../quantities/readNumber'
import { convertTemperature, roundTemperature } from '../units/temperature'

const MAX_GAS_MARK = 10

/** Gas mark 1 is 275°F and each further mark adds 25°F. Marks 1/2 and 1/4 are 250°F and 225°F. */
function convertGasMarkToCelsius(mark) {
  const stepCount = mark >= 1 ? mark - 1 : Math.log2(mark)
  return convertTemperature(275 + 25 * stepCount, 'F', 'C')
}

function findGasMark(tokens) {
  const index = tokens.findIndex(token => token.normalized === 'gas')
  const mark = index < 0 ? null : readNumber(tokens, skipTerm(tokens, index + 1, 'mark'))?.value.valueOf()
  return mark > 0 && mark <= MAX_GAS_MARK ? mark : null
}

/** Returns a step's oven setting in °C, or null. The author's own Celsius figure wins over a converted one. */
export function findOvenTemperature(tokens, temperatures) {
  const ovenTemperatures = temperatures.filter(temperature => temperature.isOven)
  const celsiusTemperature = ovenTemperatures.find(temperature => temperature.scale === 'C')
  if (celsiusTemperature) return celsiusTemperature.celsius
  if (ovenTemperatures.length > 0) return roundTemperature(ovenTemperatures[0].celsius, true)
  const gasMark = findGasMark(tokens)
  return gasMark && roundTemperature(convertGasMarkToCelsius(gasMark), true)
}
