import { observer } from 'mobx-react-lite'

import AlertCard from '../../components/core/AlertCard'
import Button from '../../components/core/Button'
import MenuButton from '../../components/core/MenuButton'
import Screen from '../../components/core/Screen'
import ScrollBody from '../../components/core/ScrollBody'
import Section from '../../components/core/Section'
import Text from '../../components/core/Text'
import GuestPicker from '../../components/people/GuestPicker'
import AssistantStatus from '../../components/planner/AssistantStatus'
import DishCard from '../../components/planner/DishCard'
import MealNoteField from '../../components/planner/MealNoteField'
import ServeTimeRow from '../../components/planner/ServeTimeRow'
import LabelReminder from '../../components/rules/LabelReminder'
import MealButtons from '../../components/timeline/MealButtons'
import { useStores } from '../../context/StoresContext'
import { formatSlot, getSlotMeal, isMealEmpty } from '../../domain/features/planner/meals'
import { reviewMeal } from '../../domain/features/planner/reviewMeal'
import { usePlannerRequest } from '../../hooks/api/usePlannerRequest'
import { useMealActions } from '../../hooks/planner/useMealActions'
import { useMeals } from '../../hooks/planner/useMeals'

/** The params are a MealSlot, which may be empty. */
function MealScreen({ navigation, route: { params: slot } }) {
  const { accountStore, plannerStore } = useStores()
  const assistant = usePlannerRequest()
  const actions = useMealActions({
    onMoved: date => navigation.isFocused() && navigation.setParams({ date }),
    onCleared: navigation.goBack,
  })
  const meals = useMeals(slot.date, slot.date)
  const title = formatSlot(slot)
  if (!meals) return <Screen title={title} />

  const storedMeal = getSlotMeal(meals, slot)
  const rules = plannerStore.getRules(storedMeal)
  const meal = reviewMeal(storedMeal, rules)
  const updateMeal = fields => actions.updateMeal(slot, fields)

  const menuOptions = [
    { icon: 'calendar-arrow-right', title: `Move ${meal.kind}`, value: () => actions.moveMeal(meal) },
    { icon: 'close', title: `Clear ${meal.kind}`, value: () => actions.clearMeal(meal) },
  ]
  const menuButton = !isMealEmpty(meal) && <MenuButton label='More for this meal' title={title} options={menuOptions} />
  const hasRecipe = meal.dishes.some(dish => dish.recipeId !== null)
  const addButtonProps = { icon: 'plus', label: 'Add a dish', onPress: () => actions.addDish(slot) }
  const footer = (
    <AssistantStatus request={assistant.request}>
      {hasRecipe ? <MealButtons meal={meal} /> : <Button {...addButtonProps} />}
    </AssistantStatus>
  )

  return (
    <Screen title={title} actions={menuButton} footer={footer}>
      <ScrollBody>
        {meal.namesWithoutMain.length > 0 && (
          <AlertCard icon='account-alert-outline' title={`Without a main: ${meal.namesWithoutMain.join(', ')}`}>
            <Text>Add a main that they can eat, or change one below.</Text>
          </AlertCard>
        )}
        {meal.dishes.map(dish => (
          <DishCard key={dish.id} meal={meal} dish={dish} actions={actions} assistant={assistant} />
        ))}
        {hasRecipe && <Button variant='secondary' {...addButtonProps} />}
        {rules.length > 0 && meal.dishes.length > 0 && <LabelReminder />}
        <ServeTimeRow meal={meal} onChange={serveTime => updateMeal({ serveTime })} />
        <Section title='Guests'>
          <GuestPicker selectedIds={meal.guestIds} onChange={guestIds => updateMeal({ guestIds })} />
        </Section>
        <MealNoteField note={meal.note} isReadOnly={!accountStore.isPremium} onChange={note => updateMeal({ note })} />
      </ScrollBody>
    </Screen>
  )
}

export default observer(MealScreen)
