import { useMemo } from 'react'

import { findPan } from '../../domain/features/scaling/findPan'
import { formatPan } from '../../domain/features/scaling/pans'
import { isCountedInYield, parseYield } from '../../domain/recipe/recipeYield'
import { isBakedRecipe } from '../../domain/recipe/scalingAdvice'
import { formatServings } from '../../domain/recipe/servings'
import ListRow from '../core/ListRow'
import Notice from '../core/Notice'
import SegmentedControl from '../core/SegmentedControl'
import Sheet from '../core/Sheet'

const FACTOR_OPTIONS = [0.5, 1, 2, 3, 4, 8].map(value => ({ value, label: `${value === 0.5 ? '½' : value}×` }))

/** Closes with `{ servings }`, or with the `{ basis }` that the cook wants to type: "servings", "yield" or "pan". */
export default function ScaleSheet({ parsedRecipe, servings, onClose }) {
  const yieldLine = parseYield(parsedRecipe)
  const pan = useMemo(() => findPan(parsedRecipe), [parsedRecipe])
  return (
    <Sheet title='Scale' onClose={onClose}>
      <SegmentedControl
        label='Batch size'
        options={FACTOR_OPTIONS}
        value={servings / parsedRecipe.servings}
        onChange={factor => onClose({ servings: factor * parsedRecipe.servings })}
      />
      {!isCountedInYield(parsedRecipe) && (
        <ListRow
          icon='account-multiple-outline'
          title='By servings'
          description={`Written for ${formatServings(parsedRecipe.servings)}`}
          onPress={() => onClose({ basis: 'servings' })}
        />
      )}
      {yieldLine && (
        <ListRow
          icon='counter'
          title='By how much it makes'
          description={`Written for ${yieldLine.text}`}
          onPress={() => onClose({ basis: 'yield' })}
        />
      )}
      {(pan !== null || isBakedRecipe(parsedRecipe)) && (
        <ListRow
          icon='ruler-square'
          title='By pan'
          description={pan ? `Written for ${formatPan(pan)}` : 'Fit it to the pan you have'}
          onPress={() => onClose({ basis: 'pan' })}
        />
      )}
      <Notice icon='gesture-tap'>To use up what you have, tap that ingredient in the recipe.</Notice>
    </Sheet>
  )
}
