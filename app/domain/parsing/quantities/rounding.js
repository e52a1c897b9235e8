const KITCHEN_FRACTIONS = [
  { value: 0, text: '' },
  { value: 1 / 8, text: '1/8' },
  { value: 1 / 4, text: '1/4' },
  { value: 1 / 3, text: '1/3' },
  { value: 3 / 8, text: '3/8' },
  { value: 1 / 2, text: '1/2' },
  { value: 5 / 8, text: '5/8' },
  { value: 2 / 3, text: '2/3' },
  { value: 3 / 4, text: '3/4' },
  { value: 7 / 8, text: '7/8' },
  { value: 1, text: '' },
]
export const SMALLEST_FRACTION = 1 / 8
const MAX_STEP_ERROR = 0.06
/** Absorbs floating-point error in comparisons. */
export const EPSILON = 1e-6

function findNearestFraction(remainder) {
  let index = 1
  while (KITCHEN_FRACTIONS[index].value < remainder) index++
  const lower = KITCHEN_FRACTIONS[index - 1]
  const upper = KITCHEN_FRACTIONS[index]
  return upper.value - remainder <= remainder - lower.value ? upper : lower
}

export function getRelativeError(roundedValue, exactValue) {
  return Math.abs(roundedValue - exactValue) / exactValue
}

export function isWholeNumber(value) {
  return Math.abs(value - Math.round(value)) < EPSILON
}

/** Rounds a positive number to the nearest multiple of `step`, and never to zero. */
export function roundToMultiple(value, step) {
  return Math.max(1, Math.round(value / step + EPSILON)) * step
}

/** Rounds a positive number to the nearest half, third, quarter or eighth, and never to zero. */
export function roundToFraction(value) {
  const whole = Math.floor(value)
  return Math.max(SMALLEST_FRACTION, whole + findNearestFraction(value - whole).value)
}

/** Rounds a positive number to the first of `steps` that is within 6%, else to the last, and never to zero. */
export function roundToStep(value, steps) {
  const candidates = steps.map(step => roundToMultiple(value, step))
  return candidates.find(candidate => getRelativeError(candidate, value) <= MAX_STEP_ERROR) ?? candidates.at(-1)
}

/** Formats a result of roundToFraction as "2", "3/4" or "1 1/2". */
export function formatFraction(value) {
  const whole = Math.floor(value)
  const { text } = findNearestFraction(value - whole)
  return whole > 0 && text ? `${whole} ${text}` : text || String(whole)
}

/** Formats a number without trailing zeros or floating-point noise. */
export function formatDecimal(value) {
  return String(Number(value.toFixed(4)))
}
