import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { useAction } from '../../hooks/core/useAction'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'
import { spacing } from '../../style/tokens'
import { showToast } from '../core/toasts'
import LargeButton from './LargeButton'

/** The footer of Cook mode. */
export default function StepButtons({ session, onGoToStep }) {
  const { cookingStore } = useStores()
  const navigation = useNavigation()
  const handleError = useErrorHandler()
  const { recipeId, stepIndex, stepCount } = session

  const finish = useAction(async () => {
    const logEntryId = await cookingStore.finishSession(recipeId)
    navigation.popTo('RecipeDetail', { recipeId })
    // Finish takes the position of Next step, so a double press can reach it by accident.
    const action = { label: 'Undo', onPress: () => cookingStore.undoFinish(session, logEntryId).catch(handleError) }
    showToast('Marked as cooked today', { action })
  })

  const forwardProps =
    stepIndex + 1 < stepCount
      ? { label: 'Next step', onPress: () => onGoToStep(stepIndex + 1) }
      : { label: 'Finish', icon: 'check', onPress: finish.run }

  return (
    <View style={styles.row}>
      {stepCount > 1 && (
        <LargeButton
          variant='secondary'
          label='Back'
          isDisabled={stepIndex === 0}
          onPress={() => onGoToStep(stepIndex - 1)}
          style={styles.backButton}
        />
      )}
      <LargeButton style={styles.forwardButton} {...forwardProps} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  backButton: { flex: 1 },
  forwardButton: { flex: 2 },
})
