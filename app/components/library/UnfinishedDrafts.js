import { observer } from 'mobx-react-lite'

import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { useOpenDraft } from '../../hooks/drafts/useOpenDraft'
import ChoiceSheet from '../core/ChoiceSheet'
import DraftWarnings from './DraftWarnings'
import LibraryBanner from './LibraryBanner'

const ORIGIN_LABELS = {
  editor: 'Unfinished draft',
  check: 'Unfinished check',
  import: 'Unfinished import',
  assistant: 'Unsaved, from the assistant',
}

function describeDraft(draft) {
  return {
    title: draft.form.title.trim() || 'Untitled recipe',
    maxTitleLineCount: 2,
    description: ORIGIN_LABELS[draft.origin],
    children: <DraftWarnings draftId={draft.id} />,
  }
}

function UnfinishedDrafts() {
  const { storedDrafts } = useStores().draftStore
  const openDraft = useOpenDraft()
  const openSheet = useSheet()

  async function chooseDraft() {
    const options = storedDrafts.map(draft => ({ value: draft.id, ...describeDraft(draft) }))
    const draftId = await openSheet(ChoiceSheet, { title: 'Unfinished drafts', options })
    if (draftId) openDraft(draftId)
  }

  if (storedDrafts.length === 0) return null
  if (storedDrafts.length > 1) {
    return (
      <LibraryBanner icon='pencil-outline' title={`${storedDrafts.length} unfinished drafts`} onPress={chooseDraft}>
        <DraftWarnings />
      </LibraryBanner>
    )
  }
  const [draft] = storedDrafts
  return <LibraryBanner icon='pencil-outline' {...describeDraft(draft)} onPress={() => openDraft(draft.id)} />
}

export default observer(UnfinishedDrafts)
