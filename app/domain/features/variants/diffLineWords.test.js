import { diffLineWords, elideUnchangedWords } from './diffLineWords'

const formatSegments = segments => segments.map(({ text, isChanged }) => (isChanged ? `[${text}]` : text)).join('')

test('a mixed fraction changes as one figure', () => {
  const { before, after } = diffLineWords('1 1/2 cups flour', '1 1/4 cups flour')

  expect([before, after].map(formatSegments)).toEqual(['[1 1/2] cups flour', '[1 1/4] cups flour'])
})

test('elideUnchangedWords keeps the words beside a change', () => {
  const createStep = minutes => `${'Stir well. '.repeat(10)}Bake for ${minutes} minutes.`

  const { after } = diffLineWords(createStep(25), createStep(30))

  expect(formatSegments(elideUnchangedWords(after))).toBe('… well. Stir well. Bake for [30] minutes.')
})
