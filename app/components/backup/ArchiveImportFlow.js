import { useIsFocused, useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'

import { formatCount } from '../../domain/text/formatCount'
import { useLeaveConfirmation } from '../../hooks/core/useLeaveConfirmation'
import Button from '../core/Button'
import ButtonRow from '../core/ButtonRow'
import EmptyState from '../core/EmptyState'
import Screen from '../core/Screen'
import ScrollBody from '../core/ScrollBody'
import { showToast } from '../core/toasts'
import ArchiveReport from './ArchiveReport'
import OpenLibraryButton from './OpenLibraryButton'
import TaskScreen from './TaskScreen'
import ViolatingRecipeList from './ViolatingRecipeList'

const ICON = 'archive-arrow-down-outline'

/** A file with one recipe needs no report, unless there is a warning. */
function useOpenSingleRecipe({ status, items, warnings, addedCount, lastRecipeId }) {
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const recipeId = status === 'finished' && items.length === 1 && warnings.length === 0 && lastRecipeId

  useEffect(() => {
    if (!recipeId || !isFocused) return
    showToast(addedCount > 0 ? 'Added to your library' : 'You already have this recipe')
    navigation.replace('RecipeDetail', { recipeId })
  }, [addedCount, isFocused, navigation, recipeId])
}

/** `appName` is undefined for recipes from another Saltbox cook. */
function ArchiveImportFlow({ appName, archiveImport, onPickFile }) {
  const { status, items, task, addedCount } = archiveImport
  const title = appName ? `From ${appName}` : 'Shared with you'

  useLeaveConfirmation(status === 'importing' || status === 'confirming', {
    title: 'Stop importing?',
    message: 'The recipes added so far stay in your library.',
  })
  useOpenSingleRecipe(archiveImport)

  if (status === 'ready') {
    const recipesText = formatCount(items.length, 'recipe')
    return (
      <Screen
        title={title}
        footer={<Button label={`Import ${recipesText}`} onPress={() => archiveImport.importRecipes()} />}
      >
        <ScrollBody>
          <EmptyState
            icon={ICON}
            title={`This file has ${recipesText}`}
            message='Photos, notes and times come too. Nothing you already have is added twice.'
          />
        </ScrollBody>
      </Screen>
    )
  }

  if (status === 'importing') {
    const message = `${formatCount(addedCount, 'recipe')} added so far`
    return <TaskScreen screenTitle={title} task={task} icon={ICON} title='Importing your recipes' message={message} />
  }

  if (status === 'confirming') {
    const answerButtons = (
      <ButtonRow>
        <Button variant='secondary' label='Leave out' onPress={() => archiveImport.setViolationsAccepted(false)} />
        <Button variant='danger' label='Import anyway' onPress={() => archiveImport.setViolationsAccepted(true)} />
      </ButtonRow>
    )
    return (
      <Screen title={title} footer={answerButtons}>
        <ViolatingRecipeList recipes={[...archiveImport.violatingRecipes]} />
      </Screen>
    )
  }

  const nextButtons = (
    <ButtonRow>
      <Button variant='secondary' label='Choose a file' onPress={onPickFile} />
      <OpenLibraryButton />
    </ButtonRow>
  )
  return (
    <Screen title={title} footer={nextButtons}>
      <ArchiveReport archiveImport={archiveImport} />
    </Screen>
  )
}

export default observer(ArchiveImportFlow)
