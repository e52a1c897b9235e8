// Both patterns read unfinished JSON. A quote inside a string is escaped, so neither matches inside one.
const TEXT_FIELD = /"text"\s*:\s*"((?:[^"\\\p{Cc}]|\\["\\/bfnrt]|\\u[\da-fA-F]{4})*)(")?/u
const NON_EMPTY_LIST_START = /"(\w+)"\s*:\s*\[\s*["{]/g

/** Exceeds the length of a match of NON_EMPTY_LIST_START, which may span chunks. */
const OVERLAP_LENGTH = 100
const HEARTBEAT_INTERVAL_MS = 1000

const STAGES_BY_FIELD = new Map([
  ['ingredients', 'ingredients'],
  ['steps', 'steps'],
  ['substitutionLadder', 'substitutions'],
  ['ideas', 'ideas'],
  ['suggestedChanges', 'changes'],
  ['agreedChanges', 'changes'],
  ['planSuggestions', 'plan'],
])

/**
 * Returns a function that takes each chunk of the model's JSON output and calls `sendEvent(name, data)` with:
 * - `text`, `{ text }`: the next characters of the reply's `text`;
 * - `progress`, `{ stage }`: when the stage changes, and as a heartbeat while chunks arrive.
 */
export function createProgressReporter(sendEvent) {
  let content = ''
  let sentLength = 0
  let isTextComplete = false
  let stage = 'thinking'
  let progressTime = -Infinity

  function reportText() {
    const [, escapedText = '', closingQuote] = TEXT_FIELD.exec(content) ?? []
    const text = JSON.parse(`"${escapedText}"`)
    if (text.length > sentLength) sendEvent('text', { text: text.slice(sentLength) })
    sentLength = text.length
    isTextComplete = closingQuote !== undefined
  }

  function reportStage(recentContent) {
    const stages = Array.from(recentContent.matchAll(NON_EMPTY_LIST_START), ([, field]) => STAGES_BY_FIELD.get(field))
    const nextStage = stages.findLast(Boolean) ?? stage
    if (nextStage === stage && performance.now() - progressTime < HEARTBEAT_INTERVAL_MS) return
    stage = nextStage
    progressTime = performance.now()
    sendEvent('progress', { stage })
  }

  return function reportChunk(chunk) {
    content += chunk
    reportStage(content.slice(-chunk.length - OVERLAP_LENGTH))
    if (!isTextComplete) reportText()
  }
}
