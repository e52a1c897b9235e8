import ChoiceSheet from '../../components/core/ChoiceSheet'
import { useServices } from '../../context/ServicesContext'
import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { usePermissionGate } from '../gates/usePermissionGate'

const MAX_SELECTION_COUNT = 6

const SOURCE_OPTIONS = [
  { icon: 'camera-outline', title: 'Take a photo', value: 'camera' },
  { icon: 'image-outline', title: 'Choose from library', value: 'library' },
]

const CAMERA_TEXTS = {
  requestable: {
    title: 'Photograph a dish or a recipe',
    message: 'Saltbox uses the camera only when you take a photo for a recipe. Your phone will ask you to allow it.',
  },
  denied: {
    title: 'Camera access is off',
    message: "Allow it in your phone's settings to take a photo here. You can still choose one from your library.",
  },
}

/**
 * Returns `pickImages({ owner, source, limit })`, which resolves to the URIs of the picked images, or to none if the
 * cook cancels. Without `source`, it asks for the camera or the library. See PhotoPickerStore for `owner`.
 */
export function usePhotoPicker() {
  const { photoPicker } = useServices()
  const { photoPickerStore } = useStores()
  const openSheet = useSheet()
  const passGate = usePermissionGate()

  return async function pickImages({ owner, source, limit = Infinity }) {
    source ??= await openSheet(ChoiceSheet, { title: 'Add a photo', options: SOURCE_OPTIONS })
    if (!source || (source === 'camera' && !(await passGate(photoPicker, CAMERA_TEXTS)))) return []
    return photoPickerStore.pickImages({ owner, source, limit: Math.min(limit, MAX_SELECTION_COUNT) })
  }
}
