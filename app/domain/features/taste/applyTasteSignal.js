/** A learned taste below this confidence is deleted. */
const MIN_CONFIDENCE = 0.1
/** A confidence of 1 is reserved for what the user stated. */
const MAX_CONFIDENCE = 0.95

function createTaste(kind, subject, confidence) {
  const roundedConfidence = Math.round(Math.min(confidence, MAX_CONFIDENCE) * 100) / 100
  return roundedConfidence < MIN_CONFIDENCE ? null : { kind, subject, confidence: roundedConfidence }
}

/**
 * Updates the taste for a signal's subject. Agreement adds the signal's share of the remaining uncertainty.
 * Contradiction subtracts its weight, and reverses the taste if it is the stronger. A stated taste never changes.
 * @param {object | null} existingTaste The stored taste with the same subject, of either kind.
 * @param {import('./findTasteSignals').TasteSignal} signal
 * @returns {{ kind: 'like' | 'dislike', subject: string, confidence: number } | null} Null means delete.
 */
export function applyTasteSignal(existingTaste, signal) {
  if (!existingTaste) return createTaste(signal.kind, signal.subject, signal.weight)

  const { kind, subject, confidence, source } = existingTaste
  if (source === 'stated') return { kind, subject, confidence }
  if (kind === signal.kind) return createTaste(kind, subject, confidence + (1 - confidence) * signal.weight)
  return createTaste(confidence > signal.weight ? kind : signal.kind, subject, Math.abs(confidence - signal.weight))
}
