import { act, screen } from '@testing-library/react-native'
import { addDays } from 'date-fns/addDays'

import { RAMEN } from '../../../test/multiPartRecipe'
import { renderApp } from '../../../test/renderApp'
import { createTestStores, saveRecipe } from '../../../test/testStores'

test('a tapped reminder opens the schedule, from which a part opens in Cook mode', async () => {
  const stores = await createTestStores()
  const { notifications } = stores.services
  const serveAt = addDays(Date.now(), 5).getTime()
  await stores.scheduleStore.updateSchedule(await saveRecipe(stores, RAMEN), { serveAt, hasNotifications: true })
  const user = await renderApp(stores)

  await act(async () => notifications.tapNotification(notifications.listScheduled()[1]))
  await user.press(await screen.findByRole('button', { name: /^Noodles/ }))

  expect(await screen.findByText('Step 2 of 3 · Noodles')).toBeOnTheScreen()
})
