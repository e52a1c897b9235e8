import { useState } from 'react'

import { getLineRange } from '../../domain/features/drafts/recipeForm'
import TextField from '../core/TextField'

/** A field with one item per line. If it mounts with a `focusedLineIndex`, it takes focus and selects that line. */
export default function LinesField({ value, focusedLineIndex, ...fieldProps }) {
  const isTarget = focusedLineIndex !== undefined
  const [selection, setSelection] = useState(isTarget ? getLineRange(value, focusedLineIndex) : undefined)
  return (
    <TextField
      multiline
      scrollEnabled={false}
      value={value}
      autoFocus={isTarget}
      selection={selection}
      onSelectionChange={() => setSelection(undefined)}
      {...fieldProps}
    />
  )
}
