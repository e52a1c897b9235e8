import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'
import { ProgressBar } from 'react-native-paper'

import { colors, radii, spacing } from '../../style/tokens'
import KeepAwake from '../cooking/KeepAwake'
import Button from '../core/Button'
import EmptyState from '../core/EmptyState'

/** Fills a screen with the progress of a FileTask. The screen stays awake, since a locked phone suspends the work. */
function TaskProgress({ task, icon, title, message }) {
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

const styles = StyleSheet.create({
  track: { height: spacing.sm, marginBottom: spacing.lg },
  bar: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.divider },
})
