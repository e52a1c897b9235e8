import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import { useAction } from '../../hooks/core/useAction'
import { usePremiumGate } from '../../hooks/gates/usePremiumGate'
import Icon from '../core/Icon'
import ListRow from '../core/ListRow'
import Notice from '../core/Notice'

/** Says what importing `source` involves for this cook. */
function ImportHints({ source }) {
  const { accountStore, importStore } = useStores()
  const showPaywall = useAction(usePremiumGate())
  const isLink = source.text === null
  return (
    <>
      {isLink && !accountStore.isSignedIn && (
        <Notice icon='account-outline'>
          Importing a link takes a free account, so you’ll sign in next. Until then, the link waits in your library.
        </Notice>
      )}
      {importStore.canUseModel && (
        <Notice icon='creation-outline'>
          {isLink ? 'If the page needs it, the assistant reads it.' : 'The assistant reads this text.'} You check the
          result before it’s saved.
        </Notice>
      )}
      {!accountStore.isPremium && (
        <ListRow
          icon='creation-outline'
          title='Messy caption or page?'
          description='With Premium, the assistant sorts it out for you'
          trailing={<Icon name='chevron-right' />}
          onPress={showPaywall.run}
        />
      )}
    </>
  )
}

export default observer(ImportHints)
