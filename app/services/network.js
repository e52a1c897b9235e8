import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network'

/** An unknown state counts as connected, and the request itself then decides. */
export async function isConnected() {
  const state = await getNetworkStateAsync()
  return state.isConnected !== false
}

/** Returns a subscription with a `remove` method. */
export function addReconnectListener(listener) {
  return addNetworkStateListener(state => {
    if (state.isConnected) listener()
  })
}
