import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { getEntryText } from '../../domain/features/timeline/describeTimeline'
import { getTimedMinutes } from '../../domain/features/timeline/phases'
import { formatDuration } from '../../domain/parsing/durations/durations'
import { useDishViews } from '../../hooks/cooking/useDishViews'
import { useAction } from '../../hooks/core/useAction'
import { groupItems } from '../../lib/collections'
import { formatLocalDate, toLocalDate } from '../../lib/localDate'
import DurationSheet from '../cooking/DurationSheet'
import Section from '../core/Section'
import TimelineStep from './TimelineStep'

const DAY_FORMAT = { weekday: 'long', day: 'numeric', month: 'long' }

/** Every entry of `timeline`, by day. */
function TimelineSteps({ menu, timeline, doneKeys = [] }) {
  const { menuStore } = useStores()
  const openSheet = useSheet()
  const dishViews = useDishViews(menu)

  const editEstimate = useAction(async entry => {
    const timedMinutes = getTimedMinutes(entry.phases)
    const timerText = timedMinutes > 0 ? `, including the recipe's ${formatDuration(timedMinutes)}` : ''
    const result = await openSheet(DurationSheet, {
      title: 'How long is this step?',
      message: `Now ${formatDuration(entry.minutes)}${timerText}. Saltbox remembers your time.`,
      confirmLabel: 'Save',
      resetLabel: entry.isEdited ? "Use Saltbox's estimate" : undefined,
      minSeconds: Math.max(1, timedMinutes) * 60,
    })
    if (result) await menuStore.saveEstimate(entry, result.seconds && result.seconds / 60)
  })

  return groupItems(timeline.entries, entry => toLocalDate(entry.startsAt)).map(entries => (
    <Section key={entries[0].key} title={formatLocalDate(toLocalDate(entries[0].startsAt), DAY_FORMAT)}>
      <View role='list'>
        {entries.map(entry => (
          <TimelineStep
            key={entry.key}
            entry={entry}
            label={menu.meal ? entry.dish.parsedRecipe.title : entry.cookStep?.section}
            text={getEntryText(entry, dishViews.get(entry.dish.recipeId).displayRecipe)}
            ovenCount={timeline.ovenCount}
            isDone={doneKeys.includes(entry.key)}
            onEditEstimate={() => editEstimate.run(entry)}
          />
        ))}
      </View>
    </Section>
  ))
}

export default observer(TimelineSteps)
