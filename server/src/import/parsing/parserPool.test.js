import { setImmediate } from 'node:timers/promises'

import { afterAll, expect, test } from 'vitest'

import { createJsonLdPage } from '../../../test/support/recipePages.js'
import { MAX_ELEMENT_COUNT, MAX_ELEMENT_DEPTH } from '../html/parseHtml.js'
import { MAX_PAGE_BYTES } from '../import.constants.js'
import { ParserPool } from './parserPool.js'

// The root element takes one level.
const DEEPEST_BRANCH = `${'<div>'.repeat(MAX_ELEMENT_DEPTH - 1)}Stir${'</div>'.repeat(MAX_ELEMENT_DEPTH - 1)}`
const LARGE_NESTED_PAGE = DEEPEST_BRANCH.repeat(MAX_PAGE_BYTES / DEEPEST_BRANCH.length)

const pool = new ParserPool()
const parseBody = (body, timeoutMs) => pool.parsePage({ url: new URL('https://recipes.test/'), body }, timeoutMs)

afterAll(() => pool.onApplicationShutdown())

test('reads a page nested to MAX_ELEMENT_DEPTH', async () => {
  expect(await parseBody(DEEPEST_BRANCH)).toMatchObject({ text: 'Stir' })
})

test.each([
  ['MAX_ELEMENT_DEPTH', `<div>${DEEPEST_BRANCH}`],
  ['MAX_ELEMENT_COUNT', '<br>'.repeat(MAX_ELEMENT_COUNT + 1)],
])('refuses a page that exceeds %s', async (_, body) => {
  await expect(parseBody(body)).rejects.toMatchObject({ code: 'page_too_large' })
})

test('leaves the event loop free while it parses a deeply nested 5 MB page', async () => {
  const parsing = parseBody(LARGE_NESTED_PAGE).catch(error => error)
  expect(await Promise.race([parsing, setImmediate('next task')])).toBe('next task')
  await parsing
})

test('keeps working after a page exceeds its timeout', async () => {
  await expect(parseBody(LARGE_NESTED_PAGE, 1)).rejects.toMatchObject({ code: 'page_timeout' })
  expect(await parseBody(createJsonLdPage())).toMatchObject({ title: 'Leek soup' })
})
