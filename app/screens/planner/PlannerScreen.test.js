import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'

import { loadDinner, planDinner } from '../../../test/meals'
import { RAMEN } from '../../../test/multiPartRecipe'
import { pressButton } from '../../../test/pressButton'
import { renderApp } from '../../../test/renderApp'
import { createTestStores, enableAssistant, saveRecipe, signIn } from '../../../test/testStores'
import { formatWeekday, shiftDate } from '../../domain/features/planner/weeks'

let stores
let recipe
let today

beforeEach(async () => {
  stores = await createTestStores()
  today = stores.clockStore.today
  await enableAssistant(stores)
  recipe = await saveRecipe(stores, { title: 'Pancakes' })
  await planDinner(stores, today, { recipeId: recipe.id })
  const user = await renderApp(stores)
  await user.press(screen.getByRole('tab', { name: 'Planner' }))
})

function endSubscription() {
  return act(() => signIn(stores, { plan: 'free', expiresAt: '2020-01-01T00:00:00Z' }))
}

async function chooseFromDayMenu(name) {
  await pressButton(`More for ${formatWeekday(today)}`)
  await pressButton(name)
}

function getSelectedServings() {
  return stores.recipeStore.recipesById.get(recipe.id).selectedServings
}

test('today is marked', () => {
  expect(screen.getAllByRole('heading', { name: /^Today, / })).toHaveLength(1)
})

test('Undo restores a cleared dinner', async () => {
  await chooseFromDayMenu('Clear dinner')
  expect(screen.queryByText('4 servings')).toBeNull()

  await pressButton('Undo')

  expect(await screen.findByText('4 servings')).toBeOnTheScreen()
})

test('"A week later" names the dinner that it would exchange dates with', async () => {
  await act(() => planDinner(stores, shiftDate(today, 7), { title: 'Fish pie' }))

  await chooseFromDayMenu('Move dinner')

  const option = await screen.findByRole('button', { name: /^A week later/ })
  expect(within(option).getByText('Trades places with Fish pie')).toBeOnTheScreen()
})

test('a note that is typed faster than it is stored is stored whole', async () => {
  await pressButton(/^Pancakes/)
  const field = await screen.findByLabelText('Note')

  for (const text of ['O', 'Ou', 'Out']) fireEvent.changeText(field, text)

  await waitFor(async () => expect((await loadDinner(stores, today)).note).toBe('Out'))
  expect(field).toHaveDisplayValue('Out')
})

test('a planned recipe opens at the planned servings', async () => {
  await pressButton(/^Pancakes/)
  await pressButton('More servings')

  await pressButton(/^Pancakes/)

  expect(getSelectedServings()).toBe(5)
})

test('a planned build is cooked from its schedule at the planned servings', async () => {
  await chooseFromDayMenu('Clear dinner')
  await act(async () => planDinner(stores, today, { recipeId: (await saveRecipe(stores, RAMEN)).id }))
  await pressButton(new RegExp(`^${RAMEN.title}`))
  await pressButton('More servings')

  await pressButton(`More for ${RAMEN.title}`)
  await pressButton('Build schedule')
  await pressButton(/^Pork/)

  expect(await screen.findByText('2 1/2 lb pork belly')).toBeOnTheScreen()
})

test('opening a planned recipe leaves the servings of a dish in progress', async () => {
  await act(() => stores.cookingStore.openSession(recipe))
  await act(() => stores.cookingStore.goToStep(recipe.id, 0))
  await pressButton(/^Pancakes/)
  await pressButton('More servings')

  await pressButton(/^Pancakes/)

  expect(getSelectedServings()).toBeNull()
})

test.each([/^Swap dinner/, 'Move dinner', 'Clear dinner', 'Add lunch'])(
  'after Premium lapses, %s opens the Paywall and changes nothing',
  async name => {
    const dinner = await loadDinner(stores, today)
    await endSubscription()

    await chooseFromDayMenu(name)

    expect(await screen.findByRole('heading', { name: 'Saltbox Premium' })).toBeOnTheScreen()
    expect(await loadDinner(stores, today)).toEqual(dinner)
  },
)

test('after Premium lapses, the week can still be shopped for', async () => {
  await endSubscription()

  await pressButton('Shop week')
  await pressButton('Shop for 1 meal')

  expect(await screen.findByRole('checkbox', { name: 'Milk, 1 cup' })).toBeOnTheScreen()
})
