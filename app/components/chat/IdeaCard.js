import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { checkIdea } from '../../domain/features/assistant/checkProposals'
import Icon from '../core/Icon'
import Text from '../core/Text'
import ViolationSummary from '../rules/ViolationSummary'
import PressableCard from './PressableCard'

function IdeaCard({ idea, messageSender }) {
  const { ruleStore } = useStores()
  const { violations, isUsable } = checkIdea(idea, ruleStore.rulesInForce)
  return (
    <PressableCard
      accessibilityHint='Writes the recipe'
      isDisabled={!isUsable || messageSender.isDisabled}
      onPress={() => messageSender.sendText(`Write the recipe for “${idea.title}”.`)}
    >
      <View style={styles.texts}>
        <Text isBold>{idea.title}</Text>
        <Text variant='caption' color='textMuted'>
          {idea.description}
        </Text>
        <ViolationSummary violations={violations} />
      </View>
      <Icon name={isUsable ? 'chevron-right' : 'cancel'} color={isUsable ? 'accent' : 'error'} />
    </PressableCard>
  )
}

export default observer(IdeaCard)

const styles = StyleSheet.create({
  texts: { flex: 1 },
})
