import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import { formatCount } from '../../domain/text/formatCount'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'
import Section from '../core/Section'
import SegmentedControl from '../core/SegmentedControl'
import Text from '../core/Text'

const OPTIONS = [1, 2, 3].map(value => ({ value, label: formatCount(value, 'oven') }))

function OvenSettings() {
  const { settingsStore } = useStores()
  const handleError = useErrorHandler()
  return (
    <Section title='Ovens'>
      <SegmentedControl
        label='Ovens'
        options={OPTIONS}
        value={settingsStore.ovenCount}
        onChange={ovenCount => settingsStore.updateSettings({ ovenCount }).catch(handleError)}
      />
      <Text variant='caption' color='textMuted'>
        In a timeline, dishes share an oven only if they need about the same temperature.
      </Text>
    </Section>
  )
}

export default observer(OvenSettings)
