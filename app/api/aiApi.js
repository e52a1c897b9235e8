/** @import { AiReply, AiRequest, ReplyReport } from './types' */

/** For the fields that a server of version 1.0 does not send. */
const REPLY_DEFAULTS = { changeDetails: [], savedRecipeIds: [], labelChecks: [], safetyNotes: [] }

/**
 * @param {AiRequest} request
 * @param {(progress: { stage: string, text: string }) => void} options.onProgress `text` is the reply's unchecked text
 *   so far.
 * @returns {Promise<AiReply>}
 */
export async function sendAiRequest(apiClient, request, { signal, onProgress }) {
  let stage = 'thinking'
  let text = ''
  function onEvent(name, data) {
    if (name === 'progress') stage = data.stage
    if (name === 'text') text += data.text
    onProgress({ stage, text })
  }
  return { ...REPLY_DEFAULTS, ...(await apiClient.streamRequest({ url: '/ai/chat', data: request, signal, onEvent })) }
}

/** @param {ReplyReport} report */
export function sendReplyReport(apiClient, report) {
  return apiClient.sendRequest({ method: 'POST', url: '/ai/reports', data: report })
}
