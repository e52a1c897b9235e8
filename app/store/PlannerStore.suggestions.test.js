import { createRecipeText } from '../../test/recipes'
import { createTestStores, enableAssistant, relaunchStores, saveRecipe } from '../../test/testStores'
import { insertRows } from '../database/rows'
import { getEntryTitle } from '../domain/features/planner/planEntries'

// The week runs from Sunday 7 to Saturday 13 March, and today is Thursday.
const [THURSDAY, FRIDAY, SATURDAY] = ['2027-03-11', '2027-03-12', '2027-03-13']
const EMPTY_REPLY = {
  text: 'Done.',
  recipe: null,
  suggestedChanges: [],
  agreedChanges: [],
  ideas: [],
  planSuggestions: [],
  usedPreferenceIds: [],
}

let stores
let plannerStore
let requests

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 11, 12) })
  stores = await createTestStores()
  plannerStore = stores.plannerStore
  requests = []
  await enableAssistant(stores)
  suggestTitles(['Lentil soup', 'Bean tacos', 'Leek risotto'])
})

afterEach(() => jest.useRealTimers())

function mockReplies(createReply) {
  jest.spyOn(stores.apiClient, 'sendRequest').mockImplementation(async ({ data: request }) => {
    requests.push(request)
    return { ...EMPTY_REPLY, ...(await createReply(request)) }
  })
}

/** A title that equals an offered recipe's is linked to it. `onRequest` runs while the request is in flight. */
function suggestTitles(titles, onRequest) {
  mockReplies(async ({ context: { week } }) => {
    await onRequest?.()
    const findRecipeId = title => week.savedRecipes.find(recipe => recipe.title === title)?.id ?? null
    return {
      planSuggestions: week.dates.map((date, index) => {
        return { date, title: titles[index], recipeId: findRecipeId(titles[index]) }
      }),
    }
  })
}

function saveDinner(title, fields) {
  return saveRecipe(stores, { title, ingredients: ['1 lb chicken'], steps: ['Fry the chicken.'], ...fields })
}

async function logCook({ id, variant }, date) {
  await insertRows(stores.database, 'cookLog', [{ id: date, recipeId: id, variantId: variant.id, date }])
}

function listTitles() {
  return plannerStore.week.entries.map(getEntryTitle)
}

function listOfferedTitles() {
  return requests.at(-1).context.week.savedRecipes.map(recipe => recipe.title)
}

test('Fill week asks only for the empty slots from today on', async () => {
  await plannerStore.planRecipe(FRIDAY, (await saveDinner('Fried chicken')).id)

  await plannerStore.fillWeek()

  expect(requests[0].context.week).toMatchObject({ dates: [THURSDAY, SATURDAY], plannedTitles: ['Fried chicken'] })
  expect(listTitles()).toEqual(['Lentil soup', 'Fried chicken', 'Bean tacos'])
})

test('a suggested saved recipe is linked at its servings', async () => {
  const recipe = await saveDinner('Lentil soup', { servings: 6 })

  await plannerStore.fillWeek()

  expect(plannerStore.week.entries[0]).toMatchObject({ recipeId: recipe.id, servings: 6, suggestionTitle: null })
})

test('the request carries every rule in force on any day of the week', async () => {
  const endDatesBySubject = { peanut: null, sesame: '2027-03-07', egg: '2027-03-12', soy: '2027-03-06' }
  for (const [subject, endsOn] of Object.entries(endDatesBySubject)) {
    await stores.ruleStore.saveConfirmedRule({ kind: 'allergy', subject, endsOn })
  }

  await plannerStore.fillWeek()

  expect(requests[0].rules.map(rule => rule.subject).sort()).toEqual(['egg', 'peanut', 'sesame'])
})

test.each([
  ['breaks a rule', { ingredients: ['1 lb chicken', '2 tbsp tahini'] }],
  ['is a drink', { kind: 'drink', ingredients: ['2 oz gin'] }],
  ['is a dessert', { title: 'Chocolate cake', ingredients: ['1 cup flour', '1 cup sugar'], steps: ['Mix.'] }],
  ['takes several days', { effort: 'multi_day' }],
])('a saved recipe that %s is not offered', async (_, fields) => {
  await stores.ruleStore.saveConfirmedRule({ kind: 'allergy', subject: 'sesame' })
  await saveDinner('Fried chicken')
  await saveDinner('House special', fields)

  await plannerStore.fillWeek()

  expect(listOfferedTitles()).toEqual(['Fried chicken'])
})

