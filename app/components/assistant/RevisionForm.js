import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'
import { Keyboard } from 'react-native'

import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { findMessageError } from '../../domain/assistant/findMessageError'
import { useAiRequest } from '../../hooks/api/useAiRequest'
import { useOpenDraft } from '../../hooks/useOpenDraft'
import Button from '../core/Button'
import ConfirmationSheet from '../core/ConfirmationSheet'
import RequestStatus from '../core/RequestStatus'
import Screen from '../core/Screen'
import ScrollBody from '../core/ScrollBody'
import Text from '../core/Text'
import TextField from '../core/TextField'

const DISCARD_CONFIRMATION = {
  title: 'Discard what you typed?',
  message: 'The recipe stays as it is.',
  confirmLabel: 'Discard',
  isDestructive: true,
}

/**
 * A screen that takes an optional instruction, requests the next variant of a recipe and opens it in Audit.
 * @param {object} props.options The options of AssistantStore.requestDraft, without `input`.
 * @param {{ title, subject, field, placeholder, submit, progress }} props.labels
 */
export default function RevisionForm({ options, labels, pinnedContent, children }) {
  const { assistantStore } = useStores()
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const openSheet = useSheet()
  const openDraft = useOpenDraft()
  const [inputText, setInputText] = useState('')
  const input = inputText.trim()
  const inputError = findMessageError(input)
  const request = useAiRequest(async (_, signal) => {
    Keyboard.dismiss()
    openDraft(await assistantStore.requestDraft({ ...options, input }, signal))
  })

  // Saving in Audit also removes this screen, and must not ask.
  usePreventRemove(isFocused && input !== '', async ({ data }) => {
    if (await openSheet(ConfirmationSheet, DISCARD_CONFIRMATION)) navigation.dispatch(data.action)
  })

  const footer =
    request.isPending || request.error ? (
      <RequestStatus request={request} message={labels.progress} />
    ) : (
      <Button icon='creation-outline' label={labels.submit} isDisabled={inputError !== null} onPress={request.start} />
    )

  function changeInput(text) {
    request.clearError()
    setInputText(text)
  }

  return (
    <Screen isModal title={labels.title} pinnedContent={pinnedContent} footer={footer}>
      <ScrollBody>
        <Text variant='display'>{labels.subject}</Text>
        <TextField
          multiline
          label={labels.field}
          placeholder={labels.placeholder}
          value={inputText}
          error={inputError}
          readOnly={request.isPending}
          onChangeText={changeInput}
        />
        {children}
      </ScrollBody>
    </Screen>
  )
}
