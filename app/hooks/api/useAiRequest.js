import { useAiGate } from '../gates/useAiGate'
import { useRequest } from './useRequest'

/** useRequest behind the AI gate. */
export function useAiRequest(sendRequest) {
  return useRequest(sendRequest, { passGate: useAiGate() })
}
