import { act, fireEvent, screen } from '@testing-library/react-native'
import { Text as NativeText, Vibration, View } from 'react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { pressButton } from '../../../test/pressButton'
import { renderApp } from '../../../test/renderApp'
import { createTestStores, relaunchStores, saveRecipe } from '../../../test/testStores'

const STEPS = ['Whisk the flour and rest for 2 minutes.', 'Simmer the milk for 10 minutes.']

let stores, recipe, user

beforeEach(async () => {
  stores = await createTestStores()
})

afterEach(() => jest.restoreAllMocks())

function advanceTime(seconds) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000))
}

async function openRecipe(fields = { steps: STEPS }) {
  recipe = await saveRecipe(stores, fields)
  user = await renderApp(stores)
  await pressButton(/Pancakes/)
}

async function startFirstTimer() {
  await openRecipe()
  await pressButton('Cook')
  await pressButton('Start 2:00 timer: Rest')
}

test('a running timer re-renders only its own display', async () => {
  await startFirstTimer()
  await pressButton('Pause: Rest')
  await pressButton('Next step')
  await pressButton(/^Start 10:00/)
  await advanceTime(5)
  // Jest replaces both with class components, so these spies see every View and Text of the app.
  const renderView = jest.spyOn(View.prototype, 'render')
  const renderText = jest.spyOn(NativeText.prototype, 'render')

  await advanceTime(1)

  expect(renderText.mock.contexts.map(({ props }) => props.children)).toEqual(['9:54'])
  expect(renderView).not.toHaveBeenCalled()
})

test('an ended timer alerts until it is dismissed', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate')
  await startFirstTimer()
  await advanceTime(180)
  vibrate.mockClear()

  await advanceTime(4)
  expect(screen.getByText("Time's up")).toBeOnTheScreen()
  expect(vibrate).toHaveBeenCalledTimes(2)

  await pressButton('Dismiss: Rest')
  await advanceTime(4)
  expect(screen.queryByText("Time's up")).toBeNull()
  expect(vibrate).toHaveBeenCalledTimes(2)
})

test('the timers sheet counts down, and closes when its last timer is cancelled', async () => {
  await startFirstTimer()
  await user.press(screen.getByHintText('Shows all timers'))
  await advanceTime(65)
  expect(screen.getByRole('timer')).toHaveTextContent(/^0:5\d$/)

  await pressButton('Cancel: Rest')

  expect(screen.getByRole('button', { name: 'Start 2:00 timer: Rest' })).toBeEnabled()
})

test('Undo restores a cancelled timer with its end time', async () => {
  const { notifications } = stores.services
  await startFirstTimer()
  const [{ firesAt }] = notifications.listScheduled()
  await user.press(screen.getByHintText('Shows all timers'))
  await pressButton('Cancel: Rest')

  await pressButton('Undo')

  expect(notifications.listScheduled()).toMatchObject([{ firesAt }])
})

test('after a refused prompt, the next timer does not ask for notifications again', async () => {
  stores.services.notifications.permission = 'requestable'
  stores.services.notifications.promptResult = 'requestable'
  await startFirstTimer()
  await pressButton('Continue')
  await pressButton('Next step')

  await pressButton(/^Start 10:00/)

  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull()
  expect(screen.getByText(/timers show on screen only/)).toBeOnTheScreen()
})

test("tapping a timer's notification returns to Cook mode", async () => {
  const { notifications } = stores.services
  await startFirstTimer()
  await pressButton('Close')

  act(() => notifications.tapNotification(notifications.listScheduled()[0]))

  expect(await screen.findByRole('button', { name: 'Next step' })).toBeOnTheScreen()
})

test('a broken rule is shown at the start', async () => {
  await stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'milk' }])
  await openRecipe()

  await pressButton('Cook')

  expect(await screen.findByText('Step 1 of 2')).toBeOnTheScreen()
  expect(screen.getByText('Breaks a household rule')).toBeOnTheScreen()
})

test.each([
  ['a listed ingredient', 'milk', 'Stir in the milk.'],
  ['an unlisted food', 'sesame', 'Serve with tahini.'],
])('a later step warns about %s', async (_, subject, stepText) => {
  await stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject }])
  await openRecipe({ steps: ['Sift the flour.', stepText] })
  await pressButton('Cook')

  await pressButton('Next step')

  expect(screen.getByText(new RegExp(`^Contains ${subject}`))).toBeOnTheScreen()
})

test('notes are stored as they are typed and shown at the first step', async () => {
  await openRecipe()

  fireEvent.changeText(await screen.findByLabelText('Your notes'), 'Use the small pan')
  await pressButton('Cook')

  expect(await screen.findByText('Use the small pan')).toBeOnTheScreen()
  expect((await (await relaunchStores(stores)).recipeStore.loadRecipe(recipe.id)).notes).toBe('Use the small pan')
})

test('a recipe with no steps shows its ingredients and can be finished', async () => {
  await openRecipe({ steps: [] })
  await pressButton('Cook')
  expect(await screen.findByText('No steps to follow')).toBeOnTheScreen()
  expect(screen.getByText('1 cup milk')).toBeOnTheScreen()

  await pressButton('Finish')

  expect(await screen.findByText('Last cooked today')).toBeOnTheScreen()
})

test('starting a timer puts the dish in progress', async () => {
  await startFirstTimer()

  expect(stores.cookingStore.isInProgress(recipe.id)).toBe(true)
})

test('a timer of any length names its dish', async () => {
  await openRecipe()
  await pressButton('Cook')

  for (const name of ['New timer', '4', '7', 'Start']) await pressButton(name)

  const [{ dishName, startedAt, endsAt }] = stores.timerStore.timers
  expect([dishName, endsAt - startedAt]).toEqual(['Pancakes', 47 * 60_000])
})

test('reading aloud follows the step, and stops with Cook mode', async () => {
  const { speech } = stores.services
  await openRecipe()
  await pressButton('Cook')
  await user.press(await screen.findByRole('switch', { name: 'Read steps aloud' }))

  await pressButton('Next step')
  expect(speech.queuedTexts).toEqual([`${STEPS[1]}\nYou need: 1 cup milk.`])

  await pressButton('Close')
  expect(speech.queuedTexts).toEqual([])
})

test('a swipe to the left turns to the next step', async () => {
  await openRecipe()
  await pressButton('Cook')
  await screen.findByText('Step 1 of 2')

  await act(async () => fireGestureHandler(getByGestureTestId('stepSwipe'), [{ translationX: -120 }]))

  expect(screen.getByText('Step 2 of 2')).toBeOnTheScreen()
})

test('a rating and a note given after cooking are shown on Detail', async () => {
  await openRecipe()
  for (const name of ['Cook', 'Next step', 'Finish', /^How did it turn out/]) await pressButton(name)

  await user.press(await screen.findByRole('radio', { name: '4 stars' }))
  fireEvent.changeText(screen.getByLabelText('Note on Pancakes'), 'More salt')
  await pressButton('Done')

  expect(await screen.findByText('Rated 4 of 5: “More salt”')).toBeOnTheScreen()
})
