import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import Button from '../../components/core/Button'
import ConfirmationSheet from '../../components/core/ConfirmationSheet'
import EmptyState from '../../components/core/EmptyState'
import IconButton from '../../components/core/IconButton'
import Screen from '../../components/core/Screen'
import ScrollBody from '../../components/core/ScrollBody'
import AddItemField from '../../components/shopping/AddItemField'
import ShoppingItems from '../../components/shopping/ShoppingItems'
import { useServices } from '../../context/ServicesContext'
import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { formatShoppingList } from '../../domain/features/shopping/buildShoppingList'
import { useAction } from '../../hooks/core/useAction'
import { useLineRemoval } from '../../hooks/shopping/useLineRemoval'
import { spacing } from '../../style/tokens'

const TITLE = 'Shopping list'

function ShoppingListScreen({ navigation }) {
  const { ruleStore, shoppingStore } = useStores()
  const { sharing } = useServices()
  const openSheet = useSheet()
  const removeLines = useLineRemoval()
  const isEmpty = shoppingStore.lines.length === 0

  const shareList = useAction(() =>
    sharing.shareText({ title: TITLE, text: formatShoppingList(shoppingStore.aisles, ruleStore.rulesInForce) }),
  )

  const clearList = useAction(async () => {
    const isConfirmed = await openSheet(ConfirmationSheet, {
      title: 'Clear the whole list?',
      message: 'Every item goes, ticked or not. Your recipes and your plan stay as they are.',
      confirmLabel: 'Clear',
      isDestructive: true,
    })
    if (isConfirmed) await removeLines(shoppingStore.lines, 'List cleared')
  })

  const actions = (
    <>
      <IconButton
        icon='share-variant-outline'
        label='Share list'
        isDisabled={!shoppingStore.hasUncheckedLines}
        onPress={shareList.run}
      />
      <IconButton icon='trash-can-outline' label='Clear list' isDisabled={isEmpty} onPress={clearList.run} />
    </>
  )

  return (
    <Screen title={TITLE} actions={actions}>
      <AddItemField style={styles.field} />
      {isEmpty ? (
        <ScrollBody>
          <EmptyState
            icon='basket-outline'
            title='Nothing to buy'
            message='Type an item above, or add a recipe or a planned week.'
          >
            <Button variant='secondary' label='Browse recipes' onPress={() => navigation.navigate('Library')} />
          </EmptyState>
        </ScrollBody>
      ) : (
        <ShoppingItems />
      )}
    </Screen>
  )
}

export default observer(ShoppingListScreen)

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: spacing.xs },
})
