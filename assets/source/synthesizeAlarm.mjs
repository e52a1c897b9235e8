// Writes assets/timer_alarm.wav: four rising bell strikes, repeated. Run it with Node.
import { writeFileSync } from 'node:fs'

const SAMPLE_RATE = 16_000
// iOS plays its default sound in place of a notification sound of 30 s or more.
const DURATION_SECONDS = 24
const PHRASE_SECONDS = 1.5
const STRIKE_INTERVAL_SECONDS = 0.17
const ATTACK_SECONDS = 0.003
// C6, E6, G6 and C7, which a phone's speaker plays loudly and an extractor fan does not mask.
const STRIKE_FREQUENCIES = [1046.5, 1318.5, 1568, 2093]
const PARTIALS = [
  { ratio: 1, gain: 1, decayRate: 7 },
  { ratio: 2, gain: 0.45, decayRate: 10 },
  { ratio: 2.76, gain: 0.25, decayRate: 16 },
]
const PEAK_AMPLITUDE = 32_000

function getStrikeAmplitude(frequency, seconds) {
  if (seconds < 0) return 0
  const amplitude = PARTIALS.reduce(
    (sum, { ratio, gain, decayRate }) =>
      sum + gain * Math.exp(-decayRate * seconds) * Math.sin(2 * Math.PI * frequency * ratio * seconds),
    0,
  )
  return amplitude * Math.min(seconds / ATTACK_SECONDS, 1)
}

function getSample(sampleIndex) {
  const seconds = (sampleIndex / SAMPLE_RATE) % PHRASE_SECONDS
  return STRIKE_FREQUENCIES.reduce(
    (sum, frequency, index) => sum + getStrikeAmplitude(frequency, seconds - index * STRIKE_INTERVAL_SECONDS),
    0,
  )
}

/** A RIFF header for 16-bit mono PCM. */
function createWavHeader(dataByteCount) {
  return Buffer.concat(
    [
      'RIFF',
      Uint32Array.of(36 + dataByteCount).buffer,
      'WAVEfmt ',
      Uint32Array.of(16).buffer,
      Uint16Array.of(1, 1).buffer,
      Uint32Array.of(SAMPLE_RATE, SAMPLE_RATE * 2).buffer,
      Uint16Array.of(2, 16).buffer,
      'data',
      Uint32Array.of(dataByteCount).buffer,
    ].map(field => Buffer.from(field)),
  )
}

const samples = Array.from({ length: SAMPLE_RATE * DURATION_SECONDS }, (_, index) => getSample(index))
const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0)
const data = Buffer.from(Int16Array.from(samples, sample => (sample / peak) * PEAK_AMPLITUDE).buffer)
writeFileSync(new URL('../timer_alarm.wav', import.meta.url), Buffer.concat([createWavHeader(data.length), data]))
