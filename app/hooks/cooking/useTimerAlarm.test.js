import { renderHook } from '@testing-library/react-native'

import { createTestStores, saveRecipe } from '../../../test/testStores'
import { ServicesContext } from '../../context/ServicesContext'
import { StoresContext } from '../../context/StoresContext'
import { useTimerAlarm } from './useTimerAlarm'

let alarm, timerStore

beforeEach(async () => {
  const stores = await createTestStores()
  const { id: recipeId } = await saveRecipe(stores)
  alarm = stores.services.alarm
  timerStore = stores.timerStore
  jest.useFakeTimers()
  await timerStore.startTimer({ id: 'rice', recipeId, name: 'Rice', description: '', seconds: 60 })
  await timerStore.startTimer({ id: 'eggs', recipeId, name: 'Eggs', description: '', seconds: 90 })
  renderHook(useTimerAlarm, {
    wrapper: ({ children }) => (
      <ServicesContext value={stores.services}>
        <StoresContext value={stores}>{children}</StoresContext>
      </ServicesContext>
    ),
  })
})

test('the alarm starts when the first timer ends', () => {
  jest.advanceTimersByTime(59_000)
  expect(alarm.isRinging).toBe(false)

  jest.advanceTimersByTime(1000)

  expect(alarm.isRinging).toBe(true)
})

test('the alarm stops only when every ended timer is dismissed', async () => {
  jest.advanceTimersByTime(600_000)
  await timerStore.removeTimer('rice')
  expect(alarm.isRinging).toBe(true)

  await timerStore.removeTimer('eggs')

  expect(alarm.isRinging).toBe(false)
})
