import { observer } from 'mobx-react-lite'

import MissingRecipe from '../../components/recipe/MissingRecipe'
import MenuTimeline from '../../components/timeline/MenuTimeline'
import MissingMeal from '../../components/timeline/MissingMeal'
import { useStores } from '../../context/StoresContext'
import { useMenu } from '../../hooks/cooking/useMenu'

/** Takes a `mealId` or a `recipeId`. A recipe that is scheduled as part of a meal shows that meal. */
function TimelineScreen({ route }) {
  const { mealId, recipeId } = route.params
  const { scheduleStore } = useStores()
  const menu = useMenu(
    scheduleStore.findRecipeSchedule(recipeId) ?? { id: mealId ?? recipeId, isMeal: Boolean(mealId) },
  )

  if (menu) return <MenuTimeline menu={menu} />
  return mealId && menu === null ? <MissingMeal /> : <MissingRecipe isLoading={menu === undefined} />
}

export default observer(TimelineScreen)
