import * as Speech from 'expo-speech'

// With its own audio session, iOS speaks on a muted phone and lowers other audio meanwhile.
const SPEECH_OPTIONS = { useApplicationAudioSession: false }

/** Speech.speak adds to a queue, so call stopSpeaking first to replace what is being read. */
export function speakText(text) {
  // Android throws for a longer text.
  Speech.speak(text.slice(0, Speech.maxSpeechInputLength), SPEECH_OPTIONS)
}

export function stopSpeaking() {
  return Speech.stop()
}
