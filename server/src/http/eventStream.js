export const EVENT_STREAM_TYPE = 'text/event-stream'

/** JSON wins unless the Accept header prefers a stream. */
export function prefersEventStream(request) {
  return request.accepts('json', EVENT_STREAM_TYPE) === EVENT_STREAM_TYPE
}

export function isEventStream(response) {
  return response.getHeader('Content-Type') === EVENT_STREAM_TYPE
}

/** Writes one server-sent event. The first one sends the headers, so an earlier failure still gets its own status. */
export function sendEvent(response, name, data) {
  if (!response.headersSent) {
    response.setHeader('Content-Type', EVENT_STREAM_TYPE)
    // These stop a reverse proxy from compressing or buffering the events.
    response.set({ 'Cache-Control': 'no-store, no-transform', 'X-Accel-Buffering': 'no' })
  }
  response.write(`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`)
}
