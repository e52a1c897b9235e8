import { useKeepAwake } from 'expo-keep-awake'

/** Keeps the screen on while it is mounted. */
export default function KeepAwake() {
  // Releasing rejects on Android when the activity is already destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  return null
}
