import { createProgressChecker } from './createProgressChecker'

const REQUEST = {
  task: 'chat',
  rules: [{ kind: 'allergy', subject: 'sesame', active: true }],
  violations: [],
  context: {},
}

/** Streams `text` one character at a time, and returns each text that was shown. */
function listShownTexts(text, request = REQUEST) {
  const texts = []
  const checkProgress = createProgressChecker(request, progress => texts.push(progress.text))
  for (let length = 1; length <= text.length; length++)
    checkProgress({ stage: 'thinking', text: text.slice(0, length) })
  return texts.filter(Boolean)
}

test.each([
  ['each sentence as it ends', 'Sear it. Rest it! Then', ['Sear it.', 'Sear it. Rest it!']],
  ['a list item at the end of its line', '- Salt\n- Pep', ['- Salt']],
  ['no part of a decimal', 'Use 1.5 cups.', ['Use 1.5 cups.']],
  ['an unfinished bold span as closed', '**Sear it. Now.**', ['**Sear it.**', '**Sear it. Now.**']],
  ['a mere mention of a ruled-out food', 'There is no sesame here.', ['There is no sesame here.']],
  ['nothing from a recommendation of one on', 'Sear it. Finish it with tahini. Serve.', ['Sear it.']],
  ['nothing from a safety claim on', 'Sear it. It is safe for Maya. Serve.', ['Sear it.']],
])('shows %s', (_, text, expectedTexts) => {
  expect(listShownTexts(text)).toEqual(expectedTexts)
})

test('shows no text for a task other than chat', () => {
  expect(listShownTexts('Sear it.', { ...REQUEST, task: 'elevate' })).toEqual([])
})

test('reports a repeated stage once', () => {
  const onProgress = jest.fn()
  const checkProgress = createProgressChecker(REQUEST, onProgress)

  checkProgress({ stage: 'steps', text: '' })
  checkProgress({ stage: 'steps', text: '' })

  expect(onProgress.mock.calls.map(([progress]) => progress.detail)).toEqual([null, 'Writing the steps'])
})
