import Constants from 'expo-constants'

/** On a phone, localhost is the phone itself. The development machine is the host that served the bundle. */
function resolveLocalhost(url) {
  const bundleHost = Constants.expoConfig?.hostUri?.split(':')[0]
  return bundleHost ? url.replace('//localhost', `//${bundleHost}`) : url
}

export const API_URL = resolveLocalhost(process.env.EXPO_PUBLIC_API_URL)
export const FAKE_SERVER_URL = resolveLocalhost(process.env.EXPO_PUBLIC_FAKE_SERVER_URL)
