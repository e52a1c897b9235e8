import { Dependencies, Injectable } from '@nestjs/common'
import { ConfigService } from '@nestjs/config'
import OpenAI from 'openai'
import { buildMessages } from './buildMessages.js'
import { MAX_OUTPUT_LENGTH, MODEL_IDLE_TIMEOUT_MS, MODEL_TOTAL_TIMEOUT_MS } from './limits.js'
import { classifyModelError, createModelError } from './modelErrors.js'
import { JSON_SCHEMAS } from './outputSchemas.js'
import { parseCompletion } from './parseCompletion.js'

@Injectable()
@Dependencies(ConfigService)
export class ModelClient {
  constructor(config) {
    // No temperature or token limit is sent: providers name them differently, and some models reject them.
    this.modelParameters = { model: config.get('MODEL_NAME'), reasoning_effort: config.get('MODEL_REASONING_EFFORT') }
    this.openAi = new OpenAI({
      baseURL: config.get('MODEL_BASE_URL'),
      apiKey: config.get('MODEL_API_KEY'),
      maxRetries: 0,
      // Otherwise OPENAI_LOG=debug would print request and reply bodies.
      logLevel: 'off',
    })
  }

  /**
   * Returns the model's output, which matches OUTPUT_SCHEMAS[request.task], or throws an ApiError.
   * @param {(chunk: string) => void} [onChunk] Streams the output to this function. A chunk is empty while the model
   *   reasons.
   */
  async generateOutput(request, signal, onChunk) {
    return parseCompletion(request.task, await this.createCompletion(request, signal, onChunk))
  }

  async createCompletion(request, signal, onChunk) {
    const { task } = request
    const body = {
      ...this.modelParameters,
      messages: buildMessages(request),
      response_format: { type: 'json_schema', json_schema: { name: task, strict: true, schema: JSON_SCHEMAS[task] } },
    }
    // The client's own `timeout` option ends when the headers arrive, so it doesn't bound a stalled body.
    const deadline = new AbortController()
    const idleTimer = setTimeout(() => deadline.abort(), MODEL_IDLE_TIMEOUT_MS)
    const totalTimer = setTimeout(() => deadline.abort(), MODEL_TOTAL_TIMEOUT_MS)
    const options = { signal: AbortSignal.any([signal, deadline.signal]) }
    try {
      if (!onChunk) return await this.fetchCompletion(body, options)
      return await this.streamCompletion(body, options, chunk => {
        idleTimer.refresh()
        onChunk(chunk)
      })
    } catch (error) {
      throw createModelError(deadline.signal.aborted ? 'timeout' : classifyModelError(error, request), error)
    } finally {
      clearTimeout(idleTimer)
      clearTimeout(totalTimer)
    }
  }

  async fetchCompletion(body, options) {
    const { choices } = await this.openAi.chat.completions.create(body, options)
    const [{ message, finish_reason: finishReason }] = choices
    return { content: message.content ?? '', isRefusal: Boolean(message.refusal), finishReason }
  }

  async streamCompletion(body, options, onChunk) {
    const completion = { content: '', isRefusal: false, finishReason: null }
    for await (const { choices } of await this.openAi.chat.completions.create({ ...body, stream: true }, options)) {
      const { delta, finish_reason: finishReason } = choices[0] ?? {}
      const chunk = delta?.content ?? ''
      completion.content += chunk
      completion.isRefusal ||= Boolean(delta?.refusal)
      completion.finishReason ??= finishReason
      if (completion.content.length > MAX_OUTPUT_LENGTH) return { ...completion, finishReason: 'length' }
      onChunk(chunk)
    }
    // The client ends an aborted stream without an error.
    options.signal.throwIfAborted()
    return completion
  }
}
