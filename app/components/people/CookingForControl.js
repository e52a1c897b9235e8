import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import Chip from '../core/Chip'
import CookingForSheet from './CookingForSheet'

function describeDiners(selectedGuests) {
  if (selectedGuests.length === 0) return 'household'
  return `household + ${selectedGuests.length === 1 ? selectedGuests[0].name : `${selectedGuests.length} guests`}`
}

/** Shows and changes whose rules are in force. Renders nothing while there are no guests. */
function CookingForControl() {
  const { guests } = useStores().ruleStore
  const openSheet = useSheet()
  if (guests.length === 0) return null
  return (
    <View style={styles.control}>
      <Chip
        icon='account-multiple-outline'
        trailingIcon='chevron-down'
        label={`Cooking for ${describeDiners(guests.filter(guest => guest.isSelected))}`}
        onPress={() => openSheet(CookingForSheet)}
      />
    </View>
  )
}

export default observer(CookingForControl)

const styles = StyleSheet.create({
  control: { flexDirection: 'row' },
})
