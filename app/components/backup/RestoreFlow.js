import { observer } from 'mobx-react-lite'
import { useState } from 'react'

import { formatCount } from '../../domain/text/formatCount'
import { useFileAction } from '../../hooks/backup/useFileAction'
import { useLeaveConfirmation } from '../../hooks/core/useLeaveConfirmation'
import Button from '../core/Button'
import ErrorCard from '../core/ErrorCard'
import Screen from '../core/Screen'
import ScrollBody from '../core/ScrollBody'
import Text from '../core/Text'
import OpenLibraryButton from './OpenLibraryButton'
import RestoreResult from './RestoreResult'
import RestoreReview from './RestoreReview'
import TaskScreen from './TaskScreen'

const TITLE = 'Restore'

/** @param {{ restore: import('../../store/backup/BackupRestore').BackupRestore }} props */
function RestoreFlow({ restore }) {
  const { task } = restore.runner
  const [declinedRuleIds, setDeclinedRuleIds] = useState([])
  const confirmedRules = restore.incomingRules.filter(rule => !declinedRuleIds.includes(rule.id))
  const restoreAction = useFileAction(() => restore.restoreBackup(confirmedRules))

  useLeaveConfirmation(task !== null, { title: 'Stop restoring?', message: 'Nothing on this phone will change.' })

  function toggleRule({ id }) {
    setDeclinedRuleIds(ids => (ids.includes(id) ? ids.filter(otherId => otherId !== id) : [...ids, id]))
  }

  if (task) {
    const message = 'If you cancel, nothing on this phone changes.'
    return (
      <TaskScreen
        screenTitle={TITLE}
        task={task}
        icon='backup-restore'
        title='Restoring your backup'
        message={message}
      />
    )
  }

  if (restore.result) {
    return (
      <Screen title={TITLE} footer={<OpenLibraryButton />}>
        <RestoreResult restore={restore} />
      </Screen>
    )
  }

  const label = confirmedRules.length > 0 ? `Restore and add ${formatCount(confirmedRules.length, 'rule')}` : 'Restore'
  return (
    <Screen
      title={TITLE}
      footer={<Button label={label} isBusy={restoreAction.isRunning} onPress={restoreAction.run} />}
    >
      {/* The key scrolls back to the top, where an error appears. */}
      <ScrollBody key={restoreAction.error?.message} tabIndex={0}>
        {restoreAction.error && (
          <ErrorCard error={restoreAction.error}>
            <Text>Nothing on this phone has changed.</Text>
          </ErrorCard>
        )}
        <RestoreReview restore={restore} confirmedRules={confirmedRules} onToggleRule={toggleRule} />
      </ScrollBody>
    </Screen>
  )
}

export default observer(RestoreFlow)
