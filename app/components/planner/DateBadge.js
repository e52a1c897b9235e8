import { View } from 'react-native'

import { formatLocalDate, parseLocalDate } from '../../lib/localDate'
import { createStyles } from '../../style/createStyles'
import { MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../../style/tokens'
import Text from '../core/Text'

export default function DateBadge({ date, today }) {
  const styles = useStyles()
  const isToday = date === today
  const fullDate = formatLocalDate(date, { weekday: 'long', day: 'numeric', month: 'long' })
  const dayColor = date < today ? 'textMuted' : 'text'
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE }
  return (
    <View
      accessible
      role='heading'
      aria-label={isToday ? `Today, ${fullDate}` : fullDate}
      style={[styles.badge, isToday && styles.today]}
    >
      <Text variant='caption' color={isToday ? 'textInverse' : 'textMuted'} {...textProps}>
        {formatLocalDate(date, { weekday: 'short' })}
      </Text>
      <Text isBold color={isToday ? 'textInverse' : dayColor} {...textProps}>
        {parseLocalDate(date).getDate()}
      </Text>
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  badge: { width: sizes.touchTarget, alignItems: 'center', paddingVertical: spacing.xs, borderRadius: radii.surface },
  today: { backgroundColor: colors.accent },
}))
