import { useMemo } from 'react'

import { useStores } from '../../context/StoresContext'
import { findRuleViolations } from '../../domain/features/rules/findRuleViolations'
import { buildDisplayRecipe } from '../../domain/recipe/buildDisplayRecipe'
import { formatSegment } from '../../domain/recipe/formatDisplayLine'

/** Makes a violation quote its line as the screen shows it. */
export function applyDisplayText(violation, { parts }) {
  if (!violation.location) return violation
  const { partIndex, field, lineIndex } = violation.location
  return { ...violation, lineText: parts[partIndex][field][lineIndex].segments.map(formatSegment).join('') }
}

/**
 * For observer components. Returns `parsedRecipe` at `servings`, and the rules that it breaks.
 * @param {string | null} [recipeUnits] The view that a saved recipe remembers. The default is the one in Settings.
 */
export function useRecipeView(parsedRecipe, servings, recipeUnits) {
  const { settingsStore, ruleStore } = useStores()
  const units = recipeUnits ?? settingsStore.units
  const { rulesInForce } = ruleStore
  const displayRecipe = useMemo(
    () => buildDisplayRecipe(parsedRecipe, { servings, units }),
    [parsedRecipe, servings, units],
  )
  const foundViolations = useMemo(() => findRuleViolations(parsedRecipe, rulesInForce), [parsedRecipe, rulesInForce])
  const violations = useMemo(
    () => foundViolations.map(violation => applyDisplayText(violation, displayRecipe)),
    [foundViolations, displayRecipe],
  )
  return { displayRecipe, violations }
}
