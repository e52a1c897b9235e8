import { useState } from 'react'

import Icon from '../core/Icon'
import ListRow from '../core/ListRow'
import NutritionFacts from './NutritionFacts'

/** Collapsed until pressed, so that a cook who would rather not see calories never does. */
export default function NutritionSection({ parsedRecipe }) {
  const [isExpanded, setIsExpanded] = useState(false)
  if (parsedRecipe.parts.every(part => part.ingredients.length === 0)) return null
  return (
    <>
      <ListRow
        icon='chart-donut'
        title='Nutrition estimate'
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <NutritionFacts parsedRecipe={parsedRecipe} />}
    </>
  )
}
