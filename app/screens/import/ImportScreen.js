import { observer } from 'mobx-react-lite'
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react'
import { Keyboard } from 'react-native'

import ConfirmationSheet from '../../components/core/ConfirmationSheet'
import IconButton from '../../components/core/IconButton'
import Screen from '../../components/core/Screen'
import ScrollBody from '../../components/core/ScrollBody'
import ImportErrorCard from '../../components/import/ImportErrorCard'
import ImportField from '../../components/import/ImportField'
import ImportFooter from '../../components/import/ImportFooter'
import ImportHints from '../../components/import/ImportHints'
import ImportPhotos from '../../components/import/ImportPhotos'
import SupportedSources from '../../components/import/SupportedSources'
import { useServices } from '../../context/ServicesContext'
import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import {
  getFallbackText,
  hasContent,
  isLinkOrRecipe,
  selectImportSource,
} from '../../domain/features/import/pendingImport'
import { useImportRequest } from '../../hooks/api/useImportRequest'
import { useAction } from '../../hooks/core/useAction'

function ImportScreen({ navigation, route }) {
  const { accountStore, importStore } = useStores()
  const { createId } = useServices()
  const openSheet = useSheet()
  const [importId] = useState(() => route.params?.importId ?? createId())
  const request = useImportRequest(importId)
  const pendingImport = importStore.getImport(importId)
  const source = useMemo(() => selectImportSource(pendingImport), [pendingImport])
  const fallbackText = getFallbackText(pendingImport)
  const scrollViewRef = useRef(null)

  useEffect(() => {
    if (request.error) scrollViewRef.current.scrollTo({ y: 0 })
  }, [request.error])

  function startImport(options) {
    Keyboard.dismiss()
    request.start(options)
  }

  /** Starts at once, unless the cook has a hint to read or a choice to make first. */
  function startIfReady() {
    const readySource = selectImportSource(importStore.getImport(importId))
    if (!readySource || readySource.kind === 'photos' || readySource.unreadUrl) return
    if (readySource.kind === 'text' || accountStore.isSignedIn) startImport({ source: readySource })
  }

  const startSharedImport = useEffectEvent(startIfReady)
  useEffect(() => {
    if (route.params?.startsAutomatically) startSharedImport()
  }, [route.params])

  function changeInput(input) {
    request.clearError()
    return importStore.setInput(importId, input)
  }

  function changeFallbackText(text) {
    request.clearError()
    return importStore.updateImport(importId, { fallbackText: text })
  }

  async function pasteInput(input) {
    await changeInput(input)
    // The clipboard may hold anything, and only the cook's own press sends other text to the assistant.
    if (isLinkOrRecipe(input)) startIfReady()
  }

  const discard = useAction(async () => {
    const isConfirmed = await openSheet(ConfirmationSheet, {
      title: 'Discard this import?',
      message: 'Saltbox will forget its link, text and photos.',
      confirmLabel: 'Discard',
      isDestructive: true,
    })
    if (!isConfirmed) return
    await importStore.discardImport(importId)
    navigation.goBack()
  })

  const hasOnlyPhotos = source?.kind === 'photos' && pendingImport.input === ''
  const canDiscard = hasContent(pendingImport) && !request.isPending
  // Photos that replace a failed link outdate its error.
  const showsError = Boolean(request.error) && (source?.kind !== 'photos' || request.variables.source.kind === 'photos')

  return (
    <Screen
      isModal
      title='Import'
      actions={canDiscard && <IconButton icon='trash-can-outline' label='Discard import' onPress={discard.run} />}
      footer={<ImportFooter request={request} source={source} onStart={startImport} />}
    >
      <ScrollBody ref={scrollViewRef}>
        {showsError && <ImportErrorCard request={request} />}
        {!hasOnlyPhotos && (
          <ImportField
            label='Link or recipe text'
            placeholder='A web page, a video link or the whole recipe'
            value={pendingImport.input}
            isDisabled={request.isPending}
            offersLink
            onChange={changeInput}
            onPaste={pasteInput}
          />
        )}
        {fallbackText !== null && (
          <ImportField
            label='Recipe text'
            placeholder='The caption, or the ingredients and steps'
            value={fallbackText}
            isDisabled={request.isPending}
            onChange={changeFallbackText}
          />
        )}
        <ImportPhotos pendingImport={pendingImport} />
        {!hasContent(pendingImport) && <SupportedSources />}
        {source && !showsError && !request.isPending && <ImportHints source={source} onStart={startImport} />}
      </ScrollBody>
    </Screen>
  )
}

export default observer(ImportScreen)
