import {
  getCameraPermissionsAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker'

import { toPermission } from './permissions'

// Full quality, since photoFiles.saveImage compresses the result.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 }

function getPickedUri({ canceled, assets }) {
  return canceled ? null : assets[0].uri
}

/** The camera permission. The system's library picker needs none. */
export async function getPermission() {
  return toPermission(await getCameraPermissionsAsync())
}

export async function requestPermission() {
  return toPermission(await requestCameraPermissionsAsync())
}

/** Resolves to the URI of a cache file, or null if cancelled. */
export async function takePhoto() {
  return getPickedUri(await launchCameraAsync(PICKER_OPTIONS))
}

/** Resolves to the URI of a cache file, or null if cancelled. */
export async function choosePhoto() {
  return getPickedUri(await launchImageLibraryAsync(PICKER_OPTIONS))
}
