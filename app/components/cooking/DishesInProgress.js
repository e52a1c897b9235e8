import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import { formatProgress } from '../../domain/features/cooking/listCookSteps'
import { useDishPicker } from '../../hooks/cooking/useDishPicker'
import { useOpenDish } from '../../hooks/cooking/useOpenDish'
import LibraryBanner from '../library/LibraryBanner'

function DishesInProgress() {
  const { sessionsInProgress } = useStores().cookingStore
  const openDish = useOpenDish()
  const pickDish = useDishPicker()

  if (sessionsInProgress.length === 0) return null
  if (sessionsInProgress.length > 1) {
    return (
      <LibraryBanner
        icon='pot-steam-outline'
        title={`${sessionsInProgress.length} dishes in progress`}
        onPress={pickDish}
      />
    )
  }
  const [session] = sessionsInProgress
  return (
    <LibraryBanner
      icon='pot-steam-outline'
      title={`Cooking ${session.title}`}
      description={formatProgress(session)}
      onPress={() => openDish(session.recipeId)}
    />
  )
}

export default observer(DishesInProgress)
