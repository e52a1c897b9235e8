import { useState } from 'react'

import Button from '../../components/core/Button'
import Screen from '../../components/core/Screen'
import ScrollBody from '../../components/core/ScrollBody'
import TextField from '../../components/core/TextField'
import { useStores } from '../../context/StoresContext'
import { useAction } from '../../hooks/core/useAction'
import { MAX_COLLECTION_NAME_LENGTH } from '../../store/CollectionStore'

/** Renames the collection `collectionId`, or without that param creates one and opens it. */
export default function EditCollectionScreen({ navigation, route }) {
  const { collectionId } = route.params
  const { collectionStore } = useStores()
  const [name, setName] = useState(() => collectionStore.getCollection(collectionId)?.name ?? '')
  const [errorMessage, setErrorMessage] = useState(null)

  function changeName(text) {
    setName(text)
    setErrorMessage(null)
  }

  const saveName = useAction(async () => {
    // A second press may arrive while the screen slides away.
    if (!navigation.isFocused()) return
    const message = collectionStore.validateName(name, collectionId)
    if (message) {
      setErrorMessage(message)
    } else if (collectionId) {
      await collectionStore.renameCollection(collectionId, name)
      navigation.goBack()
    } else {
      navigation.replace('Collection', { collectionId: await collectionStore.createCollection(name) })
    }
  })

  return (
    <Screen
      isModal
      title={collectionId ? 'Rename collection' : 'New collection'}
      footer={<Button label='Save' onPress={saveName.run} />}
    >
      <ScrollBody>
        <TextField
          autoFocus
          label='Name'
          placeholder='Thanksgiving'
          returnKeyType='done'
          maxLength={MAX_COLLECTION_NAME_LENGTH}
          error={errorMessage}
          value={name}
          onChangeText={changeName}
          onSubmitEditing={saveName.run}
        />
      </ScrollBody>
    </Screen>
  )
}
