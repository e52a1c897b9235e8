import { observer } from 'mobx-react-lite'

import Button from '../../components/core/Button'
import IconList from '../../components/core/IconList'
import Notice from '../../components/core/Notice'
import Screen from '../../components/core/Screen'
import ScrollBody from '../../components/core/ScrollBody'
import Section from '../../components/core/Section'
import Text from '../../components/core/Text'
import PlanPicker from '../../components/premium/PlanPicker'
import { useStores } from '../../context/StoresContext'
import { useSignInGate } from '../../hooks/gates/useSignInGate'

const PREMIUM_FEATURES = [
  { icon: 'chat-outline', text: 'Chat about food and drinks, in your style and within your rules' },
  { icon: 'creation-outline', text: 'Rebuild, elevate and fix any recipe' },
  { icon: 'link-variant', text: 'AI imports from captions and messy pages' },
  { icon: 'calendar-text-outline', text: 'A weekly meal planner' },
]

const FREE_FEATURES = [
  'Your saved recipes, tags and search',
  'Scaling and unit conversion',
  'Cook mode and timers',
  'Allergy and diet warnings',
  'Printing, sharing, the shopping list and backups',
].map(text => ({ icon: 'check', text }))

function PaywallScreen({ navigation }) {
  const { accountStore, settingsStore } = useStores()
  const passSignInGate = useSignInGate()

  async function signInAgain() {
    if (await passSignInGate()) navigation.goBack()
  }

  return (
    <Screen isModal title='Saltbox Premium'>
      <ScrollBody>
        <Text variant='display'>A second cook in the kitchen</Text>
        <IconList items={PREMIUM_FEATURES} />
        {settingsStore.isAiConsentAnswered && !settingsStore.hasAiConsent && (
          <Notice>The assistant is off. Premium’s AI features need it; you can turn it on in Settings.</Notice>
        )}
        {accountStore.isSessionExpired ? (
          <>
            <Text>You’ve been signed out. Your work is kept, so sign in and carry on.</Text>
            <Button label='Sign in again' onPress={signInAgain} />
          </>
        ) : (
          <PlanPicker />
        )}
        <Section title='Always free'>
          <IconList items={FREE_FEATURES} />
        </Section>
      </ScrollBody>
    </Screen>
  )
}

export default observer(PaywallScreen)
