import { selectDraftRules } from '../../domain/features/drafts/reviewDraft'
import { useEffect, useEffectEvent, useState } from 'react'

import { useStores } from '../../context/StoresContext'
import { useRequest } from '../../hooks/api/useRequest'
import { useAction } from '../../hooks/core/useAction'
import Button from '../core/Button'
import ButtonRow from '../core/ButtonRow'
import RequestStatus from '../core/RequestStatus'
import Sheet from '../core/Sheet'
import Text from '../core/Text'
import ProseWarnings from './ProseWarnings'
import RecipeChangeList from './RecipeChangeList'

/**
 * Requests a fix for `finding` and applies it on confirmation. Open it only after the AI gate. A sheet is modal, so
 * one fix runs at a time and the draft cannot change beneath it. After a 401 or 403 it closes with 'refused', since it
 * would cover the Paywall.
 */
export default function FixSheet({ draftId, finding, onClose }) {
  const { assistantStore, draftStore, ruleStore } = useStores()
  const [fix, setFix] = useState(null)
  const request = useRequest(
    async (_, signal, onProgress) => setFix(await assistantStore.requestFix({ draftId, finding, onProgress }, signal)),
    { onRefusal: () => onClose('refused') },
  )
  const startRequest = useEffectEvent(() => request.start())

  useEffect(() => {
    startRequest()
  }, [])

  const applyFix = useAction(async () => {
    await draftStore.updateDraft(draftId, fix.draftChanges)
    onClose()
  })

  return (
    <Sheet title='Suggested fix' onClose={onClose}>
      <Text color={fix ? 'text' : 'textMuted'}>{fix?.summary ?? finding.message}</Text>
      {fix ? (
        <>
          <ProseWarnings
            text={fix.summary}
            advice={fix.draftChanges}
            rules={selectDraftRules(draftStore.getDraft(draftId), ruleStore)}
          />
          <RecipeChangeList changes={fix.recipeChanges} />
          <ButtonRow>
            <Button variant='secondary' label='Cancel' onPress={onClose} />
            <Button label='Apply fix' onPress={applyFix.run} />
          </ButtonRow>
        </>
      ) : (
        <RequestStatus request={{ ...request, cancel: onClose }} message='Working out a fix…' />
      )}
    </Sheet>
  )
}
