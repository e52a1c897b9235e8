import { getHeadingTitle } from '../text/headings'
import { tokenizeText } from '../text/tokenizeText'

export function parseStep(text) {
  const temperatures = Array.from(text.matchAll(/(\d{2,3}) ?°?([CF])\b/g), match => ({
    celsius: match[2] === 'C' ? Number(match[1]) : ((match[1] - 32) * 5) / 9,
    start: match.index,
    end: match.index + match[0].length,
    isOven: !/reads|internal/.test(text),
  }))
  const timers = Array.from(text.matchAll(/(\d{1,3}) (sec|min|hour)/g), match => ({
    seconds: match[1] * { sec: 1, min: 60, hour: 3600 }[match[2]],
    minSeconds: null,
    label: 'Timer',
  }))
  const ovenTempC = temperatures.find(temperature => temperature.isOven)?.celsius ?? null
  return {
    text,
    tokens: tokenizeText(text),
    isHeading: getHeadingTitle(text) !== null,
    ovenTempC,
    temperatures,
    timers,
  }
}
