import { useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent, useState } from 'react'
import { Keyboard } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { findMessageError } from '../../domain/features/assistant/findMessageError'
import { useAiRequest } from '../../hooks/api/useAiRequest'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'
import { useLeaveConfirmation } from '../../hooks/core/useLeaveConfirmation'
import { useOpenDraft } from '../../hooks/drafts/useOpenDraft'
import Button from '../core/Button'
import RequestStatus from '../core/RequestStatus'
import Screen from '../core/Screen'
import ScrollBody from '../core/ScrollBody'
import Text from '../core/Text'
import TextField from '../core/TextField'

/**
 * A screen that takes an optional instruction, requests the next variant of a recipe and opens it in Audit.
 * The instruction is stored from the first keystroke until the draft exists.
 * @param {object} props.options The options of AssistantStore.requestDraft, without `input`.
 * @param {{ title, subject, field, placeholder, submit, progress }} props.labels
 */
export default function RevisionForm({ options, labels, pinnedContent, children }) {
  const { assistantStore } = useStores()
  const navigation = useNavigation()
  const handleError = useErrorHandler()
  const openDraft = useOpenDraft()
  const [inputText, setInputText] = useState('')
  const input = inputText.trim()
  const inputError = findMessageError(input)
  const request = useAiRequest(async (_, signal, onProgress) => {
    Keyboard.dismiss()
    const draftId = await assistantStore.requestDraft({ ...options, input, onProgress }, signal)
    assistantStore.saveInstruction(options, '').catch(handleError)
    // If the cook has moved on to another screen, the draft waits in the Library.
    if (navigation.isFocused()) openDraft(draftId)
  })
  const loadInput = useEffectEvent(() => assistantStore.loadInstruction(options).then(setInputText, handleError))

  useEffect(() => {
    loadInput()
  }, [])

  useLeaveConfirmation(request.isPending, {
    title: 'Stop the assistant?',
    message: 'Leaving stops its work on this recipe. What you typed is kept.',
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
    assistantStore.saveInstruction(options, text).catch(handleError)
  }

  return (
    <Screen isModal title={labels.title} pinnedContent={pinnedContent} footer={footer}>
      <ScrollBody>
        <Text variant='display' numberOfLines={2}>
          {labels.subject}
        </Text>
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
