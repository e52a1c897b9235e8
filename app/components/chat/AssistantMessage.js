import { useStores } from '../../context/StoresContext'
import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { listKnownTitles } from '../../domain/features/assistant/checkProposals'
import { formatReply } from '../../domain/features/chat/buildChatHistory'
import { spacing } from '../../style/tokens'
import ProseWarnings from '../assistant/ProseWarnings'
import ReportButton from '../assistant/ReportButton'
import RecipeAdvice from '../recipe/RecipeAdvice'
import ChangeCard from './ChangeCard'
import IdeaCard from './IdeaCard'
import ReplyBubble from './ReplyBubble'
import ReplyRecipeCard from './ReplyRecipeCard'
import SavedRecipeCard from './SavedRecipeCard'

/** A reply and its cards. Each is checked as it renders, so a stored chat follows the current rules. */
function AssistantMessage({ chat, message, messageSender }) {
  const { ruleStore } = useStores()
  const changes = chat.changes.filter(change => change.messageId === message.id)
  const titles = [message, { recipe: chat.recipe?.variant.recipeText }].flatMap(listKnownTitles)

  return (
    <View style={styles.message}>
      <ReplyBubble text={message.text} />
      <ProseWarnings text={message.text} titles={titles} advice={message} rules={ruleStore.rulesInForce} />
      {message.savedRecipes.map(({ id }) => (
        <SavedRecipeCard key={id} recipeId={id} />
      ))}
      {message.recipe && <ReplyRecipeCard chat={chat} message={message} />}
      {message.ideas.map((idea, index) => (
        <IdeaCard key={index} idea={idea} messageSender={messageSender} />
      ))}
      {changes.map(change => (
        <ChangeCard key={change.id} chat={chat} change={change} />
      ))}
      <RecipeAdvice labelChecks={message.labelChecks} safetyNotes={message.safetyNotes} />
      <ReportButton getReplyText={() => formatReply(message, changes)} />
    </View>
  )
}

export default observer(AssistantMessage)

const styles = StyleSheet.create({
  message: { gap: spacing.sm, marginRight: spacing.xl },
})
