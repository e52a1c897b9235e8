import { readFileSync } from 'node:fs'
import { EFFORTS, REGISTERS } from './ai.schemas.js'
import { JSON_SCHEMAS } from './outputSchemas.js'

function readPrompt(name) {
  return readFileSync(new URL(`prompts/${name}.md`, import.meta.url), 'utf8')
}

function readPrompts(directory, names) {
  return new Map(names.map(name => [name, readPrompt(`${directory}/${name}`)]))
}

// The prompts that every request shares come first, so that a provider's prefix cache covers them.
const COMMON_PROMPTS = ['chef', 'recipes', 'drinks'].map(readPrompt)
const REGISTER_PROMPTS = readPrompts('registers', REGISTERS)
const EFFORT_PROMPTS = readPrompts('efforts', EFFORTS)
// Some hosts ignore `response_format`, and others enforce it without showing the model its descriptions.
const TASK_PROMPTS = new Map(
  Object.entries(JSON_SCHEMAS).map(([task, schema]) => [
    task,
    [readPrompt(`tasks/${task}`), readPrompt('output'), JSON.stringify(schema)].join('\n'),
  ]),
)

function buildSystemPrompt(task, style) {
  if (task === 'import') return TASK_PROMPTS.get(task)

  const stylePrompts = [REGISTER_PROMPTS.get(style.register), EFFORT_PROMPTS.get(style.effort)].filter(Boolean)
  return [...COMMON_PROMPTS, ...stylePrompts, TASK_PROMPTS.get(task)].join('\n')
}

/**
 * JSON escaping keeps each value inside its quotes. "<" is escaped as well, because some model servers read chat
 * template markers such as <|im_end|> in a message as the end of that message.
 */
function serializeData(data) {
  return JSON.stringify(data).replaceAll('<', '\\u003c')
}

/**
 * Returns a system message that holds nothing of the request, then a user message with the request as JSON.
 * Any `imageUrls`, which are data URLs, follow that JSON as image parts.
 */
export function buildMessages({ task, imageUrls = [], ...data }) {
  const text = serializeData(data)
  const imageParts = imageUrls.map(url => ({ type: 'image_url', image_url: { url } }))
  return [
    { role: 'system', content: buildSystemPrompt(task, data.style) },
    { role: 'user', content: imageParts.length > 0 ? [{ type: 'text', text }, ...imageParts] : text },
  ]
}
