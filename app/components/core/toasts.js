import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'

import { describeError } from '../../lib/errors'

const DEFAULT_DURATION_MS = 3500
const ERROR_DURATION_MS = 6000

/** @param {{ action?: { label: string, onPress: () => void }, durationMs?: number }} [options] */
export function showToast(message, { action, durationMs = DEFAULT_DURATION_MS } = {}) {
  Toast.show({ type: 'notice', text1: message, visibilityTime: durationMs, props: { action } })
  AccessibilityInfo.announceForAccessibility(message)
}

export function showErrorToast(error) {
  showToast(describeError(error), { durationMs: ERROR_DURATION_MS })
}
