import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { suggestTags } from '../../domain/features/tags/suggestTags'
import { parseRecipe } from '../../domain/recipe/parseRecipe'
import { formatServings } from '../../domain/recipe/servings'
import { useAction } from '../../hooks/core/useAction'
import { useOpenDraft } from '../../hooks/drafts/useOpenDraft'
import { useRecipeView } from '../../hooks/recipe/useRecipeView'
import { spacing } from '../../style/tokens'
import ShapedBy from '../assistant/ShapedBy'
import Button from '../core/Button'
import ButtonRow from '../core/ButtonRow'
import Card from '../core/Card'
import Notice from '../core/Notice'
import Text from '../core/Text'
import RecipeBody from '../recipe/RecipeBody'
import RecipeLabels from '../recipe/RecipeLabels'
import LabelReminder from '../rules/LabelReminder'
import RuleWarnings from '../rules/RuleWarnings'
import DishTile from '../style/DishTile'

/** The recipe in a reply. It can be read in place, and becomes a draft only when the cook goes on to save it. */
function ReplyRecipeCard({ chat, message }) {
  const { recipe: recipeText, savedRecipeId } = message
  const navigation = useNavigation()
  const openDraft = useOpenDraft()
  const [isExpanded, setIsExpanded] = useState(false)
  const parsedRecipe = useMemo(() => parseRecipe(recipeText), [recipeText])
  const tags = useMemo(() => suggestTags(parsedRecipe), [parsedRecipe])
  const { displayRecipe, violations } = useRecipeView(parsedRecipe, recipeText.servings)
  const saveRecipe = useAction(async () => openDraft(await chat.getRecipeDraftId(message)))

  const mainButton = savedRecipeId ? (
    <Button label='Open' onPress={() => navigation.navigate('RecipeDetail', { recipeId: savedRecipeId })} />
  ) : (
    <Button label='Save recipe' onPress={saveRecipe.run} />
  )

  return (
    <Card isOutlined role='group' aria-label={`Recipe: ${recipeText.title}`}>
      <View style={styles.header}>
        <DishTile register={recipeText.register} kind={recipeText.kind} tags={tags} />
        <Text variant='heading' style={styles.title}>
          {recipeText.title}
        </Text>
      </View>
      <RecipeLabels
        register={recipeText.register}
        effort={recipeText.effort}
        tags={[formatServings(recipeText.servings)]}
      />
      <RuleWarnings violations={violations} />
      {savedRecipeId && <Notice icon='check'>Saved to your library</Notice>}
      <ButtonRow>
        <Button
          variant='secondary'
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={isExpanded ? 'Hide' : 'Read'}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {mainButton}
      </ButtonRow>
      {isExpanded && (
        <>
          <ShapedBy preferences={message.shapedBy} />
          <RecipeBody parsedRecipe={parsedRecipe} displayRecipe={displayRecipe} violations={violations} />
          <LabelReminder />
          {mainButton}
        </>
      )}
    </Card>
  )
}

export default observer(ReplyRecipeCard)

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
})
