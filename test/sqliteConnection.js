import initSqlJs from 'sql.js'

const sqlJsPromise = initSqlJs()

/** An in-memory SQLite database, empty or loaded from `fileBytes`, behind the expo-sqlite methods that Database uses. */
export async function createSqliteConnection(fileBytes) {
  const database = new (await sqlJsPromise).Database(fileBytes)

  function selectRows(sql, parameters) {
    const rows = []
    database.each(sql, parameters, row => rows.push(row))
    return rows
  }

  return {
    execAsync: async sql => database.exec(sql),
    getAllAsync: async (sql, parameters) => selectRows(sql, parameters),
    getFirstAsync: async (sql, parameters) => selectRows(sql, parameters)[0] ?? null,
    runAsync: async (sql, parameters) => ({ changes: database.run(sql, parameters).getRowsModified() }),
    async withTransactionAsync(task) {
      try {
        database.exec('BEGIN')
        await task()
        database.exec('COMMIT')
      } catch (error) {
        database.exec('ROLLBACK')
        throw error
      }
    },
  }
}

/** Makes every insert into `tableName` fail as on a full disk. Resolves to a function that ends the failure. */
export async function failInserts(database, tableName) {
  await database.runScript(`
    CREATE TEMP TRIGGER failInserts BEFORE INSERT ON ${tableName}
    BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`)
  return () => database.runScript('DROP TRIGGER failInserts')
}

export async function countRows(database, tableName) {
  const { rowCount } = await database.getFirst(`SELECT count(*) AS rowCount FROM ${tableName}`)
  return rowCount
}
