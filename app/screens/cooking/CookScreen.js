import { observer } from 'mobx-react-lite'
import { useEffect, useState } from 'react'

import CookSession from '../../components/cooking/CookSession'
import MissingRecipe from '../../components/recipe/MissingRecipe'
import { useStores } from '../../context/StoresContext'
import { TargetSizeContext } from '../../context/TargetSizeContext'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'
import { useRecipe } from '../../hooks/recipe/useRecipe'
import { sizes } from '../../style/tokens'

function CookScreen({ route }) {
  const { cookingStore } = useStores()
  const handleError = useErrorHandler()
  const recipe = useRecipe(route.params.recipeId)
  // Switching dishes changes the route's params, so this lags behind them until the next session is open.
  const [openedRecipeId, setOpenedRecipeId] = useState(null)

  useEffect(() => {
    if (recipe) cookingStore.openSession(recipe).then(() => setOpenedRecipeId(recipe.id), handleError)
  }, [cookingStore, recipe, handleError])

  if (recipe?.id !== openedRecipeId) return <MissingRecipe isLoading={recipe !== null} />

  return (
    <TargetSizeContext value={sizes.cookTouchTarget}>
      <CookSession
        key={recipe.id}
        recipe={recipe}
        session={cookingStore.getSession(recipe.id)}
        previewStepIndex={route.params.previewStepIndex}
      />
    </TargetSizeContext>
  )
}

export default observer(CookScreen)
