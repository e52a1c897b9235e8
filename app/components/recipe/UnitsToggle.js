import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'
import SegmentedControl from '../core/SegmentedControl'

const UNIT_OPTIONS = [
  { value: 'imperial', label: 'Imperial' },
  { value: 'metric', label: 'Metric' },
]

function UnitsToggle({ style }) {
  const { settingsStore } = useStores()
  const handleError = useErrorHandler()
  return (
    <SegmentedControl
      label='Units'
      options={UNIT_OPTIONS}
      value={settingsStore.units}
      onChange={units => settingsStore.updateSettings({ units }).catch(handleError)}
      style={style}
    />
  )
}

export default observer(UnitsToggle)
