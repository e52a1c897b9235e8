import { observer } from 'mobx-react-lite'

import IconList from '../../components/core/IconList'
import LegalLinks from '../../components/core/LegalLinks'
import Notice from '../../components/core/Notice'
import Screen from '../../components/core/Screen'
import ScrollBody from '../../components/core/ScrollBody'
import Section from '../../components/core/Section'
import Text from '../../components/core/Text'
import { describePlan } from '../../components/premium/describePlan'
import PlanPicker from '../../components/premium/PlanPicker'
import { useStores } from '../../context/StoresContext'

const PREMIUM_FEATURES = [
  { icon: 'chat-outline', text: 'Chat about food and drinks, in your style and within your rules' },
  { icon: 'creation-outline', text: 'Rebuild, elevate and fix any recipe' },
  { icon: 'link-variant', text: 'AI imports from photos, captions and messy pages' },
  { icon: 'calendar-text-outline', text: 'A weekly meal planner' },
]

const FREE_FEATURES = [
  'Your saved recipes, tags and search',
  'Scaling and unit conversion',
  'Cook mode and timers',
  'Allergy and diet warnings',
  'Printing, sharing, the shopping list and backups',
].map(text => ({ icon: 'check', text }))

function PaywallScreen({ route }) {
  const { accountStore, settingsStore } = useStores()
  const hasLapsed = accountStore.isSignedIn && accountStore.premiumEndedAt !== null

  return (
    <Screen isModal title='Saltbox Premium'>
      <ScrollBody>
        <Text variant='display'>{hasLapsed ? 'Welcome back' : 'A second cook in the kitchen'}</Text>
        {hasLapsed && (
          <Text>Your {describePlan(accountStore)}. Your recipes, chats and plans are still here. Renew for:</Text>
        )}
        <IconList items={PREMIUM_FEATURES} />
        {settingsStore.isAiConsentAnswered && !settingsStore.hasAiConsent && (
          <Notice>The assistant is off. Premium’s AI features need it; you can turn it on in Settings.</Notice>
        )}
        <PlanPicker closesOnSignIn={route.params?.closesOnSignIn} />
        <Section title='Always free'>
          <IconList items={FREE_FEATURES} />
        </Section>
        <LegalLinks />
      </ScrollBody>
    </Screen>
  )
}

export default observer(PaywallScreen)
