import { useNavigation } from '@react-navigation/native'

import { useStores } from '../../context/StoresContext'
import { useRequest } from '../../hooks/api/useRequest'
import { useSignInGate } from '../../hooks/gates/useSignInGate'
import { UserFacingError } from '../../lib/errors'
import Button from '../core/Button'
import Notice from '../core/Notice'
import RequestStatus from '../core/RequestStatus'
import { showToast } from '../core/toasts'

export default function PlanPicker() {
  const { accountStore, billingStore } = useStores()
  const navigation = useNavigation()

  // A null `planId` restores an earlier purchase.
  const request = useRequest(
    async planId => {
      // The sign-in just before may have shown that the account is Premium already.
      if (planId && !accountStore.isPremium) await billingStore.purchasePlan(planId)
      else await billingStore.restorePurchase()
      if (!accountStore.isPremium) {
        throw new UserFacingError(`There's no active subscription for ${accountStore.account.email}.`)
      }
      showToast('Premium is on')
      if (navigation.isFocused()) navigation.goBack()
    },
    { passGate: useSignInGate() },
  )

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
      {!billingStore.canPurchase && (
        <Notice>Purchases aren’t available in this version. If your account has Premium, restore it below.</Notice>
      )}
      <RequestStatus request={request} isCancellable={false} message='Checking your subscription…' />
      <Button variant='text' label='Restore purchase' onPress={() => request.start(null)} />
    </>
  )
}
