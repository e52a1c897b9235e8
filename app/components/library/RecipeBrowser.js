import { useRecipeSearch } from '../../hooks/library/useRecipeSearch'
import RecipeList from './RecipeList'

/** A RecipeList for choosing one recipe. With `meal`, the warnings are those for its guests. */
export default function RecipeBrowser({ meal, emptyState, onSelect }) {
  const searchStore = useRecipeSearch({ meal })
  return <RecipeList searchStore={searchStore} emptyState={emptyState} onPress={onSelect} />
}
