import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { useAction } from '../../hooks/useAction'
import { spacing } from '../../style/tokens'
import { showToast } from '../core/toasts'
import LargeButton from './LargeButton'

/** The footer of Cook mode. */
export default function StepButtons({ session, onGoToStep }) {
  const { cookingStore } = useStores()
  const navigation = useNavigation()
  const { recipeId, stepIndex, stepCount } = session

  const finish = useAction(async () => {
    await cookingStore.finishSession(recipeId)
    navigation.popTo('RecipeDetail', { recipeId })
    showToast('Marked as cooked today')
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
