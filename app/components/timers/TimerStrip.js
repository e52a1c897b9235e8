import { observer } from 'mobx-react-lite'
import { ScrollView } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { createStyles } from '../../style/createStyles'
import { radii, spacing, typography } from '../../style/tokens'
import Icon from '../core/Icon'
import BarButton from './BarButton'
import BarText from './BarText'
import Countdown from './Countdown'

const MAX_NAME_WIDTH = 120

/** Any number of timers on one line, which scrolls when they do not fit. */
function TimerStrip({ timers, targetSize, onPress }) {
  const styles = useStyles()
  const { timerStore } = useStores()
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.strip}>
      {timers.map(timer => {
        const status = timerStore.getStatus(timer)
        return (
          <BarButton
            key={timer.id}
            size={targetSize}
            accessibilityHint={status === 'paused' ? 'Paused. Shows all timers' : 'Shows all timers'}
            onPress={onPress}
            style={[styles.cell, status === 'ended' && styles.endedCell]}
          >
            <BarText variant='caption' isBold style={styles.name}>
              {timer.dishName}
            </BarText>
            <BarText variant='caption' style={styles.name}>
              {status === 'paused' && <Icon name='pause' color='accentInverse' size={typography.caption.fontSize} />}
              {timer.name}
            </BarText>
            <Countdown timer={timer} color={status === 'paused' ? 'accentInverse' : 'textInverse'} />
          </BarButton>
        )
      })}
    </ScrollView>
  )
}

export default observer(TimerStrip)

const useStyles = createStyles(({ colors }) => ({
  strip: { flexGrow: 1, gap: spacing.xs },
  cell: {
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.surface,
    backgroundColor: colors.text,
  },
  endedCell: { backgroundColor: colors.error },
  name: { maxWidth: MAX_NAME_WIDTH },
}))
