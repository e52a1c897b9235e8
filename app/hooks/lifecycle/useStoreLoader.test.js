import { act, renderHook, waitFor } from '@testing-library/react-native'
import { openDatabaseAsync } from 'expo-sqlite'

import { createSqliteConnection } from '../../../test/sqliteConnection'
import { createTestServices } from '../../../test/testServices'
import { createDeviceServices } from '../../services/deviceServices'
import { useStoreLoader } from './useStoreLoader'

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }))
jest.mock('../../services/alarm', () => ({}))
jest.mock('../../services/calendar', () => ({}))
jest.mock('../../services/notifications', () => ({}))
jest.mock('../../services/errorReporter', () => ({ createErrorReporter() {} }))

let services

beforeEach(async () => {
  openDatabaseAsync.mockReset().mockImplementation(() => createSqliteConnection())
  services = await createTestServices({ connectDatabase: createDeviceServices().connectDatabase })
})

async function mountLoader() {
  const loader = renderHook(() => useStoreLoader(services))
  await waitFor(() => expect(loader.result.current.stores ?? loader.result.current.error).toBeDefined())
  return loader
}

test('a recreated activity gets the stores of the previous one', async () => {
  const firstLoader = await mountLoader()
  const { stores } = firstLoader.result.current
  firstLoader.unmount()

  const secondLoader = await mountLoader()

  expect(secondLoader.result.current.stores).toBe(stores)
})

test('a retry after a failed load reuses the open connection', async () => {
  jest.spyOn(services.locale, 'getDefaultUnits').mockImplementationOnce(() => {
    throw new Error('failed')
  })
  const { result } = await mountLoader()
  expect(result.current.error).toBeDefined()

  act(() => result.current.retry())
  await waitFor(() => expect(result.current.stores).toBeDefined())

  expect(openDatabaseAsync).toHaveBeenCalledTimes(1)
})
