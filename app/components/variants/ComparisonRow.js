import { View } from 'react-native'

import { diffLineWords, elideUnchangedWords } from '../../domain/features/variants/diffLineWords'
import { getHeadingTitle } from '../../domain/text/headings'
import { createStyles } from '../../style/createStyles'
import { radii, spacing } from '../../style/tokens'
import Span from '../core/Span'
import Text from '../core/Text'

const TYPE_LABELS = { added: 'Added', removed: 'Removed', moved: 'Moved', unchanged: 'Same' }

function splitSegments({ type, before, after }) {
  const [beforeText, afterText] = [before, after].map(text => text && (getHeadingTitle(text) || text))
  if (type === 'changed') return diffLineWords(beforeText, afterText)
  return {
    before: before === null ? null : [{ text: beforeText, isChanged: type === 'removed' }],
    after: after === null ? null : [{ text: afterText, isChanged: type === 'added' }],
  }
}

function Cell({ segments, isMuted, isAbridged, caption }) {
  const styles = useStyles()
  const visibleSegments = segments && isAbridged ? elideUnchangedWords(segments) : segments
  return (
    <View style={styles.cell}>
      <Text color={isMuted || !segments ? 'textMuted' : 'text'}>
        {visibleSegments?.map(({ text, isChanged }, index) => (
          <Span key={index} isBold={isChanged} color={isChanged ? 'accent' : undefined}>
            {text}
          </Span>
        )) ?? '—'}
      </Text>
      {caption && (
        <Text variant='caption' color='accent' isBold>
          {caption}
        </Text>
      )}
    </View>
  )
}

/** @param {{ row: import('../../domain/features/variants/compareRecipes').ComparisonRow, isAbridged: boolean }} props */
export default function ComparisonRow({ row, isAbridged }) {
  const styles = useStyles()
  const { type, before, after } = row
  const segments = splitSegments(row)
  const isUnchanged = type === 'unchanged'
  const label = type === 'changed' ? `Changed from ${before} to ${after}` : `${TYPE_LABELS[type]}: ${after ?? before}`
  return (
    <View accessible role='group' aria-label={label} style={[styles.row, !isUnchanged && styles.changedRow]}>
      <Cell segments={segments.before} isAbridged={isAbridged} isMuted={isUnchanged} />
      <Cell
        segments={segments.after}
        isAbridged={isAbridged}
        isMuted={isUnchanged}
        caption={type === 'moved' && TYPE_LABELS.moved}
      />
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm, borderRadius: radii.thumbnail },
  changedRow: { paddingVertical: spacing.sm, backgroundColor: colors.surface },
  cell: { flex: 1, paddingHorizontal: spacing.sm },
}))
