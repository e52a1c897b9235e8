import { CommonActions, useNavigation } from '@react-navigation/native'

import ConfirmationSheet from '../../components/core/ConfirmationSheet'
import RuleViolationSheet from '../../components/rules/RuleViolationSheet'
import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { useAction } from '../core/useAction'

function removeDraftRoutes(routes, draftId) {
  return routes.filter(route => route.params?.draftId !== draftId)
}

/** Returns to the recipe's Detail screen if it is in `routes`, and otherwise pushes it. */
function endAtRecipeDetail(routes, recipeId) {
  const index = routes.findIndex(route => route.name === 'RecipeDetail' && route.params.recipeId === recipeId)
  return index >= 0 ? routes.slice(0, index + 1) : [...routes, { name: 'RecipeDetail', params: { recipeId } }]
}

/** The actions that close `draft`, shared by the editor and Audit. `save.run` takes the result of reviewDraft. */
export function useDraftActions(draft) {
  const { draftStore } = useStores()
  const navigation = useNavigation()
  const openSheet = useSheet()

  function replaceRoutes(getRoutes) {
    navigation.dispatch(state => {
      const routes = getRoutes(state.routes)
      return CommonActions.reset({ index: routes.length - 1, routes })
    })
  }

  const save = useAction(async ({ certainViolations }) => {
    if (certainViolations.length > 0 && !(await openSheet(RuleViolationSheet, { violations: certainViolations })))
      return
    const recipeId = await draftStore.saveDraft(draft.id)
    if (draft.origin === 'import') {
      navigation.popTo('Tabs', { screen: 'Library' })
      navigation.navigate('RecipeDetail', { recipeId })
    } else {
      replaceRoutes(routes => endAtRecipeDetail(removeDraftRoutes(routes, draft.id), recipeId))
    }
  })

  const discard = useAction(async () => {
    const isConfirmed = await openSheet(ConfirmationSheet, {
      title: 'Discard this draft?',
      message: draft.recipeId ? 'The saved recipe stays as it is.' : "It hasn't been saved to your library.",
      confirmLabel: 'Discard',
      isDestructive: true,
    })
    if (!isConfirmed) return
    await draftStore.discardDraft(draft.id)
    replaceRoutes(routes => removeDraftRoutes(routes, draft.id))
  })

  return { save, discard }
}
