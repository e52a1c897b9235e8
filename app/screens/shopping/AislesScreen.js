import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import Button from '../../components/core/Button'
import IconButton from '../../components/core/IconButton'
import Notice from '../../components/core/Notice'
import Screen from '../../components/core/Screen'
import ScrollBody from '../../components/core/ScrollBody'
import TextField from '../../components/core/TextField'
import { useServices } from '../../context/ServicesContext'
import { useStores } from '../../context/StoresContext'
import { isDefaultAisle } from '../../domain/features/shopping/aisles'
import { useSaveAndClose } from '../../hooks/core/useSaveAndClose'

const MAX_NAME_LENGTH = 60

export default function AislesScreen() {
  const { createId } = useServices()
  const { shoppingStore } = useStores()
  const [initialAisles] = useState(() => shoppingStore.list.orderedAisles)
  const [aisles, setAisles] = useState(initialAisles)
  const hasBlankName = aisles.some(({ name }) => name.trim() === '')
  const saveAisles = useSaveAndClose(aisles !== initialAisles, () => shoppingStore.saveAisles(aisles))

  function moveAisle(aisle, index) {
    const otherAisles = aisles.filter(other => other !== aisle)
    setAisles([...otherAisles.slice(0, index), aisle, ...otherAisles.slice(index)])
  }

  function renderAisle(aisle, index) {
    const { id, name } = aisle
    const deleteButton = !isDefaultAisle(aisle) && (
      <IconButton
        icon='trash-can-outline'
        label={`Delete ${name}`}
        onPress={() => setAisles(aisles.filter(other => other !== aisle))}
      />
    )
    return (
      <View key={id} style={styles.row}>
        <TextField
          isLabelHidden
          autoFocus={name === ''}
          label={`Aisle ${index + 1}`}
          maxLength={MAX_NAME_LENGTH}
          value={name}
          error={name.trim() === '' ? 'Give this aisle a name.' : undefined}
          onChangeText={text => setAisles(aisles.map(other => (other === aisle ? { id, name: text } : other)))}
          action={deleteButton}
          style={styles.field}
        />
        <IconButton
          icon='arrow-up'
          label={`Move ${name} up`}
          isDisabled={index === 0}
          onPress={() => moveAisle(aisle, index - 1)}
        />
        <IconButton
          icon='arrow-down'
          label={`Move ${name} down`}
          isDisabled={index === aisles.length - 1}
          onPress={() => moveAisle(aisle, index + 1)}
        />
      </View>
    )
  }

  return (
    <Screen isModal title='Aisles' footer={<Button label='Save' isDisabled={hasBlankName} onPress={saveAisles} />}>
      <ScrollBody>
        <Notice>Put them in the order in which you walk through your shop.</Notice>
        {aisles.map(renderAisle)}
        <Button
          variant='secondary'
          icon='plus'
          label='Add an aisle'
          onPress={() => setAisles([...aisles, { id: createId(), name: '' }])}
        />
      </ScrollBody>
    </Screen>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  field: { flex: 1 },
})
