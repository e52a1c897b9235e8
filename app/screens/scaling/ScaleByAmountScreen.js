import { observer } from 'mobx-react-lite'

import MissingRecipe from '../../components/recipe/MissingRecipe'
import AmountForm from '../../components/scaling/AmountForm'
import { useStores } from '../../context/StoresContext'
import { parseYield } from '../../domain/recipe/recipeYield'
import { getViewOptions } from '../../domain/recipe/scaling'
import { useRecipe } from '../../hooks/recipe/useRecipe'

function findLine(parsedRecipe, { basis, location }) {
  if (basis === 'ingredient') return parsedRecipe.parts[location.partIndex]?.ingredients[location.lineIndex]
  return basis === 'yield' ? parseYield(parsedRecipe) : null
}

/** The route's `basis` is "servings", "yield", or "ingredient" with the `location` of its line. */
function ScaleByAmountScreen({ route }) {
  const { settingsStore } = useStores()
  const recipe = useRecipe(route.params.recipeId)
  if (!recipe) return <MissingRecipe isLoading={recipe === undefined} />
  return (
    <AmountForm
      recipe={recipe}
      basis={route.params.basis}
      line={findLine(recipe.variant.parsedRecipe, route.params)}
      viewOptions={getViewOptions(recipe, settingsStore.units)}
    />
  )
}

export default observer(ScaleByAmountScreen)
