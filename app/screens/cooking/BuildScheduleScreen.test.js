import { act, screen } from '@testing-library/react-native'
import { addDays } from 'date-fns/addDays'

import { RAMEN } from '../../../test/multiPartRecipe'
import { renderApp } from '../../../test/renderApp'
import { createTestStores, saveRecipe } from '../../../test/testStores'
import { formatMonthDay } from '../../domain/features/schedule/schedule'
import { toLocalDate } from '../../lib/localDate'
import LibraryScreen from '../library/LibraryScreen'

const SERVE_TIME = addDays(Date.now(), 5).getTime()
const PLANNED_DAY = addDays(Date.now(), 9)

let stores, recipe

beforeEach(async () => {
  stores = await createTestStores()
  recipe = await saveRecipe(stores, RAMEN)
})

/** Navigates as the planner does. Resolves to a userEvent instance. */
async function openPlannedSchedule() {
  const user = await renderApp(stores)
  const { navigation } = screen.UNSAFE_getByType(LibraryScreen).props
  await act(async () =>
    navigation.navigate('BuildSchedule', { recipeId: recipe.id, serveDate: toLocalDate(PLANNED_DAY) }),
  )
  return user
}

function getStoredServeDate() {
  return toLocalDate(stores.scheduleStore.getSchedule(recipe.id).serveAt)
}

test('a new schedule serves on the planned date', async () => {
  const user = await openPlannedSchedule()

  await user.press(await screen.findByRole('button', { name: 'Remind me' }))

  expect(getStoredServeDate()).toBe(toLocalDate(PLANNED_DAY))
})

test('a stored schedule moves to the planned date only on request', async () => {
  await stores.scheduleStore.updateSchedule(recipe, { serveAt: SERVE_TIME })
  const user = await openPlannedSchedule()
  expect(getStoredServeDate()).toBe(toLocalDate(SERVE_TIME))

  await user.press(await screen.findByRole('button', { name: `Move to ${formatMonthDay(PLANNED_DAY)}` }))

  expect(getStoredServeDate()).toBe(toLocalDate(PLANNED_DAY))
})

test('a tapped reminder opens the schedule, from which a part opens in Cook mode', async () => {
  const { notifications } = stores.services
  await stores.scheduleStore.updateSchedule(recipe, { serveAt: SERVE_TIME, hasNotifications: true })
  const user = await renderApp(stores)

  await act(async () => notifications.tapNotification(notifications.listScheduled()[1]))
  await user.press(await screen.findByRole('button', { name: /^Noodles/ }))

  expect(await screen.findByText('Step 2 of 3 · Noodles')).toBeOnTheScreen()
})

test('a later serve time is offered only until the build is in progress', async () => {
  await stores.scheduleStore.updateSchedule(recipe, { serveAt: addDays(Date.now(), 1).getTime() })
  await stores.cookingStore.openSession(recipe)
  await openPlannedSchedule()
  expect(await screen.findByRole('button', { name: 'Serve then' })).toBeOnTheScreen()

  await act(() => stores.cookingStore.goToStep(recipe.id, 1))

  expect(screen.queryByRole('button', { name: 'Serve then' })).toBeNull()
})
