import { useScrollToTop } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { observer } from 'mobx-react-lite'
import { useRef, useState } from 'react'
import { StyleSheet } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { STAPLES_TITLE } from '../../domain/features/shopping/formatShoppingList'
import { useItemToggle } from '../../hooks/shopping/useItemToggle'
import { spacing } from '../../style/tokens'
import Text from '../core/Text'
import GroupHeader from './GroupHeader'
import HiddenItemRow from './HiddenItemRow'
import ShoppingItemRow from './ShoppingItemRow'
import SourceList from './SourceList'

// FlashList would otherwise follow a row that moves to another group.
const SCROLL_ANCHORING = { disabled: true }

function listItemRows(items, type) {
  return items.map(item => ({ type, id: item.id, item }))
}

/** The items by aisle, then two collapsed groups, then the meals and recipes that it is all for. */
function ShoppingItems() {
  const { sections, staples, hiddenItems } = useStores().shoppingStore.list
  const toggleItem = useItemToggle()
  const [expansionByTitle, setExpansionByTitle] = useState({})
  const listRef = useRef(null)
  useScrollToTop(listRef)

  function listGroupRows(title, items, type) {
    if (items.length === 0) return []
    const isExpanded = expansionByTitle[title] === true
    const onPress = () => setExpansionByTitle({ ...expansionByTitle, [title]: !isExpanded })
    const header = { type: 'group', id: title, props: { title, itemCount: items.length, isExpanded, onPress } }
    return [header, ...listItemRows(isExpanded ? items : [], type)]
  }

  const rows = [
    ...sections.flatMap(({ id, name, items }) => [{ type: 'aisle', id, name }, ...listItemRows(items, 'item')]),
    ...listGroupRows(STAPLES_TITLE, staples, 'item'),
    ...listGroupRows('Bought or removed', hiddenItems, 'hiddenItem'),
  ]

  function renderRow({ item: row }) {
    if (row.type === 'item') return <ShoppingItemRow item={row.item} onToggle={toggleItem} />
    if (row.type === 'hiddenItem') return <HiddenItemRow item={row.item} />
    if (row.type === 'group') return <GroupHeader {...row.props} />
    return (
      <Text variant='heading' style={styles.aisle}>
        {row.name}
      </Text>
    )
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={row => row.id}
      getItemType={row => row.type}
      renderItem={renderRow}
      ListFooterComponent={<SourceList />}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='on-drag'
    />
  )
}

export default observer(ShoppingItems)

const styles = StyleSheet.create({
  aisle: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
})
