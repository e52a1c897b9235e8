import { createRecipeText } from '../../../../test/recipes'
import { MAX_MESSAGE_LENGTH } from '../assistant/limits'
import { buildChatHistory } from './buildChatHistory'

function createReply(fields) {
  const emptyCards = { recipe: null, ideas: [], savedRecipes: [], labelChecks: [], safetyNotes: [] }
  return { id: 'reply', role: 'assistant', text: 'Try this.', ...emptyCards, ...fields }
}

test("a reply's ideas and changes join its text", () => {
  const reply = createReply({ ideas: [{ title: 'Hash', description: 'Crisp it.' }] })
  const changes = [
    { messageId: 'reply', text: 'Add capers', status: 'skipped' },
    { messageId: 'other', text: 'Add dill', status: 'pending' },
  ]

  expect(buildChatHistory([reply], changes)).toEqual([
    { role: 'assistant', text: 'Try this.\nIdea 1: Hash. Crisp it.\nChange (skipped): Add capers' },
  ])
})

test('only the latest recipe is given in full', () => {
  const replies = ['Crêpes', 'Waffles'].map(title => createReply({ recipe: createRecipeText({ title }) }))

  expect(buildChatHistory(replies, []).map(message => message.text)).toEqual([
    'Try this.\nRecipe: Crêpes, serves 4',
    'Try this.\nRecipe: Waffles, serves 4\n1 1/2 cups flour\n1 cup milk\nWhisk the flour and milk.',
  ])
})

test("a long reply with a recipe stays within the server's limit for a message", () => {
  const reply = createReply({ text: 'x'.repeat(MAX_MESSAGE_LENGTH), recipe: createRecipeText() })

  expect(buildChatHistory([reply], [])[0].text).toHaveLength(MAX_MESSAGE_LENGTH)
})
