import { createSqliteConnection } from '../../../test/sqliteConnection'
import { openDatabase } from '../openDatabase'
import { MIGRATIONS } from '.'

let database

beforeEach(async () => {
  const connection = await createSqliteConnection()
  const oldDatabase = await openDatabase(connection, { migrations: MIGRATIONS.slice(0, 8) })
  await oldDatabase.runScript(
    "INSERT INTO planEntries (id, date, suggestionTitle, draftId) VALUES ('plan-1', '2027-02-03', 'Dal', 'draft-1')",
  )
  database = await openDatabase(connection)
})

test('a suggestion keeps the draft that was written for it', async () => {
  expect(await database.getAll('SELECT * FROM dishes')).toMatchObject([
    { mealId: 'plan-1', title: 'Dal', draftId: 'draft-1' },
  ])
})
