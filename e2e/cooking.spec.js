import {
  createRecipe,
  getButton,
  getField,
  getHeading,
  getRadio,
  getRecipeRow,
  getSheet,
  getText,
  launchApp,
  pressButton,
  typeRecipe,
} from './support/actions'
import { expect, test } from './support/fixtures'

const MONDAY_NOON = new Date('2027-02-01T12:00:00-05:00')

const SOUP = {
  title: 'Tomato soup',
  ingredients: ['2 onions, sliced', '6 tomatoes', '4 slices bread'],
  steps: ['Add the tomatoes and simmer 10–12 min', 'Fry the onions for 20 minutes.', 'Toast the bread for 3 minutes.'],
}

function getTimerBar(page) {
  return page.getByRole('group', { name: 'Timers' })
}

/** Returns what the browser stand-in has recorded. `recordType` is `notification` or `calendarEvent`. */
function listRecords(page, recordType) {
  return page.evaluate(
    prefix => Object.entries(localStorage).flatMap(([key, json]) => (key.startsWith(prefix) ? JSON.parse(json) : [])),
    `${recordType}.`,
  )
}

function setPermission(page, name, permission) {
  return page.evaluate(entry => localStorage.setItem(...entry), [`permission.${name}`, permission])
}

async function startCooking(page, recipe = SOUP) {
  await createRecipe(page, recipe)
  await pressButton(page, 'Cook')
}

/** Saves a recipe whose 2 h part is written before its 72 h part, and opens its schedule. */
async function openRamenSchedule(page) {
  await typeRecipe(page, { title: 'Ramen', ingredients: ['1 lb noodles'], steps: ['Boil the noodles.'] })
  await getField(page, 'Hours ahead of serving').fill('2')
  await pressButton(page, 'Add a part')
  await getField(page, 'Part 1: Name').fill('Noodles')
  await getField(page, 'Part 2: Name').fill('Cured pork')
  await getField(page, 'Part 2: Ingredients').fill('2 lb pork belly')
  await getField(page, 'Part 2: Steps').fill('Cure the pork belly.')
  await getField(page, 'Part 2: Hours ahead of serving').fill('72')
  await pressButton(page, 'Save')
  await pressButton(page, /^Build schedule/)
}

async function chooseFebruaryDay(page, dayOfMonth) {
  await pressButton(page, 'Change day')
  await page.getByTestId(`react-native-paper-dates-day-2027-1-${dayOfMonth}`).click()
  await pressButton(page, 'Done')
}

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: MONDAY_NOON })
  // Headless Chromium has no screen, so the locks are counted instead.
  await page.addInitScript(() => {
    globalThis.wakeLockCount = 0
    navigator.wakeLock.request = async () => {
      globalThis.wakeLockCount++
      return { release: () => globalThis.wakeLockCount-- }
    }
  })
  await launchApp(page)
})

test('"simmer 10–12 min" gives a 12:00 timer button, and the screen stays awake only in Cook mode', async ({
  page,
}) => {
  const getWakeLockCount = () => page.evaluate(() => globalThis.wakeLockCount)

  await startCooking(page)

  await expect(getButton(page, 'Start 12:00 timer: Simmer')).toContainText('12:00')
  await expect.poll(getWakeLockCount).toBe(1)
  await pressButton(page, 'Close')
  await expect.poll(getWakeLockCount).toBe(0)
})

test('three timers and the current step survive a reload', async ({ page }) => {
  await startCooking(page)
  await pressButton(page, /^Start 12:00/)
  await pressButton(getSheet(page, 'Hear it with the phone locked'), 'Continue')
  await pressButton(page, 'Next step')
  await pressButton(page, /^Start 20:00/)
  await pressButton(page, 'Next step')
  await pressButton(page, /^Start 3:00/)
  await expect.poll(() => listRecords(page, 'notification')).toHaveLength(3)
  await pressButton(page, 'Close')
  await expect(getButton(page, 'Resume')).toBeVisible()

  await page.reload()
  await expect(getTimerBar(page).getByRole('timer')).toHaveText([/^2:\d\d$/, /^11:\d\d$/, /^19:\d\d$/])

  await page.clock.fastForward('03:00')
  await expect(getTimerBar(page).getByRole('alert')).toContainText('Toast bread')
  await pressButton(page, 'Dismiss: Toast bread')
  await expect(getTimerBar(page).getByRole('timer')).toHaveText([/^8:\d\d$/, /^16:\d\d$/])
  await pressButton(page, /^Cooking Tomato soup/)
  await expect(getText(page, 'Toast the bread for 3 minutes.')).toBeVisible()
})

