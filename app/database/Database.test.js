import { createSqliteConnection } from '../../test/sqliteConnection'
import { StorageError } from './Database'
import { openDatabase } from './openDatabase'
import { insertRows } from './rows'

let database

beforeEach(async () => {
  database = await openDatabase(await createSqliteConnection(), ['CREATE TABLE notes (text TEXT)'])
})

function insertNote(target, text) {
  return insertRows(target, 'notes', [{ text }])
}

async function listNotes() {
  const rows = await database.getAll('SELECT text FROM notes')
  return rows.map(row => row.text)
}

function runFailingTransaction() {
  return database.runTransaction(async transaction => {
    await insertNote(transaction, 'rolled back')
    throw new Error('task failed')
  })
}

test('overlapping transactions run one after the other', async () => {
  await Promise.all(['first', 'second'].map(text => database.runTransaction(target => insertNote(target, text))))

  expect(await listNotes()).toEqual(['first', 'second'])
})

test('a failed transaction rejects with the error of its task', async () => {
  await expect(runFailingTransaction()).rejects.toThrow('task failed')
})

test('a write issued during a failing transaction is not rolled back with it', async () => {
  await Promise.allSettled([runFailingTransaction(), insertNote(database, 'kept')])

  expect(await listNotes()).toEqual(['kept'])
})

test('a failed statement rejects with a StorageError', async () => {
  await expect(database.getAll('SELECT * FROM missingTable')).rejects.toBeInstanceOf(StorageError)
})

test.each(["'); DROP TABLE notes; --", '["json"]', '007', 'null', 'crème 🍮 "brûlée" \\n'])(
  'insertRows stores %p unchanged',
  async text => {
    await insertNote(database, text)

    expect(await listNotes()).toEqual([text])
  },
)
