import { once } from 'node:events'
import { createServer } from 'node:http'

/** Starts a website on a free loopback port. */
export async function startTestSite() {
  const handlers = []
  const requestedUrls = []
  const server = createServer((request, response) => {
    requestedUrls.push(origin + request.url)
    handlers[request.url.slice(1)](response)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const origin = `http://127.0.0.1:${server.address().port}`

  /** Returns the URL of a new route that calls `handleResponse`. */
  const addRoute = handleResponse => `${origin}/${handlers.push(handleResponse) - 1}`
  const addPage = (body, { status = 200, headers } = {}) =>
    addRoute(response => response.writeHead(status, { 'content-type': 'text/html', ...headers }).end(body))

  return {
    origin,
    requestedUrls,
    addRoute,
    addPage,
    addRedirect: location => addPage('', { status: 302, headers: { location } }),
    close() {
      server.closeAllConnections()
      return once(server.close(), 'close')
    },
  }
}
