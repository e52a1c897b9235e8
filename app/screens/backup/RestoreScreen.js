import { observer } from 'mobx-react-lite'
import { useEffect, useState } from 'react'

import OpenLibraryButton from '../../components/backup/OpenLibraryButton'
import RestoreResult from '../../components/backup/RestoreResult'
import RestoreReview from '../../components/backup/RestoreReview'
import TaskProgress from '../../components/backup/TaskProgress'
import Button from '../../components/core/Button'
import EmptyState from '../../components/core/EmptyState'
import ErrorCard from '../../components/core/ErrorCard'
import Screen from '../../components/core/Screen'
import ScrollBody from '../../components/core/ScrollBody'
import Text from '../../components/core/Text'
import { useStores } from '../../context/StoresContext'
import { formatCount } from '../../domain/text/formatCount'
import { useFileAction } from '../../hooks/backup/useFileAction'
import { useLeaveConfirmation } from '../../hooks/core/useLeaveConfirmation'

const ICON = 'backup-restore'

function RestoreStep({ footer, error, children }) {
  return (
    <Screen title='Restore' footer={footer}>
      {/* The key scrolls back to the top, where an error appears. */}
      <ScrollBody key={error?.message}>
        {error && (
          <ErrorCard error={error}>
            <Text>Nothing on this phone has changed.</Text>
          </ErrorCard>
        )}
        {children}
      </ScrollBody>
    </Screen>
  )
}

function RestoreScreen() {
  const { backupStore } = useStores()
  const { task, openedBackup, incomingRules } = backupStore
  const [declinedRules, setDeclinedRules] = useState([])
  const confirmedRules = incomingRules.filter(rule => !declinedRules.includes(rule))
  const openBackup = useFileAction(() => backupStore.openBackup())
  const restoreBackup = useFileAction(() => backupStore.restoreBackup(confirmedRules))

  useEffect(() => () => backupStore.closeBackup(), [backupStore])
  useLeaveConfirmation(task !== null, { title: 'Stop restoring?', message: 'Nothing on this phone will change.' })

  function toggleRule(rule) {
    setDeclinedRules(rules => (rules.includes(rule) ? rules.filter(other => other !== rule) : [...rules, rule]))
  }

  if (task) {
    const title = openedBackup ? 'Restoring your backup' : 'Checking your backup'
    return (
      <RestoreStep>
        <TaskProgress task={task} icon={ICON} title={title} message='If you cancel, nothing on this phone changes.' />
      </RestoreStep>
    )
  }

  if (restoreBackup.result) {
    return (
      <RestoreStep footer={<OpenLibraryButton />}>
        <RestoreResult addedCounts={restoreBackup.result} />
      </RestoreStep>
    )
  }

  if (openedBackup) {
    const label =
      confirmedRules.length > 0 ? `Restore and add ${formatCount(confirmedRules.length, 'rule')}` : 'Restore'
    return (
      <RestoreStep
        error={restoreBackup.error}
        footer={<Button label={label} isBusy={restoreBackup.isRunning} onPress={restoreBackup.run} />}
      >
        <RestoreReview backup={openedBackup} confirmedRules={confirmedRules} onToggleRule={toggleRule} />
      </RestoreStep>
    )
  }

  return (
    <RestoreStep
      error={openBackup.error}
      footer={<Button label='Choose a backup' isBusy={openBackup.isRunning} onPress={openBackup.run} />}
    >
      <EmptyState
        icon={ICON}
        title='Bring your recipes back'
        message='Choose a Saltbox backup. You’ll see what it holds before anything is added.'
      />
    </RestoreStep>
  )
}

export default observer(RestoreScreen)
