import { MutationCache, QueryClient } from '@tanstack/react-query'

// A finite `gcTime` would poll at that interval for as long as a request outlives its screen.
const mutationCache = new MutationCache({
  onSettled: (data, error, variables, context, mutation) => mutationCache.remove(mutation),
})

// ApiClient reports being offline as an error, so react-query must not pause a request until the network returns.
export const queryClient = new QueryClient({
  mutationCache,
  defaultOptions: { mutations: { networkMode: 'always', retry: false, gcTime: Infinity } },
})
