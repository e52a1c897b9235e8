import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native'

import UnplacedLinesNotice from '../../components/audit/UnplacedLinesNotice'
import Button from '../../components/core/Button'
import IconButton from '../../components/core/IconButton'
import Notice from '../../components/core/Notice'
import Screen from '../../components/core/Screen'
import ScrollBody from '../../components/core/ScrollBody'
import RecipeFields from '../../components/editor/RecipeFields'
import SourceTextRow from '../../components/import/SourceTextRow'
import DraftPhotoPanel from '../../components/photos/DraftPhotoPanel'
import DraftPhotos from '../../components/photos/DraftPhotos'
import StyleBar from '../../components/style/StyleBar'
import { useStores } from '../../context/StoresContext'
import { reviewDraft, selectDraftRules } from '../../domain/features/drafts/reviewDraft'
import { validateRecipeForm } from '../../domain/features/drafts/validateRecipeForm'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'
import { useDraftActions } from '../../hooks/drafts/useDraftActions'
import { useFieldFocus } from '../../hooks/drafts/useFieldFocus'
import { useBreakpoints } from '../../style/useBreakpoints'

/** For an import, which the cook did not write, a label check also opens Audit. */
function needsAudit(draft, { openFindings, violations, certainViolations }) {
  return openFindings.length > 0 || (draft.origin === 'import' ? violations : certainViolations).length > 0
}

function EditRecipeScreen({ navigation, route }) {
  const { draftStore, ruleStore } = useStores()
  const { draftId, focusedLine } = route.params
  const draft = draftStore.getDraft(draftId)
  const { save, discard } = useDraftActions(draft)
  const handleError = useErrorHandler()
  const { isWide } = useBreakpoints()
  const { scrollViewRef, getFieldRef, focusField } = useFieldFocus()
  // An import shows at once what it lacks; a cook who starts from an empty form sees no error before Save.
  const [showsErrors, setShowsErrors] = useState(draft.origin !== 'editor' && draft.form.title !== '')
  const errors = showsErrors ? validateRecipeForm(draft.form).errors : {}
  const errorCount = Object.keys(errors).length
  const isNewRecipe = draft.origin === 'editor' && !draft.recipeId

  const changeForm = changes => draftStore.updateForm(draftId, changes).catch(handleError)
  const changeDraft = changes => draftStore.updateDraft(draftId, changes).catch(handleError)

  function showErrors() {
    const [[path, message]] = Object.entries(validateRecipeForm(draft.form).errors)
    AccessibilityInfo.announceForAccessibility(message)
    setShowsErrors(true)
    focusField(path)
  }

  function submitForm() {
    const review = reviewDraft(draft, selectDraftRules(draft, ruleStore))
    if (!review) return showErrors()
    Keyboard.dismiss()
    if (needsAudit(draft, review)) navigation.navigate('Audit', { draftId })
    else save.run(review)
  }

  const footer = (
    <>
      {errorCount > 0 && (
        <Notice icon='alert-circle-outline' color='error'>
          {errorCount === 1 ? 'One field needs' : `${errorCount} fields need`} another look before you can save.
        </Notice>
      )}
      <Button label='Save' isBusy={save.isRunning} onPress={submitForm} />
    </>
  )

  return (
    <Screen
      isModal
      title={isNewRecipe ? 'New recipe' : 'Edit recipe'}
      actions={
        draftStore.isStored(draftId) && (
          <IconButton icon='trash-can-outline' label='Discard draft' onPress={discard.run} />
        )
      }
      pinnedContent={<StyleBar value={draft.form} onChange={changeForm} isInitiallyExpanded={isNewRecipe} />}
      footer={footer}
    >
      <View style={[styles.body, isWide && styles.columns]}>
        <DraftPhotoPanel draft={draft} />
        <View style={styles.body}>
          <ScrollBody ref={scrollViewRef}>
            <SourceTextRow draft={draft} />
            <UnplacedLinesNotice draft={draft} />
            <RecipeFields
              draft={draft}
              getValidationProps={path => ({ error: errors[path], ref: getFieldRef(path) })}
              focusedLine={focusedLine}
              onChangeForm={changeForm}
              onChangeDraft={changeDraft}
            />
            <DraftPhotos draft={draft} />
          </ScrollBody>
        </View>
      </View>
    </Screen>
  )
}

export default observer(EditRecipeScreen)

const styles = StyleSheet.create({
  body: { flex: 1 },
  columns: { flexDirection: 'row' },
})
