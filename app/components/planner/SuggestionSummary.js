import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { useOpenDraft } from '../../hooks/drafts/useOpenDraft'
import { spacing } from '../../style/tokens'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

/** A dinner that is only a title. One press writes its recipe, or reopens the draft that an earlier press wrote. */
function SuggestionSummary({ entry, isAssistantBusy, onDraftRecipe }) {
  const { draftStore } = useStores()
  const openDraft = useOpenDraft()
  const hasDraft = draftStore.isStored(entry.draftId)
  const isDisabled = isAssistantBusy && !hasDraft

  return (
    <Touchable
      isDisabled={isDisabled}
      onPress={() => (hasDraft ? openDraft(entry.draftId) : onDraftRecipe(entry))}
      style={styles.summary}
    >
      <Text>{entry.suggestionTitle}</Text>
      <Text variant='caption' color='textMuted'>
        An idea. Ingredients not checked.
      </Text>
      <Text variant='caption' isBold color={isDisabled ? 'textMuted' : 'accent'}>
        {hasDraft ? 'Review the draft' : 'Write the recipe'}
      </Text>
    </Touchable>
  )
}

export default observer(SuggestionSummary)

const styles = StyleSheet.create({
  summary: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.sm },
})