test('with notifications denied, a timer runs on screen only and says so', async ({ page }) => {
  await setPermission(page, 'notifications', 'denied')
  await page.reload()
  await startCooking(page)

  await pressButton(page, /^Start 12:00/)

  await expect(getTimerBar(page)).toContainText('Notifications are off: timers show on screen only.')
  await page.clock.fastForward('12:00')
  await expect(getTimerBar(page).getByRole('alert')).toContainText("Time's up")
  expect(await listRecords(page, 'notification')).toEqual([])
})

test('finishing after a switch of dishes logs that dish and ends on its Detail screen', async ({ page }) => {
  await startCooking(page)
  await pressButton(page, 'Next step')
  await pressButton(page, 'Close')
  await pressButton(page, 'Back')
  await startCooking(page, { title: 'Rice', ingredients: ['1 cup rice'], steps: ['Rinse the rice.', 'Boil it.'] })

  await pressButton(page, 'Switch dish')
  await getRadio(page, /^Tomato soup/).click()
  await expect(getText(page, 'Fry the onions for 20 minutes.')).toBeVisible()
  await pressButton(page, 'Next step')
  await pressButton(page, 'Finish')

  await expect(getButton(page, 'Cook')).toBeVisible()
  await expect(getHeading(page, 'Tomato soup')).toBeVisible()
  await expect(getText(page, 'Last cooked today')).toBeVisible()
})

test('for Saturday 19:00, the 72 h part is listed first and starts on Wednesday 19:00', async ({ page }) => {
  await openRamenSchedule(page)

  await chooseFebruaryDay(page, 6)

  await expect(getText(page, 'Serve Saturday 19:00')).toBeVisible()
  await expect(page.getByRole('listitem')).toHaveText([
    /^Wednesday 19:00.*Cured pork72 h ahead$/,
    /^Saturday 17:00.*Noodles2 h ahead$/,
  ])
})

test('a lead time is elapsed time when the clocks go forward before serving', async ({ page }) => {
  // Daylight saving time starts on Sunday, March 14.
  await page.clock.setSystemTime(new Date('2027-03-11T12:00:00-05:00'))
  await page.reload()

  await openRamenSchedule(page)

  await expect(getText(page, 'Serve Sunday 19:00')).toBeVisible()
  await expect(page.getByRole('listitem')).toHaveText([/^Thursday 18:00/, /^Sunday 17:00/])
})

test('accepting the earliest serve time replaces the reminders and calendar events', async ({ page }) => {
  await setPermission(page, 'notifications', 'granted')
  await openRamenSchedule(page)
  await pressButton(page, 'Remind me')
  await pressButton(page, 'Add to calendar')
  await pressButton(page, 'Continue')
  await expect(getText(page, 'The start times are in your calendar.')).toBeVisible()

  await chooseFebruaryDay(page, 2)
  await expect(page.getByRole('alert')).toContainText('the earliest you can serve is Thursday 12:05')
  await pressButton(page, 'Serve then')

  const text = expect.stringContaining('Thursday 12:05')
  await expect.poll(() => listRecords(page, 'notification')).toMatchObject([{ body: text }, { body: text }])
  await expect.poll(() => listRecords(page, 'calendarEvent')).toMatchObject([{ notes: text }, { notes: text }])
})

test('with the calendar denied, the schedule stays in the app', async ({ page }) => {
  await setPermission(page, 'calendar', 'denied')
  await openRamenSchedule(page)

  await pressButton(page, 'Add to calendar')
  await pressButton(getSheet(page, 'Calendar access is off'), 'Not now')

  await expect(getText(page, 'Calendar access is off. The schedule stays here.')).toBeVisible()
  await expect(getButton(page, 'Delete schedule')).toBeVisible()
  await page.reload()
  await getRecipeRow(page, 'Ramen').click()
  await expect(getButton(page, /^Build schedule/)).toContainText('Serving Thursday 19:00')
  expect(await listRecords(page, 'calendarEvent')).toEqual([])
})
