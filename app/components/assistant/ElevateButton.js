import { useOpenAiScreen } from '../../hooks/assistant/useOpenAiScreen'
import Button from '../core/Button'

export default function ElevateButton({ recipe }) {
  const openAiScreen = useOpenAiScreen()
  return (
    <Button
      variant='secondary'
      icon='creation-outline'
      label='Elevate'
      onPress={() => openAiScreen('Elevate', { recipeId: recipe.id })}
    />
  )
}
