import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'

import ALARM_SOUND from '../../assets/timer_alarm.wav'

let player = null

/** Loops the alarm until stopAlarm, also on a muted phone. expo-audio pauses it while the app is in the background. */
export async function startAlarm() {
  if (player) return
  player = createAudioPlayer(ALARM_SOUND)
  player.loop = true
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' })
  player?.play()
}

export function stopAlarm() {
  // Pausing also ends the audio session, which restores the volume of other apps.
  player?.pause()
  player?.remove()
  player?.release()
  player = null
}
