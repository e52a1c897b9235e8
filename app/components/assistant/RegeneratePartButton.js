import { getPartName } from '../../domain/recipe/parts'
import { useOpenAiScreen } from '../../hooks/assistant/useOpenAiScreen'
import Button from '../core/Button'

export default function RegeneratePartButton({ recipe, partIndex }) {
  const openAiScreen = useOpenAiScreen()
  const partName = getPartName(recipe.variant.recipeText.parts[partIndex], partIndex)
  return (
    <Button
      variant='text'
      icon='autorenew'
      label='Redo'
      aria-label={`Redo ${partName}`}
      onPress={() => openAiScreen('RegeneratePart', { recipeId: recipe.id, partIndex, partName })}
    />
  )
}
