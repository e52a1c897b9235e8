import { tokenizeText } from './tokenizeText'

const getTerms = text => tokenizeText(text).map(token => token.normalized)

test('gives each token its type, lemma and offsets', () => {
  expect(tokenizeText('2 Jalapeños,')).toEqual([
    { type: 'number', text: '2', normalized: '2', lemma: '2', hasOtherForm: false, start: 0, end: 1 },
    {
      type: 'word',
      text: 'Jalapeños',
      normalized: 'jalapenos',
      lemma: 'jalapeno',
      hasOtherForm: true,
      start: 2,
      end: 11,
    },
    { type: 'symbol', text: ',', normalized: ',', lemma: ',', hasOtherForm: false, start: 11, end: 12 },
  ])
})

test.each([
  ['a byte order mark and CRLF', '\ufeff1 cup\r\n', '1 cup'],
  ['no-break and zero-width spaces', '1\u00a0cup\u200b', '1 cup'],
  ['a decomposed accent', 'cre\u0300me', 'crème'],
  ['a curly apostrophe', 'za’atar', "za'atar"],
  ['a soft hyphen', 'pea\u00adnut', 'peanut'],
  ['a no-break hyphen', 'nut\u2011free', 'nut-free'],
  ['a fraction slash', '3⁄4', '3/4'],
  ['an ordinal indicator for a degree sign', '350ºF', '350°F'],
])('reads text with %s like clean text', (_, text, cleanText) => {
  expect(getTerms(text)).toEqual(getTerms(cleanText))
})
