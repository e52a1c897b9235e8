import { createSqliteConnection } from '../../test/sqliteConnection'
import { StorageError } from './Database'
import { openDatabase } from './openDatabase'
import { insertRows } from './rows'

let database
let onListenerError

beforeEach(async () => {
  onListenerError = jest.fn()
  const migrations = ['CREATE TABLE notes (text TEXT)']
  database = await openDatabase(await createSqliteConnection(), { migrations, onListenerError })
})

function insertNote(executor, text) {
  return insertRows(executor, 'notes', [{ text }])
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
  await Promise.all(
    ['first', 'second'].map(text => database.runTransaction(transaction => insertNote(transaction, text))),
  )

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

describe('a listener', () => {
  function addListener(tableName = 'notes') {
    const listener = jest.fn()
    database.subscribe([tableName], listener)
    return listener
  }

  test.each(["INSERT OR IGNORE INTO notes VALUES ('b')", "UPDATE notes SET text = 'b'", 'DELETE FROM notes'])(
    'is called after %s',
    async sql => {
      await insertNote(database, 'a')
      const listener = addListener()

      await database.runStatement(sql)

      expect(listener.mock.calls).toEqual([[['notes']]])
    },
  )

  test('is called once for a transaction', async () => {
    const listener = addListener()

    await database.runTransaction(transaction =>
      Promise.all([insertNote(transaction, 'a'), insertNote(transaction, 'b')]),
    )

    expect(listener).toHaveBeenCalledTimes(1)
  })

  test('has read the committed rows when the write resolves', async () => {
    let notes
    database.subscribe(['notes'], async () => (notes = await listNotes()))

    await database.runTransaction(transaction => insertNote(transaction, 'a'))

    expect(notes).toEqual(['a'])
  })

  test('is not called after a rollback', async () => {
    const listener = addListener()

    await Promise.allSettled([runFailingTransaction()])

    expect(listener).not.toHaveBeenCalled()
  })

  test('is not called for another table', async () => {
    const listener = addListener('recipes')

    await insertNote(database, 'a')

    expect(listener).not.toHaveBeenCalled()
  })

  test('is not called after it has unsubscribed', async () => {
    const listener = jest.fn()
    const unsubscribe = database.subscribe(['notes'], listener)

    unsubscribe()
    await insertNote(database, 'a')

    expect(listener).not.toHaveBeenCalled()
  })

  test('has its error reported instead of failing the write', async () => {
    const error = new Error('listener failed')
    addListener().mockRejectedValue(error)

    await insertNote(database, 'a')

    expect(onListenerError).toHaveBeenCalledWith(error)
  })
})
