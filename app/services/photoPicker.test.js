import * as ImagePicker from 'expo-image-picker'

import { choosePhoto, getPermission, requestPermission, takePhoto } from './photoPicker'

jest.mock('expo-image-picker')

describe.each([
  ['takePhoto', takePhoto, ImagePicker.launchCameraAsync],
  ['choosePhoto', choosePhoto, ImagePicker.launchImageLibraryAsync],
])('%s', (_, pickPhoto, launchPicker) => {
  test('picks one image without the media library permission', async () => {
    launchPicker.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///picked.heic' }] })

    expect(await pickPhoto()).toBe('file:///picked.heic')
    expect(launchPicker).toHaveBeenCalledWith({ mediaTypes: ['images'], quality: 1 })
    expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled()
  })

  test('resolves to null when cancelled', async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null })

    expect(await pickPhoto()).toBeNull()
  })
})

test("the permission is the camera's", async () => {
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue({ status: 'undetermined', canAskAgain: true })
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false })

  expect([await getPermission(), await requestPermission()]).toEqual(['requestable', 'denied'])
})
