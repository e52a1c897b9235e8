import { when } from 'mobx'
import { useEffect } from 'react'

import { useStores } from '../../context/StoresContext'
import Sheet from '../core/Sheet'
import TaskProgress from './TaskProgress'

/** Closes itself when `task` ends. */
export default function ShareProgressSheet({ task, onClose }) {
  const { runner } = useStores().backupStore
  useEffect(() => when(() => runner.task !== task, onClose), [runner, task, onClose])

  return (
    <Sheet title='Share recipes' onClose={onClose}>
      <TaskProgress
        task={task}
        icon='share-variant-outline'
        title='Making the file'
        message='Next you’ll choose who gets it.'
      />
    </Sheet>
  )
}
