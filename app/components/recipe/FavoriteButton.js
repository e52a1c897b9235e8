import { useStores } from '../../context/StoresContext'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'
import IconButton from '../core/IconButton'

export default function FavoriteButton({ recipe }) {
  const { recipeStore } = useStores()
  const handleError = useErrorHandler()
  const { id, isFavorite } = recipe
  return (
    <IconButton
      role='checkbox'
      aria-checked={isFavorite}
      label='Favorite'
      icon={isFavorite ? 'heart' : 'heart-outline'}
      color={isFavorite ? 'accent' : 'textMuted'}
      onPress={() => recipeStore.setFavorite(id, !isFavorite).catch(handleError)}
    />
  )
}
