import { useNavigation } from '@react-navigation/native'

import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { formatShortDate } from '../../domain/features/planner/weeks'
import { usePlanChange } from '../../hooks/planner/usePlanChange'
import Button from '../core/Button'
import { showToast } from '../core/toasts'
import PlanSheet from './PlanSheet'

export default function PlanButton({ recipe, ...buttonProps }) {
  const { clockStore, mealStore } = useStores()
  const navigation = useNavigation()
  const openSheet = useSheet()

  const planRecipe = usePlanChange(async () => {
    const slot = await openSheet(PlanSheet, { today: clockStore.today })
    if (!slot) return
    await mealStore.addDish(slot, { recipeId: recipe.id })
    const action = { label: 'View', onPress: () => navigation.navigate('Meal', slot) }
    showToast(`Planned for ${slot.kind} on ${formatShortDate(slot.date)}`, { action })
  })

  return <Button variant='secondary' icon='calendar-plus' label='Plan' onPress={planRecipe} {...buttonProps} />
}
