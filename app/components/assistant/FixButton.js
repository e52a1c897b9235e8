import { useSheet } from '../../context/SheetContext'
import { useAction } from '../../hooks/core/useAction'
import { useAiGate } from '../../hooks/gates/useAiGate'
import Button from '../core/Button'
import FixSheet from './FixSheet'

export default function FixButton({ draftId, finding }) {
  const openSheet = useSheet()
  const passAiGate = useAiGate()
  const openFix = useAction(async () => {
    if (await passAiGate()) await openSheet(FixSheet, { draftId, finding })
  })
  return <Button icon='auto-fix' label='Fix' onPress={openFix.run} />
}
