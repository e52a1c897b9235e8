import { observer } from 'mobx-react-lite'

import MissingRecipe from '../../components/recipe/MissingRecipe'
import PanForm from '../../components/scaling/PanForm'
import { useStores } from '../../context/StoresContext'
import { useRecipe } from '../../hooks/recipe/useRecipe'

function ScaleByPanScreen({ route }) {
  const { settingsStore } = useStores()
  const recipe = useRecipe(route.params.recipeId)
  if (!recipe) return <MissingRecipe isLoading={recipe === undefined} />
  return <PanForm recipe={recipe} unitSystem={settingsStore.unitSystem} />
}

export default observer(ScaleByPanScreen)
