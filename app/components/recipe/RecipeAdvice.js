import { StyleSheet, View } from 'react-native'

import { listAdvice } from '../../domain/recipe/advice'
import { spacing } from '../../style/tokens'
import Card from '../core/Card'
import Icon from '../core/Icon'
import Text from '../core/Text'

const ICONS = { labelChecks: 'tag-search-outline', safetyNotes: 'shield-alert-outline' }

/** The assistant's label checks and safety notes. Renders nothing without any. */
export default function RecipeAdvice({ labelChecks, safetyNotes }) {
  return listAdvice({ labelChecks, safetyNotes }).map(({ field, title, lines }) => (
    <Card key={field} isOutlined>
      <View style={styles.header}>
        <Icon name={ICONS[field]} color='accent' />
        <Text role='heading' isBold style={styles.title}>
          {title}
        </Text>
      </View>
      {lines.map((line, index) => (
        <Text key={index}>{line}</Text>
      ))}
    </Card>
  ))
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
})
