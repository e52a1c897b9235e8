import { useState } from 'react'

import Button from '../../components/core/Button'
import Chip from '../../components/core/Chip'
import ChipRow from '../../components/core/ChipRow'
import Notice from '../../components/core/Notice'
import Screen from '../../components/core/Screen'
import ScrollBody from '../../components/core/ScrollBody'
import Section from '../../components/core/Section'
import TextField from '../../components/core/TextField'
import { useStores } from '../../context/StoresContext'
import { MAX_TYPED_ITEM_LENGTH } from '../../domain/features/shopping/typedItems'
import { useSaveAndClose } from '../../hooks/core/useSaveAndClose'

export default function EditShoppingItemScreen({ route }) {
  const { shoppingStore } = useStores()
  const [item] = useState(() => shoppingStore.list.items.find(({ id }) => id === route.params.itemId))
  // Only the fields that the cook has changed, so that the others keep following the recipes.
  const [edits, setEdits] = useState({})
  const values = {
    text: item.typedItem?.text,
    name: item.name,
    amountText: item.amountText,
    aisleId: item.aisleId,
    ...edits,
  }
  const textError = values.text?.trim() === '' ? 'Type what to buy.' : undefined
  const saveItem = useSaveAndClose(Object.keys(edits).length > 0, () => shoppingStore.editItem(item, edits))

  function getFieldProps(field) {
    const onChangeText = text => setEdits({ ...edits, [field]: text })
    return { value: values[field], maxLength: MAX_TYPED_ITEM_LENGTH, onChangeText }
  }

  return (
    <Screen
      isModal
      title='Edit item'
      footer={<Button label='Save' isDisabled={Boolean(textError)} onPress={saveItem} />}
    >
      <ScrollBody>
        {item.typedItem ? (
          <TextField label='Item' error={textError} {...getFieldProps('text')} />
        ) : (
          <>
            <TextField
              label='Name'
              hint='Used on every list. Leave it empty for the recipe’s words.'
              {...getFieldProps('name')}
            />
            <TextField
              label='Amount'
              hint='Holds until your plan needs another amount.'
              {...getFieldProps('amountText')}
            />
          </>
        )}
        <Section title='Aisle'>
          <ChipRow>
            {shoppingStore.list.orderedAisles.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                isSelected={id === values.aisleId}
                onPress={() => setEdits({ ...edits, aisleId: id })}
              />
            ))}
          </ChipRow>
          <Notice>It goes to this aisle from now on.</Notice>
        </Section>
      </ScrollBody>
    </Screen>
  )
}
