import express from 'express'
import { z } from 'zod'

import { sendCompletion, streamCompletion } from './completions.mjs'
import { createMessage, MODES } from './modes.mjs'

// Longer than the app's 45 s timeout.
const DEFAULT_SLOW_DELAY_MS = 60_000
const MAX_RECORDED_REQUEST_COUNT = 200
const NO_IMAGES_MESSAGE = 'Invalid content type. image_url is only supported by certain models.'

const settingsSchema = z.object({ mode: z.enum(MODES), delayMs: z.int().min(0).default(DEFAULT_SLOW_DELAY_MS) })

/** The server names the response format after the task, and sends the rest of the request as its last message. */
function parseCompletionRequest({ messages, response_format: responseFormat }) {
  const task = responseFormat.json_schema.name
  const { content } = messages.at(-1)
  if (typeof content === 'string') return { task, ...JSON.parse(content) }
  const [textPart, ...imageParts] = content
  return { task, ...JSON.parse(textPart.text), imageUrls: imageParts.map(part => part.image_url.url) }
}

/** An OpenAI-compatible chat completions endpoint, with routes that set its mode and list the requests it got. */
export function createModelRouter() {
  let settings = settingsSchema.parse({ mode: 'normal' })
  let recordedRequests = []
  const router = express.Router()
  router.use(express.json({ limit: '20mb' }))

  router.post('/v1/chat/completions', (request, response) => {
    const aiRequest = parseCompletionRequest(request.body)
    recordedRequests = [...recordedRequests, aiRequest].slice(-MAX_RECORDED_REQUEST_COUNT)

    if (settings.mode === 'no_images' && aiRequest.imageUrls) {
      return response.status(400).json({ error: { type: 'invalid_request_error', message: NO_IMAGES_MESSAGE } })
    }

    const { model, stream } = request.body
    const message = createMessage(aiRequest, settings.mode)
    const sendMessage = () => (stream ? streamCompletion : sendCompletion)(response, model, message)
    if (settings.mode !== 'slow') return sendMessage()

    const timer = setTimeout(sendMessage, settings.delayMs)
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
