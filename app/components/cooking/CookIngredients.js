import IngredientList from '../recipe/IngredientList'

function isSameLocation(first, second) {
  return first?.partIndex === second.partIndex && first.field === second.field && first.lineIndex === second.lineIndex
}

/** Lists `ingredients`, each a `{ location, line }`, and flags those that are in `violations`. */
export default function CookIngredients({ ingredients, violations }) {
  const flaggedIndexes = ingredients.flatMap(({ location }, index) =>
    violations.some(violation => isSameLocation(violation.location, location)) ? [index] : [],
  )
  return <IngredientList lines={ingredients.map(({ line }) => line)} flaggedIndexes={flaggedIndexes} />
}
