import { randomUUID } from 'node:crypto'

import express from 'express'
import { z } from 'zod'

import { createMessage, MODES } from './modes.mjs'

// Longer than the app's 45 s timeout.
const DEFAULT_SLOW_DELAY_MS = 60_000
const MAX_RECORDED_REQUEST_COUNT = 200

const settingsSchema = z.object({ mode: z.enum(MODES), delayMs: z.int().min(0).default(DEFAULT_SLOW_DELAY_MS) })

/** The server names the response format after the task, and sends the rest of the request as its last message. */
function parseCompletionRequest({ messages, response_format: responseFormat }) {
  return { task: responseFormat.json_schema.name, ...JSON.parse(messages.at(-1).content) }
}

function createCompletion(model, message) {
  return {
    id: `chatcmpl-${randomUUID()}`,
    object: 'chat.completion',
    created: Math.floor(Date.now() / 1000),
    model,
    choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', ...message } }],
  }
}

/** An OpenAI-compatible chat completions endpoint, with routes that set its mode and list the requests it got. */
export function createModelRouter() {
  let settings = settingsSchema.parse({ mode: 'normal' })
  let recordedRequests = []
  const router = express.Router()
  router.use(express.json({ limit: '10mb' }))

  router.post('/v1/chat/completions', (request, response) => {
    const aiRequest = parseCompletionRequest(request.body)
    recordedRequests = [...recordedRequests, aiRequest].slice(-MAX_RECORDED_REQUEST_COUNT)

    const completion = createCompletion(request.body.model, createMessage(aiRequest, settings.mode))
    if (settings.mode !== 'slow') return response.json(completion)

    const timer = setTimeout(() => response.json(completion), settings.delayMs)
    response.once('close', () => clearTimeout(timer))
  })

  router.get('/mode', (request, response) => response.json({ mode: settings.mode, modes: MODES }))

  router.put('/mode', (request, response) => {
    const { data, error } = settingsSchema.safeParse(request.body)
    if (error) return response.status(400).json({ code: 'invalid_request', message: z.prettifyError(error) })
    settings = data
    response.json({ mode: settings.mode, modes: MODES })
  })

  router.get('/requests', (request, response) => response.json(recordedRequests))

  router.delete('/requests', (request, response) => {
    recordedRequests = []
    response.status(204).end()
  })

  return router
}
