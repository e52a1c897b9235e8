import { StyleSheet, View } from 'react-native'

import { getCurrentServings } from '../../domain/recipe/servings'
import { spacing } from '../../style/tokens'
import { useBreakpoints } from '../../style/useBreakpoints'
import Text from '../core/Text'
import CoverPhoto from '../photos/CoverPhoto'
import RecipePhoto from '../photos/RecipePhoto'
import VariantPicker from '../variants/VariantPicker'
import RecipeFacts from './RecipeFacts'

/** A longer title gets smaller type on a phone, so that the ingredients stay in view. */
const MAX_DISPLAY_TITLE_LENGTH = 24

/** The top of Recipe Detail: photo, title, facts and variant. */
export default function RecipeHeadline({ recipe }) {
  const { isWide } = useBreakpoints()
  const { parsedRecipe } = recipe.variant
  const titleVariant = isWide || parsedRecipe.title.length <= MAX_DISPLAY_TITLE_LENGTH ? 'display' : 'title'
  const title = <Text variant={titleVariant}>{parsedRecipe.title}</Text>
  const details = (
    <>
      <RecipeFacts parsedRecipe={parsedRecipe} servings={getCurrentServings(recipe)} rating={recipe.rating} />
      {recipe.variantSummaries.length > 1 && <VariantPicker recipe={recipe} />}
    </>
  )

  if (isWide && recipe.photoId) {
    return (
      <View style={styles.columns}>
        <View style={styles.photoColumn}>
          <CoverPhoto recipe={recipe} />
        </View>
        <View style={styles.textColumn}>
          {title}
          {details}
        </View>
      </View>
    )
  }
  return (
    <>
      <RecipePhoto recipe={recipe}>{title}</RecipePhoto>
      {details}
    </>
  )
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxl },
  photoColumn: { flex: 2 },
  textColumn: { flex: 3, gap: spacing.md },
})
