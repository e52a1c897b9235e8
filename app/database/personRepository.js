import { deleteRow, insertRows, updateRow } from './rows'

/** @returns {Promise<import('../domain/features/rules/people').Person[]>} */
export async function listPeople(database) {
  const rows = await database.getAll('SELECT * FROM people ORDER BY createdAt, rowid')
  return rows.map(row => ({ ...row, isSelected: row.isSelected === 1 }))
}

export function insertPerson(database, person) {
  return insertRows(database, 'people', [person])
}

/** Also updates the name that the person's rules carry. */
export async function updatePerson(transaction, personId, { name, role }) {
  await updateRow(transaction, 'people', personId, { name, role })
  await transaction.runStatement('UPDATE preferences SET member = ? WHERE personId = ?', [name, personId])
}

export function setGuestSelection(database, personId, isSelected) {
  return updateRow(database, 'people', personId, { isSelected: Number(isSelected) })
}

/** Cascades to the person's rules. */
export function deletePerson(database, personId) {
  return deleteRow(database, 'people', personId)
}
