import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'

const CHUNK_PATTERN = /.{1,24}/gsu
const CHUNK_INTERVAL_MS = 10

function createEnvelope(object, model) {
  return { id: `chatcmpl-${randomUUID()}`, object, created: Math.floor(Date.now() / 1000), model }
}

export function sendCompletion(response, model, message) {
  const choice = { index: 0, finish_reason: 'stop', message: { role: 'assistant', ...message } }
  response.json({ ...createEnvelope('chat.completion', model), choices: [choice] })
}

export async function streamCompletion(response, model, { content, refusal }) {
  const envelope = createEnvelope('chat.completion.chunk', model)
  function writeDelta(delta, finishReason = null) {
    const choices = [{ index: 0, delta, finish_reason: finishReason }]
    response.write(`data: ${JSON.stringify({ ...envelope, choices })}\n\n`)
  }

  response.type('text/event-stream')
  writeDelta({ role: 'assistant', content: '', refusal })
  for (const chunk of content?.match(CHUNK_PATTERN) ?? []) {
    await sleep(CHUNK_INTERVAL_MS)
    if (response.closed) return
    writeDelta({ content: chunk })
  }
  writeDelta({}, 'stop')
  response.end('data: [DONE]\n\n')
}
