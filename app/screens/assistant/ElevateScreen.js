import { observer } from 'mobx-react-lite'
import { useState } from 'react'

import RevisionForm from '../../components/assistant/RevisionForm'
import IconList from '../../components/core/IconList'
import MissingRecipe from '../../components/recipe/MissingRecipe'
import StyleBar from '../../components/style/StyleBar'
import { getStyle } from '../../domain/features/assistant/recipeStyle'
import { useRecipe } from '../../hooks/recipe/useRecipe'

const LABELS = {
  title: 'Elevate',
  field: 'Anything you’re after? (optional)',
  placeholder: 'A crisper crust, a deeper sauce, no special kit…',
  submit: 'Elevate this recipe',
  progress: 'Working out the technique…',
}

const OUTCOMES = [
  { icon: 'chef-hat', text: 'The same dish, with better technique and exact numbers' },
  { icon: 'swap-vertical', text: 'Substitutes for anything hard to find, closest first' },
  { icon: 'source-branch', text: 'A new variant to review. This one stays as it is' },
]

function ElevateScreen({ route }) {
  const recipe = useRecipe(route.params.recipeId)
  const [chosenStyle, setChosenStyle] = useState(route.params.style)
  if (!recipe) return <MissingRecipe isLoading={recipe === undefined} />

  const { recipeText } = recipe.variant
  const style = chosenStyle ?? getStyle(recipeText)
  return (
    <RevisionForm
      options={{ task: 'elevate', recipe, style }}
      labels={{ ...LABELS, subject: recipeText.title }}
      pinnedContent={<StyleBar value={style} onChange={setChosenStyle} />}
    >
      <IconList items={OUTCOMES} />
    </RevisionForm>
  )
}

export default observer(ElevateScreen)
