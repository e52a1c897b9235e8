import { expect, test } from 'vitest'
import { MAX_JSON_VALUE_COUNT, parseJsonBody } from './parseJsonBody.js'

const createList = length => Array.from({ length }, () => 0)

test.each([
  ['a list at the limit', createList(MAX_JSON_VALUE_COUNT)],
  ['punctuation inside a string', { html: '\\",[{'.repeat(MAX_JSON_VALUE_COUNT) }],
])('parses %s', (_, value) => {
  expect(parseJsonBody(JSON.stringify(value))).toEqual(value)
})

test.each([
  ['a list past the limit', JSON.stringify(createList(MAX_JSON_VALUE_COUNT + 1))],
  ['a long list after a string that ends in a backslash', JSON.stringify(['\\', createList(MAX_JSON_VALUE_COUNT)])],
  ['nesting past the limit', '['.repeat(MAX_JSON_VALUE_COUNT + 1)],
])('refuses %s', (_, text) => {
  expect(() => parseJsonBody(text)).toThrow(expect.objectContaining({ code: 'too_large' }))
})
