import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'

import ArchiveInstructions from '../../components/backup/ArchiveInstructions'
import ArchiveReport from '../../components/backup/ArchiveReport'
import OpenLibraryButton from '../../components/backup/OpenLibraryButton'
import RuleBreakerList from '../../components/backup/RuleBreakerList'
import TaskProgress from '../../components/backup/TaskProgress'
import Button from '../../components/core/Button'
import ButtonRow from '../../components/core/ButtonRow'
import ErrorCard from '../../components/core/ErrorCard'
import Screen from '../../components/core/Screen'
import ScrollBody from '../../components/core/ScrollBody'
import { useStores } from '../../context/StoresContext'
import { formatCount } from '../../domain/text/formatCount'
import { useFileAction } from '../../hooks/backup/useFileAction'
import { useLeaveConfirmation } from '../../hooks/core/useLeaveConfirmation'

const TITLE = 'Paprika or Mela'

function ArchiveImportScreen() {
  const { archiveStore } = useStores()
  const { currentImport } = archiveStore
  const status = currentImport?.status
  const importArchive = useFileAction(() => archiveStore.importArchive())
  const chooseFileProps = { isBusy: importArchive.isRunning, onPress: importArchive.run }

  useEffect(() => () => archiveStore.closeImport(), [archiveStore])
  useLeaveConfirmation(status === 'importing' || status === 'confirming', {
    title: 'Stop importing?',
    message: 'The recipes added so far stay in your library.',
  })

  if (!currentImport) {
    return (
      <Screen title={TITLE} footer={<Button label='Choose a file' {...chooseFileProps} />}>
        <ScrollBody>
          {importArchive.error && <ErrorCard error={importArchive.error} />}
          <ArchiveInstructions />
        </ScrollBody>
      </Screen>
    )
  }

  if (status === 'importing') {
    return (
      <Screen title={TITLE}>
        <ScrollBody>
          <TaskProgress
            task={currentImport.task}
            icon='archive-arrow-down-outline'
            title='Importing your recipes'
            message={`${formatCount(currentImport.addedCount, 'recipe')} added so far`}
          />
        </ScrollBody>
      </Screen>
    )
  }

  if (status === 'confirming') {
    const answerButtons = (
      <ButtonRow>
        <Button variant='secondary' label='Leave out' onPress={() => currentImport.answerRuleBreakers(false)} />
        <Button variant='danger' label='Import anyway' onPress={() => currentImport.answerRuleBreakers(true)} />
      </ButtonRow>
    )
    return (
      <Screen title={TITLE} footer={answerButtons}>
        <RuleBreakerList recipes={[...currentImport.ruleBreakers]} />
      </Screen>
    )
  }

  const nextButtons = (
    <ButtonRow>
      <Button variant='secondary' label='Choose a file' {...chooseFileProps} />
      <OpenLibraryButton />
    </ButtonRow>
  )
  return (
    <Screen title={TITLE} footer={nextButtons}>
      <ArchiveReport archiveImport={currentImport} />
    </Screen>
  )
}

export default observer(ArchiveImportScreen)
