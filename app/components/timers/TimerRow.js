import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { useTimerControls } from '../../hooks/cooking/useTimerControls'
import { createStyles } from '../../style/createStyles'
import { radii, spacing } from '../../style/tokens'
import Icon from '../core/Icon'
import BarButton from './BarButton'
import BarText from './BarText'
import Countdown from './Countdown'

/** One timer with its most used controls, each `targetSize` square. */
function TimerRow({ timer, targetSize, onPress }) {
  const styles = useStyles()
  const { status, pauseControl, extendControl, removeControl } = useTimerControls(timer)
  const isEnded = status === 'ended'

  function renderControl({ label, icon, ...buttonProps }, content) {
    return (
      <BarButton size={targetSize} {...buttonProps}>
        {content}
      </BarButton>
    )
  }

  return (
    <View role={isEnded ? 'alert' : undefined} style={[styles.row, isEnded && styles.endedRow]}>
      <BarButton size={targetSize} accessibilityHint='Shows all timers' onPress={onPress} style={styles.summary}>
        <Icon name={isEnded ? 'bell-ring' : 'timer-outline'} color='textInverse' />
        <View style={styles.lines}>
          <BarText variant='caption'>{timer.dishName}</BarText>
          <View style={styles.texts}>
            <BarText style={styles.name}>{timer.name}</BarText>
            {isEnded ? (
              <BarText isBold>{"Time's up"}</BarText>
            ) : (
              <Countdown timer={timer} color={status === 'paused' ? 'accentInverse' : 'textInverse'} />
            )}
          </View>
        </View>
      </BarButton>
      {!isEnded && renderControl(pauseControl, <Icon name={pauseControl.icon} color='textInverse' size={28} />)}
      {renderControl(extendControl, <BarText isBold>+1</BarText>)}
      {isEnded &&
        renderControl(
          removeControl,
          <BarText isBold style={styles.dismissLabel}>
            {removeControl.label}
          </BarText>,
        )}
    </View>
  )
}

export default observer(TimerRow)

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', borderRadius: radii.surface, backgroundColor: colors.text },
  endedRow: { backgroundColor: colors.error },
  summary: { flex: 1, flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.md },
  lines: { flex: 1, paddingVertical: spacing.xs },
  // The countdown moves beneath the name when one line cannot hold both.
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  name: { maxWidth: '100%' },
  dismissLabel: { paddingLeft: spacing.sm, paddingRight: spacing.lg },
}))
