import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network'

import { addReconnectListener, isConnected } from './network'

jest.mock('expo-network')

test.each([
  [true, true],
  [false, false],
  [undefined, true],
])('a network state with isConnected %s resolves to %s', async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: state })

  expect(await isConnected()).toBe(expected)
})

test('a reconnect listener ignores a lost connection', () => {
  const listener = jest.fn()
  addReconnectListener(listener)
  const [emitState] = addNetworkStateListener.mock.lastCall

  emitState({ isConnected: false })
  emitState({ isConnected: true })

  expect(listener).toHaveBeenCalledTimes(1)
})
