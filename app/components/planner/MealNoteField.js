import { useRef, useState } from 'react'

import { MAX_NOTE_LENGTH } from '../../domain/features/planner/meals'
import TextField from '../core/TextField'

/**
 * Saves as the cook types, so leaving the screen loses nothing. Keystrokes during a save share the next one. `onChange`
 * resolves to whether it stored the text.
 */
export default function MealNoteField({ note, isReadOnly, onChange }) {
  const [unsavedNote, setUnsavedNote] = useState(null)
  const pendingTextRef = useRef(null)

  async function savePendingText() {
    const text = pendingTextRef.current
    const isSaved = await onChange(text)
    if (pendingTextRef.current !== text) return savePendingText()
    pendingTextRef.current = null
    if (isSaved) setUnsavedNote(null)
  }

  function changeNote(text) {
    const isSaving = pendingTextRef.current !== null
    pendingTextRef.current = text
    setUnsavedNote(text)
    if (!isSaving) savePendingText()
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
