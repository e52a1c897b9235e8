import { toggleKey } from '../../domain/features/cooking/checkedIngredients'
import { canMakeAhead, listTimelineNotes } from '../../domain/features/timeline/describeTimeline'
import Card from '../core/Card'
import Chip from '../core/Chip'
import ChipRow from '../core/ChipRow'
import Notice from '../core/Notice'

const ICONS = { thaw: 'snowflake', move: 'swap-vertical', oven: 'stove', makeAhead: 'fridge-outline' }

/** What the timeline moved and why, and the dishes that can be made ahead and so left out of it. */
export default function TimelineNotes({ menu, timeline, madeAheadIds = [], onChangeMadeAhead }) {
  const notes = listTimelineNotes(timeline)
  const aheadDishes = menu.dishes.filter(
    dish => madeAheadIds.includes(dish.recipeId) || (timeline.dishes.length > 1 && canMakeAhead(dish)),
  )
  if (notes.length === 0 && aheadDishes.length === 0) return null

  return (
    <Card isOutlined>
      {notes.map(({ type, text }, index) => (
        <Notice key={index} icon={ICONS[type]} color='text'>
          {text}
        </Notice>
      ))}
      {aheadDishes.length > 0 && (
        <ChipRow>
          {aheadDishes.map(({ recipeId, parsedRecipe }) => (
            <Chip
              key={recipeId}
              label={`Made ahead: ${parsedRecipe.title}`}
              icon='checkbox-blank-outline'
              accessibilityHint='Leaves its steps out of the timeline'
              isSelected={madeAheadIds.includes(recipeId)}
              onPress={() => onChangeMadeAhead(toggleKey(madeAheadIds, recipeId))}
            />
          ))}
        </ChipRow>
      )}
    </Card>
  )
}
