import { useBreakpoints } from '../../style/useBreakpoints'
import { getCurrentServings } from '../../domain/recipe/servings'
import Text from '../core/Text'
import RecipePhoto from '../photos/RecipePhoto'
import VariantPicker from '../variants/VariantPicker'
import RecipeFacts from './RecipeFacts'

/** A longer title gets smaller type on a phone, so that the ingredients stay in view. */
const MAX_DISPLAY_TITLE_LENGTH = 24

/** The top of Recipe Detail: photo, title, facts and variant. */
export default function RecipeHeadline({ recipe }) {
  const { isWide } = useBreakpoints()
  const { parsedRecipe } = recipe.variant
  const { title } = parsedRecipe
  return (
    <>
      <RecipePhoto recipe={recipe}>
        <Text variant={isWide || title.length <= MAX_DISPLAY_TITLE_LENGTH ? 'display' : 'title'}>{title}</Text>
      </RecipePhoto>
      <RecipeFacts parsedRecipe={parsedRecipe} servings={getCurrentServings(recipe)} rating={recipe.rating} />
      {recipe.variantSummaries.length > 1 && <VariantPicker recipe={recipe} />}
    </>
  )
}
