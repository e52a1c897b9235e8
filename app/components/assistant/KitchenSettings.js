import { observer } from 'mobx-react-lite'

import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { USUAL_SERVINGS_OPTIONS } from '../../domain/features/assistant/kitchen'
import { formatServings } from '../../domain/recipe/servings'
import { useAction } from '../../hooks/core/useAction'
import ChoiceSheet from '../core/ChoiceSheet'
import ListRow from '../core/ListRow'
import Section from '../core/Section'
import EquipmentSheet from './EquipmentSheet'

const SERVINGS_OPTIONS = USUAL_SERVINGS_OPTIONS.map(servings => ({ value: servings, title: formatServings(servings) }))

function KitchenSettings() {
  const { kitchenStore } = useStores()
  const { usualServings, equipment } = kitchenStore.kitchen
  const openSheet = useSheet()

  const chooseServings = useAction(async () => {
    const servings = await openSheet(ChoiceSheet, {
      title: 'Usual servings',
      options: SERVINGS_OPTIONS,
      selectedValue: usualServings,
    })
    if (servings) await kitchenStore.setUsualServings(servings)
  })

  return (
    <Section title='Your kitchen'>
      <ListRow
        icon='silverware-fork-knife'
        title='Usual servings'
        description={usualServings ? formatServings(usualServings) : 'The assistant writes for four until you choose'}
        onPress={chooseServings.run}
      />
      <ListRow
        icon='blender-outline'
        title='Equipment'
        description={equipment.join(', ') || 'Tell the assistant what you cook with'}
        onPress={() => openSheet(EquipmentSheet)}
      />
    </Section>
  )
}

export default observer(KitchenSettings)
