import { act, screen } from '@testing-library/react-native'

import { RAMEN } from '../../../test/multiPartRecipe'
import { pressButton } from '../../../test/pressButton'
import { renderApp } from '../../../test/renderApp'
import { createTestStores, enableAssistant, saveRecipe, signIn } from '../../../test/testStores'

let stores
let recipe
let user

beforeEach(async () => {
  stores = await createTestStores()
  await enableAssistant(stores)
  recipe = await saveRecipe(stores, { title: 'Pancakes' })
  await stores.plannerStore.planRecipe(stores.clockStore.today, recipe.id)
  user = await renderApp(stores)
  await user.press(screen.getByRole('tab', { name: 'Planner' }))
  await pressButton(/^Change dinner/)
})

function endSubscription() {
  return act(() => signIn(stores, { plan: 'free', expiresAt: '2020-01-01T00:00:00Z' }))
}

test('today is marked', () => {
  expect(screen.getAllByRole('heading', { name: /^Today, / })).toHaveLength(1)
})

test('a cleared dinner comes back on Undo', async () => {
  await pressButton('Clear')
  expect(screen.queryByText('4 servings')).toBeNull()

  await pressButton('Undo')

  expect(await screen.findByText('4 servings')).toBeOnTheScreen()
})

test('a planned recipe opens at the planned servings', async () => {
  await pressButton('More servings')

  await pressButton(/^Pancakes/)

  expect(await screen.findByText('For 5 servings')).toBeOnTheScreen()
})

test('a planned build is cooked from its schedule at the planned servings', async () => {
  await act(async () => stores.plannerStore.planRecipe(stores.clockStore.today, (await saveRecipe(stores, RAMEN)).id))
  await pressButton('More servings')

  await pressButton('Build schedule')
  await pressButton(/^Pork/)

  expect(await screen.findByText('2 1/2 lb pork belly')).toBeOnTheScreen()
})

test('opening a planned recipe leaves the servings of a dish in progress', async () => {
  await act(() => stores.cookingStore.openSession(recipe))
  await act(() => stores.cookingStore.goToStep(recipe.id, 0))
  await pressButton('More servings')

  await pressButton(/^Pancakes/)

  expect(await screen.findByText('For 4 servings')).toBeOnTheScreen()
})

test.each(['More servings', 'Swap', 'Choose', 'Move', 'Clear'])(
  'after Premium lapses, %s opens the Paywall and changes nothing',
  async label => {
    const { entries } = stores.plannerStore.week
    await endSubscription()

    await pressButton(label)

    expect(await screen.findByRole('heading', { name: 'Saltbox Premium' })).toBeOnTheScreen()
    expect(stores.plannerStore.week.entries).toEqual(entries)
  },
)

test('after Premium lapses, the week can still be shopped for', async () => {
  await endSubscription()

  await pressButton('Shop week')
  await pressButton('Add 1 dinner to the list')

  expect(await screen.findByRole('checkbox', { name: 'Milk, 1 cup' })).toBeOnTheScreen()
})
