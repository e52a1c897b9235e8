import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import { useAction } from '../../hooks/useAction'
import { usePremiumGate } from '../../hooks/usePremiumGate'
import Icon from '../core/Icon'
import IconList from '../core/IconList'
import ListRow from '../core/ListRow'
import Notice from '../core/Notice'

const SOURCE_HINTS = [
  { icon: 'web', text: 'Recipe pages, without the life story' },
  { icon: 'play-circle-outline', text: 'TikTok, Instagram and YouTube captions' },
  { icon: 'share-variant-outline', text: 'From any app: tap Share, then choose Saltbox' },
]

/** Says what can be imported while `source` is null, and then what importing it involves for this cook. */
function ImportHints({ source }) {
  const { accountStore, importStore } = useStores()
  const showPaywall = useAction(usePremiumGate())
  if (!source) return <IconList items={SOURCE_HINTS} />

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
