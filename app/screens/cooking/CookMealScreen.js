import { observer } from 'mobx-react-lite'

import MealSession from '../../components/cooking/MealSession'
import Screen from '../../components/core/Screen'
import MissingMeal from '../../components/timeline/MissingMeal'
import { TargetSizeContext } from '../../context/TargetSizeContext'
import { useMenu } from '../../hooks/cooking/useMenu'
import { useTimeline } from '../../hooks/cooking/useTimeline'
import { sizes } from '../../style/tokens'

const LoadedMeal = observer(function LoadedMeal({ menu }) {
  const timeline = useTimeline(menu)
  if (timeline.entries.length === 0) return <MissingMeal />
  return (
    <TargetSizeContext value={sizes.cookTouchTarget}>
      <MealSession menu={menu} plannedTimeline={timeline} />
    </TargetSizeContext>
  )
})

export default function CookMealScreen({ route }) {
  const menu = useMenu({ id: route.params.mealId, isMeal: true })
  if (menu === undefined) return <Screen />
  return menu ? <LoadedMeal key={menu.id} menu={menu} /> : <MissingMeal />
}
