import * as SecureStore from 'expo-secure-store'

import { deleteToken, getToken, saveToken } from './tokenStorage'

jest.mock('expo-secure-store')

test('saveToken writes to the secure store', async () => {
  await saveToken('token-1')

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'token-1')
})

test('getToken reads the same key', async () => {
  await getToken()

  expect(SecureStore.getItemAsync).toHaveBeenCalledWith('sessionToken')
})

test('deleteToken removes the same key', async () => {
  await deleteToken()

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('sessionToken')
})
