import { mergeReplyChanges } from './mergeReplyChanges'

const TEXT = 'Add 1 tbsp capers'

function mergeChanges(changes, reply) {
  return mergeReplyChanges(changes, { suggestedChanges: [], agreedChanges: [], ...reply }, [])
}

test('a pending change is not listed again in another case, spacing or punctuation', () => {
  const result = mergeChanges([{ text: TEXT, status: 'pending' }], { agreedChanges: ['add  1 tbsp Capers. '] })

  expect(result).toEqual({ newChanges: [], acceptedSuggestions: [] })
})

test('another amount is another change', () => {
  const { newChanges } = mergeChanges([{ text: TEXT, status: 'pending' }], { agreedChanges: ['Add 2 tbsp capers'] })

  expect(newChanges).toHaveLength(1)
})

test.each(['skipped', 'removed', 'applied'])('a change that was %s can be agreed anew', status => {
  const { newChanges } = mergeChanges([{ text: TEXT, status }], { agreedChanges: [TEXT] })

  expect(newChanges).toEqual([{ text: TEXT, status: 'pending' }])
})

test('a change that one reply both suggests and agrees is listed once, as agreed', () => {
  const { newChanges } = mergeChanges([], { suggestedChanges: [TEXT], agreedChanges: [TEXT] })

  expect(newChanges).toEqual([{ text: TEXT, status: 'pending' }])
})
