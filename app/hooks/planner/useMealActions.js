import { useNavigation } from '@react-navigation/native'

import MoveMealSheet from '../../components/planner/MoveMealSheet'
import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { formatMealTitle, formatSlot, isMealEmpty } from '../../domain/features/planner/meals'
import { formatShortDate } from '../../domain/features/planner/weeks'
import { useAction } from '../core/useAction'
import { useUndoToast } from '../core/useUndoToast'
import { usePlanChange } from './usePlanChange'

/** What the cook can do with a meal without the assistant. `onMoved` gets the new date. */
export function useMealActions({ onMoved, onCleared } = {}) {
  const { cookingStore, mealStore, recipeStore } = useStores()
  const navigation = useNavigation()
  const openSheet = useSheet()
  const showUndoToast = useUndoToast()

  /** Makes Detail and Cook mode show the planned amounts, unless that would change those of a dish in progress. */
  async function selectPlannedServings({ recipeId, servings }) {
    if (cookingStore.isInProgress(recipeId)) return
    if (await recipeStore.loadRecipe(recipeId)) await recipeStore.selectServings(recipeId, servings)
  }

  function announceRemoval(message, removal) {
    const hasLeftovers = removal.dishRows.some(row => row.mealId !== removal.meal.id)
    showUndoToast(hasLeftovers ? `${message}, with its leftovers` : message, () => mealStore.undoRemoval(removal))
  }

  const { run: openRecipe } = useAction(async dish => {
    await selectPlannedServings(dish)
    navigation.navigate('RecipeDetail', { recipeId: dish.recipeId })
  })

  const moveMeal = usePlanChange(async meal => {
    const destinationMeal = await openSheet(MoveMealSheet, { meal })
    if (!destinationMeal) return
    async function moveTo(date) {
      await mealStore.moveMeal(meal.id, date)
      onMoved?.(date)
    }
    await moveTo(destinationMeal.date)
    const message = isMealEmpty(destinationMeal)
      ? `Moved to ${formatShortDate(destinationMeal.date)}`
      : `Traded places with ${formatMealTitle(destinationMeal)}`
    showUndoToast(message, () => moveTo(meal.date))
  })

  const clearMeal = usePlanChange(async meal => {
    announceRemoval(`${formatSlot(meal)} cleared`, await mealStore.removeMeal(meal.id))
    onCleared?.()
  })

  return {
    openMeal: ({ date, kind }) => navigation.navigate('Meal', { date, kind }),
    openRecipe,
    openSchedule: meal => navigation.navigate('Timeline', { mealId: meal.id }),
    moveMeal,
    clearMeal,
    updateMeal: usePlanChange((slot, fields) => mealStore.updateMeal(slot, fields)),
    addDish: usePlanChange(({ date, kind }) => navigation.navigate('AddDish', { date, kind })),
    updateDish: usePlanChange((dish, fields) => mealStore.updateDish(dish.id, fields)),
    removeDish: usePlanChange(async dish => announceRemoval(`Removed ${dish.name}`, await mealStore.removeDish(dish))),
  }
}
