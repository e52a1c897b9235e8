import { observer } from 'mobx-react-lite'

import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { useAction } from '../../hooks/core/useAction'
import { usePremiumGate } from '../../hooks/gates/usePremiumGate'
import { useSignInGate } from '../../hooks/gates/useSignInGate'
import ConfirmationSheet from '../core/ConfirmationSheet'
import ListRow from '../core/ListRow'
import Section from '../core/Section'
import { showToast } from '../core/toasts'
import { describePlan } from '../premium/describePlan'

function AccountSettings() {
  const { accountStore } = useStores()
  const { account, isSignedIn, isSessionExpired, isPremium } = accountStore
  const openSheet = useSheet()
  const passSignInGate = useSignInGate()
  const passPremiumGate = usePremiumGate()

  const signOut = useAction(async () => {
    await accountStore.signOut()
    showToast('Signed out. Your recipes stay on this phone.')
  })

  async function renewSession() {
    const isConfirmed = await openSheet(ConfirmationSheet, {
      title: 'Nothing was deleted',
      message: 'You had been signed out. Sign in again to delete your account.',
      confirmLabel: 'Sign in',
    })
    return isConfirmed && passSignInGate()
  }

  async function confirmDeletion() {
    const isConfirmed = await openSheet(ConfirmationSheet, {
      title: 'Delete your account?',
      message:
        `Your email (${accountStore.account.email}), your Premium status and your uploaded photos are removed from ` +
        "Saltbox's server for good. The recipes and photos on this phone stay.",
      confirmLabel: 'Delete account',
      isDestructive: true,
    })
    if (!isConfirmed) return
    try {
      await accountStore.deleteAccount()
      showToast('Your account is deleted')
    } catch (error) {
      if (!accountStore.isSessionExpired) throw error
      // The new session may be another account's, so the deletion is confirmed again.
      if (await renewSession()) await confirmDeletion()
    }
  }
  const deleteAccount = useAction(confirmDeletion)

  return (
    <Section title='Account'>
      {isSignedIn ? (
        <ListRow icon='account-outline' title={account.email} description={describePlan(accountStore)} />
      ) : (
        <ListRow
          icon='login'
          title={isSessionExpired ? 'Sign in again' : 'Sign in'}
          description={
            isSessionExpired
              ? `The session for ${account.email} has ended, or the account was deleted`
              : 'For importing links and for Premium'
          }
          onPress={passSignInGate}
        />
      )}
      {!isPremium && <ListRow icon='creation-outline' title='Get Premium' onPress={passPremiumGate} />}
      {account && <ListRow icon='logout' title='Sign out' onPress={signOut.run} />}
      {isSignedIn && (
        <ListRow icon='trash-can-outline' color='error' title='Delete account' onPress={deleteAccount.run} />
      )}
    </Section>
  )
}

export default observer(AccountSettings)
