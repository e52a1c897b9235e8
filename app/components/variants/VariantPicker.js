import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { useAction } from '../../hooks/core/useAction'
import { spacing } from '../../style/tokens'
import Chip from '../core/Chip'
import VariantSheet from './VariantSheet'

export default function VariantPicker({ recipe }) {
  const { recipeStore } = useStores()
  const navigation = useNavigation()
  const openSheet = useSheet()
  const { variant, variantSummaries } = recipe
  const positionText = `${variantSummaries.findIndex(({ id }) => id === variant.id) + 1} of ${variantSummaries.length}`

  const chooseVariant = useAction(async () => {
    const variants = await recipeStore.listVariants(recipe.id)
    const variantId = await openSheet(VariantSheet, { variants, selectedId: variant.id })
    if (variantId) await recipeStore.selectVariant(recipe.id, variantId)
  })

  return (
    <View style={styles.row}>
      <View style={styles.picker}>
        <Chip
          label={`${variant.label} · ${positionText}`}
          aria-label={`Variant: ${variant.label}, ${positionText}`}
          trailingIcon='chevron-down'
          onPress={chooseVariant.run}
        />
      </View>
      <Chip
        icon='compare-horizontal'
        label='Compare'
        onPress={() => navigation.navigate('CompareVariants', { recipeId: recipe.id, variantId: variant.id })}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  // The margin cancels the invisible part of the chips' touch targets.
  row: { flexDirection: 'row', gap: spacing.sm, marginVertical: -spacing.xs },
  picker: { flexShrink: 1 },
})
