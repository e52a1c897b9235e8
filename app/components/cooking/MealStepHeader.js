import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { formatProgress } from '../../domain/features/cooking/listCookSteps'
import { describeEntry } from '../../domain/features/timeline/describeTimeline'
import { getMinutesSince } from '../../domain/features/timeline/mealProgress'
import { formatDuration } from '../../domain/parsing/durations/durations'
import { useTimeFormats } from '../../hooks/cooking/useTimeFormats'
import Notice from '../core/Notice'
import Span from '../core/Span'
import Text from '../core/Text'

const MAX_SHOWN_WAIT_MINUTES = 12 * 60

/** Names the dish of a timeline entry, and says when it is due. */
function MealStepHeader({ timeline: { entries, ovenCount }, entryIndex }) {
  const { now } = useStores().clockStore
  const { formatTime } = useTimeFormats()
  const entry = entries[entryIndex]
  const waitMinutes = getMinutesSince(now, entry.startsAt)
  const progressText = formatProgress({ stepIndex: entryIndex, stepCount: entries.length }, entry.cookStep?.section)

  return (
    <>
      <View>
        <Text variant='heading' color='accent' numberOfLines={2}>
          {entry.dish.parsedRecipe.title}
        </Text>
        <Text>
          <Span isBold>{formatTime(entry.startsAt)}</Span>
          {waitMinutes > 1 && waitMinutes <= MAX_SHOWN_WAIT_MINUTES && `, in ${formatDuration(waitMinutes)}`}
        </Text>
        <Text variant='caption' color='textMuted'>
          {[progressText, describeEntry(entry, ovenCount)].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {entry.ovenDueAt && (
        <Notice icon='stove' color='text'>
          Leave the oven for now. Its turn comes at {formatTime(entry.ovenDueAt)}.
        </Notice>
      )}
    </>
  )
}

export default observer(MealStepHeader)
