import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useTimerControls } from '../../hooks/cooking/useTimerControls'
import { sizes, spacing } from '../../style/tokens'
import Button from '../core/Button'
import ButtonRow from '../core/ButtonRow'
import Card from '../core/Card'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import Countdown from './Countdown'

const COUNTDOWN_COLORS = { running: 'text', paused: 'textMuted', ended: 'error' }

/** One timer with all its controls. */
function TimerCard({ timer, onOpenDish }) {
  const { status, pauseControl, extendControl, removeControl } = useTimerControls(timer)
  return (
    <Card style={styles.card}>
      <Touchable accessibilityHint='Opens the dish' onPress={onOpenDish} style={styles.summary}>
        <View style={styles.texts}>
          <Text isBold>{timer.name}</Text>
          <Text variant='caption' color='textMuted'>
            {timer.description}
          </Text>
        </View>
        <Countdown timer={timer} color={COUNTDOWN_COLORS[status]} />
        <Icon name='chevron-right' />
      </Touchable>
      <ButtonRow>
        {status !== 'ended' && <Button variant='raised' {...pauseControl} icon={null} />}
        <Button variant='raised' {...extendControl} />
        <Button variant={status === 'ended' ? 'danger' : 'raised'} {...removeControl} />
      </ButtonRow>
    </Card>
  )
}

export default observer(TimerCard)

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.md, paddingTop: 0 },
  summary: { minHeight: sizes.cookTouchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  texts: { flex: 1, paddingVertical: spacing.sm },
})
