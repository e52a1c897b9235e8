import { StyleSheet, View } from 'react-native'
import { Switch } from 'react-native-paper'

import ListRow from './ListRow'

/** The whole row is the control, so the Switch itself takes no touches and no accessibility focus. */
export default function SwitchRow({ isOn, onChange, ...rowProps }) {
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch value={isOn} />
    </View>
  )
  return (
    <ListRow role='switch' aria-checked={isOn} onPress={() => onChange(!isOn)} trailing={indicator} {...rowProps} />
  )
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
})
