import { readFileSync } from 'node:fs'
import { CHAT_TASKS, EFFORTS, REGISTERS } from './ai.schemas.js'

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
const TASK_PROMPTS = readPrompts('tasks', [...CHAT_TASKS, 'import'])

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

/** Returns a system message made only of prompt files, then a user message with the rest of `request` as JSON. */
export function buildMessages({ task, ...data }) {
  return [
    { role: 'system', content: buildSystemPrompt(task, data.style) },
    { role: 'user', content: serializeData(data) },
  ]
}
