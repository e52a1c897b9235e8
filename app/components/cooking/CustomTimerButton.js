import { useServices } from '../../context/ServicesContext'
import { useSheet } from '../../context/SheetContext'
import { formatCountdown } from '../../domain/parsing/durations/durations'
import { useStartTimer } from '../../hooks/cooking/useStartTimer'
import { useAction } from '../../hooks/core/useAction'
import IconButton from '../core/IconButton'
import DurationSheet from './DurationSheet'

/** Starts a timer of any length for `dish`. */
export default function CustomTimerButton({ dish, style }) {
  const { createId } = useServices()
  const openSheet = useSheet()
  const startTimer = useStartTimer(dish)

  const start = useAction(async () => {
    const result = await openSheet(DurationSheet, { title: 'New timer', confirmLabel: 'Start', hasSeconds: true })
    if (result) await startTimer({ id: createId(), name: `${formatCountdown(result.seconds)} timer`, ...result })
  })

  return (
    <IconButton
      icon='timer-plus-outline'
      label='New timer'
      color='text'
      iconSize={28}
      onPress={start.run}
      style={style}
    />
  )
}
