import { useNavigation } from '@react-navigation/native'

import MoveDinnerSheet from '../../components/planner/MoveDinnerSheet'
import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { formatShortDate, formatWeekday } from '../../domain/features/planner/weeks'
import { useAction } from '../core/useAction'
import { useErrorHandler } from '../core/useErrorHandler'
import { useUndoToast } from '../core/useUndoToast'
import { usePremiumGate } from '../gates/usePremiumGate'

/** useAction for a change to the plan by hand. It needs Premium but sends nothing, so a subscriber needs no consent. */
function usePlanChange(handler) {
  const { accountStore } = useStores()
  const passPremiumGate = usePremiumGate()
  return useAction(async (...args) => {
    if (accountStore.isPremium || (await passPremiumGate())) await handler(...args)
  }).run
}

/** What the cook can do with a slot without the assistant. */
export function useEntryActions() {
  const { cookingStore, plannerStore, recipeStore } = useStores()
  const navigation = useNavigation()
  const openSheet = useSheet()
  const showUndoToast = useUndoToast()
  const handleError = useErrorHandler()

  /** Makes Detail and Cook mode show the planned amounts, unless that would change those of a dish in progress. */
  async function selectPlannedServings({ recipeId, servings }) {
    if (cookingStore.isInProgress(recipeId)) return
    if (await recipeStore.loadRecipe(recipeId)) await recipeStore.selectServings(recipeId, servings)
  }

  const { run: openRecipe } = useAction(async entry => {
    await selectPlannedServings(entry)
    navigation.navigate('RecipeDetail', { recipeId: entry.recipeId })
  })

  const { run: openSchedule } = useAction(async entry => {
    await selectPlannedServings(entry)
    navigation.navigate('BuildSchedule', { recipeId: entry.recipeId, serveDate: entry.date })
  })

  const chooseRecipe = usePlanChange(date => navigation.navigate('ChooseDinner', { date }))

  const setServings = usePlanChange((entry, servings) => {
    // Not awaited: useAction would ignore a press that arrives during the write.
    plannerStore.setServings(entry.id, servings).catch(handleError)
  })

  const moveEntry = usePlanChange(async entry => {
    const date = await openSheet(MoveDinnerSheet, { entry, days: plannerStore.days })
    if (!date) return
    await plannerStore.moveEntry(entry.date, date)
    showUndoToast(`Moved to ${formatShortDate(date)}`, () => plannerStore.moveEntry(date, entry.date))
  })

  const clearEntry = usePlanChange(async entry => {
    await plannerStore.clearEntry(entry.id)
    showUndoToast(`${formatWeekday(entry.date)} cleared`, () => plannerStore.restoreEntry(entry))
  })

  return { openRecipe, openSchedule, chooseRecipe, setServings, moveEntry, clearEntry }
}
