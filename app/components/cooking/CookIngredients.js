import { selectLineViolations } from '../../domain/features/cooking/selectLineViolations'
import IngredientList from '../recipe/IngredientList'

/** Lists `ingredients`, each a `{ location, line }`, and flags those that are in `violations`. */
export default function CookIngredients({ ingredients, violations }) {
  const flaggedIndexes = ingredients.flatMap(({ location }, index) =>
    selectLineViolations(violations, location).length > 0 ? [index] : [],
  )
  return <IngredientList lines={ingredients.map(({ line }) => line)} flaggedIndexes={flaggedIndexes} />
}
