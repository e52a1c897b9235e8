import { useSheet } from '../../context/SheetContext'
import { useAction } from '../../hooks/core/useAction'
import { useAiGate } from '../../hooks/gates/useAiGate'
import { useRefusalGate } from '../../hooks/gates/useRefusalGate'
import Button from '../core/Button'
import FixSheet from './FixSheet'

export default function FixButton({ draftId, finding }) {
  const openSheet = useSheet()
  const passAiGate = useAiGate()
  const passRefusalGate = useRefusalGate()

  async function openFixSheet() {
    if (!(await passAiGate())) return
    const result = await openSheet(FixSheet, { draftId, finding })
    if (result === 'refused' && (await passRefusalGate())) await openFixSheet()
  }

  const openFix = useAction(openFixSheet)
  return <Button icon='auto-fix' label='Fix' onPress={openFix.run} />
}
