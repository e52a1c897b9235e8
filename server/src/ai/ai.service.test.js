import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest'
import { PEANUT_RULE } from '../../test/support/aiFixtures.js'
import { startModelServer } from '../../test/support/testModelServer.js'
import { startTestServer } from '../../test/support/testServer.js'
import { AiService } from './ai.service.js'
import { MAX_SOURCE_TEXT_LENGTH } from './limits.js'

const SOURCE_TEXT = 'Brittle\n1 cup peanuts\n1 cup sugar'
const EXTRACTED_RECIPE = {
  title: 'Brittle',
  kind: 'food',
  servings: null,
  yieldText: null,
  parts: [{ name: '', leadTimeMinutes: 0, ingredients: ['1 cup peanuts', '1 cup sugar'], steps: [] }],
}

let model, server, account
beforeAll(async () => {
  model = await startModelServer()
  server = await startTestServer({ MODEL_BASE_URL: model.baseUrl, AI_DAILY_QUOTA: '1' })
})
beforeEach(async () => {
  model.setOutput({ recipe: EXTRACTED_RECIPE })
  account = (await server.signIn({ plan: 'premium' })).account
})
afterAll(() => Promise.all([server.close(), model.close()]))

function extractRecipe(options) {
  const { signal } = new AbortController()
  return server.app
    .get(AiService)
    .extractRecipe({ account, text: SOURCE_TEXT, rules: [PEANUT_RULE], signal, ...options })
}

describe('extractRecipe', () => {
  test('returns a recipe without servings or steps as it was transcribed', async () => {
    expect(await extractRecipe()).toEqual({
      ...EXTRACTED_RECIPE,
      description: null,
      authorNotes: null,
      sourceName: null,
      prepMinutes: null,
      cookMinutes: null,
      totalMinutes: null,
    })
  })

  test('sends the model the text and the rules, and nothing else', async () => {
    await extractRecipe()

    expect(model.getLastRequestData()).toEqual({ input: SOURCE_TEXT, rules: [PEANUT_RULE] })
  })

  test('returns null when the text has no recipe', async () => {
    model.setOutput({ recipe: null })

    expect(await extractRecipe()).toBeNull()
  })

  test('rejects a recipe that is past the limits of the API', async () => {
    model.setOutput({ recipe: { ...EXTRACTED_RECIPE, title: 'a'.repeat(2000) } })

    await expect(extractRecipe()).rejects.toMatchObject({ code: 'model_invalid_reply' })
  })

  test('requires Premium', async () => {
    const freeSession = await server.signIn()

    await expect(extractRecipe({ account: freeSession.account })).rejects.toMatchObject({ status: 403 })
  })

  test('counts towards the quota', async () => {
    await extractRecipe()

    await expect(extractRecipe()).rejects.toMatchObject({ code: 'quota_exceeded' })
  })

  test('refuses oversized text instead of cutting it', async () => {
    const text = 'a'.repeat(MAX_SOURCE_TEXT_LENGTH + 1)

    await expect(extractRecipe({ text })).rejects.toMatchObject({ code: 'too_large' })
    expect(model.requests).toEqual([])
  })
})
