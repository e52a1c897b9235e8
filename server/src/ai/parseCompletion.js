import { createModelError } from './modelErrors.js'
import { OUTPUT_SCHEMAS } from './outputSchemas.js'

/**
 * Returns the output in a completion, or throws an ApiError. Text around the JSON object, such as a code fence, is
 * ignored, since some hosts don't enforce `response_format`.
 * @param {{ content: string, isRefusal: boolean, finishReason: string | null }} completion
 */
export function parseCompletion(task, { content, isRefusal, finishReason }) {
  if (isRefusal || finishReason === 'content_filter') throw createModelError('refused')
  if (finishReason === 'length') throw createModelError('truncated')
  try {
    return OUTPUT_SCHEMAS[task].parse(JSON.parse(content.slice(content.indexOf('{'), content.lastIndexOf('}') + 1)))
  } catch (error) {
    throw createModelError('malformed', error)
  }
}
