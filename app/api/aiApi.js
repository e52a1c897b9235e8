/** @import { AiReply, AiRequest } from './types' */

/**
 * @param {AiRequest} request
 * @returns {Promise<AiReply>}
 */
export function sendAiRequest(apiClient, request, signal) {
  return apiClient.sendRequest({ method: 'POST', url: '/ai/chat', data: request, signal })
}
