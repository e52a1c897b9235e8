import { FlashList } from '@shopify/flash-list'
import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { useAction } from '../../hooks/core/useAction'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'
import { useLineRemoval } from '../../hooks/shopping/useLineRemoval'
import { spacing } from '../../style/tokens'
import Button from '../core/Button'
import EmptyState from '../core/EmptyState'
import Section from '../core/Section'
import ItemDetailsSheet from './ItemDetailsSheet'
import ShoppingItemRow from './ShoppingItemRow'
import SourceList from './SourceList'

// FlashList would otherwise follow a ticked row to the end of the list.
const SCROLL_ANCHORING = { disabled: true }

/** What is left to buy by aisle, then what is ticked, then the recipes that it is all for. */
function ShoppingItems() {
  const { settingsStore, shoppingStore } = useStores()
  const { aisles, checkedItems, sources } = shoppingStore
  const openSheet = useSheet()
  const handleError = useErrorHandler()
  const removeLines = useLineRemoval()

  const toggleItem = item => shoppingStore.setLinesChecked(item.lines, !item.isChecked).catch(handleError)

  const showDetails = useAction(async item => {
    const isRemoved = await openSheet(ItemDetailsSheet, { item, units: settingsStore.units })
    if (isRemoved) await removeLines(item.lines, `Removed ${item.name}`)
  })

  const checkedLines = checkedItems.flatMap(item => item.lines)
  const clearButton = (
    <Button variant='text' label='Clear ticked' onPress={() => removeLines(checkedLines, 'Ticked items cleared')} />
  )
  const rows = [...aisles, { title: 'In the basket', action: clearButton, items: checkedItems }]
    .filter(section => section.items.length > 0)
    .flatMap(({ items, ...section }) => [{ id: section.title, section }, ...items])

  function renderRow({ item: row }) {
    if (!row.section) return <ShoppingItemRow item={row} onToggle={toggleItem} onShowDetails={showDetails.run} />
    return (
      <View style={styles.sectionHeader}>
        <Section {...row.section} />
      </View>
    )
  }

  const doneState = (
    <EmptyState icon='basket-check-outline' title="That's everything" message='Nothing is left to buy.' />
  )
  const sourceList = (
    <SourceList sources={sources} onRemove={source => removeLines(source.lines, `Removed ${source.recipeTitle}`)} />
  )

  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.id}
      getItemType={row => (row.section ? 'section' : 'item')}
      renderItem={renderRow}
      ListHeaderComponent={aisles.length === 0 ? doneState : null}
      ListFooterComponent={sourceList}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='on-drag'
    />
  )
}

export default observer(ShoppingItems)

const styles = StyleSheet.create({
  sectionHeader: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingTop: spacing.md },
})
