import { observer } from 'mobx-react-lite'

import { formatServings } from '../../domain/recipe/servings'
import { useRecipeView } from '../../hooks/recipe/useRecipeView'
import PartHeader from '../recipe/PartHeader'
import RecipeBody from '../recipe/RecipeBody'

/** What will be saved. */
function DraftPreview({ parsedRecipe }) {
  const { displayRecipe, violations } = useRecipeView(parsedRecipe, parsedRecipe.servings)
  return (
    <>
      <PartHeader title={parsedRecipe.title} caption={formatServings(parsedRecipe.servings)} />
      <RecipeBody parsedRecipe={parsedRecipe} displayRecipe={displayRecipe} violations={violations} />
    </>
  )
}

export default observer(DraftPreview)
