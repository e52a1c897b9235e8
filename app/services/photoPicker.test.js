import * as ImagePicker from 'expo-image-picker'

import { chooseImages, getPermission, requestPermission, takePendingImages, takePhoto } from './photoPicker'

jest.mock('expo-image-picker')

const createResult = (...uris) => ({ canceled: false, assets: uris.map(uri => ({ uri })) })

test('choosing images needs no media library permission', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(createResult('file:///a.heic', 'file:///b.png'))

  expect(await chooseImages(6)).toEqual(['file:///a.heic', 'file:///b.png'])
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled()
})

test('the limit holds even if the system picker ignores it', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(createResult('file:///a', 'file:///b', 'file:///c'))

  expect(await chooseImages(2)).toEqual(['file:///a', 'file:///b'])
  expect(ImagePicker.launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({ selectionLimit: 2 })
})

test('a cancelled picker resolves to no images', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null })

  expect(await takePhoto()).toEqual([])
})

test.each([
  [createResult('file:///a.jpg'), ['file:///a.jpg']],
  [{ code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed' }, []],
  [null, []],
])('the pending result %j gives %j', async (result, expectedUris) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result)

  expect(await takePendingImages()).toEqual(expectedUris)
})

test("the permission is the camera's", async () => {
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue({ status: 'undetermined', canAskAgain: true })
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false })

  expect([await getPermission(), await requestPermission()]).toEqual(['requestable', 'denied'])
})
