import { createTestStores, saveRecipe } from '../../test/testStores'
import { listDinnerCandidates } from '../database/planRepository'
import { EMPTY_STYLE } from '../domain/recipe/styles'
import { RecipeSearchStore } from './RecipeSearchStore'

const DATE = '2027-02-02'

let stores
let recipe
let rules

beforeEach(async () => {
  stores = await createTestStores()
  recipe = await saveRecipe(stores, { title: 'Nana’s casserole', ingredients: [], steps: [] })
  await stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'sesame' }])
  rules = stores.ruleStore.rulesInForce
})

describe('a recipe without ingredients or steps', () => {
  test('does not pass the rule filter', async () => {
    const searchStore = new RecipeSearchStore(stores)

    await searchStore.updateFilter({ hidesViolations: true })

    expect(searchStore.recipes).toEqual([])
  })

  test('is offered to Fill week only without rules', async () => {
    const options = { style: EMPTY_STYLE, excludedRecipeIds: [], limit: 10 }

    expect(await listDinnerCandidates(stores.database, { ...options, rules })).toEqual([])
    expect(await listDinnerCandidates(stores.database, { ...options, rules: [] })).toHaveLength(1)
  })

  test('has a line count of 0 in a meal', async () => {
    await stores.mealStore.addDish({ date: DATE, kind: 'dinner' }, { recipeId: recipe.id })

    const [meal] = await stores.mealStore.listMeals(DATE, DATE)

    expect(meal.dishes).toMatchObject([{ recipe: { lineCount: 0 } }])
  })
})
