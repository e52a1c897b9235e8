import { useSheet } from '../../context/SheetContext'
import { UNIT_VIEWS } from '../../domain/parsing/units/unitViews'
import { createStyles } from '../../style/createStyles'
import { radii, sizes, spacing } from '../../style/tokens'
import ChoiceSheet from '../core/ChoiceSheet'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

const OPTIONS = Object.entries(UNIT_VIEWS).map(([value, { label, description }]) => ({
  value,
  title: label,
  description,
}))

export default function ViewSwitch({ value, onChange, style }) {
  const styles = useStyles()
  const openSheet = useSheet()
  const { label } = UNIT_VIEWS[value]

  async function chooseView() {
    const units = await openSheet(ChoiceSheet, { title: 'Units', options: OPTIONS, selectedValue: value })
    if (units) onChange(units)
  }

  return (
    <Touchable aria-label={`Units: ${label}`} onPress={chooseView} style={[styles.button, style]}>
      <Text>{label}</Text>
      <Icon name='chevron-down' color='accent' />
    </Touchable>
  )
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.surface,
    backgroundColor: colors.surface,
  },
}))
