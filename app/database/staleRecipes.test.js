import { createTestStores, saveRecipe } from '../../test/testStores'
import { matchRules } from '../domain/features/rules/findRuleViolations'
import { listDinnerCandidates, listMeals } from './planRepository'
import { updateRecipe } from './recipeRepository'
import { searchRecipes } from './searchRepository'

const RULES = [{ kind: 'allergy', subject: 'sesame', active: true }]
const NO_STYLE = { register: null, effort: null }
const DATE = '2027-02-02'

let stores

beforeEach(async () => {
  stores = await createTestStores()
  const { id } = await saveRecipe(stores, { title: 'Noodles', ingredients: ['3 tbsp tahini'] })
  await stores.mealStore.addDish({ date: DATE, kind: 'dinner' }, { recipeId: id })
  const emptyIndex = { lexiconVersion: 0, foodScan: { lines: [] }, foodGroups: '', foodWords: '' }
  await updateRecipe(stores.database, id, emptyIndex)
})

function listRecipes(rules) {
  return searchRecipes(stores.database, { query: '', sort: 'newest', ...NO_STYLE, rules }, { limit: 10, offset: 0 })
}

describe('a recipe that awaits re-indexing', () => {
  test('has its warning in the Library', async () => {
    const [{ foodScan }] = await listRecipes([])

    expect(matchRules(foodScan, RULES)).toHaveLength(1)
  })

  test('does not pass the rule filter', async () => {
    expect(await listRecipes(RULES)).toEqual([])
  })

  test('has its warning in the Planner', async () => {
    const [{ dishes }] = await listMeals(stores.database, DATE, DATE)

    expect(matchRules(dishes[0].recipe.foodScan, RULES)).toHaveLength(1)
  })

  test('is not offered to Fill week', async () => {
    const options = { style: NO_STYLE, rules: RULES, excludedRecipeIds: [], limit: 10 }

    expect(await listDinnerCandidates(stores.database, options)).toEqual([])
  })
})
