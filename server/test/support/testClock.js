import { onTestFinished, vi } from 'vitest'

export const MINUTE_MS = 60_000
export const DAY_MS = 24 * 60 * MINUTE_MS

/** Moves `Date` forward for the rest of the current test. Timers keep running in real time. */
export function advanceClock(milliseconds) {
  vi.setSystemTime(Date.now() + milliseconds)
  onTestFinished(() => vi.useRealTimers())
}
