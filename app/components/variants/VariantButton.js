import { useSheet } from '../../context/SheetContext'
import { useAction } from '../../hooks/core/useAction'
import { createStyles } from '../../style/createStyles'
import { radii, sizes, spacing } from '../../style/tokens'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import VariantSheet from './VariantSheet'

/** Names the variant in one column of a comparison, and offers the other `variants`. */
export default function VariantButton({ label, variants, value, onChange }) {
  const styles = useStyles()
  const openSheet = useSheet()
  const name = `${variants.indexOf(value) + 1}. ${value.label}`

  const chooseVariant = useAction(async () => {
    const variantId = await openSheet(VariantSheet, { variants, selectedId: value.id })
    if (variantId) onChange(variants.find(({ id }) => id === variantId))
  })

  return (
    <Touchable aria-label={`${label}: ${name}`} onPress={chooseVariant.run} style={styles.button}>
      <Text isBold numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <Icon name='chevron-down' color='text' />
    </Touchable>
  )
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.raised,
  },
  name: { flex: 1 },
}))
