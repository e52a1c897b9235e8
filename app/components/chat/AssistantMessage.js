import { observer } from 'mobx-react-lite'
import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { findTextViolations } from '../../domain/features/rules/findTextViolations'
import { spacing } from '../../style/tokens'
import Card from '../core/Card'
import RuleWarnings from '../rules/RuleWarnings'
import ViolationSummary from '../rules/ViolationSummary'
import ChangeCard from './ChangeCard'
import IdeaCard from './IdeaCard'
import ReplyRecipeCard from './ReplyRecipeCard'
import ReplyText from './ReplyText'

/** A reply and its cards. Each is checked as it renders, so a stored chat follows the current rules. */
function AssistantMessage({ chat, message, prompts }) {
  const { rulesInForce } = useStores().ruleStore
  const violations = useMemo(() => findTextViolations(message.text, rulesInForce), [message.text, rulesInForce])
  const Warning = violations.some(violation => violation.severity === 'contains') ? RuleWarnings : ViolationSummary
  const changes = chat.changes.filter(change => change.messageId === message.id)

  return (
    <View style={styles.message}>
      <Card style={styles.bubble}>
        <ReplyText text={message.text} />
      </Card>
      <Warning violations={violations} />
      {message.recipe && <ReplyRecipeCard chat={chat} message={message} />}
      {message.ideas.map((idea, index) => (
        <IdeaCard key={index} idea={idea} prompts={prompts} />
      ))}
      {changes.map(change => (
        <ChangeCard key={change.id} chat={chat} change={change} />
      ))}
    </View>
  )
}

export default observer(AssistantMessage)

const styles = StyleSheet.create({
  message: { gap: spacing.sm, marginRight: spacing.xl },
  bubble: { paddingVertical: spacing.md },
})
