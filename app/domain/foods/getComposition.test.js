import { getFoodLineage, listFoods } from './foodTable'
import { getComposition } from './getComposition'

test('follows ingredients and parents to any depth', () => {
  expect([...getComposition('hummus').contains]).toEqual(expect.arrayContaining(['tahini', 'sesame', 'seed']))
})

test('treats everything inside an optional ingredient as optional', () => {
  const { contains, mayContain } = getComposition('curry paste')
  expect([contains.has('crustacean'), mayContain.has('crustacean')]).toEqual([false, true])
})

test('removes any food whose root ancestor is excluded, unless a parent is only nominal', () => {
  const remainingFoods = listFoods().filter(food => {
    const lineage = getFoodLineage(food)
    const isKept = getComposition(food.id, [lineage.at(-1).id]).contains.has(food.id)
    return isKept && !lineage.some(ancestor => ancestor.hasNominalParent)
  })
  expect(remainingFoods).toEqual([])
})
