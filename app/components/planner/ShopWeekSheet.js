import { useState } from 'react'

import { formatWeekday } from '../../domain/features/planner/weeks'
import { formatServings } from '../../domain/recipe/servings'
import Button from '../core/Button'
import Icon from '../core/Icon'
import ListRow from '../core/ListRow'
import Notice from '../core/Notice'
import Sheet from '../core/Sheet'

/** Closes with the `entries` to shop for. Dinners before `today` start unselected. */
export default function ShopWeekSheet({ entries, today, onClose }) {
  const recipeEntries = entries.filter(entry => entry.recipe)
  const suggestionTitles = entries.flatMap(entry => entry.suggestionTitle ?? [])
  const [skippedEntries, setSkippedEntries] = useState(() => recipeEntries.filter(entry => entry.date < today))
  const selectedEntries = recipeEntries.filter(entry => !skippedEntries.includes(entry))

  function renderEntry(entry) {
    const isSelected = selectedEntries.includes(entry)
    const otherEntries = skippedEntries.filter(other => other !== entry)
    return (
      <ListRow
        key={entry.id}
        role='checkbox'
        aria-checked={isSelected}
        title={entry.recipe.title}
        description={`${formatWeekday(entry.date)} · ${formatServings(entry.servings)}`}
        trailing={isSelected ? <Icon name='check-circle' color='accent' /> : <Icon name='circle-outline' />}
        onPress={() => setSkippedEntries(isSelected ? [...otherEntries, entry] : otherEntries)}
      />
    )
  }

  return (
    <Sheet title='Shop for the week' onClose={onClose}>
      {/* First, because seven dinners overflow a small screen. */}
      <Button
        label={`Add ${selectedEntries.length} ${selectedEntries.length === 1 ? 'dinner' : 'dinners'} to the list`}
        isDisabled={selectedEntries.length === 0}
        onPress={() => onClose(selectedEntries)}
      />
      {suggestionTitles.length > 0 && (
        <Notice>Left out until you write the recipe: {suggestionTitles.join('; ')}.</Notice>
      )}
      {recipeEntries.map(renderEntry)}
    </Sheet>
  )
}
