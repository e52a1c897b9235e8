import { useMemo } from 'react'

import { useStores } from '../../context/StoresContext'
import { findRuleViolations } from '../../domain/features/rules/findRuleViolations'
import { buildDisplayRecipe } from '../../domain/recipe/buildDisplayRecipe'

/** For observer components. Returns `parsedRecipe` at `servings` in the cook's units, and the rules that it breaks. */
export function useRecipeView(parsedRecipe, servings) {
  const { settingsStore, ruleStore } = useStores()
  const { units } = settingsStore
  const { rulesInForce } = ruleStore
  return {
    displayRecipe: useMemo(
      () => buildDisplayRecipe(parsedRecipe, { servings, units }),
      [parsedRecipe, servings, units],
    ),
    violations: useMemo(() => findRuleViolations(parsedRecipe, rulesInForce), [parsedRecipe, rulesInForce]),
  }
}
