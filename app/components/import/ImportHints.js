import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import { useAction } from '../../hooks/core/useAction'
import { useAiGate } from '../../hooks/gates/useAiGate'
import Icon from '../core/Icon'
import ListRow from '../core/ListRow'
import Notice from '../core/Notice'

const ASSISTANT_HINTS = {
  link: 'If the page needs it, the assistant reads it.',
  text: 'The assistant reads this text.',
  photos: 'The assistant reads these photos.',
}

/** Says what importing `source` involves for this cook. `onStart` takes the options of useImportRequest. */
function ImportHints({ source, onStart }) {
  const { accountStore, importStore } = useStores()
  const passAiGate = useAiGate()
  const importWithAssistant = useAction(async () => {
    if (await passAiGate()) onStart({ source })
  })
  const { kind, unreadUrl } = source

  return (
    <>
      {kind === 'link' && !accountStore.isSignedIn && (
        <Notice icon='account-outline'>
          Importing a link takes a free account, so you’ll sign in next. Until then, the link waits in your library.
        </Notice>
      )}
      {kind === 'photos' && <Notice icon='image-outline'>Add each side or page. The photos stay on the recipe.</Notice>}
      {importStore.canUseModel && (
        <Notice icon='creation-outline'>{ASSISTANT_HINTS[kind]} You check the result before it’s saved.</Notice>
      )}
      {unreadUrl && (
        <ListRow
          icon='link-variant'
          title='Import the linked page instead'
          description='This text lists ingredients, so Saltbox won’t open its link'
          onPress={() => onStart({ source: { kind: 'link', url: unreadUrl, text: null } })}
        />
      )}
      {!accountStore.isPremium && (
        <ListRow
          icon='creation-outline'
          title={kind === 'photos' ? 'Rather not type?' : 'Messy caption or page?'}
          description={`With Premium, the assistant ${kind === 'photos' ? 'reads it' : 'sorts it out'} for you`}
          trailing={<Icon name='chevron-right' />}
          onPress={importWithAssistant.run}
        />
      )}
    </>
  )
}

export default observer(ImportHints)
