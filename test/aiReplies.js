const TEXT_REPLY = {
  text: 'Here you are.',
  recipe: null,
  variantLabel: null,
  changeSummary: null,
  suggestedChanges: [],
  agreedChanges: [],
  ideas: [],
  planSuggestions: [],
  usedPreferenceIds: [],
}

/**
 * Answers the next requests of `stores` with `results` in order, and repeats the last. A result is an Error to reject
 * with, the fields of an AiReply, or a promise of either. Returns the list that collects each AiRequest.
 */
export function mockAiReplies({ apiClient }, ...results) {
  const requests = []
  const sendUnmockedRequest = Object.getPrototypeOf(apiClient).sendRequest.bind(apiClient)
  jest.spyOn(apiClient, 'sendRequest').mockImplementation(async config => {
    if (config.url !== '/ai/chat') return sendUnmockedRequest(config)
    requests.push(config.data)
    const result = await results[Math.min(requests.length, results.length) - 1]
    if (result instanceof Error) throw result
    return { ...TEXT_REPLY, ...result }
  })
  return requests
}
