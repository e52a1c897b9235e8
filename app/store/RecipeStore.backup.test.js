import { createBackup, restoreBackup } from '../../test/backups'
import { createTestStores, saveRecipe } from '../../test/testStores'

test("a backup keeps a recipe's fractional scale, its target and its view", async () => {
  const sourceStores = await createTestStores()
  const recipe = await saveRecipe(sourceStores)
  await sourceStores.recipeStore.selectServings(recipe.id, 2.72, '340 g flour')
  await sourceStores.recipeStore.selectUnits(recipe.id, 'weight')
  const targetStores = await createTestStores()

  await restoreBackup(targetStores, await createBackup(sourceStores))

  expect(await targetStores.recipeStore.loadRecipe(recipe.id)).toMatchObject({
    selectedServings: 2.72,
    scaleTarget: '340 g flour',
    units: 'weight',
  })
})
