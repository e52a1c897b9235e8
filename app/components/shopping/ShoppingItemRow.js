import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { findItemViolations } from '../../domain/features/shopping/findItemViolations'
import { createStyles } from '../../style/createStyles'
import { sizes, spacing } from '../../style/tokens'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import ViolationSummary from '../rules/ViolationSummary'
import ItemMenuButton from './ItemMenuButton'

function ShoppingItemRow({ item, onToggle }) {
  const styles = useStyles()
  const { name, amountText } = item
  const isChecked = item.status === 'checked'
  const recipeTitles = [...new Set(item.lines.flatMap(line => line.recipe?.title ?? []))]
  const violations = findItemViolations(item, useStores().shoppingStore.list.getItemRules(item))
  const color = isChecked ? 'textMuted' : 'text'

  return (
    <View style={styles.item}>
      <View style={styles.row}>
        <Touchable
          role='checkbox'
          aria-checked={isChecked}
          aria-label={amountText ? `${name}, ${amountText}` : name}
          accessibilityHint={recipeTitles.join(', ')}
          onPress={() => onToggle(item)}
          style={styles.checkbox}
        >
          {isChecked ? <Icon name='check-circle' color='accent' /> : <Icon name='circle-outline' />}
          <View style={styles.texts}>
            <View style={styles.summary}>
              <Text color={color} style={[styles.text, isChecked && styles.checkedName]}>
                {name}
              </Text>
              <Text isBold color={color} style={styles.text}>
                {amountText}
              </Text>
            </View>
            {recipeTitles.length > 0 && (
              <Text variant='caption' color='textMuted' numberOfLines={1}>
                {recipeTitles.length > 1 && `${recipeTitles.length} recipes: `}
                {recipeTitles.join(' · ')}
              </Text>
            )}
          </View>
        </Touchable>
        <ItemMenuButton item={item} />
      </View>
      {violations.length > 0 && (
        <View style={styles.warning}>
          <ViolationSummary violations={violations} />
        </View>
      )}
    </View>
  )
}

export default observer(ShoppingItemRow)

const useStyles = createStyles(({ colors }) => ({
  item: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.divider },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  warning: { paddingLeft: spacing.lg + sizes.icon + spacing.md, paddingRight: spacing.lg, paddingBottom: spacing.sm },
  checkbox: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
  text: { flexShrink: 1 },
  checkedName: { textDecorationLine: 'line-through' },
}))
