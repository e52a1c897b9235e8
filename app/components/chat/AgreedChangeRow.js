import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { checkChange } from '../../domain/features/assistant/checkProposals'
import { useAction } from '../../hooks/core/useAction'
import { createStyles } from '../../style/createStyles'
import { spacing } from '../../style/tokens'
import IconButton from '../core/IconButton'
import Text from '../core/Text'
import ViolationSummary from '../rules/ViolationSummary'

function AgreedChangeRow({ chat, change, isDisabled }) {
  const styles = useStyles()
  const { ruleStore } = useStores()
  const { violations, isUsable } = checkChange(change, ruleStore.rulesInForce)
  const remove = useAction(() => chat.setChangeStatus(change.id, 'removed'))

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text>{change.text}</Text>
        <ViolationSummary violations={violations} />
        {!isUsable && (
          <Text variant='caption' color='error' isBold>
            Rebuild will leave this out.
          </Text>
        )}
      </View>
      <IconButton icon='close' label={`Remove: ${change.text}`} isDisabled={isDisabled} onPress={remove.run} />
    </View>
  )
}

export default observer(AgreedChangeRow)

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderBottomColor: colors.divider },
  texts: { flex: 1, paddingVertical: spacing.xs },
}))
