import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { formatProgress } from '../../domain/features/cooking/listCookSteps'
import { sizes } from '../../style/tokens'
import Icon from '../core/Icon'
import ListRow from '../core/ListRow'
import SegmentedControl from '../core/SegmentedControl'
import Sheet from '../core/Sheet'
import DrinkDetails from '../drinks/DrinkDetails'
import AllIngredients from './AllIngredients'
import LargeButton from './LargeButton'

const TABS = [
  { value: 'ingredients', label: 'Ingredients' },
  { value: 'steps', label: 'Steps' },
]

/** The whole recipe. Closes with `{ stepIndex }` for a step to show, or with `{ shouldStop }`. */
export default function OverviewSheet({ session, displayRecipe, violations, steps, onClose }) {
  const { parsedRecipe } = session.variant
  const [tab, setTab] = useState('ingredients')
  return (
    <Sheet title='The whole recipe' onClose={onClose}>
      <SegmentedControl label='List' options={TABS} value={tab} onChange={setTab} style={styles.tabs} />
      {tab === 'ingredients' && <AllIngredients displayRecipe={displayRecipe} violations={violations} />}
      {tab === 'ingredients' && parsedRecipe.drinkSpec && (
        <DrinkDetails parsedRecipe={parsedRecipe} servings={session.servings} />
      )}
      {tab === 'steps' &&
        steps.map(({ partIndex, lineIndex, section }, stepIndex) => (
          <ListRow
            key={stepIndex}
            role='radio'
            aria-checked={stepIndex === session.stepIndex}
            title={displayRecipe.parts[partIndex].steps[lineIndex].text}
            description={formatProgress({ stepIndex, stepCount: steps.length }, section)}
            trailing={stepIndex === session.stepIndex && <Icon name='map-marker' color='accent' />}
            onPress={() => onClose({ stepIndex })}
          />
        ))}
      <LargeButton variant='text' label='Stop cooking' onPress={() => onClose({ shouldStop: true })} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  tabs: { minHeight: sizes.cookTouchTarget, alignContent: 'stretch' },
})
