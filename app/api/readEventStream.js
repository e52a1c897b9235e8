import { createParser } from 'eventsource-parser'

/** Calls `onEvent(name, data)` for each server-sent event of `response`, whose data must be JSON, until it ends. */
export async function readEventStream(response, onEvent) {
  const parser = createParser({ onEvent: ({ event, data }) => onEvent(event, JSON.parse(data)) })
  const decoder = new TextDecoder()
  const reader = response.body.getReader()
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    parser.feed(decoder.decode(chunk.value, { stream: true }))
  }
}
