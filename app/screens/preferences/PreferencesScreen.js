import { useState } from 'react'

import IconButton from '../../components/core/IconButton'
import Screen from '../../components/core/Screen'
import ScrollBody from '../../components/core/ScrollBody'
import SegmentedControl from '../../components/core/SegmentedControl'
import RulesTab from '../../components/rules/RulesTab'
import LearnedTab from '../../components/taste/LearnedTab'

const TAB_OPTIONS = [
  { value: 'rules', label: 'Rules' },
  { value: 'learned', label: 'Learned' },
]

export default function PreferencesScreen({ navigation }) {
  const [tab, setTab] = useState('rules')
  return (
    <Screen
      title='Preferences'
      actions={<IconButton icon='cog-outline' label='Settings' onPress={() => navigation.navigate('Settings')} />}
    >
      <ScrollBody>
        <SegmentedControl label='Preferences' options={TAB_OPTIONS} value={tab} onChange={setTab} />
        {tab === 'rules' ? <RulesTab /> : <LearnedTab />}
      </ScrollBody>
    </Screen>
  )
}
