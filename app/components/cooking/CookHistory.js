import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import { formatReview, isReviewed } from '../../domain/features/cooking/cookNotes'
import { formatCookSummary } from '../../domain/features/cooking/formatCookSummary'
import { useCookLog } from '../../hooks/cooking/useCookLog'
import { useFinishDish } from '../../hooks/cooking/useFinishDish'
import { useAction } from '../../hooks/core/useAction'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'
import { formatLocalDate } from '../../lib/localDate'
import Button from '../core/Button'
import Icon from '../core/Icon'
import ListRow from '../core/ListRow'
import Notice from '../core/Notice'
import Section from '../core/Section'
import TextField from '../core/TextField'

/** When `recipe` was last cooked, how its current variant turned out, and the cook's notes on it. */
function CookHistory({ recipe }) {
  const { clockStore, cookingStore, recipeStore } = useStores()
  const navigation = useNavigation()
  const handleError = useErrorHandler()
  const finishDish = useFinishDish()
  const entries = useCookLog(recipe.id) ?? []
  const shownEntries = entries
    .filter(entry => entry.variantId === recipe.variant.id)
    .filter((entry, index) => index === 0 || isReviewed(entry))

  const logCook = useAction(async () => {
    await cookingStore.openSession(recipe)
    await finishDish(recipe.id)
  })

  return (
    <Section
      title='Your notes'
      action={<Button variant='text' icon='check' label='I made this' onPress={logCook.run} />}
    >
      {entries.length > 0 && (
        <Notice icon='history'>
          {formatCookSummary({ cookCount: entries.length, lastDate: entries[0].date }, clockStore.today)}
        </Notice>
      )}
      {shownEntries.map(entry => (
        <ListRow
          key={entry.id}
          icon={entry.rating ? 'star' : 'star-outline'}
          title={formatReview(entry) || 'Add a rating or a note'}
          description={`${recipe.variant.label} · ${formatLocalDate(entry.date)}`}
          trailing={<Icon name='chevron-right' />}
          onPress={() => navigation.navigate('CookReview', { entries: [entry] })}
        />
      ))}
      <TextField
        multiline
        isLabelHidden
        label='Your notes'
        placeholder='What would you change next time?'
        hint='Saved as you type, and shown when you start cooking.'
        value={recipe.notes}
        onChangeText={notes => recipeStore.saveNotes(recipe.id, notes).catch(handleError)}
      />
    </Section>
  )
}

export default observer(CookHistory)
