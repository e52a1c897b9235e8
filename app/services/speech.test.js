import * as Speech from 'expo-speech'

import { speakText } from './speech'

jest.mock('expo-speech', () => ({ speak: jest.fn(), maxSpeechInputLength: 4000 }))

test("a text is cut to Android's limit, and spoken in its own audio session", () => {
  speakText('a'.repeat(4001))

  expect(Speech.speak).toHaveBeenCalledWith('a'.repeat(4000), { useApplicationAudioSession: false })
})
