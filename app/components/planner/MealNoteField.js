import { useState } from 'react'

import { MAX_NOTE_LENGTH } from '../../domain/features/planner/meals'
import TextField from '../core/TextField'

/** Calls `onChange` for each keystroke, so leaving the screen loses nothing. */
export default function MealNoteField({ initialNote, isReadOnly, onChange }) {
  const [note, setNote] = useState(initialNote)

  function changeNote(text) {
    setNote(text)
    onChange(text)
  }

  return (
    <TextField
      multiline
      label='Note'
      placeholder='Eating out, or “take the fish out at noon”'
      maxLength={MAX_NOTE_LENGTH}
      readOnly={isReadOnly}
      value={note}
      onChangeText={changeNote}
    />
  )
}
