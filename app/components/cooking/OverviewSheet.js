import { observer } from 'mobx-react-lite'
import { Fragment, useState } from 'react'

import Button from '../core/Button'
import Icon from '../core/Icon'
import ListRow from '../core/ListRow'
import SegmentedControl from '../core/SegmentedControl'
import Sheet from '../core/Sheet'
import Text from '../core/Text'
import DrinkDetails from '../drinks/DrinkDetails'
import AllIngredients from './AllIngredients'

const TABS = [
  { value: 'ingredients', label: 'Ingredients' },
  { value: 'steps', label: 'Steps' },
]

/**
 * A whole recipe or meal. Closes with `{ stepIndex }` for a step to show, or with `{ shouldStop }`. A sheet's props never
 * change, so it observes the ticks through `getCheckedKeys`.
 */
function OverviewSheet({ title, dishes, steps, stepIndex, getCheckedKeys, onToggleIngredient, onClose }) {
  const [tab, setTab] = useState('ingredients')
  return (
    <Sheet title={title} onClose={onClose}>
      {steps.length > 0 && <SegmentedControl label='List' options={TABS} value={tab} onChange={setTab} />}
      {tab === 'ingredients' &&
        dishes.map(({ variantId, parsedRecipe, displayRecipe, violations }) => (
          <Fragment key={variantId}>
            {dishes.length > 1 && <Text variant='heading'>{parsedRecipe.title}</Text>}
            <AllIngredients
              displayRecipe={displayRecipe}
              violations={violations}
              checklist={{ variantId, checkedKeys: getCheckedKeys(), onToggle: onToggleIngredient }}
            />
            {parsedRecipe.drinkSpec && <DrinkDetails parsedRecipe={parsedRecipe} servings={displayRecipe.servings} />}
          </Fragment>
        ))}
      {tab === 'steps' &&
        steps.map((rowProps, index) => (
          <ListRow
            key={index}
            role='radio'
            aria-checked={index === stepIndex}
            trailing={index === stepIndex && <Icon name='map-marker' color='accent' />}
            onPress={() => onClose({ stepIndex: index })}
            {...rowProps}
          />
        ))}
      <Button variant='text' label='Stop cooking' onPress={() => onClose({ shouldStop: true })} />
    </Sheet>
  )
}

export default observer(OverviewSheet)
