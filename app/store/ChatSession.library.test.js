import { mockAiReplies } from '../../test/aiReplies'
import { createTestStores, enableAssistant, saveRecipe } from '../../test/testStores'
import { MATCHING_RECIPE_COUNT } from '../domain/features/assistant/limits'

const INGREDIENTS_BY_TITLE = {
  'Leek soup': ['4 leeks', '2 potatoes'],
  'Chicken pie': ['1 chicken', '2 leeks'],
  'Sesame noodles': ['8 oz noodles', '2 tbsp tahini'],
  ...Object.fromEntries(['A', 'B', 'C', 'D', 'E', 'F'].map(name => [`Toast ${name}`, ['1 slice bread']])),
}

let stores

beforeEach(async () => {
  stores = await createTestStores()
  await enableAssistant(stores)
  for (const [title, ingredients] of Object.entries(INGREDIENTS_BY_TITLE)) {
    await saveRecipe(stores, { title, ingredients, steps: [] })
  }
})

async function listSentRecipes(text) {
  const requests = mockAiReplies(stores, {})
  await stores.chatStore.askChat.sendMessage({ text, isTyped: true })
  return requests[0].context.savedRecipes
}

test.each([
  ['What can I make with leeks tonight?', ['Leek soup', 'Chicken pie']],
  ['I have chicken and a leek', ['Chicken pie', 'Leek soup']],
  ['Leeks, but no chicken', ['Leek soup', 'Chicken pie']],
])('"%s" sends %j first', async (text, expectedTitles) => {
  const recipes = await listSentRecipes(text)

  expect(recipes.slice(0, 2).map(recipe => recipe.title)).toEqual(expectedTitles)
})

test('a recipe is sent with its main foods', async () => {
  expect((await listSentRecipes('Soup'))[0].mainFoods).toEqual(['leeks', 'potatoes'])
})

test.each(['Surprise me', '*?[ 🍋', 'toast '.repeat(1500)])('only a few recipes are sent (%#)', async text => {
  expect(await listSentRecipes(text)).toHaveLength(MATCHING_RECIPE_COUNT)
})

test('a follow-up keeps the subject of the previous question', async () => {
  await listSentRecipes('A soup?')

  expect((await listSentRecipes('Why that one?'))[0].title).toBe('Leek soup')
})

test('a recipe that breaks a rule is not sent', async () => {
  await stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'sesame' }])

  expect((await listSentRecipes('Noodles')).map(recipe => recipe.title)).not.toContain('Sesame noodles')
})
