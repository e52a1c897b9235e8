import { buildFileName } from './buildFileName'

test.each([
  ["Mum's mac & cheese", "Mum's mac & cheese.pdf"],
  ['../50/50: #1 "best" 100%?', '50 50 1 best 100.pdf'],
  ['Cre\u0300me\u00a0brûlée ❤️', 'Crème brûlée.pdf'],
  ['麻婆豆腐', '麻婆豆腐.pdf'],
  ['🍕', 'Recipe.pdf'],
  ['a'.repeat(200), `${'a'.repeat(60)}.pdf`],
])('the title %j gives %j', (title, expected) => {
  expect(buildFileName(title, 'pdf')).toBe(expected)
})
