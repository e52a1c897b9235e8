import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { useListChange } from '../../hooks/shopping/useListChange'
import { spacing } from '../../style/tokens'
import Button from '../core/Button'
import Text from '../core/Text'

function ListProgress() {
  const { shoppingStore } = useStores()
  const changeList = useListChange()
  const { itemsToBuy, checkedItems } = shoppingStore.list
  return (
    <View style={styles.bar}>
      <Text color='textMuted' aria-live='polite' style={styles.count}>
        {itemsToBuy.length > 0 ? `${itemsToBuy.length} to buy` : 'That’s everything'}
      </Text>
      <Button
        variant='text'
        label='Clear ticked'
        isDisabled={checkedItems.length === 0}
        onPress={() => changeList('Ticked items cleared', () => shoppingStore.clearCheckedItems())}
      />
    </View>
  )
}

export default observer(ListProgress)

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: spacing.xs },
  count: { flex: 1 },
})
