import { EventEmitter, once } from 'node:events'
import express from 'express'

export function createCompletion(message, finishReason = 'stop') {
  return { choices: [{ index: 0, finish_reason: finishReason, message: { role: 'assistant', ...message } }] }
}

/** Writes one chunk of a streamed completion, and returns `response`. */
export function writeChunk(response, delta, finishReason = null) {
  if (!response.headersSent) response.type('text/event-stream')
  response.write(`data: ${JSON.stringify({ choices: [{ index: 0, delta, finish_reason: finishReason }] })}\n\n`)
  return response
}

/** An OpenAI-compatible endpoint that answers as the test says. Emits `request` with each pending response. */
class TestModelServer extends EventEmitter {
  requests = []

  async start() {
    const app = express().post('/v1/chat/completions', express.json({ limit: '50mb' }), (request, response) => {
      this.requests.push({ headers: request.headers, body: request.body })
      this.emit('request', response)
      this.handleResponse(response)
    })
    this.listener = app.listen(0, '127.0.0.1')
    await once(this.listener, 'listening')
    this.baseUrl = `http://127.0.0.1:${this.listener.address().port}/v1`
  }

  /** @param {(response: import('express').Response) => void} handleResponse */
  setHandler(handleResponse) {
    this.handleResponse = handleResponse
    this.requests = []
  }

  setResponse(status, body) {
    this.setHandler(response => response.status(status).send(body))
  }

  setOutput(output) {
    this.setResponse(200, createCompletion({ content: JSON.stringify(output) }))
  }

  /** Returns the JSON document in the user message of the last request. */
  getLastRequestData() {
    return JSON.parse(this.requests.at(-1).body.messages.at(-1).content)
  }

  async close() {
    this.listener.close().closeAllConnections()
    await once(this.listener, 'close')
  }
}

export async function startModelServer() {
  const modelServer = new TestModelServer()
  await modelServer.start()
  return modelServer
}
