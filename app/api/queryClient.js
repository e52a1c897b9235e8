import { QueryClient } from '@tanstack/react-query'

// ApiClient reports being offline as an error, so react-query must not pause a request until the network returns.
export const queryClient = new QueryClient({
  defaultOptions: { mutations: { networkMode: 'always', retry: false, gcTime: 0 } },
})
