import { StyleSheet, View } from 'react-native'

import { describeSource } from '../../domain/features/shopping/buildShoppingList'
import { spacing } from '../../style/tokens'
import IconButton from '../core/IconButton'
import ListRow from '../core/ListRow'
import Section from '../core/Section'
import LabelReminder from '../rules/LabelReminder'

/** The recipes and planned dinners that the list is for. */
export default function SourceList({ sources, onRemove }) {
  if (sources.length === 0) return null
  return (
    <View style={styles.container}>
      <Section title='Shopping for'>
        {sources.map(source => (
          <ListRow
            key={source.id}
            title={source.recipeTitle}
            description={describeSource(source)}
            action={<IconButton icon='close' label={`Remove ${source.recipeTitle}`} onPress={() => onRemove(source)} />}
          />
        ))}
        <LabelReminder />
      </Section>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { padding: spacing.lg },
})
