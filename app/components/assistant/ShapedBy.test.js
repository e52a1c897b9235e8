import { screen } from '@testing-library/react-native'

import { mockAiReplies } from '../../../test/aiReplies'
import { pressButton } from '../../../test/pressButton'
import { createRecipeText } from '../../../test/recipes'
import { renderApp } from '../../../test/renderApp'
import { createTestStores, enableAssistant } from '../../../test/testStores'

let stores

beforeEach(async () => {
  stores = await createTestStores()
  await enableAssistant(stores)
  await stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'sesame' }])
  await stores.tasteStore.applySignals([{ kind: 'dislike', subject: 'dill', weight: 0.5 }])
  mockAiReplies(stores, { recipe: createRecipeText(), usedPreferenceIds: [stores.tasteStore.tastes[0].id] })
  await stores.draftStore.saveDraft(await stores.assistantStore.requestDraft({ task: 'chat', input: 'Pancakes' }))
  await renderApp(stores)
  await pressButton(/Pancakes/)
})

test('a taste is corrected with one tap in its sheet', async () => {
  await pressButton('Dislikes dill')
  await pressButton('No, we like it')

  expect(stores.tasteStore.tastes).toMatchObject([{ kind: 'like', subject: 'dill', source: 'stated' }])
})

test('the chip of a forgotten taste stays, and says so', async () => {
  await pressButton('Dislikes dill')
  await pressButton('Forget this')

  await pressButton('Dislikes dill')

  expect(await screen.findByText(/no longer in your preferences/)).toBeOnTheScreen()
})

test('a rule is removed only after a confirmation', async () => {
  await pressButton('Sesame allergy')
  await pressButton('Remove this rule')
  expect(stores.ruleStore.rules).toHaveLength(1)

  await pressButton('Remove rule')

  expect(stores.ruleStore.rules).toEqual([])
})
