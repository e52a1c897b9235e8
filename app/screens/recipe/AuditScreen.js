import { observer } from 'mobx-react-lite'
import { useMemo, useRef } from 'react'

import DraftChanges from '../../components/assistant/DraftChanges'
import AssumedFields from '../../components/audit/AssumedFields'
import DraftPreview from '../../components/audit/DraftPreview'
import FindingList from '../../components/audit/FindingList'
import UnplacedLinesNotice from '../../components/audit/UnplacedLinesNotice'
import Button from '../../components/core/Button'
import ButtonRow from '../../components/core/ButtonRow'
import IconButton from '../../components/core/IconButton'
import Screen from '../../components/core/Screen'
import ScrollBody from '../../components/core/ScrollBody'
import Text from '../../components/core/Text'
import SourceTextRow from '../../components/import/SourceTextRow'
import RecipeAdvice from '../../components/recipe/RecipeAdvice'
import LabelReminder from '../../components/rules/LabelReminder'
import RuleWarnings from '../../components/rules/RuleWarnings'
import { useStores } from '../../context/StoresContext'
import { hasLines } from '../../domain/features/drafts/recipeForm'
import { reviewDraft, selectDraftRules } from '../../domain/features/drafts/reviewDraft'
import { formatViolation } from '../../domain/features/rules/ruleText'
import { useAssumedFields } from '../../hooks/drafts/useAssumedFields'
import { useDraftActions } from '../../hooks/drafts/useDraftActions'

function summarizeReview({ recipeText, openFindings, violations }) {
  const count = openFindings.length + violations.length
  if (count === 0 && !hasLines(recipeText)) return `${recipeText.title} has no ingredients or steps to check.`
  if (count === 0) return `Nothing to fix in ${recipeText.title}.`
  return `${count} ${count === 1 ? 'thing' : 'things'} to look at in ${recipeText.title}.`
}

function hasEditorRoute({ routes }, draftId) {
  return routes.some(({ name, params }) => name === 'EditRecipe' && params.draftId === draftId)
}

function AuditScreen({ navigation, route }) {
  const { draftStore, ruleStore } = useStores()
  const { draftId } = route.params
  const draft = draftStore.getDraft(draftId)
  const { rules, rulesInForce } = ruleStore
  const review = useMemo(
    () => reviewDraft(draft, selectDraftRules(draft, { rules, rulesInForce })),
    [draft, rules, rulesInForce],
  )
  const { save, discard } = useDraftActions(draft)
  const assumedFields = useAssumedFields(draft)
  const scrollViewRef = useRef(null)
  const { hasBlockingFinding, isBlockedByRule } = review
  const [firstViolation] = review.certainViolations
  const showsPreview = draft.origin === 'import' || draft.origin === 'assistant'

  /** The editor replaces this screen, so Audit never renders an invalid form. */
  function openEditor({ location, message } = {}) {
    if (save.isRunning) return
    draftStore.normalizeForm(draftId)
    const focusedLine = location ? { location, message, requestedAt: Date.now() } : undefined
    // popTo alone would also return to the editor of another draft, as when a share has interrupted it.
    if (hasEditorRoute(navigation.getState(), draftId)) navigation.popTo('EditRecipe', { draftId, focusedLine })
    else navigation.replace('EditRecipe', { draftId, focusedLine })
  }

  function saveDraft() {
    if (assumedFields.some(field => field.error)) scrollViewRef.current.scrollTo({ y: 0 })
    else save.run(review)
  }

  const actions = (
    <>
      <IconButton icon='pencil-outline' label='Edit recipe' onPress={openEditor} />
      {draftStore.isStored(draftId) && (
        <IconButton icon='trash-can-outline' label='Discard draft' onPress={discard.run} />
      )}
    </>
  )
  const footer = (
    <ButtonRow>
      <Button
        label='Save'
        isBusy={save.isRunning}
        isDisabled={hasBlockingFinding || isBlockedByRule}
        onPress={saveDraft}
      />
      {hasBlockingFinding && !isBlockedByRule && <Button variant='secondary' label='Save anyway' onPress={saveDraft} />}
    </ButtonRow>
  )
  const hasNothingToSave = draft.origin === 'check' && !draftStore.isStored(draftId)

  return (
    <Screen
      title={draft.origin === 'check' ? 'Check' : 'Before you save'}
      actions={actions}
      footer={hasNothingToSave ? <Button label='Done' onPress={navigation.goBack} /> : footer}
    >
      <ScrollBody ref={scrollViewRef} hasColumns={showsPreview}>
        <AssumedFields fields={assumedFields} />
        <Text color='textMuted'>{summarizeReview(review)}</Text>
        <UnplacedLinesNotice draft={draft} />
        <RuleWarnings violations={review.violations}>
          {isBlockedByRule && <Text isBold>The assistant’s version can’t be saved until this is edited out.</Text>}
          {firstViolation && (
            <Button
              variant='raised'
              label='Edit it out'
              onPress={() => openEditor({ ...firstViolation, message: formatViolation(firstViolation) })}
            />
          )}
        </RuleWarnings>
        <FindingList draftId={draftId} findings={review.findings} onEdit={openEditor} />
        <RecipeAdvice labelChecks={draft.labelChecks} safetyNotes={draft.safetyNotes} />
        <LabelReminder />
        {showsPreview && <DraftChanges draft={draft} recipeText={review.recipeText} />}
        {showsPreview && <DraftPreview draft={draft} parsedRecipe={review.parsedRecipe} />}
        <SourceTextRow draft={draft} />
      </ScrollBody>
    </Screen>
  )
}

export default observer(AuditScreen)
