import { StyleSheet, View } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { useListChange } from '../../hooks/shopping/useListChange'
import { spacing } from '../../style/tokens'
import Button from '../core/Button'
import Text from '../core/Text'

/** An item that was cleared or removed. */
export default function HiddenItemRow({ item }) {
  const { shoppingStore } = useStores()
  const changeList = useListChange()
  const restoreItem = () => changeList(`Put back ${item.name}`, () => shoppingStore.uncheckItem(item))
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text>{item.name}</Text>
        <Text variant='caption' color='textMuted'>
          {item.status === 'removed' ? 'Removed' : `Bought ${item.amountText}`}
        </Text>
      </View>
      <Button variant='text' label='Put back' aria-label={`Put back ${item.name}`} onPress={restoreItem} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: spacing.xs },
  texts: { flex: 1 },
})
