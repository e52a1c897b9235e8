import { useState } from 'react'
import { StyleSheet } from 'react-native'

import Button from '../../components/core/Button'
import ButtonRow from '../../components/core/ButtonRow'
import EmptyState from '../../components/core/EmptyState'
import Screen from '../../components/core/Screen'
import ScrollBody from '../../components/core/ScrollBody'
import SegmentedControl from '../../components/core/SegmentedControl'
import TextField from '../../components/core/TextField'
import RecipeBrowser from '../../components/library/RecipeBrowser'
import LeftoverList from '../../components/planner/LeftoverList'
import { useStores } from '../../context/StoresContext'
import { formatSlot, getSlotMeal } from '../../domain/features/planner/meals'
import { MAX_TITLE_LENGTH } from '../../domain/recipe/limits'
import { useAction } from '../../hooks/core/useAction'
import { useNewRecipe } from '../../hooks/drafts/useNewRecipe'
import { useMeals } from '../../hooks/planner/useMeals'
import { spacing } from '../../style/tokens'

const TAB_OPTIONS = [
  { value: 'recipes', label: 'Recipes' },
  { value: 'leftovers', label: 'Leftovers' },
  { value: 'text', label: 'Other' },
]

/** The params are a MealSlot. */
export default function AddDishScreen({ navigation, route: { params: slot } }) {
  const { mealStore } = useStores()
  const openNewRecipe = useNewRecipe()
  const meals = useMeals(slot.date, slot.date)
  const [tab, setTab] = useState('recipes')
  const [text, setText] = useState('')
  const trimmedText = text.trim()

  const { run: saveAndClose } = useAction(async saveChange => {
    // A second tap may arrive while the screen slides away.
    if (!navigation.isFocused()) return
    await saveChange()
    navigation.goBack()
  })
  const addDish = content => saveAndClose(() => mealStore.addDish(slot, content))
  const addNote = () => saveAndClose(() => mealStore.appendNote(slot, trimmedText))

  const emptyState = (
    <EmptyState
      icon='book-open-page-variant-outline'
      title='Nothing to choose from yet'
      message='Save a recipe first, or type the name of a dish under Other.'
    >
      <Button icon='pencil-outline' label='New recipe' onPress={openNewRecipe} />
    </EmptyState>
  )
  const footer = tab === 'text' && (
    <ButtonRow>
      <Button variant='secondary' label='Add as a note' isDisabled={trimmedText === ''} onPress={addNote} />
      <Button label='Add as a dish' isDisabled={trimmedText === ''} onPress={() => addDish({ title: trimmedText })} />
    </ButtonRow>
  )

  return (
    <Screen isModal title={formatSlot(slot)} footer={footer}>
      <SegmentedControl label='What to add' options={TAB_OPTIONS} value={tab} onChange={setTab} style={styles.tabs} />
      {tab === 'recipes' && meals && (
        <RecipeBrowser
          meal={getSlotMeal(meals, slot)}
          emptyState={emptyState}
          onSelect={({ id }) => addDish({ recipeId: id })}
        />
      )}
      {tab === 'leftovers' && <LeftoverList slot={slot} onSelect={({ id }) => addDish({ sourceDishId: id })} />}
      {tab === 'text' && (
        <ScrollBody>
          <TextField
            autoFocus
            label='Dish or note'
            hint='A dish without a recipe, such as “Green salad”, or a note, such as “Eating out”.'
            maxLength={MAX_TITLE_LENGTH}
            value={text}
            onChangeText={setText}
          />
        </ScrollBody>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.lg, marginTop: spacing.md },
})
