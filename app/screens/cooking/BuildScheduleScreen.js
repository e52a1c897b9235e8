import { observer } from 'mobx-react-lite'

import Button from '../../components/core/Button'
import Card from '../../components/core/Card'
import Screen from '../../components/core/Screen'
import ScrollBody from '../../components/core/ScrollBody'
import Text from '../../components/core/Text'
import { showToast } from '../../components/core/toasts'
import MissingRecipe from '../../components/recipe/MissingRecipe'
import PastStartAlert from '../../components/schedule/PastStartAlert'
import ReminderButtons from '../../components/schedule/ReminderButtons'
import ServeTimeCard from '../../components/schedule/ServeTimeCard'
import Timeline from '../../components/schedule/Timeline'
import { useStores } from '../../context/StoresContext'
import {
  combineDateAndTime,
  formatMonthDay,
  getEarliestServeTime,
  getTimeOfDay,
  listPartStarts,
  suggestServeTime,
} from '../../domain/features/schedule/schedule'
import { useAction } from '../../hooks/core/useAction'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'
import { useRecipe } from '../../hooks/recipe/useRecipe'

/** The optional `serveDate` param is the local date on which the planner has this recipe. */
function BuildScheduleScreen({ navigation, route }) {
  const { recipeId, serveDate } = route.params
  const { clockStore, cookingStore, scheduleStore } = useStores()
  const recipe = useRecipe(recipeId)
  const handleError = useErrorHandler()

  // The store queues updates, whereas useAction would drop a time that is chosen while the last one is being applied.
  const changeServeTime = serveAt => scheduleStore.updateSchedule(recipe, { serveAt }).catch(handleError)
  const openPart = useAction(async partIndex => {
    await cookingStore.openPart(recipe, partIndex)
    navigation.navigate('Cook', { recipeId })
  })
  const deleteSchedule = useAction(async () => {
    await scheduleStore.releaseRecipe(recipeId)
    navigation.goBack()
    showToast('Schedule deleted')
  })

  if (!recipe) return <MissingRecipe isLoading={recipe === undefined} />

  const { now, today } = clockStore
  const { recipeText } = recipe.variant
  const schedule = scheduleStore.getSchedule(recipeId)
  const serveAt = schedule?.serveAt ?? suggestServeTime(recipeText, now, serveDate)
  const plannedServeAt = serveDate ? combineDateAndTime(serveDate, getTimeOfDay(serveAt)) : serveAt
  const partStarts = listPartStarts(recipeText, serveAt)

  return (
    <Screen title='Build schedule' footer={<ReminderButtons recipe={recipe} serveAt={serveAt} />}>
      <ScrollBody>
        <Text variant='display' numberOfLines={2}>
          {recipeText.title}
        </Text>
        <ServeTimeCard serveAt={serveAt} minDate={today} onChange={changeServeTime} />
        {plannedServeAt !== serveAt && plannedServeAt > now && (
          <Card isOutlined>
            <Text>Your planner has this dish on another day.</Text>
            <Button
              variant='secondary'
              label={`Move to ${formatMonthDay(plannedServeAt)}`}
              onPress={() => changeServeTime(plannedServeAt)}
            />
          </Card>
        )}
        {partStarts[0].startsAt <= now && !cookingStore.isInProgress(recipeId) && (
          <PastStartAlert earliestServeAt={getEarliestServeTime(recipeText, now)} onAccept={changeServeTime} />
        )}
        <Timeline partStarts={partStarts} now={now} onOpenPart={openPart.run} />
        {schedule && <Button variant='text' label='Delete schedule' onPress={deleteSchedule.run} />}
      </ScrollBody>
    </Screen>
  )
}

export default observer(BuildScheduleScreen)
