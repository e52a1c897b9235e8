import { deleteRow, upsertRow } from './rows'

/** Resolves to an empty string if none is stored. */
export async function getInstructionText(database, instructionId) {
  const row = await database.getFirst('SELECT text FROM revisionInstructions WHERE id = ?', [instructionId])
  return row?.text ?? ''
}

/** An empty `text` deletes the instruction. */
export function saveInstruction(database, { id, recipeId, text }) {
  if (text === '') return deleteRow(database, 'revisionInstructions', id)
  return upsertRow(database, 'revisionInstructions', { id, recipeId, text })
}
