import Constants from 'expo-constants'

const ANDROID_BROWSER_AGENT =
  'Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Mobile Safari/537.36'

/** Returns a browser's User-Agent header. On Android, expo-constants gives Dalvik's and not the web view's. */
export async function getBrowserAgent() {
  const agent = await Constants.getWebViewUserAgentAsync()
  return agent?.startsWith('Mozilla/') ? agent : ANDROID_BROWSER_AGENT
}
