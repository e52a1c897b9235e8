import { useState } from 'react'
import { View } from 'react-native'

import { formatCount } from '../../domain/text/formatCount'
import { createStyles } from '../../style/createStyles'
import { radii, sizes } from '../../style/tokens'
import Button from '../core/Button'
import IconButton from '../core/IconButton'
import SegmentedControl from '../core/SegmentedControl'
import Sheet from '../core/Sheet'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

const DIGITS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 0]
const MAX_COUNT = 999
const UNITS = [
  { value: 'second', label: 'Seconds', seconds: 1 },
  { value: 'minute', label: 'Minutes', seconds: 60 },
  { value: 'hour', label: 'Hours', seconds: 3600 },
]

/** A keypad for a length of time. Closes with `{ seconds }`, which is null for the optional `resetLabel` button. */
export default function DurationSheet({
  title,
  message,
  confirmLabel,
  resetLabel,
  hasSeconds,
  minSeconds = 1,
  onClose,
}) {
  const styles = useStyles()
  const [count, setCount] = useState(0)
  const [unit, setUnit] = useState('minute')
  const seconds = count * UNITS.find(({ value }) => value === unit).seconds
  const appendDigit = digit => setCount(current => (current * 10 + digit > MAX_COUNT ? current : current * 10 + digit))

  return (
    <Sheet title={title} onClose={onClose}>
      {message && <Text color='textMuted'>{message}</Text>}
      <View style={styles.display}>
        <Text variant='step' isBold aria-live='polite' color={count > 0 ? 'text' : 'textMuted'}>
          {formatCount(count, unit)}
        </Text>
        <IconButton
          icon='backspace-outline'
          label='Delete digit'
          isDisabled={count === 0}
          onPress={() => setCount(Math.floor(count / 10))}
        />
      </View>
      <View style={styles.keypad}>
        {DIGITS.map(digit => (
          <Touchable key={digit} onPress={() => appendDigit(digit)} style={styles.key}>
            <Text variant='step'>{digit}</Text>
          </Touchable>
        ))}
      </View>
      <SegmentedControl label='Unit' options={hasSeconds ? UNITS : UNITS.slice(1)} value={unit} onChange={setUnit} />
      <Button label={confirmLabel} isDisabled={seconds < minSeconds} onPress={() => onClose({ seconds })} />
      {resetLabel && <Button variant='text' label={resetLabel} onPress={() => onClose({ seconds: null })} />}
    </Sheet>
  )
}

const useStyles = createStyles(({ colors }) => ({
  display: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  keypad: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.surface, backgroundColor: colors.surface },
  key: {
    width: '20%',
    minHeight: sizes.cookTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.surface,
  },
}))
