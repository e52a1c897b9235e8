import { StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import Button from '../components/core/Button'
import EmptyState from '../components/core/EmptyState'
import ScrollBody from '../components/core/ScrollBody'
import { describeError } from '../lib/errors'
import { colors } from '../style/tokens'

/** Replaces the whole app after a failed launch or a render error. */
export default function RecoveryScreen({ error, onRetry }) {
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollBody>
        <EmptyState
          icon='pot-steam-outline'
          title='Something boiled over'
          message={`${describeError(error)} Your recipes and drafts are still on this phone.`}
        >
          <Button label='Try again' onPress={onRetry} />
        </EmptyState>
      </ScrollBody>
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
})
