// Table and column names are interpolated into SQL here, so they must come from code, never from input.

/** Stores arrays and objects as JSON text. */
function toColumnValue(value = null) {
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value
}

/**
 * Inserts any number of `rows` with one statement. All rows must have the same keys.
 * @param {{ onConflict?: 'ABORT' | 'IGNORE' | 'REPLACE' }} [options]
 */
export async function insertRows(database, tableName, rows, { onConflict = 'ABORT' } = {}) {
  if (rows.length === 0) return { changes: 0 }
  const columnNames = Object.keys(rows[0])
  const selectors = columnNames.map((_, index) => `value ->> ${index}`)
  const values = rows.map(row => columnNames.map(columnName => toColumnValue(row[columnName])))
  return database.runStatement(
    `INSERT OR ${onConflict} INTO ${tableName} (${columnNames}) SELECT ${selectors} FROM json_each(?)`,
    [JSON.stringify(values)],
  )
}

export function updateRow(database, tableName, id, fields) {
  const assignments = Object.keys(fields).map(columnName => `${columnName} = ?`)
  const values = Object.values(fields).map(toColumnValue)
  return database.runStatement(`UPDATE ${tableName} SET ${assignments} WHERE id = ?`, [...values, id])
}

export function deleteRow(database, tableName, id) {
  return database.runStatement(`DELETE FROM ${tableName} WHERE id = ?`, [id])
}

export function parseJsonColumns(row, columnNames) {
  return { ...row, ...Object.fromEntries(columnNames.map(columnName => [columnName, JSON.parse(row[columnName])])) }
}

export function upsertRow(database, tableName, row) {
  return insertRows(database, tableName, [row], { onConflict: 'REPLACE' })
}

/** A join could make SQLite scan every recipe; the subquery looks up one per row. */
export function listRowsOfSavedRecipes(database, tableName) {
  return database.getAll(
    `SELECT * FROM ${tableName} WHERE (SELECT deletedAt FROM recipes WHERE recipes.id = recipeId) IS NULL`,
  )
}
