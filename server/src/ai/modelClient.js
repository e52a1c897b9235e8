import { Dependencies, Injectable } from '@nestjs/common'
import { ConfigService } from '@nestjs/config'
import OpenAI from 'openai'
import { zodResponseFormat } from 'openai/helpers/zod'
import { buildMessages } from './buildMessages.js'
import { classifyModelError, createModelError } from './modelErrors.js'
import { OUTPUT_SCHEMAS } from './outputSchemas.js'

const MODEL_TIMEOUT_MS = 45_000

const RESPONSE_FORMATS = new Map(
  Object.entries(OUTPUT_SCHEMAS).map(([task, schema]) => [task, zodResponseFormat(schema, task)]),
)

@Injectable()
@Dependencies(ConfigService)
export class ModelClient {
  constructor(config) {
    this.modelName = config.get('MODEL_NAME')
    this.openAi = new OpenAI({
      baseURL: config.get('MODEL_BASE_URL'),
      apiKey: config.get('MODEL_API_KEY'),
      maxRetries: 0,
      // Otherwise OPENAI_LOG=debug would print request and reply bodies.
      logLevel: 'off',
    })
  }

  /** Returns the model's output, which matches OUTPUT_SCHEMAS[request.task], or throws an ApiError. */
  async generateOutput(request, signal) {
    const { choices } = await this.createCompletion(request, signal)
    const message = choices[0]?.message
    if (message?.refusal) throw createModelError('refused')
    if (!message?.parsed) throw createModelError('malformed')
    return message.parsed
  }

  async createCompletion(request, signal) {
    // No temperature or token limit is sent: providers name them differently, and some models reject them.
    const body = {
      model: this.modelName,
      messages: buildMessages(request),
      response_format: RESPONSE_FORMATS.get(request.task),
    }
    // The client's own `timeout` option ends when the headers arrive, so it doesn't bound a stalled body.
    const deadline = new AbortController()
    const timer = setTimeout(() => deadline.abort(), MODEL_TIMEOUT_MS)
    const options = { signal: AbortSignal.any([signal, deadline.signal]) }
    try {
      return await this.openAi.chat.completions.parse(body, options)
    } catch (error) {
      throw createModelError(deadline.signal.aborted ? 'timeout' : classifyModelError(error), error)
    } finally {
      clearTimeout(timer)
    }
  }
}
