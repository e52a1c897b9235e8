import { observer } from 'mobx-react-lite'

import { formatYield } from '../../domain/recipe/recipeYield'
import { useRecipeView } from '../../hooks/recipe/useRecipeView'
import { useBreakpoints } from '../../style/useBreakpoints'
import DraftPhotos from '../photos/DraftPhotos'
import AboutRecipe from '../recipe/AboutRecipe'
import PartHeader from '../recipe/PartHeader'
import RecipeBody from '../recipe/RecipeBody'
import RecipeFacts from '../recipe/RecipeFacts'

/** What will be saved. */
function DraftPreview({ draft, parsedRecipe }) {
  const { isWide } = useBreakpoints()
  const recipeView = useRecipeView(parsedRecipe, parsedRecipe.servings)
  return (
    <>
      <PartHeader title={parsedRecipe.title} caption={formatYield(parsedRecipe, parsedRecipe.servings)} />
      <RecipeFacts parsedRecipe={parsedRecipe} />
      <RecipeBody parsedRecipe={parsedRecipe} hasColumns={isWide} {...recipeView} />
      <DraftPhotos draft={draft} />
      <AboutRecipe recipeText={parsedRecipe} />
    </>
  )
}

export default observer(DraftPreview)
