import Button from '../../components/core/Button'
import EmptyState from '../../components/core/EmptyState'
import SelectableRecipeScreen from '../../components/library/SelectableRecipeScreen'
import { capitalizeText } from '../../domain/text/strings'

export default function TagScreen({ navigation, route }) {
  const { tag } = route.params
  const emptyState = (
    <EmptyState icon='tag-outline' title='No recipes' message='No recipe has this tag any more.'>
      <Button variant='secondary' label='See all tags' onPress={navigation.goBack} />
    </EmptyState>
  )
  return <SelectableRecipeScreen title={capitalizeText(tag)} scope={{ tag }} emptyState={emptyState} />
}
