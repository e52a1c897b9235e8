import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import { EQUIPMENT_OPTIONS } from '../../domain/features/assistant/kitchen'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'
import Button from '../core/Button'
import Chip from '../core/Chip'
import ChipRow from '../core/ChipRow'
import Sheet from '../core/Sheet'
import Text from '../core/Text'

function EquipmentSheet({ onClose }) {
  const { kitchenStore } = useStores()
  const handleError = useErrorHandler()
  return (
    <Sheet title='Equipment' onClose={onClose}>
      <Text color='textMuted'>What do you have besides a stove, an oven and everyday pans?</Text>
      <ChipRow>
        {EQUIPMENT_OPTIONS.map(name => (
          <Chip
            key={name}
            label={name}
            isSelected={kitchenStore.kitchen.equipment.includes(name)}
            onPress={() => kitchenStore.toggleEquipment(name).catch(handleError)}
          />
        ))}
      </ChipRow>
      <Button label='Done' onPress={onClose} />
    </Sheet>
  )
}

export default observer(EquipmentSheet)
