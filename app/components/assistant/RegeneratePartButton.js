import { getPartName } from '../../domain/library/parts'
import { useOpenAiScreen } from '../../hooks/useOpenAiScreen'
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
