import { observer } from 'mobx-react-lite'

import { formatCount } from '../../domain/text/formatCount'
import ErrorCard from '../core/ErrorCard'
import IconList from '../core/IconList'
import Notice from '../core/Notice'
import Text from '../core/Text'
import RecipeReasonList from './RecipeReasonList'

function listTotals({ addedCount, duplicateCount, failures }) {
  return [
    { icon: 'check-circle-outline', count: addedCount, outcome: 'added' },
    { icon: 'content-duplicate', count: duplicateCount, outcome: 'already in your library' },
    { icon: 'alert-circle-outline', count: failures.length, outcome: 'not imported' },
  ]
    .filter(({ count }) => count > 0)
    .map(({ icon, count, outcome }) => ({ icon, text: `${formatCount(count, 'recipe')} ${outcome}` }))
}

function ArchiveReport({ archiveImport }) {
  const { status, error, failures, warnings, completedRecipes } = archiveImport
  const totals = listTotals(archiveImport)
  const sections = [
    { heading: 'Not imported', recipes: [...failures] },
    { heading: 'Added, but worth a look', recipes: [...warnings] },
    { heading: 'Already yours, and gained details', recipes: [...completedRecipes] },
  ]
  return (
    <RecipeReasonList sections={sections}>
      <Text variant='title' aria-live='polite'>
        {status === 'finished' ? 'Import finished' : 'Import stopped'}
      </Text>
      {error && <ErrorCard error={error} />}
      {totals.length > 0 && <IconList items={totals} />}
      {status === 'stopped' && <Notice>Choose the same file again to bring in the rest.</Notice>}
    </RecipeReasonList>
  )
}

export default observer(ArchiveReport)
