import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { EMPTY_FILTER, listFilterLabels } from '../../domain/features/library/libraryFilter'
import { EFFORT_DESCRIPTIONS, REGISTER_DESCRIPTIONS } from '../../domain/recipe/styles'
import { sizes, spacing } from '../../style/tokens'
import Button from '../core/Button'
import Span from '../core/Span'
import Text from '../core/Text'

/** Names the chosen filters, whose chips may be scrolled out of view, and any corrected typo. */
function FilterSummary({ searchStore }) {
  const { collections } = useStores().collectionStore
  const { filter, correctedQuery } = searchStore
  const labels = listFilterLabels(filter, collections)
  const description =
    labels.length === 1 && (REGISTER_DESCRIPTIONS[filter.register] ?? EFFORT_DESCRIPTIONS[filter.effort])
  const clearFilters = () => searchStore.updateFilter({ ...EMPTY_FILTER, query: filter.query })
  return (
    <>
      {labels.length > 0 && (
        <View style={styles.summary}>
          <Text variant='caption' color='textMuted' style={styles.text}>
            <Span isBold color='text'>
              {labels.join(' · ')}
            </Span>
            {description && `. ${description}`}
          </Text>
          <Button
            variant='text'
            label='Clear'
            aria-label='Clear filters'
            onPress={clearFilters}
            style={styles.button}
          />
        </View>
      )}
      {correctedQuery && (
        <Text role='status' variant='caption' color='textMuted' style={styles.correction}>
          Nothing for “{filter.query.trim()}”. Showing{' '}
          <Span isBold color='text'>
            {correctedQuery.trim()}
          </Span>
          .
        </Text>
      )}
    </>
  )
}

export default observer(FilterSummary)

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  button: { minHeight: sizes.touchTarget, marginRight: -spacing.md },
  correction: { paddingVertical: spacing.xs },
})
