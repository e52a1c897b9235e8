import { selectLineViolations } from '../../domain/features/cooking/selectLineViolations'
import IngredientList from '../recipe/IngredientList'

function prefixAlternative(line) {
  return { ...line, text: `or ${line.text}`, segments: [{ type: 'note', text: 'or ' }, ...line.segments] }
}

/** Lists `ingredients`, each a `{ location, line, isAlternative }`, and flags those that are in `violations`. */
export default function CookIngredients({ ingredients, violations }) {
  const lines = ingredients.map(({ line, isAlternative }) => (isAlternative ? prefixAlternative(line) : line))
  const flaggedIndexes = ingredients.flatMap(({ location }, index) =>
    selectLineViolations(violations, location).length > 0 ? [index] : [],
  )
  return <IngredientList lines={lines} flaggedIndexes={flaggedIndexes} />
}
