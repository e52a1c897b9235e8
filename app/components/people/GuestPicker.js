import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import { usePresentScreen } from '../../hooks/core/usePresentScreen'
import Chip from '../core/Chip'
import ChipRow from '../core/ChipRow'

/** Selects any number of guests. It opens a screen to add one, so it belongs on a screen and not in a sheet. */
function GuestPicker({ selectedIds, onChange }) {
  const { ruleStore } = useStores()
  const presentScreen = usePresentScreen()

  function toggleGuest(guestId) {
    onChange(selectedIds.includes(guestId) ? selectedIds.filter(id => id !== guestId) : [...selectedIds, guestId])
  }

  async function addGuest() {
    const previousIds = ruleStore.guests.map(guest => guest.id)
    await presentScreen('EditPerson', { role: 'guest' })
    const newIds = ruleStore.guests.map(guest => guest.id).filter(id => !previousIds.includes(id))
    if (newIds.length > 0) onChange([...selectedIds, ...newIds])
  }

  return (
    <ChipRow>
      {ruleStore.guests.map(({ id, name }) => (
        <Chip key={id} label={name} isSelected={selectedIds.includes(id)} onPress={() => toggleGuest(id)} />
      ))}
      <Chip icon='account-plus-outline' label='Add a guest' onPress={addGuest} />
    </ChipRow>
  )
}

export default observer(GuestPicker)
