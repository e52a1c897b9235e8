import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { formatCookSummary } from '../../domain/features/cooking/formatCookSummary'
import { spacing } from '../../style/tokens'
import RecipeRow from './RecipeRow'

const COOK_LOG_SORTS = ['mostCooked', 'notCookedLately']

/** A cell of RecipeList. Sorted by the cook log, it says when the recipe was cooked. */
function RecipeListItem({ recipe, searchStore, selection, ...rowProps }) {
  const { clockStore } = useStores()
  const { cookSummary } = recipe
  const describeCooking = () =>
    cookSummary.cookCount > 0 ? formatCookSummary(cookSummary, clockStore.today) : 'Not cooked yet'
  return (
    <View style={styles.cell}>
      <RecipeRow
        recipe={recipe}
        rules={searchStore.rules}
        isSelected={selection?.isSelected(recipe.id)}
        caption={COOK_LOG_SORTS.includes(searchStore.loadedSort) && describeCooking()}
        {...rowProps}
      />
    </View>
  )
}

export default observer(RecipeListItem)

const styles = StyleSheet.create({
  cell: { flexGrow: 1, paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
})
