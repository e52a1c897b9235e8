import { getRegionalUnit, getUnit } from '../parsing/units/units'

const SOURCE_REGION = /^https?:\/\/[^/?#]+\.(uk|au)(?:[:/?#]|$)/i

/** Whether the author weighs in grams and uses no cups. */
export function isMetricRecipe(ingredients) {
  const units = ingredients.map(({ unit }) => getUnit(unit))
  const hasMetricWeight = units.some(unit => unit?.system === 'metric' && unit.dimension === 'mass')
  return hasMetricWeight && !units.some(unit => unit?.name === 'cup')
}

function listLineMeasures({ amounts }) {
  return amounts
    .flatMap(({ measure, equivalents }) => [measure, ...(equivalents?.measures ?? [])])
    .flatMap(measure => (measure.addend ? [measure, measure.addend] : measure))
}

/**
 * Resizes, in place, the pints of a British recipe and the pints and tablespoons of an Australian one.
 * @param {{ sourceUrl?: string | null, isMetric: boolean, parts: import('./types').ParsedPart[] }} recipe
 * @returns {{ region: 'uk' | 'au' | null, regionalUnits: import('../parsing/units/units').Unit[] }} `regionalUnits`
 *   are the resized units that the recipe uses.
 */
export function applyRegionalUnits({ sourceUrl, isMetric, parts }) {
  const region = SOURCE_REGION.exec(sourceUrl ?? '')?.[1].toLowerCase() ?? (isMetric ? 'uk' : null)
  const regionalUnits = new Set()
  const lines = region ? parts.flatMap(part => part.ingredients.concat(part.steps)) : []
  for (const line of lines) {
    for (const holder of [...line.amounts, ...listLineMeasures(line)]) {
      const regionalUnit = getRegionalUnit(region, holder.unit?.name)
      if (!regionalUnit) continue
      holder.unit = regionalUnit
      regionalUnits.add(regionalUnit)
    }
  }
  return { region, regionalUnits: [...regionalUnits] }
}
