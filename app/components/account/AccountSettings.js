import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { useAction } from '../../hooks/core/useAction'
import { usePremiumGate } from '../../hooks/gates/usePremiumGate'
import { formatLocalDate, toLocalDate } from '../../lib/localDate'
import ConfirmationSheet from '../core/ConfirmationSheet'
import ListRow from '../core/ListRow'
import Section from '../core/Section'
import { showToast } from '../core/toasts'

function describePremium({ expiresAt }) {
  return expiresAt ? `Premium until ${formatLocalDate(toLocalDate(new Date(expiresAt)))}` : 'Premium'
}

function AccountSettings() {
  const { accountStore } = useStores()
  const { account, isSignedIn, isPremium } = accountStore
  const navigation = useNavigation()
  const openSheet = useSheet()
  const passPremiumGate = usePremiumGate()

  const signOut = useAction(async () => {
    await accountStore.signOut()
    showToast('Signed out. Your recipes stay on this phone.')
  })

  const deleteAccount = useAction(async () => {
    const isConfirmed = await openSheet(ConfirmationSheet, {
      title: 'Delete your account?',
      message:
        "Your email, your Premium status and your uploaded photos are removed from Saltbox's server for good. " +
        'The recipes and photos on this phone stay.',
      confirmLabel: 'Delete account',
      isDestructive: true,
    })
    if (!isConfirmed) return
    await accountStore.deleteAccount()
    showToast('Your account is deleted')
  })

  return (
    <Section title='Account'>
      {isSignedIn ? (
        <ListRow
          icon='account-outline'
          title={account.email}
          description={isPremium ? describePremium(account.entitlement) : 'Free plan'}
        />
      ) : (
        <ListRow
          icon='login'
          title='Sign in'
          description='For importing links and for Premium'
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      {!isPremium && <ListRow icon='creation-outline' title='Get Premium' onPress={passPremiumGate} />}
      {isSignedIn && (
        <ListRow icon='logout' title={signOut.isRunning ? 'Signing out…' : 'Sign out'} onPress={signOut.run} />
      )}
      {isSignedIn && (
        <ListRow icon='trash-can-outline' color='error' title='Delete account' onPress={deleteAccount.run} />
      )}
    </Section>
  )
}

export default observer(AccountSettings)
