import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker'

import { toPermission } from './permissions'

// Full quality, since photoFiles.saveImage compresses the result.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 }

/** The URIs of cache files, or none if the picker was cancelled. */
function listPickedUris(result) {
  return result?.assets?.map(asset => asset.uri) ?? []
}

/** The camera permission. The system's library picker needs none. */
export async function getPermission() {
  return toPermission(await getCameraPermissionsAsync())
}

export async function requestPermission() {
  return toPermission(await requestCameraPermissionsAsync())
}

export async function takePhoto() {
  return listPickedUris(await launchCameraAsync(PICKER_OPTIONS))
}

/** The file picker that older Android versions fall back to ignores `limit`, so the result is cut to it. */
export async function chooseImages(limit) {
  const selectionOptions = { allowsMultipleSelection: limit > 1, selectionLimit: limit, orderedSelection: true }
  return listPickedUris(await launchImageLibraryAsync({ ...PICKER_OPTIONS, ...selectionOptions })).slice(0, limit)
}

/** Resolves, once, to the result of a picker that was open when Android destroyed the app's activity. */
export async function takePendingImages() {
  return listPickedUris(await getPendingResultAsync())
}
