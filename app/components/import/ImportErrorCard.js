import { openURL } from 'expo-linking'
import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import { isUnreadablePageError } from '../../domain/features/import/importResult'
import { useAction } from '../../hooks/core/useAction'
import Button from '../core/Button'
import ButtonRow from '../core/ButtonRow'
import ErrorCard from '../core/ErrorCard'
import Text from '../core/Text'

/** The error of a failed useImportRequest, with its recovery actions. */
function ImportErrorCard({ request }) {
  const { importStore } = useStores()
  const { error } = request
  const { source, skipsModel } = request.variables
  const isLink = source.kind === 'link'
  const openLink = useAction(() => openURL(source.url))

  if (isLink && isUnreadablePageError(error)) {
    const { extraction } = error
    return (
      <ErrorCard error={error}>
        <ButtonRow>
          <Button variant='raised' icon='open-in-new' label='Open link' onPress={openLink.run} />
          {extraction ? (
            <Button variant='raised' label='Use it anyway' onPress={() => request.start({ source, extraction })} />
          ) : (
            <Button variant='raised' icon='refresh' label='Retry' onPress={request.retry} />
          )}
        </ButtonRow>
      </ErrorCard>
    )
  }

  const needsConnection = isLink && error.code === 'offline'
  const canSkipModel = importStore.canUseModel && !skipsModel && source.kind !== 'photos' && !needsConnection
  return (
    <ErrorCard error={error} onRetry={request.retry}>
      {needsConnection && <Text>The link will wait in your library.</Text>}
      {canSkipModel && (
        <Button
          variant='raised'
          label='Continue without the assistant'
          onPress={() => request.start({ source, skipsModel: true })}
        />
      )}
    </ErrorCard>
  )
}

export default observer(ImportErrorCard)
