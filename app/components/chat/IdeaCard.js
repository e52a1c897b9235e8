import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { checkProposal } from '../../domain/features/chat/checkProposal'
import { radii, spacing } from '../../style/tokens'
import Card from '../core/Card'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import ViolationSummary from '../rules/ViolationSummary'

function IdeaCard({ idea, prompts }) {
  const { ruleStore } = useStores()
  const { violations, isUsable } = checkProposal([idea.title, idea.description], ruleStore.rulesInForce)
  return (
    <Card isOutlined style={styles.card}>
      <Touchable
        accessibilityHint='Writes the recipe'
        isDisabled={!isUsable || prompts.isDisabled}
        onPress={() => prompts.send(`Write the recipe for “${idea.title}”.`)}
        style={styles.content}
      >
        <View style={styles.texts}>
          <Text isBold>{idea.title}</Text>
          <Text variant='caption' color='textMuted'>
            {idea.description}
          </Text>
          <ViolationSummary violations={violations} />
        </View>
        <Icon name={isUsable ? 'chevron-right' : 'cancel'} color={isUsable ? 'accent' : 'error'} />
      </Touchable>
    </Card>
  )
}

export default observer(IdeaCard)

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radii.surface,
  },
  texts: { flex: 1 },
})
