import { useNavigation } from '@react-navigation/native'

import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { STAPLES_TITLE } from '../../domain/features/shopping/formatShoppingList'
import { useListChange } from '../../hooks/shopping/useListChange'
import IconButton from '../core/IconButton'
import ItemDetailsSheet from './ItemDetailsSheet'

export default function ItemMenuButton({ item }) {
  const { shoppingStore } = useStores()
  const navigation = useNavigation()
  const openSheet = useSheet()
  const changeList = useListChange()
  const { name } = item

  const actions = {
    edit: () => navigation.navigate('EditShoppingItem', { itemId: item.id }),
    markStaple: () =>
      changeList(`Moved to “${STAPLES_TITLE}”`, () => shoppingStore.editItem(item, { stock: 'staple' })),
    unmarkStaple: () => changeList('Moved to its aisle', () => shoppingStore.editItem(item, { stock: 'bought' })),
    buyOnce: () => changeList(`Added ${name}`, async () => (await shoppingStore.addTypedText(name)).inverseChanges),
    remove: () => changeList(`Removed ${name}`, () => shoppingStore.removeItem(item)),
  }

  async function openMenu() {
    actions[await openSheet(ItemDetailsSheet, { item })]?.()
  }

  return <IconButton icon='dots-vertical' label={`Details of ${name}`} iconSize={20} onPress={openMenu} />
}
