import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import { useRequest } from '../../hooks/api/useRequest'
import { useAction } from '../../hooks/core/useAction'
import { useSignInGate } from '../../hooks/gates/useSignInGate'
import { UserFacingError } from '../../lib/errors'
import Button from '../core/Button'
import Notice from '../core/Notice'
import RequestStatus from '../core/RequestStatus'
import Text from '../core/Text'
import { showToast } from '../core/toasts'

/**
 * The plans and Restore, or Sign in again while the session is expired. It closes the screen once Premium is on, and
 * with `closesOnSignIn` also after Sign in again.
 */
function PlanPicker({ closesOnSignIn = false }) {
  const { accountStore, billingStore } = useStores()
  const navigation = useNavigation()
  const passSignInGate = useSignInGate()

  /** A null `planId` restores an earlier purchase. */
  async function activatePremium(planId) {
    // The sign-in just before may have shown that the account is Premium already.
    if (planId && !accountStore.isPremium) await billingStore.purchasePlan(planId)
    else await billingStore.restorePurchase()
    if (!accountStore.isPremium) {
      throw new UserFacingError(`There's no active subscription for ${accountStore.account.email}.`)
    }
    showToast('Premium is on')
    if (navigation.isFocused()) navigation.goBack()
  }

  const request = useRequest(activatePremium, { passGate: passSignInGate, onRefusal: () => false })
  const signInAgain = useAction(async () => {
    if ((await passSignInGate()) && (closesOnSignIn || accountStore.isPremium)) navigation.goBack()
  })

  if (accountStore.isSessionExpired) {
    return (
      <>
        <Text>You’ve been signed out. Your work is kept, so sign in and carry on.</Text>
        <Button label='Sign in again' onPress={signInAgain.run} />
      </>
    )
  }
  return (
    <>
      {billingStore.plans.map((plan, index) => (
        <Button
          key={plan.id}
          variant={index === 0 ? 'primary' : 'secondary'}
          label={[plan.title, plan.price].filter(Boolean).join(' · ')}
          isDisabled={!billingStore.canPurchase || request.isPending}
          onPress={() => request.start(plan.id)}
        />
      ))}
      {billingStore.canPurchase ? (
        <Notice>A plan renews automatically until you cancel it in your phone’s subscription settings.</Notice>
      ) : (
        <Notice>Purchases aren’t available in this version. If your account has Premium, restore it below.</Notice>
      )}
      <RequestStatus request={request} isCancellable={false} message='Checking your subscription…' />
      <Button
        variant='text'
        label='Restore purchase'
        isDisabled={request.isPending}
        onPress={() => request.start(null)}
      />
    </>
  )
}

export default observer(PlanPicker)
