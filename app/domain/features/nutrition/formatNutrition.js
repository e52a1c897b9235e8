const NUTRIENT_ROWS = [
  { name: 'calories', label: 'Calories', unit: 'kcal' },
  { name: 'protein', label: 'Protein', unit: 'g' },
  { name: 'fat', label: 'Fat', unit: 'g' },
  { name: 'carbohydrate', label: 'Carbohydrate', unit: 'g' },
  { name: 'fiber', label: 'Fiber', unit: 'g' },
  { name: 'sugar', label: 'Sugar', unit: 'g' },
  { name: 'sodium', label: 'Sodium', unit: 'mg' },
]

/** An estimate is good for two figures at most. */
function formatEstimate(value) {
  return value > 0 && value < 1 ? 'under 1' : String(Math.round(Number(value.toPrecision(2))))
}

/**
 * @param {import('./estimateNutrition').Nutrition} nutrition
 * @returns {{ label: string, text: string }[]}
 */
export function formatNutrition(nutrition) {
  return NUTRIENT_ROWS.map(({ name, label, unit }) => ({ label, text: `${formatEstimate(nutrition[name])} ${unit}` }))
}
