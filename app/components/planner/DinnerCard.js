import { View } from 'react-native'

import { formatShortDate, formatWeekday } from '../../domain/features/planner/weeks'
import { formatServings } from '../../domain/recipe/servings'
import { createStyles } from '../../style/createStyles'
import { radii, spacing } from '../../style/tokens'
import IconButton from '../core/IconButton'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import RecipeThumbnail from '../photos/RecipeThumbnail'
import ViolationSummary from '../rules/ViolationSummary'
import DinnerControls from './DinnerControls'
import SuggestionSummary from './SuggestionSummary'

/** A filled slot. Expanding it shows the controls that change it. */
export default function DinnerCard({ entry, violations, actions, isAssistantBusy, isExpanded, onExpandedChange }) {
  const styles = useStyles()
  const { date, startDate, recipe, servings } = entry
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        {recipe ? (
          <Touchable onPress={() => actions.openRecipe(entry)} style={styles.recipe}>
            <RecipeThumbnail recipe={recipe} />
            <View style={styles.texts}>
              <Text numberOfLines={3}>{recipe.title}</Text>
              <Text variant='caption' color='textMuted'>
                {formatServings(servings)}
              </Text>
              {startDate < date && (
                <Text variant='caption' color='textMuted'>
                  Start on {formatShortDate(startDate)}
                </Text>
              )}
            </View>
          </Touchable>
        ) : (
          <SuggestionSummary entry={entry} isAssistantBusy={isAssistantBusy} onDraftRecipe={actions.draftRecipe} />
        )}
        <IconButton
          icon={isExpanded ? 'chevron-up' : 'dots-vertical'}
          label={`Change dinner on ${formatWeekday(date)}`}
          aria-expanded={isExpanded}
          onPress={() => onExpandedChange(!isExpanded)}
        />
      </View>
      {violations.length > 0 && (
        <View style={styles.section}>
          <ViolationSummary violations={violations} />
        </View>
      )}
      {isExpanded && (
        <View style={styles.section}>
          <DinnerControls
            entry={entry}
            actions={actions}
            isAssistantBusy={isAssistantBusy}
            onClose={() => onExpandedChange(false)}
          />
        </View>
      )}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: radii.surface, backgroundColor: colors.surface, overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'center' },
  recipe: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: 0,
  },
  texts: { flex: 1 },
  section: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
}))
