import { parseSharedText } from './parseSharedText'

test.each([
  ['https://example.com/soup?id=1&x=2#recipe', 'https://example.com/soup?id=1&x=2#recipe', null],
  ['\ufeff https://example.com/soup\r\n', 'https://example.com/soup', null],
  ['Leek soup https://example.com/soup', 'https://example.com/soup', 'Leek soup'],
  ['https://example.com/soup\nLeek soup', 'https://example.com/soup', 'Leek soup'],
  ['“https://example.com/soup”.', 'https://example.com/soup', null],
  ['(https://example.com/Soup_(leek)).', 'https://example.com/Soup_(leek)', null],
  ['https://example.com/crème😍', 'https://example.com/crème', null],
  ['HTTPS://example.com/Soup', 'https://example.com/Soup', null],
  ['www.example.com/soup', 'https://www.example.com/soup', null],
  ['example.com/soup ', 'https://example.com/soup', null],
  ['Add salt.and/or pepper', null, 'Add salt.and/or pepper'],
  ['https://example.com/a https://example.com/b', 'https://example.com/a', 'https://example.com/b'],
  ['2 leeks\n1 potato', null, '2 leeks\n1 potato'],
  ['file:///recipes/soup.txt', null, 'file:///recipes/soup.txt'],
  [' \n', null, null],
])('%j has the link %j and the text %j', (sharedText, url, text) => {
  expect(parseSharedText(sharedText)).toEqual({ url, text })
})
