import { observer } from 'mobx-react-lite'

import RevisionForm from '../../components/assistant/RevisionForm'
import IconList from '../../components/core/IconList'
import MissingRecipe from '../../components/recipe/MissingRecipe'
import { getStyle } from '../../domain/features/assistant/recipeStyle'
import { useRecipe } from '../../hooks/recipe/useRecipe'

const LABELS = {
  title: 'Redo one part',
  field: 'What should be different? (optional)',
  placeholder: 'Leave this empty for a fresh take',
  submit: 'Redo this part',
  progress: 'Rewriting this part…',
}

const OUTCOMES = [
  { icon: 'lock-outline', text: 'The other parts stay word for word, so anything you’ve made still fits' },
  { icon: 'source-branch', text: 'You review the result before it’s saved as a new variant' },
]

function RegeneratePartScreen({ route }) {
  const { recipeId, partIndex, partName } = route.params
  const recipe = useRecipe(recipeId)
  if (!recipe) return <MissingRecipe isLoading={recipe === undefined} />

  const style = getStyle(recipe.variant.recipeText)
  return (
    <RevisionForm
      options={{ task: 'regenerate_part', recipe, style, context: { partIndex } }}
      labels={{ ...LABELS, subject: partName }}
    >
      <IconList items={OUTCOMES} />
    </RevisionForm>
  )
}

export default observer(RegeneratePartScreen)
