import { TEXT_REPLY } from '../../test/aiReplies'
import { inviteGuest, loadDinner, planDinner } from '../../test/meals'
import { createRecipeText } from '../../test/recipes'
import { createTestStores, enableAssistant, relaunchStores, saveRecipe } from '../../test/testStores'
import { insertRows } from '../database/rows'

// The week runs from Sunday 7 to Saturday 13 March, and today is Thursday.
const [SUNDAY, THURSDAY, FRIDAY, SATURDAY] = ['2027-03-07', '2027-03-11', '2027-03-12', '2027-03-13']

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
  jest.spyOn(stores.apiClient, 'streamRequest').mockImplementation(async ({ data: request }) => {
    requests.push(request)
    return { ...TEXT_REPLY, ...(await createReply(request)) }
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

function listDishes() {
  return plannerStore.week.meals.flatMap(meal => meal.dishes)
}

function listTitles() {
  return listDishes().map(dish => dish.name)
}

function listOfferedTitles() {
  return requests.at(-1).context.week.savedRecipes.map(recipe => recipe.title)
}

test('Fill week asks only for the empty slots from today on', async () => {
  await planDinner(stores, FRIDAY, { recipeId: (await saveDinner('Fried chicken')).id })

  await plannerStore.assistant.fillWeek(SUNDAY)

  expect(requests[0].context.week).toMatchObject({ dates: [THURSDAY, SATURDAY], plannedTitles: ['Fried chicken'] })
  expect(listTitles()).toEqual(['Lentil soup', 'Fried chicken', 'Bean tacos'])
})

test('a suggested saved recipe is linked at its servings', async () => {
  const recipe = await saveDinner('Lentil soup', { servings: 6 })

  await plannerStore.assistant.fillWeek(SUNDAY)

  expect(listDishes()[0]).toMatchObject({ recipeId: recipe.id, servings: 6, title: null })
})

test('each request carries the rules of its own dinners', async () => {
  await stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'peanut' }])
  await stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'soy', endsOn: SUNDAY }])
  await inviteGuest(stores, FRIDAY, { name: 'Priya', subject: 'sesame' })

  await plannerStore.assistant.fillWeek(SUNDAY)

  expect(requests.map(({ context, rules }) => [context.week.dates, rules.map(rule => rule.subject).sort()])).toEqual([
    [[THURSDAY, SATURDAY], ['peanut']],
    [[FRIDAY], ['peanut', 'sesame']],
  ])
})

test('a dinner that is only a note is not filled', async () => {
  await stores.mealStore.appendNote({ date: FRIDAY, kind: 'dinner' }, 'Eating out')

  await plannerStore.assistant.fillWeek(SUNDAY)

  expect(requests[0].context.week.dates).toEqual([THURSDAY, SATURDAY])
})

test('the given week is filled, whichever is selected', async () => {
  plannerStore.shiftWeek(1)
  await plannerStore.loadWeek()

  await plannerStore.assistant.fillWeek(SUNDAY)

  expect(requests[0].context.week.dates).toEqual([THURSDAY, FRIDAY, SATURDAY])
})

test.each([
  ['breaks a rule', { ingredients: ['1 lb chicken', '2 tbsp tahini'] }],
  ['is a drink', { kind: 'drink', ingredients: ['2 oz gin'] }],
  ['is a dessert', { title: 'Chocolate cake', ingredients: ['1 cup flour', '1 cup sugar'], steps: ['Mix.'] }],
  ['takes several days', { effort: 'multi_day' }],
])('a saved recipe that %s is not offered', async (_, fields) => {
  await stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'sesame' }])
  await saveDinner('Fried chicken')
  await saveDinner('House special', fields)

  await plannerStore.assistant.fillWeek(SUNDAY)

  expect(listOfferedTitles()).toEqual(['Fried chicken'])
})

test('a chosen style is sent, and only recipes in it are offered', async () => {
  const style = { register: 'diner', effort: 'quick' }
  await saveDinner('Chicken melt', style)
  await saveDinner('Chicken pot pie', { register: 'diner', effort: 'project' })
  await saveDinner('Chicken paillard', { register: 'bistro', effort: 'quick' })
  plannerStore.assistant.setStyle(style)

  await plannerStore.assistant.fillWeek(SUNDAY)

  expect(requests[0].style).toEqual(style)
  expect(listOfferedTitles()).toEqual(['Chicken melt'])
})

test('recently cooked and recently planned dinners are named and not offered', async () => {
  await logCook(await saveDinner('Cooked chicken'), '2027-03-09')
  await planDinner(stores, '2027-03-02', { recipeId: (await saveDinner('Planned chicken')).id })

  await plannerStore.assistant.fillWeek(SUNDAY)

  expect(requests[0].context.recentDinners.map(dinner => dinner.title)).toEqual(['Cooked chicken', 'Planned chicken'])
  expect(listOfferedTitles()).toEqual([])
})

test('a recipe that was cooked before is offered ahead of a newer one', async () => {
  await logCook(await saveDinner('Old chicken'), '2027-01-05')
  jest.advanceTimersByTime(1000)
  await saveDinner('New chicken')

  await plannerStore.assistant.fillWeek(SUNDAY)

  expect(listOfferedTitles()).toEqual(['Old chicken', 'New chicken'])
})

