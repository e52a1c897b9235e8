import { setImmediate } from 'node:timers/promises'

import { afterAll, expect, test } from 'vitest'

import { createJsonLdPage } from '../../../test/support/recipePages.js'
import { MAX_ELEMENT_DEPTH } from '../html/parseHtml.js'
import { MAX_PAGE_BYTES } from '../import.constants.js'
import { ParserPool } from './parserPool.js'

const DEEPEST_BRANCH = `${'<div>'.repeat(MAX_ELEMENT_DEPTH)}Stir${'</div>'.repeat(MAX_ELEMENT_DEPTH)}`
const SLOW_PAGE = DEEPEST_BRANCH.repeat(MAX_PAGE_BYTES / DEEPEST_BRANCH.length)

const pool = new ParserPool()
const parseBody = (body, timeoutMs) => pool.parsePage({ url: new URL('https://recipes.test/'), body }, timeoutMs)

afterAll(() => pool.onApplicationShutdown())

test('reads a page nested to MAX_ELEMENT_DEPTH', async () => {
  expect(await parseBody(DEEPEST_BRANCH)).toMatchObject({ text: 'Stir' })
})

test('refuses a page nested deeper than MAX_ELEMENT_DEPTH', async () => {
  await expect(parseBody(`<div>${DEEPEST_BRANCH}`)).rejects.toMatchObject({ code: 'page_too_large' })
})

test('parses another page while a deeply nested 5 MB page is in progress', async () => {
  const slowResult = parseBody(SLOW_PAGE).catch(error => error)
  await setImmediate()
  expect(await Promise.race([slowResult, parseBody(createJsonLdPage())])).toMatchObject({ title: 'Leek soup' })
})

test('keeps working after a page exceeds its timeout', async () => {
  await expect(parseBody(SLOW_PAGE, 10)).rejects.toMatchObject({ code: 'page_timeout' })
  expect(await parseBody(createJsonLdPage())).toMatchObject({ title: 'Leek soup' })
})
