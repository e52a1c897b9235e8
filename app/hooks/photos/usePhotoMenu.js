import { useState } from 'react'

import ChoiceSheet from '../../components/core/ChoiceSheet'
import ConfirmationSheet from '../../components/core/ConfirmationSheet'
import { useServices } from '../../context/ServicesContext'
import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { useAction } from '../core/useAction'
import { usePermissionGate } from '../gates/usePermissionGate'
import { usePhotoConsent } from '../gates/usePhotoConsent'

const CAMERA_TEXTS = {
  requestable: {
    title: 'Photograph your dish',
    message: 'Saltbox uses the camera only when you take a photo for a recipe. Your phone will ask you to allow it.',
  },
  denied: {
    title: 'Camera access is off',
    message: "Allow it in your phone's settings to take a photo here. You can still choose one from your library.",
  },
}

/** `openMenu` offers to take, choose or remove the photo of `recipe`. `isSaving` is true while one is stored. */
export function usePhotoMenu(recipe) {
  const { photoPicker } = useServices()
  const { photoStore } = useStores()
  const openSheet = useSheet()
  const passGate = usePermissionGate()
  const requestConsent = usePhotoConsent()
  const [isSaving, setIsSaving] = useState(false)

  async function savePhoto(sourceUri) {
    if (sourceUri === null) return
    setIsSaving(true)
    await photoStore.addPhotos(recipe.id, [sourceUri]).finally(() => setIsSaving(false))
    if (photoStore.uploadStore.needsConsent) await requestConsent()
  }

  async function takePhoto() {
    if (await passGate(photoPicker, CAMERA_TEXTS)) await savePhoto(await photoPicker.takePhoto())
  }

  async function choosePhoto() {
    await savePhoto(await photoPicker.choosePhoto())
  }

  async function removePhoto() {
    const isConfirmed = await openSheet(ConfirmationSheet, {
      title: 'Remove this photo?',
      message: "It's deleted from Saltbox for good. The recipe stays.",
      confirmLabel: 'Remove',
      isDestructive: true,
    })
    if (isConfirmed) await photoStore.removePhoto(recipe.id, recipe.photoId)
  }

  const menuAction = useAction(async () => {
    const options = [
      { icon: 'camera-outline', title: 'Take a photo', value: takePhoto },
      { icon: 'image-outline', title: 'Choose from library', value: choosePhoto },
    ]
    if (recipe.photoId)
      options.push({ icon: 'trash-can-outline', title: 'Remove photo', color: 'error', value: removePhoto })
    const runChoice = await openSheet(ChoiceSheet, { title: recipe.photoId ? 'Change photo' : 'Add a photo', options })
    await runChoice?.()
  })

  return { openMenu: menuAction.run, isSaving }
}
