import { MutationObserver } from '@tanstack/react-query'

import { queryClient } from './queryClient'

beforeEach(() => jest.useFakeTimers())

afterEach(() => {
  queryClient.clear()
  jest.useRealTimers()
})

test('a request that outlives its screen keeps no timer running', async () => {
  const observer = new MutationObserver(queryClient, { mutationFn: () => new Promise(() => {}) })
  const unsubscribe = observer.subscribe(() => {})
  observer.mutate()

  unsubscribe()
  await jest.advanceTimersByTimeAsync(100)

  expect(jest.getTimerCount()).toBe(0)
})

test('a settled request is not retained', async () => {
  await new MutationObserver(queryClient, { mutationFn: async () => {} }).mutate()

  expect(queryClient.getMutationCache().getAll()).toEqual([])
})
