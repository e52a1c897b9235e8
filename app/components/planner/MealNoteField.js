import { useState } from 'react'

import { MAX_NOTE_LENGTH } from '../../domain/features/planner/meals'
import TextField from '../core/TextField'

/** Calls `onChange` for each keystroke, so leaving the screen loses nothing. It resolves to true once stored. */
export default function MealNoteField({ note, isReadOnly, onChange }) {
  const [unsavedNote, setUnsavedNote] = useState(null)

  async function changeNote(text) {
    setUnsavedNote(text)
    if (await onChange(text)) setUnsavedNote(latestText => (latestText === text ? null : latestText))
  }

  return (
    <TextField
      multiline
      label='Note'
      placeholder='Eating out, or “take the fish out at noon”'
      maxLength={MAX_NOTE_LENGTH}
      readOnly={isReadOnly}
      value={unsavedNote ?? note}
      onChangeText={changeNote}
    />
  )
}
