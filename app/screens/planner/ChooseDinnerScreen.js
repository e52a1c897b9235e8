import Button from '../../components/core/Button'
import EmptyState from '../../components/core/EmptyState'
import Screen from '../../components/core/Screen'
import RecipeBrowser from '../../components/library/RecipeBrowser'
import { useStores } from '../../context/StoresContext'
import { formatWeekday } from '../../domain/features/planner/weeks'
import { useAction } from '../../hooks/core/useAction'
import { useNewRecipe } from '../../hooks/drafts/useNewRecipe'

export default function ChooseDinnerScreen({ navigation, route }) {
  const { plannerStore } = useStores()
  const openNewRecipe = useNewRecipe()
  const { date } = route.params

  const planRecipe = useAction(async recipe => {
    await plannerStore.planRecipe(date, recipe.id)
    navigation.popTo('Tabs')
  })

  const emptyState = (
    <EmptyState
      icon='book-open-page-variant-outline'
      title='Nothing to choose from yet'
      message='Save a recipe first, or go back and let Fill week suggest some dinners.'
    >
      <Button icon='pencil-outline' label='New recipe' onPress={openNewRecipe} />
    </EmptyState>
  )

  return (
    <Screen isModal title={`Dinner on ${formatWeekday(date)}`}>
      <RecipeBrowser emptyState={emptyState} onSelect={planRecipe.run} />
    </Screen>
  )
}
