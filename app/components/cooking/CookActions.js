import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { useDishPicker } from '../../hooks/cooking/useDishPicker'
import { useAction } from '../../hooks/core/useAction'
import { sizes } from '../../style/tokens'
import ConfirmationSheet from '../core/ConfirmationSheet'
import IconButton from '../core/IconButton'
import OverviewSheet from './OverviewSheet'

const STOP_CONFIRMATION = {
  title: 'Stop cooking this dish?',
  message: "Its timers are cancelled, and it isn't marked as cooked.",
  confirmLabel: 'Stop',
  cancelLabel: 'Keep cooking',
  isDestructive: true,
}

/** The header buttons of Cook mode. `overviewProps` go to OverviewSheet. */
function CookActions({ session, onGoToStep, ...overviewProps }) {
  const { cookingStore } = useStores()
  const navigation = useNavigation()
  const openSheet = useSheet()
  const pickDish = useDishPicker(session.recipeId)
  const hasOtherDishes = cookingStore.sessionsInProgress.some(({ recipeId }) => recipeId !== session.recipeId)

  const showOverview = useAction(async () => {
    const result = await openSheet(OverviewSheet, { ...overviewProps, session })
    if (result?.stepIndex !== undefined) onGoToStep(result.stepIndex)
    if (result?.shouldStop && (await openSheet(ConfirmationSheet, STOP_CONFIRMATION))) {
      await cookingStore.discardSession(session.recipeId)
      navigation.goBack()
    }
  })

  return (
    <>
      {hasOtherDishes && (
        <IconButton icon='swap-horizontal' label='Switch dish' onPress={pickDish} style={styles.button} />
      )}
      {session.stepCount > 0 && (
        <IconButton
          icon='format-list-bulleted'
          label='All ingredients and steps'
          onPress={showOverview.run}
          style={styles.button}
        />
      )}
    </>
  )
}

export default observer(CookActions)

const styles = StyleSheet.create({
  button: { width: sizes.cookTouchTarget, height: sizes.cookTouchTarget },
})
