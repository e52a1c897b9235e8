import {
  addAllergy,
  createRecipe,
  getButton,
  getChip,
  getField,
  getHeading,
  getRadio,
  getRecipeRow,
  getSheet,
  getText,
  launchApp,
  openTab,
  pressButton,
  signInAs,
  typeRecipe,
} from './support/actions'
import { expect, test } from './support/fixtures'

const OMELETTE = {
  title: 'Omelette',
  ingredients: ['3 eggs', '1 tbsp butter', '1 onion, sliced'],
  steps: ['Melt the butter in a pan.', 'Soften the onion.', 'Pour in the eggs and cook for 2 minutes.'],
}
const BAKE_WITHOUT_TEMPERATURE = {
  title: 'Baked apples',
  ingredients: ['4 apples'],
  steps: ['Core the apples.', 'Bake 20 minutes'],
}

function getGroup(page, name) {
  return page.getByRole('group', { name })
}

async function sendMessage(page, text) {
  await getField(page, 'Message').fill(text)
  await pressButton(page, 'Send')
}

/** Ends on Audit, with the satay that the model wrote in `mode`. */
async function askForSatay(page, fakeServer, mode) {
  await signInAs(page, 'Premium')
  await fakeServer.setModelMode(mode)
  await addAllergy(page, 'Peanut')
  await openTab(page, 'Ask')
  await sendMessage(page, 'Give me a satay recipe')
  await pressButton(page, 'Allow')
  await pressButton(page, 'Save recipe')
  await expect(getHeading(page, 'Before you save')).toBeVisible()
}

test.beforeEach(({ page }) => launchApp(page))

test('Fix on a missing oven temperature shows a free user the Paywall', async ({ page, fakeServer }) => {
  await typeRecipe(page, BAKE_WITHOUT_TEMPERATURE)
  await pressButton(page, 'Save')
  await expect(getHeading(page, 'No oven temperature')).toBeVisible()

  await pressButton(page, 'Fix')
  await pressButton(page, 'Allow')

  await expect(getHeading(page, 'Saltbox Premium')).toBeVisible()
  expect(await fakeServer.getModelRequests()).toEqual([])
})

test('a Premium cook fixes a finding in two taps', async ({ page }) => {
  await signInAs(page, 'Premium')
  await typeRecipe(page, BAKE_WITHOUT_TEMPERATURE)
  await pressButton(page, 'Save')

  await pressButton(page, 'Fix')
  await pressButton(page, 'Allow')
  await pressButton(page, 'Apply fix')
  await pressButton(page, 'Save')

  await expect(getButton(page, 'Elevate')).toBeVisible()
  await expect(getText(page, 'Heat the oven to 375°F.')).toBeVisible()
})

test.describe('with two agreed changes', () => {
  test.beforeEach(async ({ page }) => {
    await signInAs(page, 'Premium')
    await createRecipe(page, OMELETTE)
    await pressButton(page, 'Chat')
    await pressButton(page, 'Allow')
    await sendMessage(page, 'Can I use olive oil instead of butter?')
    await pressButton(page, 'Agree')
    await sendMessage(page, 'Leave out the onion')
    await expect(getText(page, 'Agreed changes (2)')).toBeVisible()
  })

  test('closing the chat leaves the recipe unchanged', async ({ page }) => {
    await pressButton(page, 'Back')

    await expect(getText(page, '1 tbsp butter')).toBeVisible()
    await expect(getText(page, '1 onion, sliced')).toBeVisible()
    await expect(getButton(page, /^Variant:/)).toBeHidden()
  })

  test('a double tap on Rebuild sends one request', async ({ page, fakeServer }) => {
    await getButton(page, 'Rebuild').dblclick()

    await expect(page.getByLabel('Removed: 1 onion, sliced')).toBeVisible()
    expect((await fakeServer.getModelRequests()).map(request => request.task)).toEqual(['chat', 'chat', 'rebuild'])
  })

  test('Rebuild adds a variant with both changes', async ({ page }) => {
    await pressButton(page, 'Rebuild')
    await pressButton(page, 'Save')

    await expect(getButton(page, /^Variant: .*, 2 of 2$/)).toBeVisible()
    await expect(getText(page, '1 tbsp olive oil')).toBeVisible()
    await expect(getText(page, '1 onion, sliced')).toBeHidden()
  })

  test('the original variant stays selectable after Rebuild', async ({ page }) => {
    await pressButton(page, 'Rebuild')
    await pressButton(page, 'Save')

    await pressButton(page, /^Variant:/)
    await getRadio(page, /^1\. Original/).click()

    await expect(getText(page, '1 tbsp butter')).toBeVisible()
  })
})

test('a change that removes an allergen is agreed without a retry', async ({ page, fakeServer }) => {
  await signInAs(page, 'Premium')
  await createRecipe(page, OMELETTE)
  await pressButton(page, 'Back')
  await addAllergy(page, 'Milk')
  await getRecipeRow(page, OMELETTE.title).click()
  await pressButton(page, 'Chat')
  await pressButton(page, 'Allow')

  await sendMessage(page, 'Can I use olive oil instead of butter?')
  await pressButton(page, 'Agree')

  await expect(getText(page, 'Agreed changes (1)')).toBeVisible()
  expect(await fakeServer.getModelRequests()).toHaveLength(1)
})

