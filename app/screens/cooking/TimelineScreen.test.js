import { act, screen } from '@testing-library/react-native'
import { addDays } from 'date-fns/addDays'

import { RAMEN } from '../../../test/multiPartRecipe'
import { pressButton } from '../../../test/pressButton'
import { renderApp } from '../../../test/renderApp'
import { createTestStores, saveRecipe } from '../../../test/testStores'
import LibraryScreen from '../library/LibraryScreen'

const SERVE_TIME = addDays(Date.now(), 5).getTime()

let stores, recipe

beforeEach(async () => {
  stores = await createTestStores()
  recipe = await saveRecipe(stores, RAMEN)
})

/** Resolves to a userEvent instance. */
async function openSchedule() {
  const user = await renderApp(stores)
  const { navigation } = screen.UNSAFE_getByType(LibraryScreen).props
  await act(async () => navigation.navigate('Timeline', { recipeId: recipe.id }))
  return user
}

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
  await openSchedule()
  expect(await screen.findByRole('button', { name: 'Serve then' })).toBeOnTheScreen()

  await act(() => stores.cookingStore.goToStep(recipe.id, 1))

  expect(screen.queryByRole('button', { name: 'Serve then' })).toBeNull()
})

test('looking through another part leaves the saved step', async () => {
  await stores.cookingStore.openSession(recipe)
  await stores.cookingStore.goToStep(recipe.id, 0)
  await openSchedule()

  await pressButton(/^Noodles/)
  await pressButton('Next step')

  expect(screen.getByText('Step 3 of 3 · Noodles')).toBeOnTheScreen()
  expect(stores.cookingStore.getSession(recipe.id).stepIndex).toBe(0)
})

test("start times follow the phone's 12-hour setting", async () => {
  stores.services.locale.is24HourClock = () => false

  await openSchedule()

  expect(await screen.findByText(/day 5:00 PM$/)).toBeOnTheScreen()
})