test('a main course is offered ahead of a recipe whose course is unknown', async () => {
  await saveDinner('Fried chicken')
  await logCook(await saveDinner('House special', { ingredients: ['2 leeks'], steps: ['Fry.'] }), '2027-01-05')

  await plannerStore.assistant.fillWeek(SUNDAY)

  expect(listOfferedTitles()).toEqual(['Fried chicken', 'House special'])
})

test('a suggestion that still breaks a rule after the retry is dropped', async () => {
  await stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'peanut' }])
  suggestTitles(['Lentil soup', 'Peanut noodles', 'Leek risotto'])

  const emptyCount = await plannerStore.assistant.fillWeek(SUNDAY)

  expect({ emptyCount, requestCount: requests.length }).toEqual({ emptyCount: 1, requestCount: 2 })
  expect(listTitles()).toEqual(['Lentil soup', 'Leek risotto'])
})

test('a suggestion whose main foods break a rule is dropped, whatever its title', async () => {
  await stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'sesame' }])
  mockReplies(() => ({ planSuggestions: [{ date: FRIDAY, recipeId: null, title: 'Carrots', mainFoods: ['tahini'] }] }))

  await expect(plannerStore.assistant.fillWeek(SUNDAY)).rejects.toThrow('broke your rules')
})

test('a slot that the cook fills during the request is kept', async () => {
  const recipe = await saveDinner('Fried chicken')
  suggestTitles(['Lentil soup', 'Bean tacos', 'Leek risotto'], () =>
    planDinner(stores, FRIDAY, { recipeId: recipe.id }),
  )

  await plannerStore.assistant.fillWeek(SUNDAY)

  expect(listTitles()).toEqual(['Lentil soup', 'Fried chicken', 'Leek risotto'])
})

test('a recipe that is deleted during the request is not planned', async () => {
  const recipe = await saveDinner('Bean tacos')
  suggestTitles(['Lentil soup', 'Bean tacos', 'Leek risotto'], () => stores.deletionStore.purgeRecipe(recipe.id))

  await plannerStore.assistant.fillWeek(SUNDAY)

  expect(listTitles()).toEqual(['Lentil soup', 'Leek risotto'])
})

describe('after Fill week', () => {
  let dinner

  beforeEach(async () => {
    await plannerStore.assistant.fillWeek(SUNDAY)
    dinner = await loadDinner(stores, THURSDAY)
  })

  function swapFirstDish(title, onRequest) {
    suggestTitles([title], onRequest)
    return plannerStore.assistant.swapDish(listDishes()[0])
  }

  test('a swap replaces one slot, and names the dinners swapped out before', async () => {
    await swapFirstDish('Fish pie')
    await swapFirstDish('Dal')

    expect(listTitles()).toEqual(['Dal', 'Bean tacos', 'Leek risotto'])
    expect(requests.at(-1).context.week.plannedTitles).toEqual([
      'Fish pie',
      'Bean tacos',
      'Leek risotto',
      'Lentil soup',
    ])
  })

  test('a swap keeps the servings that the cook chose', async () => {
    await saveDinner('Fish pie')
    await saveDinner('Dal')
    await swapFirstDish('Fish pie')
    await stores.mealStore.updateDish(listDishes()[0].id, { servings: 10 })

    await swapFirstDish('Dal')

    expect(listDishes()[0]).toMatchObject({ name: 'Dal', servings: 10 })
  })

  test('a swap that breaks a rule keeps the dinner', async () => {
    await stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'peanut' }])

    await expect(swapFirstDish('Peanut noodles')).rejects.toThrow('broke your rules')

    expect(listTitles()[0]).toBe('Lentil soup')
  })

  test('a swap and its undo follow a dinner that moves during the request', async () => {
    await swapFirstDish('Dal', () => stores.mealStore.moveMeal(dinner.id, SATURDAY))
    expect(listTitles()).toEqual(['Leek risotto', 'Bean tacos', 'Dal'])

    await plannerStore.assistant.undoSwap(dinner.dishes[0])

    expect(listTitles()).toEqual(['Leek risotto', 'Bean tacos', 'Lentil soup'])
  })

  test.each([
    ['is cleared', () => stores.mealStore.removeMeal(dinner.id)],
    ['gains a guest', () => inviteGuest(stores, THURSDAY, { name: 'Priya', subject: 'sesame' })],
  ])('a dinner that %s during the request is not swapped', async (_, onRequest) => {
    expect(await swapFirstDish('Dal', onRequest)).toBeNull()

    expect(listTitles()).not.toContain('Dal')
  })

  test("the recipe for a title is requested with its guests' rules", async () => {
    await inviteGuest(stores, THURSDAY, { name: 'Priya', subject: 'sesame' })
    mockReplies(() => ({ recipe: createRecipeText() }))

    await plannerStore.assistant.draftRecipe({ meal: await loadDinner(stores, THURSDAY), dish: dinner.dishes[0] })

    expect(requests.at(-1).rules).toMatchObject([{ subject: 'sesame' }])
  })

  test('saving the draft of a suggestion links its slot, also after a move and a relaunch', async () => {
    mockReplies(() => ({ recipe: createRecipeText({ title: 'Red lentil soup', servings: 6 }) }))
    const draftId = await plannerStore.assistant.draftRecipe({ meal: dinner, dish: dinner.dishes[0] })
    await stores.mealStore.moveMeal(dinner.id, SATURDAY)
    const relaunched = await relaunchStores(stores)

    const recipeId = await relaunched.draftStore.saveDraft(draftId)

    expect((await loadDinner(relaunched, SATURDAY)).dishes[0]).toMatchObject({ recipeId, servings: 6, title: null })
  })
})
