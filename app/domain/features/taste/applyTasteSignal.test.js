import { applyTasteSignal } from './applyTasteSignal'

const createSignal = (kind, weight) => ({ kind, subject: 'dill', weight })
const createTaste = (kind, confidence) => ({ kind, subject: 'dill', confidence })

test.each([
  ['a first signal sets the confidence', null, createSignal('like', 0.45), createTaste('like', 0.45)],
  ['repetition raises it', createTaste('like', 0.5), createSignal('like', 0.2), createTaste('like', 0.6)],
  ['contradiction lowers it', createTaste('like', 0.8), createSignal('dislike', 0.2), createTaste('like', 0.6)],
  ['an equal contradiction deletes the taste', createTaste('like', 0.6), createSignal('dislike', 0.6), null],
  ['a stronger one reverses it', createTaste('like', 0.2), createSignal('dislike', 0.6), createTaste('dislike', 0.4)],
])('%s', (_, existingTaste, signal, expectedTaste) => {
  expect(applyTasteSignal(existingTaste, signal)).toEqual(expectedTaste)
})

test('a learned taste never becomes certain', () => {
  const signals = Array(50).fill(createSignal('like', 0.6))
  expect(signals.reduce(applyTasteSignal, null).confidence).toBe(0.95)
})

test('a stated taste is not overruled by inference', () => {
  const statedTaste = { ...createTaste('like', 1), source: 'stated' }
  expect(applyTasteSignal(statedTaste, createSignal('dislike', 0.6))).toEqual(createTaste('like', 1))
})
