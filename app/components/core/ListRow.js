import { View } from 'react-native'

import { useTargetStyle } from '../../context/TargetSizeContext'
import { createStyles } from '../../style/createStyles'
import { radii, sizes, spacing } from '../../style/tokens'
import Icon from './Icon'
import Text from './Text'
import Touchable from './Touchable'

/** `children` (below the texts) and `trailing` are part of the row's touch target; `action` is a control beside it. */
export default function ListRow({
  icon,
  title,
  maxTitleLineCount,
  description,
  color,
  trailing,
  action,
  onPress,
  children,
  ...contentProps
}) {
  const styles = useStyles()
  const targetStyle = useTargetStyle()
  const content = (
    <>
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.texts}>
        <Text color={color} numberOfLines={maxTitleLineCount}>
          {title}
        </Text>
        {Boolean(description) && (
          <Text variant='caption' color='textMuted'>
            {description}
          </Text>
        )}
        {children}
      </View>
      {trailing}
    </>
  )
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={[styles.content, targetStyle]} {...contentProps}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.surface,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  content: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  action: { marginRight: spacing.xs },
}))
