import { observer } from 'mobx-react-lite'

import ArchiveImportFlow from '../../components/backup/ArchiveImportFlow'
import ArchiveInstructions from '../../components/backup/ArchiveInstructions'
import RestoreFlow from '../../components/backup/RestoreFlow'
import SharedRecipesReview from '../../components/backup/SharedRecipesReview'
import TaskScreen from '../../components/backup/TaskScreen'
import Button from '../../components/core/Button'
import EmptyState from '../../components/core/EmptyState'
import ErrorCard from '../../components/core/ErrorCard'
import Screen from '../../components/core/Screen'
import ScrollBody from '../../components/core/ScrollBody'
import Text from '../../components/core/Text'
import { useFileSession } from '../../hooks/backup/useFileSession'

const RESTORE_INTRO = (
  <EmptyState
    icon='backup-restore'
    title='Bring your recipes back'
    message='Choose a Saltbox backup. You’ll see what it holds before anything is added.'
  />
)

/** What shows until a file is open, by route name. */
const START_PAGES = {
  Restore: { title: 'Restore', intro: RESTORE_INTRO, buttonLabel: 'Choose a backup' },
  ArchiveImport: { title: 'From another app', intro: <ArchiveInstructions />, buttonLabel: 'Choose a file' },
  OpenFile: { title: 'Open a file', intro: <ArchiveInstructions />, buttonLabel: 'Choose a file' },
}

/** Opens `route.params.file`, or a file that the cook picks, and shows the flow for what it holds. */
function OpenFileScreen({ route }) {
  const { session, openAction } = useFileSession(route.params?.file)
  const { contents, runner } = session
  const { title, intro, buttonLabel } = START_PAGES[route.name]
  const pickFile = () => openAction.run()

  if (runner.task) {
    return (
      <TaskScreen
        screenTitle={title}
        task={runner.task}
        icon='file-search-outline'
        title='Checking the file'
        message='Nothing is added yet.'
      />
    )
  }

  if (!contents || openAction.error) {
    return (
      <Screen title={title} footer={<Button label={buttonLabel} onPress={pickFile} />}>
        <ScrollBody tabIndex={0}>
          {openAction.error && (
            <ErrorCard error={openAction.error}>
              <Text>Nothing on this phone has changed.</Text>
            </ErrorCard>
          )}
          {intro}
        </ScrollBody>
      </Screen>
    )
  }

  if (contents.type === 'backup') return <RestoreFlow restore={contents.restore} />
  if (contents.type === 'sharedRecipes' && contents.archiveImport.status === 'ready') {
    return <SharedRecipesReview {...contents} />
  }
  return <ArchiveImportFlow appName={contents.appName} archiveImport={contents.archiveImport} onPickFile={pickFile} />
}

export default observer(OpenFileScreen)
