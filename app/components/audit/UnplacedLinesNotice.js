import { formatCount } from '../../domain/text/formatCount'
import Notice from '../core/Notice'

/** Says that an import moved lines to the author's notes. Renders nothing for any other `draft`. */
export default function UnplacedLinesNotice({ draft }) {
  const lineCount = draft.source?.unplacedLineCount ?? 0
  if (lineCount === 0 || draft.form.authorNotes.trim() === '') return null
  return (
    <Notice icon='note-text-outline' color='text'>
      Saltbox couldn’t place {formatCount(lineCount, 'line')}, so it kept {lineCount === 1 ? 'it' : 'them'} in the
      author’s notes below.
    </Notice>
  )
}
