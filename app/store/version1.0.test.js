import {
  FIXTURE_IDS,
  FIXTURE_TIME,
  openFixtureDatabase,
  readFixture,
  restoreFixtureBackup,
} from '../../test/releaseFixtures'
import { countRows } from '../../test/sqliteConnection'
import { listLegacyUploads } from '../database/photoUploadRepository'
import { RecipeSearchStore } from './RecipeSearchStore'

let stores

beforeEach(() => jest.useFakeTimers({ now: FIXTURE_TIME, advanceTimers: true }))
afterEach(() => jest.useRealTimers())

const loadRecipe = name => stores.recipeStore.loadRecipe(FIXTURE_IDS[name])

describe.each([
  ['database', openFixtureDatabase],
  ['backup', restoreFixtureBackup],
])('a %s from version 1.0 keeps', (_, openFixture) => {
  beforeEach(async () => {
    stores = await openFixture()
  })

  test('every variant', async () => {
    const { variant, variantSummaries } = await loadRecipe('pancakes')

    expect(variantSummaries).toHaveLength(2)
    expect(variant.recipeText).toMatchObject({
      title: 'Zoë’s pancakes',
      register: 'diner',
      effort: 'quick',
      sourceUrl: 'https://example.com/pancakes',
      parts: [
        {
          ingredients: ['1 1/2 cups flour', '1 cup milk', '2 eggs'],
          steps: ['Whisk the flour and milk.', 'Fry for 3 minutes.'],
        },
      ],
    })
  })

  test('parts, techniques and substitutions', async () => {
    expect((await loadRecipe('ramen')).variant.recipeText).toMatchObject({
      parts: [
        { name: 'Noodles', leadTimeMinutes: 120 },
        { name: 'Pork', leadTimeMinutes: 4320 },
      ],
      techniqueSummary: 'A three-day cure.',
      substitutionLadder: [{ ingredient: 'pork belly', options: ['pork shoulder'] }],
    })
  })

  test('the build of a drink', async () => {
    const { drinkSpec } = (await loadRecipe('gimlet')).variant.recipeText

    expect(drinkSpec).toEqual({ method: 'shake', glass: 'Coupe', dilutionPct: 25 })
  })

  test('notes', async () => {
    expect((await loadRecipe('pancakes')).notes).toBe('Rest the batter 🥞\n"Thin" is best')
  })

  test('the selected servings', async () => {
    expect((await loadRecipe('pancakes')).selectedServings).toBe(8)
  })

  test('tags', async () => {
    expect((await loadRecipe('pancakes')).tags).toContain('sunday')
  })

  test('the tag "favorite", as a favorite', async () => {
    const { isFavorite, tags, tagEdits } = await loadRecipe('pancakes')

    expect(isFavorite).toBe(true)
    expect([...tags, ...tagEdits.added]).not.toContain('favorite')
    expect((await loadRecipe('ramen')).isFavorite).toBe(false)
  })

  test.each([
    { query: 'batter' },
    { query: 'example.com' },
    { query: 'pancaeks' },
    { maxMinutes: 15, register: 'diner' },
  ])('a recipe that the Library finds by %j after re-indexing', async filter => {
    await stores.recipeStore.reindexRecipes()
    const searchStore = new RecipeSearchStore(stores)

    await searchStore.updateFilter(filter)

    expect(searchStore.recipes).toMatchObject([{ id: FIXTURE_IDS.pancakes }])
  })

  test('dismissed findings', async () => {
    expect((await loadRecipe('pancakes')).dismissedFindingKeys).toEqual(['unused_ingredient:egg'])
  })

  test('photos', async () => {
    const { photoId } = await loadRecipe('pancakes')

    expect(await stores.services.photoFiles.readPhoto(photoId)).toEqual(readFixture('photo.jpg'))
  })

  test('every rule in force', () => {
    expect(stores.ruleStore.rulesInForce).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ kind: 'allergy', subject: 'sesame', member: 'Maya', endsOn: null }),
        expect.objectContaining({ kind: 'diet', subject: 'no shellfish', member: 'Sam', endsOn: '2099-12-31' }),
        expect.objectContaining({ kind: 'allergy', subject: 'kiwi', member: null, endsOn: null }),
      ]),
    )
  })

  test('learned tastes', () => {
    expect(stores.tasteStore.tastes).toContainEqual(expect.objectContaining({ kind: 'like', subject: 'lemon' }))
  })

  test('chats and their changes', async () => {
    const chat = await stores.chatStore.openRecipeChat(await loadRecipe('pancakes'))

    expect(chat.messages.map(message => message.text)).toEqual(['I love lemon. Add some zest', 'Zest suits them.'])
    expect(chat.pendingChanges).toMatchObject([{ text: 'Add lemon zest' }])
  })

  test('the cook log', () => {
    expect(stores.cookLogStore.recentDinners).toMatchObject([{ recipeId: FIXTURE_IDS.pancakes, date: '2027-02-01' }])
  })

  test('the plan', () => {
    expect(stores.plannerStore.week.meals).toMatchObject([
      { date: '2027-02-02', kind: 'dinner', dishes: [{ recipeId: FIXTURE_IDS.pancakes, servings: 8 }] },
      { date: '2027-02-03', kind: 'dinner', dishes: [{ title: 'Lentil soup' }] },
      { date: '2027-02-06', kind: 'dinner', dishes: [{ recipeId: FIXTURE_IDS.ramen, servings: 4 }] },
    ])
  })

  test('the shopping list and its checked items', () => {
    const { itemsToBuy, checkedItems } = stores.shoppingStore.list
    const listNames = items => items.map(item => item.name).sort()

    expect(listNames(itemsToBuy)).toEqual(['Eggs', 'Foil', 'Gin', 'Lime cordial', 'Milk'])
    expect(listNames(checkedItems)).toEqual(['Candles', 'Flour'])
  })

  test('the unchecked items of a past dinner', async () => {
    jest.setSystemTime(new Date('2027-04-01T12:00:00Z'))

    const { itemsToBuy } = (await openFixture()).shoppingStore.list

    expect(itemsToBuy.map(item => item.name).sort()).toEqual(['Eggs', 'Foil', 'Gin', 'Lime cordial', 'Milk'])
  })
})

