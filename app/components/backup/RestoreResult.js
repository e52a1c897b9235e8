import { observer } from 'mobx-react-lite'

import { formatRule } from '../../domain/features/rules/ruleText'
import { formatCount } from '../../domain/text/formatCount'
import { useAction } from '../../hooks/core/useAction'
import Button from '../core/Button'
import IconList from '../core/IconList'
import Section from '../core/Section'
import Text from '../core/Text'
import { listContents } from './listContents'
import RecipeReasonList from './RecipeReasonList'

function describeConflict({ notes, rating, variantLabel }) {
  const sentences = [
    variantLabel && `The backup was on the version “${variantLabel}”, which you can switch to.`,
    rating && `The backup gives it ${formatCount(rating, 'star')}.`,
    notes && `The backup’s notes: “${notes}”`,
  ]
  return sentences.filter(Boolean).join('\n')
}

function RestoreResult({ restore }) {
  const { addedCounts, conflictCounts, recipeConflicts } = restore.result
  const appendNotes = useAction(() => restore.appendConflictingNotes())
  const additions = listContents(addedCounts)
  const conflicts = [
    ...restore.conflictingRules.map(rule => ({
      icon: 'alert-octagon-outline',
      text: `A rule that the backup has as: ${formatRule(rule)}`,
    })),
    ...listContents({ ...conflictCounts, recipes: recipeConflicts.length }),
  ]
  const recipes = recipeConflicts.map(conflict => ({ ...conflict, reason: describeConflict(conflict) }))

  return (
    <RecipeReasonList sections={[{ heading: 'Recipes that differ', recipes }]}>
      <Text variant='title' aria-live='polite'>
        {additions.length > 0 ? 'Backup restored' : 'Nothing to add'}
      </Text>
      {additions.length + conflicts.length === 0 && <Text>This phone already has everything in the backup.</Text>}
      {additions.length > 0 && (
        <Section title='Added to this phone'>
          <IconList items={additions} />
        </Section>
      )}
      {conflicts.length > 0 && (
        <Section title='Different in the backup'>
          <Text color='textMuted'>These stay as they are on this phone.</Text>
          <IconList items={conflicts} />
          {recipeConflicts.some(conflict => conflict.notes) && (
            <Button
              variant='secondary'
              label='Add the backup’s notes below mine'
              isBusy={appendNotes.isRunning}
              onPress={appendNotes.run}
            />
          )}
        </Section>
      )}
    </RecipeReasonList>
  )
}

export default observer(RestoreResult)
