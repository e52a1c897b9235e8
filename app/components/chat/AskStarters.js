import { observer } from 'mobx-react-lite'
import { ScrollView, StyleSheet } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { checkProposal } from '../../domain/features/chat/checkProposal'
import { listLeftovers } from '../../domain/features/chat/listLeftovers'
import { formatRule } from '../../domain/features/rules/ruleText'
import { spacing } from '../../style/tokens'
import Chip from '../core/Chip'
import ChipRow from '../core/ChipRow'
import Icon from '../core/Icon'
import ListRow from '../core/ListRow'
import Notice from '../core/Notice'
import Section from '../core/Section'
import Text from '../core/Text'

const EXAMPLE_PROMPTS = [
  { icon: 'silverware-fork-knife', text: 'Roast chicken' },
  { icon: 'carrot', text: 'I have zucchini' },
  { icon: 'heart-outline', text: 'Something with chocolate' },
  { icon: 'glass-cocktail', text: 'A mocktail' },
]

/** What a new chat on the Ask tab offers: leftovers from the cook log, and examples of what to ask. */
function AskStarters({ prompts }) {
  const { clockStore, cookLogStore, ruleStore } = useStores()
  const leftovers = listLeftovers(cookLogStore.recentDinners, clockStore.today)
  const examples = EXAMPLE_PROMPTS.filter(({ text }) => checkProposal([text], ruleStore.rulesInForce).isUsable)
  const ruleLabels = ruleStore.rulesInForce.map(formatRule)

  return (
    <ScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={styles.content}>
      {leftovers.length > 0 && (
        <Section title='Got leftovers?'>
          {leftovers.map(({ recipeId, title, ageLabel }) => (
            <ListRow
              key={recipeId}
              icon='fridge-outline'
              title={title}
              description={`Cooked ${ageLabel} · get three ideas`}
              trailing={<Icon name='chevron-right' />}
              onPress={() => prompts.send(`I have leftovers from ${title}, cooked ${ageLabel}. Any ideas?`)}
            />
          ))}
        </Section>
      )}
      <Section title='What shall we cook?'>
        <Text color='textMuted'>Pick a style, then name a dish, an ingredient or a craving.</Text>
        <ChipRow>
          {examples.map(({ icon, text }) => (
            <Chip key={text} icon={icon} label={text} onPress={() => prompts.send(text)} />
          ))}
        </ChipRow>
      </Section>
      {ruleLabels.length > 0 && (
        <Notice icon='shield-alert-outline'>Sent with every message: {ruleLabels.join(', ')}.</Notice>
      )}
    </ScrollView>
  )
}

export default observer(AskStarters)

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
})
