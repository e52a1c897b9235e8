import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import VariantReviews from '../../components/cooking/VariantReviews'
import Screen from '../../components/core/Screen'
import VariantButton from '../../components/variants/VariantButton'
import VariantComparison from '../../components/variants/VariantComparison'
import { useStores } from '../../context/StoresContext'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'
import { spacing } from '../../style/tokens'

const TITLE = 'Compare variants'

/** A variant is compared with its parent, and the first one with the newest. */
function createComparison(variants, variantId) {
  const variant = variants.find(({ id }) => id === variantId)
  const parentVariant = variants.find(({ id }) => id === variant.parentVariantId)
  return { variants, left: parentVariant ?? variant, right: parentVariant ? variant : variants.at(-1) }
}

export default function CompareVariantsScreen({ route }) {
  const { recipeStore } = useStores()
  const handleError = useErrorHandler()
  const { recipeId, variantId } = route.params
  const [comparison, setComparison] = useState(null)

  useEffect(() => {
    recipeStore
      .listVariants(recipeId)
      .then(variants => setComparison(createComparison(variants, variantId)), handleError)
  }, [recipeStore, recipeId, variantId, handleError])

  if (!comparison) return <Screen title={TITLE} />
  const { variants, left, right } = comparison

  // Choosing the variant of the other column swaps the columns.
  const selectLeft = variant => setComparison({ variants, left: variant, right: variant === right ? left : right })
  const selectRight = variant => setComparison({ variants, left: variant === left ? right : left, right: variant })

  const pickers = (
    <View style={styles.pickers}>
      <VariantButton label='Left' variants={variants} value={left} onChange={selectLeft} />
      <VariantButton label='Right' variants={variants} value={right} onChange={selectRight} />
    </View>
  )

  return (
    <Screen title={TITLE} pinnedContent={pickers}>
      <VariantComparison beforeText={left.recipeText} afterText={right.recipeText}>
        <VariantReviews variants={[left, right]} />
      </VariantComparison>
    </Screen>
  )
}

const styles = StyleSheet.create({
  pickers: { flexDirection: 'row', gap: spacing.sm },
})
