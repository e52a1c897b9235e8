import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'

import { useStores } from '../../context/StoresContext'
import ListRow from '../core/ListRow'
import Sheet from '../core/Sheet'
import TimerCard from './TimerCard'

/** Closes with `{ recipeId }` for a dish to open, with `{ shouldEnableNotifications }`, or when no timer is left. */
function TimersSheet({ onClose }) {
  const { timers, areNotificationsOff } = useStores().timerStore
  const isEmpty = timers.length === 0

  useEffect(() => {
    if (isEmpty) onClose()
  }, [isEmpty, onClose])

  return (
    <Sheet title='Timers' onClose={onClose}>
      {areNotificationsOff && (
        <ListRow
          icon='bell-outline'
          color='accent'
          title='Turn on notifications'
          description="Without them, timers can't ring when the phone is locked"
          onPress={() => onClose({ shouldEnableNotifications: true })}
        />
      )}
      {timers.map(timer => (
        <TimerCard key={timer.id} timer={timer} onOpenDish={() => onClose({ recipeId: timer.recipeId })} />
      ))}
    </Sheet>
  )
}

export default observer(TimersSheet)
