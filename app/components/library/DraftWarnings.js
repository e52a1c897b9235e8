import { observer } from 'mobx-react-lite'
import { useMemo } from 'react'

import { useStores } from '../../context/StoresContext'
import { splitLines } from '../../domain/features/drafts/splitLines'
import { matchRules } from '../../domain/features/rules/findRuleViolations'
import { scanRecipeFoods } from '../../domain/features/rules/scanRecipeFoods'
import { parseRecipe } from '../../domain/recipe/parseRecipe'
import { useDebouncedValue } from '../../hooks/core/useDebouncedValue'
import ViolationSummary from '../rules/ViolationSummary'

// The Library stays mounted under the editor, where each keystroke changes a draft.
const RESCAN_DELAY_MS = 500

const scansByForm = new WeakMap()

/** Scans the form as typed, since an unfinished draft may not pass validation. */
function scanForm(form) {
  if (!scansByForm.has(form)) {
    const parts = form.parts.map(({ name, ingredients, steps }) => ({
      name,
      ingredients: splitLines(ingredients),
      steps: splitLines(steps),
    }))
    scansByForm.set(form, scanRecipeFoods(parseRecipe({ ...form, parts })))
  }
  return scansByForm.get(form)
}

/** The rule warnings of the stored draft `draftId`, or of every stored draft. */
function DraftWarnings({ draftId }) {
  const { draftStore, ruleStore } = useStores()
  const { rulesInForce } = ruleStore
  const drafts = useDebouncedValue(draftStore.storedDrafts, RESCAN_DELAY_MS)
  const violations = useMemo(() => {
    if (rulesInForce.length === 0) return []
    const selectedDrafts = drafts.filter(draft => !draftId || draft.id === draftId)
    return selectedDrafts.flatMap(draft => matchRules(scanForm(draft.form), rulesInForce))
  }, [drafts, draftId, rulesInForce])
  return <ViolationSummary violations={violations} />
}

export default observer(DraftWarnings)
