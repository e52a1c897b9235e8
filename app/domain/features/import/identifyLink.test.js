import { identifyLink, isSameLink } from './identifyLink'

test.each([
  ['https://recipes.test/soup', 'http://www.Recipes.test/soup/'],
  ['https://recipes.test/soup', 'https://recipes.test/soup?utm_source=a&fbclid=b#recipe'],
  ['https://recipes.test/?p=7&lang=en', 'https://m.recipes.test?lang=en&gclid=c&p=7'],
  ['https://youtu.be/abc_1?si=9', 'https://m.youtube.com/watch?t=9&v=abc_1'],
  ['https://www.instagram.com/p/Ab-1/', 'https://instagram.com/ada/reel/Ab-1?igsh=9'],
  ['https://www.tiktok.com/@ada/video/123?_t=9', 'https://www.tiktokv.com/share/video/123/'],
])('%s is the same link as %s', (firstUrl, secondUrl) => {
  expect(isSameLink(firstUrl, secondUrl)).toBe(true)
  expect(secondUrl.toLowerCase()).toContain(identifyLink(firstUrl).urlPart.toLowerCase())
})

test.each([
  ['https://recipes.test/soup', 'https://recipes.test/soup-2'],
  ['https://recipes.test/soup', 'https://other.test/soup'],
  ['https://recipes.test/?p=7', 'https://recipes.test/?p=8'],
  ['https://youtu.be/abc', 'https://youtu.be/ABC'],
])('%s is not the same link as %s', (firstUrl, secondUrl) => {
  expect(isSameLink(firstUrl, secondUrl)).toBe(false)
})
