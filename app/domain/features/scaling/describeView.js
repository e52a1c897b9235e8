import { APPROXIMATION_MARK } from '../../recipe/formatDisplayLine'

const REGION_ADJECTIVES = { uk: 'British', au: 'Australian' }

/**
 * Says which regional sizes a recipe was read in, or returns null if it uses none.
 * @param {import('../../recipe/types').ParsedRecipe} recipe
 */
export function describeRegionalUnits({ region, regionalUnits }) {
  if (regionalUnits.length === 0) return null
  const sizes = regionalUnits.map(({ name, size }) => `a ${name} is ${size} ml`).join(' and ')
  return `This recipe looks ${REGION_ADJECTIVES[region]}, so ${sizes}.`
}

/**
 * Explains the approximation mark, or returns null if no line has one.
 * @param {import('../../recipe/types').DisplayLine[]} lines
 */
export function describeApproximation(lines) {
  const isMarked = lines.some(line => line.segments.some(segment => segment.isApproximate))
  return isMarked ? `${APPROXIMATION_MARK} is approximate: it comes from the typical weight of that food.` : null
}
