import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import { UNIT_VIEWS } from '../../domain/parsing/units/unitViews'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'
import SegmentedControl from '../core/SegmentedControl'
import Text from '../core/Text'

const UNIT_OPTIONS = Object.entries(UNIT_VIEWS).map(([value, { label }]) => ({ value, label }))

/** Sets the view of every recipe that has none of its own. */
function UnitsToggle() {
  const { settingsStore } = useStores()
  const handleError = useErrorHandler()
  return (
    <>
      <SegmentedControl
        label='Units'
        options={UNIT_OPTIONS}
        value={settingsStore.units}
        onChange={units => settingsStore.updateSettings({ units }).catch(handleError)}
      />
      <Text variant='caption' color='textMuted'>
        {UNIT_VIEWS[settingsStore.units].description}. You can change this for any recipe.
      </Text>
    </>
  )
}

export default observer(UnitsToggle)
