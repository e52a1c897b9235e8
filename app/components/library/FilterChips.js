import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import { formatTimeLimit, TIME_LIMITS_MINUTES } from '../../domain/features/library/libraryFilter'
import Chip from '../core/Chip'
import ChipRow from '../core/ChipRow'
import CookingForControl from '../people/CookingForControl'
import EffortChips from '../style/EffortChips'
import RegisterChips from '../style/RegisterChips'
import ChoiceChip from './ChoiceChip'
import CourseChip from './CourseChip'

const TIME_OPTIONS = TIME_LIMITS_MINUTES.map(value => ({ value, title: formatTimeLimit(value) }))

function FilterChips({ searchStore, isSingleRow, onOpenPantry }) {
  const { collections } = useStores().collectionStore
  const { filter, meal, rules } = searchStore
  const bindField = name => ({ value: filter[name], onChange: value => searchStore.updateFilter({ [name]: value }) })
  const bindToggle = name => ({
    isSelected: filter[name],
    onPress: () => searchStore.updateFilter({ [name]: !filter[name] }),
  })

  const recipeChips = (
    <>
      {onOpenPantry && <Chip icon='fridge-outline' label='What can I make?' onPress={onOpenPantry} />}
      <Chip icon='heart-outline' label='Favorites' {...bindToggle('isFavorite')} />
      <ChoiceChip label='Time' anyTitle='Any time' options={TIME_OPTIONS} {...bindField('maxMinutes')} />
      <CourseChip {...bindField('course')} />
      {collections.length > 0 && !searchStore.scope.collectionId && (
        <ChoiceChip
          label='Collection'
          anyTitle='All recipes'
          options={collections.map(({ id, name }) => ({ value: id, title: name }))}
          {...bindField('collectionId')}
        />
      )}
    </>
  )
  const ruleAndStyleChips = (
    <>
      {!meal && <CookingForControl />}
      {rules.length > 0 && (
        <Chip icon='eye-off-outline' label='Hide rule breakers' {...bindToggle('hidesViolations')} />
      )}
      <RegisterChips {...bindField('register')} />
      <EffortChips {...bindField('effort')} />
    </>
  )

  return (
    <>
      <ChipRow isScrollable>
        {recipeChips}
        {isSingleRow && ruleAndStyleChips}
      </ChipRow>
      {!isSingleRow && <ChipRow isScrollable>{ruleAndStyleChips}</ChipRow>}
    </>
  )
}

export default observer(FilterChips)
