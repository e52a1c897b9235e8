import { computed } from 'mobx'
import { useMemo } from 'react'

import { useStores } from '../../context/StoresContext'
import { findRuleViolations } from '../../domain/features/rules/findRuleViolations'
import { buildDisplayRecipe } from '../../domain/recipe/buildDisplayRecipe'
import { applyDisplayText } from '../recipe/useRecipeView'

function buildDishView(dish, rules) {
  const displayRecipe = buildDisplayRecipe(dish.parsedRecipe, { servings: dish.servings, units: dish.units })
  const violations = findRuleViolations(dish.parsedRecipe, rules).map(violation =>
    applyDisplayText(violation, displayRecipe),
  )
  return { ...dish, displayRecipe, violations }
}

/**
 * For observer components. Maps each recipe id of `menu` to its dish, with `displayRecipe` at the planned servings and
 * the `violations` of the meal's rules, which include its guests'.
 */
export function useDishViews(menu) {
  const { ruleStore } = useStores()
  return useMemo(
    () =>
      computed(() => {
        const rules = menu.meal ? ruleStore.getMealRules(menu.meal.date, menu.meal.guestIds) : ruleStore.rulesInForce
        return new Map(menu.dishes.map(dish => [dish.recipeId, buildDishView(dish, rules)]))
      }),
    [ruleStore, menu],
  ).get()
}
