import { StyleSheet, View } from 'react-native'

import { spacing } from '../../style/tokens'
import Card from './Card'
import Icon from './Icon'
import Text from './Text'

/** @param {{ items: { icon: string, text: string }[] }} props */
export default function IconList({ items }) {
  return (
    <Card style={styles.card}>
      {items.map(({ icon, text }) => (
        <View key={text} style={styles.item}>
          <Icon name={icon} color='accent' />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  item: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
})
