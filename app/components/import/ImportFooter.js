import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import Button from '../core/Button'
import ButtonRow from '../core/ButtonRow'
import ProgressCard from '../core/ProgressCard'

const PROGRESS_MESSAGES = { link: 'Fetching the recipe…', text: 'Reading the recipe…', photos: 'Reading the photos…' }

/** The buttons that start a useImportRequest, or its progress. `source` is null while there is nothing to import. */
function ImportFooter({ request, source, onStart }) {
  const { accountStore, settingsStore } = useStores()
  if (request.isPending) {
    return <ProgressCard message={PROGRESS_MESSAGES[request.variables.source.kind]} onCancel={request.cancel} />
  }

  const importButton = <Button label='Import recipe' isDisabled={!source} onPress={() => onStart({ source })} />
  if (source?.kind !== 'photos') return importButton

  const offersAssistant = accountStore.isPremium && (settingsStore.hasAiConsent || !settingsStore.isAiConsentAnswered)
  return (
    <ButtonRow>
      {offersAssistant && importButton}
      <Button
        variant={offersAssistant ? 'secondary' : 'primary'}
        label='Type it in'
        onPress={() => onStart({ source, skipsModel: true })}
      />
    </ButtonRow>
  )
}

export default observer(ImportFooter)
