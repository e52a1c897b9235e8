import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { listRuleOffers } from '../../domain/features/chat/listRuleOffers'
import { createStyles } from '../../style/createStyles'
import { spacing } from '../../style/tokens'
import Card from '../core/Card'
import Text from '../core/Text'
import RuleOfferCard from './RuleOfferCard'

function UserMessage({ chat, message }) {
  const styles = useStyles()
  const { ruleStore } = useStores()
  return (
    <View style={styles.message}>
      <Card style={styles.bubble}>
        <Text selectable color='textInverse' aria-label={`You: ${message.text}`}>
          {message.text}
        </Text>
      </Card>
      {listRuleOffers(message, ruleStore).map(({ key, rule }) => (
        <RuleOfferCard key={key} rule={rule} onAnswer={() => chat.closeRuleOffer(message, key)} />
      ))}
    </View>
  )
}

export default observer(UserMessage)

const useStyles = createStyles(({ colors }) => ({
  message: { gap: spacing.md },
  bubble: { alignSelf: 'flex-end', maxWidth: '88%', paddingVertical: spacing.md, backgroundColor: colors.text },
}))
