import { observer } from 'mobx-react-lite'
import { ScrollView, StyleSheet } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { checkIdea } from '../../domain/features/assistant/checkProposals'
import { listLeftovers } from '../../domain/features/chat/listLeftovers'
import { maxWidths, spacing } from '../../style/tokens'
import Chip from '../core/Chip'
import ChipRow from '../core/ChipRow'
import Icon from '../core/Icon'
import ListRow from '../core/ListRow'
import Section from '../core/Section'
import Text from '../core/Text'
import RuleNames from '../rules/RuleNames'

const EXAMPLE_MESSAGES = [
  { icon: 'silverware-fork-knife', text: 'Roast chicken' },
  { icon: 'carrot', text: 'I have zucchini' },
  { icon: 'heart-outline', text: 'Something with chocolate' },
  { icon: 'glass-cocktail', text: 'A mocktail' },
]

/** What a new chat on the Ask tab offers: leftovers from the cook log, and examples of what to ask. */
function AskStarters({ messageSender }) {
  const { clockStore, cookLogStore, ruleStore } = useStores()
  const leftovers = listLeftovers(cookLogStore.recentDinners, clockStore.today)
  const examples = EXAMPLE_MESSAGES.filter(({ text }) => checkIdea({ title: text }, ruleStore.rulesInForce).isUsable)

  return (
    <ScrollView keyboardShouldPersistTaps='handled' style={styles.scrollView} contentContainerStyle={styles.content}>
      {leftovers.length > 0 && (
        <Section title='Got leftovers?'>
          {leftovers.map(({ recipeId, title, ageLabel }) => (
            <ListRow
              key={recipeId}
              icon='fridge-outline'
              title={title}
              description={`Cooked ${ageLabel} · get three ideas`}
              trailing={<Icon name='chevron-right' />}
              onPress={() => messageSender.sendText(`I have leftovers from ${title}, cooked ${ageLabel}. Any ideas?`)}
            />
          ))}
        </Section>
      )}
      <Section title='What shall we cook?'>
        <Text color='textMuted'>Pick a style, then name a dish, an ingredient or a craving.</Text>
        <ChipRow>
          {examples.map(({ icon, text }) => (
            <Chip key={text} icon={icon} label={text} onPress={() => messageSender.sendText(text)} />
          ))}
        </ChipRow>
      </Section>
      {ruleStore.rulesInForce.length > 0 && (
        <Section title='Sent with every message'>
          <RuleNames rules={ruleStore.rulesInForce} />
        </Section>
      )}
    </ScrollView>
  )
}

export default observer(AskStarters)

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { width: '100%', maxWidth: maxWidths.readable, alignSelf: 'center', gap: spacing.md, padding: spacing.lg },
})
