import { observer } from 'mobx-react-lite'

import AccountSettings from '../../components/account/AccountSettings'
import KitchenSettings from '../../components/assistant/KitchenSettings'
import BackupSettings from '../../components/backup/BackupSettings'
import LegalLinks from '../../components/core/LegalLinks'
import Screen from '../../components/core/Screen'
import ScrollBody from '../../components/core/ScrollBody'
import Section from '../../components/core/Section'
import SwitchRow from '../../components/core/SwitchRow'
import PhotoSettings from '../../components/photos/PhotoSettings'
import ConsentSheet from '../../components/premium/ConsentSheet'
import UnitsToggle from '../../components/recipe/UnitsToggle'
import OvenSettings from '../../components/timeline/OvenSettings'
import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { useAction } from '../../hooks/core/useAction'

function SettingsScreen() {
  const { settingsStore } = useStores()
  const openSheet = useSheet()
  const changeAiConsent = useAction(isOn => (isOn ? openSheet(ConsentSheet) : settingsStore.setAiConsent(false)))

  return (
    <Screen title='Settings'>
      <ScrollBody>
        <Section title='Units'>
          <UnitsToggle />
        </Section>
        <KitchenSettings />
        <OvenSettings />
        <AccountSettings />
        <Section title='Privacy'>
          <SwitchRow
            icon='creation-outline'
            title='Use the assistant'
            description='Sends your requests, rules and tastes to a hosted AI model'
            isOn={settingsStore.hasAiConsent}
            onChange={changeAiConsent.run}
          />
          <PhotoSettings />
        </Section>
        <BackupSettings />
        <LegalLinks />
      </ScrollBody>
    </Screen>
  )
}

export default observer(SettingsScreen)