test('Ask recommends a saved recipe as a card that opens it', async ({ page }) => {
  await signInAs(page, 'Premium')
  await createRecipe(page, OMELETTE)
  await pressButton(page, 'Back')
  await openTab(page, 'Ask')
  await sendMessage(page, 'Which of my recipes uses eggs?')
  await pressButton(page, 'Allow')

  await pressButton(page, /From your library/)

  await expect(getHeading(page, OMELETTE.title)).toBeVisible()
})

for (const { mode, requestCount } of [
  { mode: 'normal', requestCount: 1 },
  { mode: 'rule_violation_once', requestCount: 2 },
]) {
  test(`satay has no peanuts under a peanut rule (model mode ${mode})`, async ({ page, fakeServer }) => {
    await askForSatay(page, fakeServer, mode)
    await pressButton(page, 'Save')

    await expect(getButton(page, 'Chat')).toBeVisible()
    await expect(getHeading(page, /satay/i)).toBeVisible()
    await expect(getText(page, /peanut(?!-free)/i)).toHaveText(
      Array(2).fill(/^(Peanut allergy|Check the label on .* for peanut\.)$/),
    )
    const rule = expect.objectContaining({ kind: 'allergy', subject: 'peanut' })
    const requests = await fakeServer.getModelRequests()
    expect(requests.map(request => request.rules)).toEqual(Array(requestCount).fill([rule]))
  })
}

test('a satay that ignores the peanut rule twice cannot be saved', async ({ page, fakeServer }) => {
  await askForSatay(page, fakeServer, 'rule_violation_always')

  await expect(page.getByRole('alert')).toContainText('Contains peanut')
  await expect(getButton(page, 'Save')).toBeDisabled()
  await expect(getButton(page, 'Save anyway')).toBeHidden()
  expect(await fakeServer.getModelRequests()).toHaveLength(2)
})

test('a passing remark creates no rule and no lasting taste', async ({ page }) => {
  await signInAs(page, 'Premium')
  await openTab(page, 'Ask')
  await sendMessage(page, "I'm not into shellfish tonight")
  await pressButton(page, 'Allow')
  await expect(getText(page, 'What would you like to cook?')).toBeVisible()
  await expect(getGroup(page, /^Possible rule/)).toBeHidden()

  await pressButton(page, 'Preferences')
  await expect(getHeading(page, 'No rules yet')).toBeVisible()
  await getRadio(page, 'Learned').click()
  await expect(getHeading(page, 'Nothing learned yet')).toBeVisible()
})

test('Elevate shows a free user the Paywall, and the library and printing still work', async ({ page }) => {
  await createRecipe(page, OMELETTE)

  await pressButton(page, 'Elevate')
  await pressButton(page, 'Allow')
  await expect(getHeading(page, 'Saltbox Premium')).toBeVisible()
  await pressButton(page, 'Close')

  await pressButton(page, 'Print')
  await expect(page.frameLocator('#printed-page').locator('h1')).toHaveText(OMELETTE.title)
  await pressButton(page, 'Back')
  await expect(getRecipeRow(page, OMELETTE.title)).toBeVisible()
})

test('the first AI action asks for consent, and declining sends nothing', async ({ page }) => {
  const aiRequests = []
  page.on('request', request => request.url().endsWith('/ai/chat') && aiRequests.push(request))
  await openTab(page, 'Ask')

  await sendMessage(page, 'Something with leeks')
  await pressButton(getSheet(page, 'Before you use the assistant'), 'Decline')
  await expect(getHeading(page, 'Saltbox Premium')).toBeVisible()
  await pressButton(page, 'Close')
  // Premium must not override the answer.
  await signInAs(page, 'Premium')
  await pressButton(page, 'Send')

  await expect(getText(page, 'The assistant is off, so nothing was sent.')).toBeVisible()
  await expect(getField(page, 'Message')).toHaveValue('Something with leeks')
  expect(aiRequests).toEqual([])
})

test('a convention of another register is retried once, and is an error the second time', async ({
  page,
  fakeServer,
}) => {
  await signInAs(page, 'Premium')
  await fakeServer.setModelMode('banned_convention_always')
  await openTab(page, 'Ask')
  await getChip(page, 'Diner').click()
  await sendMessage(page, 'A burger')
  await pressButton(page, 'Allow')
  await expect(page.getByRole('alert')).toContainText("didn't keep to the Diner style")

  await fakeServer.setModelMode('banned_convention_once')
  await pressButton(page, 'Retry')

  await expect(getGroup(page, /^Recipe:/)).toContainText('Diner')
  expect((await fakeServer.getModelRequests()).map(request => request.violations.length)).toEqual([0, 1, 0, 1])
})
