import { formatCount } from '../../domain/text/formatCount'
import AlertCard from '../core/AlertCard'
import Text from '../core/Text'
import LabelReminder from '../rules/LabelReminder'
import RecipeReasonList from './RecipeReasonList'

export default function ViolatingRecipeList({ recipes }) {
  const title = `${formatCount(recipes.length, 'recipe')} ${recipes.length === 1 ? 'breaks' : 'break'} your rules`
  return (
    <RecipeReasonList sections={[{ heading: 'Import anyway?', recipes }]}>
      <AlertCard title={title}>
        <Text>Any that you import will show a warning wherever it appears.</Text>
      </AlertCard>
      <LabelReminder />
    </RecipeReasonList>
  )
}
