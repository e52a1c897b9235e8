import { StyleSheet } from 'react-native'

import { spacing } from '../../style/tokens'
import Card from '../core/Card'
import ReplyText from './ReplyText'

export default function ReplyBubble({ text }) {
  return (
    <Card style={styles.bubble}>
      <ReplyText text={text} />
    </Card>
  )
}

const styles = StyleSheet.create({
  bubble: { paddingVertical: spacing.md },
})
