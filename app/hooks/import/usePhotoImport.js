import { useNavigation } from '@react-navigation/native'

import { useServices } from '../../context/ServicesContext'
import { useStores } from '../../context/StoresContext'
import { MAX_PHOTO_COUNT } from '../../domain/features/import/pendingImport'
import { useAction } from '../core/useAction'
import { usePhotoPicker } from '../photos/usePhotoPicker'

/** Returns a function that picks photos of a recipe, and opens Import on them. */
export function usePhotoImport() {
  const { createId } = useServices()
  const { photoPickerStore } = useStores()
  const navigation = useNavigation()
  const pickImages = usePhotoPicker()

  const action = useAction(async () => {
    const owner = { importId: createId() }
    const sourceUris = await pickImages({ owner, limit: MAX_PHOTO_COUNT })
    if (sourceUris.length === 0) return
    await photoPickerStore.addImages(owner, sourceUris)
    navigation.navigate('Import', owner)
  })
  return action.run
}
