import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import ConfirmationSheet from '../../components/core/ConfirmationSheet'
import IconButton from '../../components/core/IconButton'
import MenuButton from '../../components/core/MenuButton'
import Screen from '../../components/core/Screen'
import AddItemField from '../../components/shopping/AddItemField'
import EmptyList from '../../components/shopping/EmptyList'
import ListProgress from '../../components/shopping/ListProgress'
import ShoppingItems from '../../components/shopping/ShoppingItems'
import { useServices } from '../../context/ServicesContext'
import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { useAction } from '../../hooks/core/useAction'
import { useListChange } from '../../hooks/shopping/useListChange'
import { maxWidths, spacing } from '../../style/tokens'
import { useBreakpoints } from '../../style/useBreakpoints'

const TITLE = 'Shopping list'

function ShoppingListScreen({ navigation }) {
  const { shoppingStore } = useStores()
  const { sharing } = useServices()
  const openSheet = useSheet()
  const changeList = useListChange()
  const { isShort } = useBreakpoints()
  const { list } = shoppingStore
  const isEmpty = list.items.length === 0 && list.listedSources.length === 0
  const hasNeededItems = list.items.some(item => item.status === 'needed')

  const shareList = useAction(() => sharing.shareText({ title: TITLE, text: list.sharedText }))

  async function clearList() {
    const isConfirmed = await openSheet(ConfirmationSheet, {
      title: 'Clear the whole list?',
      message: 'Every item goes, ticked or not. Your recipes and your plan stay as they are.',
      confirmLabel: 'Clear',
      isDestructive: true,
    })
    if (isConfirmed) await changeList('List cleared', () => shoppingStore.clearList())
  }

  const menuOptions = [
    { icon: 'sort', title: 'Edit aisles', value: () => navigation.navigate('Aisles') },
    !isEmpty && { icon: 'trash-can-outline', title: 'Clear list', value: clearList },
  ]
  const actions = (
    <>
      <IconButton
        icon='share-variant-outline'
        label='Share list'
        isDisabled={!hasNeededItems}
        onPress={shareList.run}
      />
      <MenuButton label='More for the list' title={TITLE} options={menuOptions} />
    </>
  )

  return (
    <Screen title={TITLE} actions={actions}>
      <View style={styles.column}>
        <View style={isShort && styles.row}>
          <AddItemField style={[styles.field, isShort && styles.cell]} />
          {!isEmpty && (
            <View style={isShort && styles.cell}>
              <ListProgress />
            </View>
          )}
        </View>
        {isEmpty ? <EmptyList /> : <ShoppingItems />}
      </View>
    </Screen>
  )
}

export default observer(ShoppingListScreen)

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: maxWidths.readable, alignSelf: 'center' },
  field: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1, marginTop: spacing.xs },
})
