export const MODES = ['normal', 'slow', 'refusal', 'malformed']

/** Returns the `content` and `refusal` of the assistant's message. */
export function createMessage(request, mode) {
  if (mode === 'refusal') return { content: null, refusal: "I'm sorry, I can't help with that." }
  if (mode === 'malformed') return { content: '{"text": "Here is your recipe", "recipe": {"title": ', refusal: null }
  const lists = { ideas: [], suggestedChanges: [], agreedChanges: [], usedPreferenceIds: [] }
  return { content: JSON.stringify({ text: 'What would you like to cook?', recipe: null, ...lists }), refusal: null }
}
