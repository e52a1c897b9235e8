import { openURL } from 'expo-linking'
import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import { isUnreadablePageError } from '../../domain/features/import/importResult'
import { useAction } from '../../hooks/core/useAction'
import Button from '../core/Button'
import ButtonRow from '../core/ButtonRow'
import ErrorCard from '../core/ErrorCard'
import Text from '../core/Text'

/** The error of a failed useImportRequest, with every way to continue from it. */
function ImportErrorCard({ request, source }) {
  const { importStore } = useStores()
  const { error } = request
  const isLink = source.text === null
  const openLink = useAction(() => openURL(source.url))

  if (isUnreadablePageError(error)) {
    // Pasted text has replaced the page.
    if (!isLink) return null
    const { extraction } = error
    return (
      <ErrorCard error={error}>
        <ButtonRow>
          <Button variant='raised' icon='open-in-new' label='Open link' onPress={openLink.run} />
          {extraction ? (
            <Button variant='raised' label='Use it anyway' onPress={() => request.start({ extraction })} />
          ) : (
            <Button variant='raised' icon='refresh' label='Retry' onPress={request.retry} />
          )}
        </ButtonRow>
      </ErrorCard>
    )
  }

  const needsConnection = isLink && error.code === 'offline'
  const canSkipModel = importStore.canUseModel && !request.variables.skipsModel && !needsConnection
  return (
    <ErrorCard error={error} onRetry={request.retry}>
      {needsConnection && <Text>The link will wait in your library.</Text>}
      {canSkipModel && (
        <Button
          variant='raised'
          label='Continue without the assistant'
          onPress={() => request.start({ skipsModel: true })}
        />
      )}
    </ErrorCard>
  )
}

export default observer(ImportErrorCard)
