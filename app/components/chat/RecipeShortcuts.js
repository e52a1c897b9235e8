import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { useSheet } from '../../context/SheetContext'
import { formatServings, getCurrentServings, listBatchSizes } from '../../domain/recipe/servings'
import { useAction } from '../../hooks/core/useAction'
import Chip from '../core/Chip'
import ChipRow from '../core/ChipRow'
import ChoiceSheet from '../core/ChoiceSheet'
import Section from '../core/Section'
import Text from '../core/Text'

function listScaleOptions(recipe) {
  const baseServings = recipe.variant.recipeText.servings
  const sizes = [{ label: 'As you have it set', servings: getCurrentServings(recipe) }, ...listBatchSizes(baseServings)]
  return [...new Map(sizes.map(size => [size.servings, size])).values()]
    .filter(({ servings }) => servings !== baseServings)
    .map(({ label, servings }) => ({ value: servings, title: label, description: formatServings(servings) }))
}

/** Check, Scale and Elevate, after the last message of a recipe's chat. */
function RecipeShortcuts({ chat, messageSender }) {
  const { recipe } = chat
  const navigation = useNavigation()
  const openSheet = useSheet()

  const scaleRecipe = useAction(async () => {
    const servings = await openSheet(ChoiceSheet, { title: 'Scale to', options: listScaleOptions(recipe) })
    if (servings) messageSender.sendText(`What should I watch for when I scale this to ${formatServings(servings)}?`)
  })

  if (messageSender.isDisabled) return null
  return (
    <>
      {chat.messages.length === 0 && (
        <Section title='Talk it through'>
          <Text color='textMuted'>
            Ask about a swap or a step. What you agree is listed below, and nothing changes until you tap Rebuild.
          </Text>
        </Section>
      )}
      <ChipRow>
        <Chip
          icon='clipboard-check-outline'
          label='Check'
          onPress={() => messageSender.sendText('Check this recipe.')}
        />
        <Chip icon='scale-balance' label='Scale' onPress={scaleRecipe.run} />
        <Chip
          icon='creation-outline'
          label='Elevate'
          onPress={() => navigation.navigate('Elevate', { recipeId: recipe.id, style: chat.style })}
        />
      </ChipRow>
    </>
  )
}

export default observer(RecipeShortcuts)
