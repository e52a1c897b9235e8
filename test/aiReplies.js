export const TEXT_REPLY = {
  text: 'Here you are.',
  recipe: null,
  variantLabel: null,
  changeSummary: null,
  suggestedChanges: [],
  agreedChanges: [],
  changeDetails: [],
  ideas: [],
  planSuggestions: [],
  savedRecipeIds: [],
  labelChecks: [],
  safetyNotes: [],
  usedPreferenceIds: [],
}

/**
 * Answers the next requests of `stores` with `results` in order, and repeats the last. A result is an Error to reject
 * with, the fields of an AiReply, or a promise of either. Returns the list that collects each AiRequest.
 */
export function mockAiReplies({ apiClient }, ...results) {
  const requests = []
  jest.spyOn(apiClient, 'streamRequest').mockImplementation(async config => {
    requests.push(config.data)
    const result = await results[Math.min(requests.length, results.length) - 1]
    if (result instanceof Error) throw result
    return { ...TEXT_REPLY, ...result }
  })
  return requests
}

/** Sends an event on the stream of the latest request that mockAiReplies received. */
export function emitStreamEvent({ apiClient }, name, data) {
  apiClient.streamRequest.mock.lastCall[0].onEvent(name, data)
}
