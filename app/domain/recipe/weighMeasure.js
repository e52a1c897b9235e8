import { getGramsPerPiece } from '../foods/figures/foodFigures'
import { getCupCount, getUnit } from '../parsing/units/units'
import { getLineDensity } from './findDensity'

/** Typical milliliters in the counted units that are a volume of any food. */
const VOLUMES_BY_UNIT_NAME = new Map(
  Object.entries({
    barspoon: 5,
    dash: 0.6,
    dessertspoon: 10,
    dollop: 20,
    drizzle: 10,
    drop: 0.05,
    glass: 200,
    glug: 20,
    handful: 80,
    ladle: 120,
    pinch: 0.3,
    shot: 30,
    splash: 10,
    spoonful: 15,
  }),
)

function weighVolume(ingredient, value, unit) {
  const gramsPerCup = getLineDensity(ingredient)
  return gramsPerCup && getCupCount(value, unit) * gramsPerCup
}

/**
 * Returns the grams in `measure` of the main food of `ingredient`, or null if the food table cannot tell.
 * @param {import('./types').Ingredient} ingredient
 * @param {import('./listMeasures').LineMeasure} measure
 */
export function weighMeasure(ingredient, { value, unit, sizes }) {
  const count = value.valueOf()
  if (unit?.dimension === 'mass') return count * unit.size
  if (unit?.dimension === 'volume') return weighVolume(ingredient, count, unit)
  if (VOLUMES_BY_UNIT_NAME.has(unit?.name)) {
    return weighVolume(ingredient, count * VOLUMES_BY_UNIT_NAME.get(unit.name), getUnit('milliliter'))
  }
  const gramsPerPiece = sizes ? weighMeasure(ingredient, sizes[0]) : getGramsPerPiece(ingredient, unit?.name)
  return gramsPerPiece && count * gramsPerPiece
}
