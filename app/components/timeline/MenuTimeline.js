import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useState } from 'react'

import { useStores } from '../../context/StoresContext'
import { getEarliestServeTime, getLongestLeadTime } from '../../domain/features/schedule/schedule'
import { shiftTimeline } from '../../domain/features/timeline/buildTimeline'
import { describeShift, getCurrentShift } from '../../domain/features/timeline/mealProgress'
import { useTimeFormats } from '../../hooks/cooking/useTimeFormats'
import { useTimeline } from '../../hooks/cooking/useTimeline'
import { useAction } from '../../hooks/core/useAction'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'
import { toLocalDate } from '../../lib/localDate'
import Button from '../core/Button'
import Notice from '../core/Notice'
import Screen from '../core/Screen'
import ScrollBody from '../core/ScrollBody'
import SegmentedControl from '../core/SegmentedControl'
import Text from '../core/Text'
import { showToast } from '../core/toasts'
import PartStarts from '../schedule/PartStarts'
import PastStartAlert from '../schedule/PastStartAlert'
import ReminderButtons from '../schedule/ReminderButtons'
import ServeTimeCard from '../schedule/ServeTimeCard'
import CookMealButton from './CookMealButton'
import OvenSettings from './OvenSettings'
import TimelineNotes from './TimelineNotes'
import TimelineSteps from './TimelineSteps'

const VIEW_OPTIONS = [
  { value: 'starts', label: 'Start times' },
  { value: 'steps', label: 'Every step' },
]

function isSingleBuild({ dishes }) {
  return dishes.length === 1 && getLongestLeadTime(dishes[0].parsedRecipe) > 0
}

/** The timeline of a meal, or the build schedule of one recipe. */
function MenuTimeline({ menu }) {
  const { clockStore, cookingStore, recipeStore, scheduleStore } = useStores()
  const navigation = useNavigation()
  const handleError = useErrorHandler()
  const { formatTime } = useTimeFormats()
  const [view, setView] = useState(isSingleBuild(menu) ? 'starts' : 'steps')
  const { meal } = menu
  const { now, today } = clockStore
  const schedule = scheduleStore.getSchedule(menu.id)
  const plannedTimeline = useTimeline(menu)
  const { serveAt, startsAt } = plannedTimeline
  const progress = plannedTimeline.entries.length > 0 ? schedule?.progress : null
  const shiftMinutes = progress ? getCurrentShift(plannedTimeline, progress, now) : 0
  const timeline = shiftTimeline(plannedTimeline, shiftMinutes)
  const isStarted = Boolean(progress) || menu.dishes.some(dish => cookingStore.isInProgress(dish.recipeId))
  const earliestServeAt = getEarliestServeTime(serveAt - startsAt, now)

  // The store queues updates, whereas useAction would drop a time that is chosen while the last one is being applied.
  const changeServeTime = instant => scheduleStore.setServeTime(menu, instant).catch(handleError)
  const openPart = useAction(async ({ dish: { recipeId, servings }, stepIndex }) => {
    if (meal && !cookingStore.isInProgress(recipeId)) await recipeStore.selectServings(recipeId, servings)
    navigation.navigate('Cook', { recipeId, previewStepIndex: stepIndex })
  })
  const deleteSchedule = useAction(async () => {
    await scheduleStore.deleteSchedule(menu.id)
    navigation.goBack()
    showToast('Schedule deleted')
  })

  const reminderButtons = <ReminderButtons menu={menu} timeline={timeline} />

  return (
    <Screen
      title={meal ? 'Timeline' : 'Build schedule'}
      footer={meal ? <CookMealButton meal={meal} /> : reminderButtons}
    >
      <ScrollBody>
        <Text variant='display' numberOfLines={2}>
          {menu.title}
        </Text>
        <ServeTimeCard serveAt={serveAt} minDate={today} isDateFixed={meal !== null} onChange={changeServeTime} />
        {shiftMinutes !== 0 && (
          <Notice icon='clock-alert-outline' color='accent'>
            {describeShift(shiftMinutes)}. Now serving at {formatTime(timeline.serveAt)}.
          </Notice>
        )}
        {startsAt <= now && now < serveAt && !isStarted && (
          <PastStartAlert
            earliestServeAt={earliestServeAt}
            onAccept={!meal || toLocalDate(earliestServeAt) === meal.date ? changeServeTime : undefined}
          />
        )}
        <TimelineNotes
          menu={menu}
          timeline={timeline}
          madeAheadIds={schedule?.madeAheadIds}
          onChangeMadeAhead={madeAheadIds => scheduleStore.updateSchedule(menu, { madeAheadIds }).catch(handleError)}
        />
        {meal && reminderButtons}
        {timeline.entries.length > 0 && (
          <SegmentedControl label='Show' options={VIEW_OPTIONS} value={view} onChange={setView} />
        )}
        {view === 'steps' && timeline.entries.length > 0 ? (
          <TimelineSteps menu={menu} timeline={timeline} doneKeys={progress?.doneKeys} />
        ) : (
          <PartStarts timeline={timeline} now={now} onOpenPart={openPart.run} />
        )}
        {timeline.entries.some(entry => entry.ovenChange) && <OvenSettings />}
        {schedule && !meal && <Button variant='text' label='Delete schedule' onPress={deleteSchedule.run} />}
      </ScrollBody>
    </Screen>
  )
}

export default observer(MenuTimeline)
