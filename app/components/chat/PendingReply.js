import { StyleSheet, View } from 'react-native'

import { spacing } from '../../style/tokens'
import ProgressCard from '../core/ProgressCard'
import ReplyBubble from './ReplyBubble'

/** The checked sentences of the reply that `request` is receiving. Its cards wait for the check of the whole. */
export default function PendingReply({ request }) {
  const { text = '', detail } = request.progress ?? {}
  return (
    <View style={styles.reply}>
      {text !== '' && <ReplyBubble text={text} />}
      <ProgressCard
        message={text === '' ? 'Thinking it over…' : 'Still working…'}
        detail={detail}
        onCancel={request.cancel}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  reply: { gap: spacing.sm, marginRight: spacing.xl },
})
