import { expect, test } from 'vitest'
import { serializeError } from './serializeError.js'

test('keeps the type, the code and the stack frames', () => {
  expect(serializeError(Object.assign(new RangeError('tahini'), { code: 'ERANGE' }))).toEqual({
    type: 'RangeError',
    code: 'ERANGE',
    stack: expect.arrayContaining([expect.stringContaining('serializeError.test.js')]),
  })
})

test.each([
  ['a message', new Error('tahini')],
  ['a message that imitates a stack frame', new Error('Failed query\n    at tahini')],
  ['a cause', new Error('Failed', { cause: new Error('tahini') })],
  ['a property', Object.assign(new Error('Failed'), { params: ['tahini'] })],
  ['a thrown string', 'tahini'],
])('omits the content of %s', (_, error) => {
  expect(JSON.stringify(serializeError(error))).not.toContain('tahini')
})

test('terminates on a circular cause', () => {
  const error = new Error('Failed')
  error.cause = error

  expect(serializeError(error).cause.cause.cause.cause).toBeUndefined()
})
