import { observer } from 'mobx-react-lite'
import { View } from 'react-native'
import { ProgressBar } from 'react-native-paper'

import { createStyles } from '../../style/createStyles'
import { radii, spacing } from '../../style/tokens'
import { useTheme } from '../../style/useTheme'
import KeepAwake from '../cooking/KeepAwake'
import Button from '../core/Button'
import EmptyState from '../core/EmptyState'

/** Shows the progress of a FileTask. The screen stays awake, since a locked phone suspends the work. */
function TaskProgress({ task, icon, title, message }) {
  const { colors } = useTheme()
  const styles = useStyles()
  return (
    <EmptyState icon={icon} title={title} message={message}>
      <KeepAwake />
      <View style={styles.track}>
        <ProgressBar aria-label={title} progress={task.progress} color={colors.accent} style={styles.bar} />
      </View>
      <Button variant='secondary' label='Cancel' isBusy={task.isCancelled} onPress={() => task.cancel()} />
    </EmptyState>
  )
}

export default observer(TaskProgress)

const useStyles = createStyles(({ colors }) => ({
  track: { height: spacing.sm, marginBottom: spacing.lg },
  bar: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.divider },
}))