test('a chosen style is sent, and only recipes in it are offered', async () => {
  const style = { register: 'diner', effort: 'quick' }
  await saveDinner('Chicken melt', style)
  await saveDinner('Chicken pot pie', { register: 'diner', effort: 'project' })
  await saveDinner('Chicken paillard', { register: 'bistro', effort: 'quick' })
  plannerStore.setStyle(style)

  await plannerStore.fillWeek()

  expect(requests[0].style).toEqual(style)
  expect(listOfferedTitles()).toEqual(['Chicken melt'])
})

test('recently cooked and recently planned dinners are named and not offered', async () => {
  await logCook(await saveDinner('Cooked chicken'), '2027-03-09')
  await plannerStore.planRecipe('2027-03-02', (await saveDinner('Planned chicken')).id)

  await plannerStore.fillWeek()

  expect(requests[0].context.recentDinners.map(dinner => dinner.title)).toEqual(['Cooked chicken', 'Planned chicken'])
  expect(listOfferedTitles()).toEqual([])
})

test('a recipe that was cooked before is offered ahead of a newer one', async () => {
  await logCook(await saveDinner('Old chicken'), '2027-01-05')
  jest.advanceTimersByTime(1000)
  await saveDinner('New chicken')

  await plannerStore.fillWeek()

  expect(listOfferedTitles()).toEqual(['Old chicken', 'New chicken'])
})

test('a main course is offered ahead of a recipe whose course is unknown', async () => {
  await saveDinner('Fried chicken')
  await logCook(await saveDinner('House special', { ingredients: ['2 leeks'], steps: ['Fry.'] }), '2027-01-05')

  await plannerStore.fillWeek()

  expect(listOfferedTitles()).toEqual(['Fried chicken', 'House special'])
})

test('a suggestion that still breaks a rule after the retry is dropped', async () => {
  await stores.ruleStore.saveConfirmedRule({ kind: 'allergy', subject: 'peanut' })
  suggestTitles(['Lentil soup', 'Peanut noodles', 'Leek risotto'])

  const emptyCount = await plannerStore.fillWeek()

  expect({ emptyCount, requestCount: requests.length }).toEqual({ emptyCount: 1, requestCount: 2 })
  expect(listTitles()).toEqual(['Lentil soup', 'Leek risotto'])
})

test('a slot that the cook fills during the request is kept', async () => {
  const recipe = await saveDinner('Fried chicken')
  suggestTitles(['Lentil soup', 'Bean tacos', 'Leek risotto'], () => plannerStore.planRecipe(FRIDAY, recipe.id))

  await plannerStore.fillWeek()

  expect(listTitles()).toEqual(['Lentil soup', 'Fried chicken', 'Leek risotto'])
})

test('a recipe that is deleted during the request is not planned', async () => {
  const recipe = await saveDinner('Bean tacos')
  suggestTitles(['Lentil soup', 'Bean tacos', 'Leek risotto'], () => stores.deletionStore.purgeRecipe(recipe.id))

  await plannerStore.fillWeek()

  expect(listTitles()).toEqual(['Lentil soup', 'Leek risotto'])
})

describe('after Fill week', () => {
  beforeEach(() => plannerStore.fillWeek())

  function swapFirstEntry(title) {
    suggestTitles([title])
    return plannerStore.swapEntry(plannerStore.week.entries[0])
  }

  test('a swap replaces one slot, and names the dinners swapped out before', async () => {
    await swapFirstEntry('Fish pie')
    await swapFirstEntry('Dal')

    expect(listTitles()).toEqual(['Dal', 'Bean tacos', 'Leek risotto'])
    expect(requests.at(-1).context.week.plannedTitles).toEqual([
      'Fish pie',
      'Bean tacos',
      'Leek risotto',
      'Lentil soup',
    ])
  })

  test('a swap that breaks a rule keeps the dinner', async () => {
    await stores.ruleStore.saveConfirmedRule({ kind: 'allergy', subject: 'peanut' })

    await expect(swapFirstEntry('Peanut noodles')).rejects.toThrow('broke your rules')

    expect(listTitles()[0]).toBe('Lentil soup')
  })

  test('saving the draft of a suggestion links its slot, also after a move and a relaunch', async () => {
    mockReplies(() => ({ recipe: createRecipeText({ title: 'Red lentil soup', servings: 6 }) }))
    const draftId = await plannerStore.draftRecipe(plannerStore.week.entries[0])
    await plannerStore.moveEntry(THURSDAY, SATURDAY)
    const relaunched = await relaunchStores(stores)

    const recipeId = await relaunched.draftStore.saveDraft(draftId)

    expect(relaunched.plannerStore.days.at(-1).entry).toMatchObject({ recipeId, servings: 6, suggestionTitle: null })
  })
})
