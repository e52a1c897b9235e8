import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'

import TaskScreen from '../../components/backup/TaskScreen'
import AlertCard from '../../components/core/AlertCard'
import Button from '../../components/core/Button'
import ErrorCard from '../../components/core/ErrorCard'
import IconList from '../../components/core/IconList'
import Notice from '../../components/core/Notice'
import Screen from '../../components/core/Screen'
import ScrollBody from '../../components/core/ScrollBody'
import Section from '../../components/core/Section'
import Text from '../../components/core/Text'
import { useStores } from '../../context/StoresContext'
import { formatCount } from '../../domain/text/formatCount'
import { useFileAction } from '../../hooks/backup/useFileAction'
import { useLeaveConfirmation } from '../../hooks/core/useLeaveConfirmation'

const CONTENTS = [
  { icon: 'book-open-variant-outline', text: 'Recipes and collections, with every variant, note and photo' },
  { icon: 'heart-outline', text: 'People, allergies, diets and tastes' },
  { icon: 'chat-outline', text: 'Chats, and what you’ve cooked' },
  { icon: 'calendar-outline', text: 'Your plans and shopping list' },
]

function BackupScreen() {
  const { backupStore } = useStores()
  const { runner } = backupStore
  const shareBackup = useFileAction(() => backupStore.shareBackup())
  const missingPhotoCount = shareBackup.result?.missingPhotoCount

  useEffect(() => () => runner.cancelTask(), [runner])
  useLeaveConfirmation(runner.task !== null, { title: 'Stop backing up?', message: 'No file will be made.' })

  if (runner.task) {
    return (
      <TaskScreen
        screenTitle='Back up'
        task={runner.task}
        icon='tray-arrow-up'
        title='Making your backup'
        message='Next you’ll choose where to keep it.'
      />
    )
  }

  return (
    <Screen
      title='Back up'
      footer={<Button label='Make a backup' isBusy={shareBackup.isRunning} onPress={shareBackup.run} />}
    >
      <ScrollBody>
        {shareBackup.error && <ErrorCard error={shareBackup.error} />}
        {missingPhotoCount > 0 && (
          <AlertCard
            title={`The backup lacks ${formatCount(missingPhotoCount, 'photo')} that this phone no longer has.`}
          />
        )}
        <Section title='Everything in one file'>
          <Text>Your recipes live only on this phone. Keep a backup somewhere else, like a cloud drive.</Text>
          <IconList items={CONTENTS} />
          <Notice>
            Anyone who has the file can read it. It leaves out your sign-in, your settings and unsaved drafts.
          </Notice>
        </Section>
      </ScrollBody>
    </Screen>
  )
}

export default observer(BackupScreen)
