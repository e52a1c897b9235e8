import { View } from 'react-native'

import { sortPartsByLeadTime } from '../../domain/features/schedule/schedule'
import { getPartName } from '../../domain/recipe/parts'
import { formatServings } from '../../domain/recipe/servings'
import Text from '../core/Text'
import PartHeader from '../recipe/PartHeader'
import CookIngredients from './CookIngredients'

function listIngredients({ partIndex, ingredients }) {
  return ingredients.map((line, lineIndex) => ({ line, location: { partIndex, field: 'ingredients', lineIndex } }))
}

/** Every ingredient of `displayRecipe`, with its parts in cooking order. */
export default function AllIngredients({ displayRecipe, violations, checklist }) {
  const parts = sortPartsByLeadTime(displayRecipe.parts).filter(part => part.ingredients.length > 0)
  return (
    <View>
      <Text variant='caption' color='textMuted'>
        {parts.length > 0 ? `For ${formatServings(displayRecipe.servings)}` : 'This recipe lists no ingredients.'}
      </Text>
      {parts.map(part => (
        <View key={part.partIndex}>
          {displayRecipe.parts.length > 1 && <PartHeader title={getPartName(part, part.partIndex)} />}
          <CookIngredients ingredients={listIngredients(part)} violations={violations} checklist={checklist} />
        </View>
      ))}
    </View>
  )
}
