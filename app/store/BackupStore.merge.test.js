import { createBackup, omitBackupTime, openBackup, packBackup, restoreBackup, unpackBackup } from '../../test/backups'
import { createVersion1Contents } from '../../test/backupVersion1'
import { editRecipe } from '../../test/editRecipe'
import { loadDinner, planDinner } from '../../test/meals'
import { createTestStores } from '../../test/testStores'
import { deleteChat, insertMessage, listChanges, listMessages } from '../database/chatRepository'
import { purgeRecipe, updateRecipe } from '../database/recipeRepository'
import { insertRows } from '../database/rows'

const CONTENTS = createVersion1Contents()
const BACKUP = packBackup(CONTENTS)

let stores
beforeEach(async () => (stores = await createTestStores()))

/** Stores a copy of the backup's first record of `sectionName`, with other `fields`. */
function insertSimilarRow(sectionName, fields, tableName = sectionName) {
  return insertRows(stores.database, tableName, [{ ...CONTENTS[`data/${sectionName}-1.json`][0], ...fields }])
}

async function listValues(tableName, columnName) {
  const rows = await stores.database.getAll(`SELECT ${columnName} FROM ${tableName} ORDER BY rowid`)
  return rows.map(row => row[columnName])
}

async function renameRecipe(phoneStores, recipeId, title) {
  await editRecipe(phoneStores, await phoneStores.recipeStore.loadRecipe(recipeId), { title })
}

describe('after a first restore', () => {
  beforeEach(() => restoreBackup(stores, BACKUP))

  test('a second one adds nothing', async () => {
    const writePhoto = jest.spyOn(stores.services.photoFiles, 'writePhoto')
    const getContents = async () => omitBackupTime(unpackBackup(await createBackup(stores)))
    const initialContents = await getContents()

    const addedCounts = await restoreBackup(stores, BACKUP)

    expect(new Set(Object.values(addedCounts))).toEqual(new Set([0]))
    expect(await getContents()).toEqual(initialContents)
    expect(writePhoto).not.toHaveBeenCalled()
  })

  test("a recipe keeps the phone's current variant and notes", async () => {
    await renameRecipe(stores, 'flatbread', 'Pizza')
    await updateRecipe(stores.database, 'flatbread', { notes: 'Newer note' })
    const editedRecipe = await stores.recipeStore.loadRecipe('flatbread')

    await restoreBackup(stores, BACKUP)

    expect(await stores.recipeStore.loadRecipe('flatbread')).toEqual(editedRecipe)
  })

  test('a variant from another phone is added without becoming the current one', async () => {
    const otherStores = await createTestStores()
    await restoreBackup(otherStores, BACKUP)
    await renameRecipe(otherStores, 'gimlet', 'Basil gimlet')

    expect(await restoreBackup(stores, await createBackup(otherStores))).toMatchObject({ recipes: 0, variants: 1 })
    expect(await stores.recipeStore.loadRecipe('gimlet')).toMatchObject({
      variant: { id: 'gimlet-1' },
      variantSummaries: [{ label: 'Original' }, { label: 'Edited' }],
    })
  })

  test('a deleted recipe comes back with its photo, chat, cook log and plan', async () => {
    await purgeRecipe(stores.database, 'flatbread')

    const addedCounts = await restoreBackup(stores, BACKUP)

    expect(addedCounts).toMatchObject({ recipes: 1, photos: 1, chatMessages: 2, cookLog: 1, dishes: 1 })
  })

  test('older messages go before those of a chat that was started again', async () => {
    await deleteChat(stores.database, 'flatbread')
    await insertSimilarRow('chats', {})
    const message = { id: 'newer', chatId: 'flatbread', role: 'user', text: 'Rye?', createdAt: '2026-04-01T09:00:00Z' }
    await insertMessage(stores.database, message)

    await restoreBackup(stores, BACKUP)

    const messages = await listMessages(stores.database, 'flatbread')
    expect(messages.map(({ text }) => text)).toEqual(['Leeks?', 'Yes.', 'Rye?'])
    expect(await listChanges(stores.database, 'flatbread')).toHaveLength(1)
  })
})

describe('rules', () => {
  test('only a confirmed rule is added', async () => {
    const restore = await openBackup(stores, BACKUP)
    expect(await listValues('preferences', 'id')).toEqual([])

    await restore.restoreBackup(restore.incomingRules.slice(0, 1))

    expect(stores.ruleStore.rules).toMatchObject([{ subject: 'sesame', member: 'Maya' }])
  })

  const SESAME_RULE = { kind: 'allergy', subject: 'Sesame', member: 'Maya' }

  test.each([
    ['is not offered if the cook added it again', SESAME_RULE, false],
    ['is not offered if the cook changed it', { ...SESAME_RULE, id: 'rule-1', subject: 'peanut' }, false],
    ['is offered if the phone has it for someone else', { ...SESAME_RULE, member: 'Theo' }, true],
    ["is offered if the phone's copy ends", { ...SESAME_RULE, endsOn: '2030-01-01' }, true],
  ])('a rule %s', async (_, storedRule, expectedIsOffered) => {
    await stores.ruleStore.saveConfirmedRules([storedRule])

    const restore = await openBackup(stores, BACKUP)

    expect(restore.incomingRules.some(rule => rule.id === 'rule-1')).toBe(expectedIsOffered)
  })
})

test("the phone's taste for a food wins", async () => {
  await insertSimilarRow('tastes', { id: 'newer', kind: 'dislike' }, 'preferences')

  await restoreBackup(stores, BACKUP)

  expect(await listValues('preferences', 'kind')).toEqual(['dislike', 'allergy', 'diet'])
})

test("the phone's plan for a day wins", async () => {
  await stores.mealStore.addDish({ date: '2026-03-05', kind: 'dinner' }, { title: 'Tacos' })

  await restoreBackup(stores, BACKUP)

  expect(await listValues('dishes', 'title')).toEqual(['Tacos', 'Lentil soup'])
})

test.each([
  ['Roast chicken', ['Roast chicken']],
  ['Tacos', []],
])(
  'with %s planned on the phone, the leftovers of a roast chicken on that day give %j',
  async (title, expectedNames) => {
    const otherStores = await createTestStores()
    const { dishes } = await planDinner(otherStores, '2026-03-05', { title: 'Roast chicken' })
    await planDinner(otherStores, '2026-03-06', { sourceDishId: dishes[0].id })
    await planDinner(stores, '2026-03-05', { title })
    await planDinner(stores, '2026-03-05', { title: 'Salad' })
    await restoreBackup(stores, await createBackup(otherStores))

    expect((await loadDinner(stores, '2026-03-06')).dishes.map(dish => dish.name)).toEqual(expectedNames)
  },
)

test('a recipe or item that is on the shopping list under other ids is not doubled', async () => {
  await restoreBackup(stores, BACKUP)
  await stores.database.runStatement("UPDATE purchases SET id = id || '-again'")
  await stores.database.runStatement("UPDATE typedItems SET id = id || '-again', text = lower(text)")

  await restoreBackup(stores, BACKUP)

  expect(await listValues('purchases', 'text')).toEqual(['3 cups flour', '2 leeks'])
  expect(await listValues('typedItems', 'text')).toEqual(['foil'])
})
