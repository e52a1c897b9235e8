import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { findRuleViolations } from '../../domain/features/rules/findRuleViolations'
import { useRecipe } from '../../hooks/recipe/useRecipe'
import Icon from '../core/Icon'
import Text from '../core/Text'
import RecipeThumbnail from '../photos/RecipeThumbnail'
import ViolationSummary from '../rules/ViolationSummary'
import PressableCard from './PressableCard'

/** One of the cook's own recipes that a reply recommends. Renders nothing once the recipe is deleted. */
function SavedRecipeCard({ recipeId }) {
  const navigation = useNavigation()
  const { rulesInForce } = useStores().ruleStore
  const recipe = useRecipe(recipeId)
  const violations = useMemo(
    () => recipe && findRuleViolations(recipe.variant.parsedRecipe, rulesInForce),
    [recipe, rulesInForce],
  )
  if (!recipe) return null

  const { recipeText } = recipe.variant
  return (
    <PressableCard
      accessibilityHint='Opens the recipe'
      onPress={() => navigation.navigate('RecipeDetail', { recipeId })}
    >
      <RecipeThumbnail recipe={{ ...recipeText, photoId: recipe.photoId }} />
      <View style={styles.texts}>
        <Text isBold>{recipeText.title}</Text>
        <Text variant='caption' color='textMuted'>
          From your library
        </Text>
        <ViolationSummary violations={violations} />
      </View>
      <Icon name='chevron-right' color='accent' />
    </PressableCard>
  )
}

export default observer(SavedRecipeCard)

const styles = StyleSheet.create({
  texts: { flex: 1 },
})
