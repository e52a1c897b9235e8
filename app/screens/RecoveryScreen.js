import { SafeAreaView } from 'react-native-safe-area-context'

import Button from '../components/core/Button'
import EmptyState from '../components/core/EmptyState'
import ScrollBody from '../components/core/ScrollBody'
import { describeError } from '../lib/errors'
import { createStyles } from '../style/createStyles'

/** Replaces the whole app after a failed launch or a render error. */
export default function RecoveryScreen({ error, onRetry }) {
  const styles = useStyles()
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

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}))