describe('a database from version 1.0 also keeps', () => {
  beforeEach(async () => {
    stores = await openFixtureDatabase()
  })

  test('settings', () => {
    expect(stores.settingsStore).toMatchObject({ units: 'metric', isOnboarded: true, isPhotoUploadAllowed: true })
  })

  test('drafts, which can still be saved', async () => {
    const titles = []
    for (const draft of stores.draftStore.storedDrafts) {
      const recipe = await stores.recipeStore.loadRecipe(await stores.draftStore.saveDraft(draft.id))
      titles.push(recipe.variant.recipeText.title)
    }

    expect(titles).toEqual(['Flatbread', 'Gin gimlet'])
  })

  test('pending imports', () => {
    expect(stores.importStore.pendingImports).toMatchObject([{ input: 'https://example.com/stew' }])
  })

  test('the text typed for a revision', async () => {
    const options = { task: 'elevate', recipe: await loadRecipe('ramen') }

    expect(await stores.assistantStore.loadInstruction(options)).toBe('More smoke')
  })

  test('the step of a dish in progress', () => {
    expect(stores.cookingStore.getSession(FIXTURE_IDS.ramen).stepIndex).toBe(1)
  })

  test('running timers', () => {
    expect(stores.timerStore.listRecipeTimers(FIXTURE_IDS.ramen)).toMatchObject([{ name: 'Cure', dishName: 'Ramen' }])
  })

  test('a build schedule and its reminders', () => {
    const { serveAt, notificationIds, calendarEvents } = stores.scheduleStore.findRecipeSchedule(FIXTURE_IDS.ramen)

    expect(new Date(serveAt).toISOString()).toBe('2027-02-06T19:00:00.000Z')
    expect([notificationIds.length, calendarEvents.length]).toEqual([2, 2])
  })

  test('the ids of uploaded photos', async () => {
    const uploads = await listLegacyUploads(stores.database, 'account-1')

    expect(uploads).toMatchObject([{ photoId: FIXTURE_IDS.photo, mediaId: '11111111-1111-4111-8111-111111111111' }])
  })

  test('queued photo downloads', async () => {
    expect(await countRows(stores.database, 'photoDownloads')).toBe(1)
  })
})
