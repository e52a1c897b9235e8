/**
 * Returns a signal that aborts when the client disconnects before the response has been sent.
 * @param {import('node:http').ServerResponse} response
 */
export function createDisconnectSignal(response) {
  // The client can disconnect while the guards run, before any listener exists.
  if (response.closed) return AbortSignal.abort()

  const controller = new AbortController()
  response.once('close', () => {
    if (!response.writableFinished) controller.abort()
  })
  return controller.signal
}
