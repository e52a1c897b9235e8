import { useState } from 'react'

import { getLineRange } from '../../domain/features/drafts/recipeForm'
import TextField from '../core/TextField'

/** A field with one item per line. If it mounts with a `focusedLineIndex`, it takes focus and selects that line. */
export default function LinesField({ value, focusedLineIndex, ...fieldProps }) {
  const hasFocusedLine = focusedLineIndex !== undefined
  const [selection, setSelection] = useState(hasFocusedLine ? getLineRange(value, focusedLineIndex) : undefined)
  return (
    <TextField
      multiline
      scrollEnabled={false}
      value={value}
      autoFocus={hasFocusedLine}
      selection={selection}
      onSelectionChange={() => setSelection(undefined)}
      {...fieldProps}
    />
  )
}
