import { onTestFinished, vi } from 'vitest'

export const MINUTE_MS = 60_000
export const DAY_MS = 24 * 60 * MINUTE_MS

/** Moves `Date` forward for the rest of the current test. Timers keep running in real time. */
export function advanceClock(milliseconds) {
  vi.setSystemTime(Date.now() + milliseconds)
  onTestFinished(() => vi.useRealTimers())
}

/** Sends `requestCount` requests at once and returns the number of responses per status. */
export async function countConcurrentStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)))
  const counts = {}
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1
  return counts
}

export const getWrongCode = code => (code === '000000' ? '000001' : '000000')
