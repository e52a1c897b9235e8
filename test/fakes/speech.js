/** Queues texts as expo-speech does. */
export function createFakeSpeech() {
  const speech = {
    queuedTexts: [],
    speakText: text => void speech.queuedTexts.push(text),
    stopSpeaking: async () => void (speech.queuedTexts = []),
  }
  return speech
}
