import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { formatReview, listVariantReviews } from '../../domain/features/cooking/cookNotes'
import { useCookLog } from '../../hooks/cooking/useCookLog'
import { spacing } from '../../style/tokens'
import Card from '../core/Card'
import Section from '../core/Section'
import Text from '../core/Text'

/** How each of `variants` turned out, side by side. Renders nothing if none was reviewed. */
function VariantReviews({ variants }) {
  const entries = useCookLog(variants[0].recipeId) ?? []
  const columns = variants.map(variant => listVariantReviews(entries, variant.id))
  if (columns.flat().length === 0) return null

  return (
    <Section title='How they turned out'>
      <View style={styles.row}>
        {columns.map((reviews, index) => (
          <Card key={index} role='group' aria-label={variants[index].label} style={styles.column}>
            {reviews.length === 0 && <Text color='textMuted'>Not rated</Text>}
            {reviews.map(entry => (
              <Text key={entry.id}>{formatReview(entry)}</Text>
            ))}
          </Card>
        ))}
      </View>
    </Section>
  )
}

export default observer(VariantReviews)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, padding: spacing.sm },
})
