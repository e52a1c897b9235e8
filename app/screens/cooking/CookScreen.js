import { useIsFocused } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useEffect, useState } from 'react'

import CookSession from '../../components/cooking/CookSession'
import KeepAwake from '../../components/cooking/KeepAwake'
import MissingRecipe from '../../components/recipe/MissingRecipe'
import { useStores } from '../../context/StoresContext'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'
import { useRecipe } from '../../hooks/recipe/useRecipe'

function CookScreen({ route }) {
  const { cookingStore } = useStores()
  const handleError = useErrorHandler()
  const isFocused = useIsFocused()
  const recipe = useRecipe(route.params.recipeId)
  // Switching dishes changes the route's params, so this lags behind them until the next session is open.
  const [openedRecipeId, setOpenedRecipeId] = useState(null)

  useEffect(() => {
    if (recipe) cookingStore.openSession(recipe).then(() => setOpenedRecipeId(recipe.id), handleError)
  }, [cookingStore, recipe, handleError])

  if (recipe?.id !== openedRecipeId) return <MissingRecipe isLoading={recipe !== null} />

  return (
    <>
      {isFocused && <KeepAwake />}
      <CookSession key={recipe.id} recipe={recipe} session={cookingStore.getSession(recipe.id)} />
    </>
  )
}

export default observer(CookScreen)
