import { observer } from 'mobx-react-lite'
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react'
import { Keyboard } from 'react-native'

import Button from '../../components/core/Button'
import ConfirmationSheet from '../../components/core/ConfirmationSheet'
import IconButton from '../../components/core/IconButton'
import ProgressCard from '../../components/core/ProgressCard'
import Screen from '../../components/core/Screen'
import ScrollBody from '../../components/core/ScrollBody'
import ImportErrorCard from '../../components/import/ImportErrorCard'
import ImportField from '../../components/import/ImportField'
import ImportHints from '../../components/import/ImportHints'
import SupportedSources from '../../components/import/SupportedSources'
import { useServices } from '../../context/ServicesContext'
import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { hasContent, selectImportSource } from '../../domain/features/import/pendingImport'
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
  const isLink = source?.text === null
  const scrollViewRef = useRef(null)

  useEffect(() => {
    if (request.error) scrollViewRef.current.scrollTo({ y: 0 })
  }, [request.error])

  function startImport() {
    Keyboard.dismiss()
    request.start({})
  }

  const startSharedImport = useEffectEvent(() => {
    const needsSignIn = isLink && !accountStore.isSignedIn
    if (source && !needsSignIn) startImport()
  })
  useEffect(() => {
    if (route.params?.startsAutomatically) startSharedImport()
  }, [route.params])

  function changeInput(input) {
    request.clearError()
    return importStore.setInput(importId, input)
  }

  const discard = useAction(async () => {
    const isConfirmed = await openSheet(ConfirmationSheet, {
      title: 'Discard this import?',
      message: 'Saltbox will forget the link and any text.',
      confirmLabel: 'Discard',
      isDestructive: true,
    })
    if (!isConfirmed) return
    await importStore.discardImport(importId)
    navigation.goBack()
  })

  const canDiscard = hasContent(pendingImport) && !request.isPending
  const footer = request.isPending ? (
    <ProgressCard message={isLink ? 'Fetching the recipe…' : 'Reading the recipe…'} onCancel={request.cancel} />
  ) : (
    <Button label='Import recipe' isDisabled={!source} onPress={startImport} />
  )

  return (
    <Screen
      isModal
      title='Import'
      actions={canDiscard && <IconButton icon='trash-can-outline' label='Discard import' onPress={discard.run} />}
      footer={footer}
    >
      <ScrollBody ref={scrollViewRef}>
        {request.error && source && <ImportErrorCard request={request} source={source} />}
        <ImportField
          label='Link or recipe text'
          placeholder='A web page, a video link or the whole recipe'
          value={pendingImport.input}
          isDisabled={request.isPending}
          offersLink
          onChange={changeInput}
        />
        {pendingImport.fallbackText !== null && (
          <ImportField
            label='Recipe text'
            placeholder='The caption, or the ingredients and steps'
            value={pendingImport.fallbackText}
            isDisabled={request.isPending}
            onChange={fallbackText => importStore.updateImport(importId, { fallbackText })}
          />
        )}
        {!hasContent(pendingImport) && <SupportedSources />}
        {source && !request.error && !request.isPending && <ImportHints source={source} />}
      </ScrollBody>
    </Screen>
  )
}

export default observer(ImportScreen)
